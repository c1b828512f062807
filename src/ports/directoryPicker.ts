export interface SavedFile {
    /** Read back from the directory after the copy. */
    sizeBytes: number;
    deleteFile(): Promise<void>;
}

/** A directory outside the app, which the app may write to until it exits. */
export interface PickedDirectory {
    /** The names in use when the directory was picked. */
    existingNames: string[];
    /** Copies the file under its own name. Never overwrites, and removes a partial copy. */
    saveFile(fileUri: string): Promise<SavedFile>;
}

/** The system's directory picker. */
export interface DirectoryPicker {
    /** Resolves with null when the hiker cancels. */
    pickDirectory(): Promise<PickedDirectory | null>;
}
