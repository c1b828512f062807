/** The operating system's own backup: iCloud, Google's cloud backup and device transfer. */
export interface SystemBackup {
    /** Call it at every start, and after the journal's directory has been replaced. */
    excludeAppData(): Promise<void>;
}

/** Where iOS leaves a copy of each file that the document picker returns. */
export interface DocumentInbox {
    deleteCopies(): Promise<void>;
}

/** Health Connect's permission screens link to the app's privacy policy. */
export interface PolicyRequests {
    /** Also reports the request that launched the app. Returns the function that unsubscribes. */
    subscribe(listener: () => void): () => void;
}
