export interface ArchiveEntry {
    /** As stored in the archive, so it may be absolute or contain `..`. */
    path: string;
    /** The uncompressed size. */
    sizeBytes: number;
    isDirectory: boolean;
    isEncrypted: boolean;
}

/** Zip archives, Zip64 included. Only one operation may run at a time. */
export interface Archiver {
    /**
     * Writes a new archive without compression. A source file keeps its name, and a source
     * directory contributes its contents.
     */
    createArchive(sourceUris: string[], archiveUri: string): Promise<void>;
    listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
    /**
     * Extracts the file at `entryPath`, or every file below it, under its full path. Rejects on a
     * checksum mismatch. A rejection leaves partial output.
     */
    extractEntries(archiveUri: string, entryPath: string, directoryUri: string): Promise<void>;
    /** Returns the progress of the running extraction, from 0 to 1. */
    getExtractedFraction(): Promise<number>;
    /** Asks the running operation to reject. It may write files until its promise settles. */
    cancelOperation(): Promise<void>;
}
