export interface JournalCounts {
    hikeCount: number;
    placeCount: number;
    mediaCount: number;
}

export interface BackupStatus {
    lastBackupAt: string | null;
    lastBackupSizeBytes: number | null;
    /** The number of rows written since the last backup. */
    changeCount: number;
    /** When the first hike or place was added. Null for an empty journal. */
    firstEntryAt: string | null;
    reminderDismissedAt: string | null;
}

export interface BackupContents extends JournalCounts {
    estimatedSizeBytes: number;
}

export interface StagedBackup extends JournalCounts {
    createdAt: string;
    sizeBytes: number;
    lostMediaCount: number;
}

export interface RestorePreview {
    backup: StagedBackup;
    /** Null when the journal on this phone cannot be opened. */
    currentJournal: JournalCounts | null;
}
