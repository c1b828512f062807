export interface DirectoryEntry {
    name: string;
    isDirectory: boolean;
    /** 0 for a directory. */
    sizeBytes: number;
}

/** Files by absolute URI. The URI of a directory ends with a slash. */
export interface FileStore {
    readonly documentDirectoryUri: string;
    readonly cacheDirectoryUri: string;
    /** Returns null when the platform cannot tell. */
    getFreeSpaceBytes(): Promise<number | null>;
    /** Returns null when no file exists at `fileUri`. */
    getFileSize(fileUri: string): Promise<number | null>;
    hasDirectory(directoryUri: string): Promise<boolean>;
    /** Returns an empty list when the directory does not exist. */
    listDirectory(directoryUri: string): Promise<DirectoryEntry[]>;
    /** Like `listDirectory` without the sizes, so a large directory does not block the screen. */
    listEntryNames(directoryUri: string): Promise<string[]>;
    /** Creates missing parents, and accepts an existing directory. */
    createDirectory(directoryUri: string): Promise<void>;
    /** Returns fewer than `byteCount` bytes at the end of the file. */
    readBytes(fileUri: string, offset: number, byteCount: number): Promise<Uint8Array>;
    /** Creates the file if it is missing. A string is written as UTF-8. */
    appendToFile(fileUri: string, content: string | Uint8Array): Promise<void>;
    /** Rejects when the target exists. */
    copyFile(sourceUri: string, targetUri: string): Promise<void>;
    /** Moves a file or directory. Rejects when the target exists. */
    moveEntry(sourceUri: string, targetUri: string): Promise<void>;
    /** Deletes a file or a whole directory, and accepts a missing one. */
    deleteEntry(uri: string): Promise<void>;
}
