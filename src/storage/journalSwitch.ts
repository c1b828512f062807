import type { FileStore } from '../ports/fileStore';
import {
    JOURNAL_DIRECTORY,
    JOURNAL_FILE_NAME,
    PREVIOUS_JOURNAL_DIRECTORY,
    STAGING_DIRECTORY,
} from './paths';

/**
 * Replaces the closed journal with the staged one by two renames. The second rename is the commit
 * point: until it succeeds, `rollBackInterruptedSwitch` brings the previous journal back.
 */
export async function switchToStagedJournal(fileStore: FileStore): Promise<void> {
    const rootUri = fileStore.documentDirectoryUri;
    const stagedUri = rootUri + STAGING_DIRECTORY + JOURNAL_DIRECTORY;
    await fileStore.createDirectory(rootUri + JOURNAL_DIRECTORY);
    await fileStore.moveEntry(rootUri + JOURNAL_DIRECTORY, rootUri + PREVIOUS_JOURNAL_DIRECTORY);
    await fileStore.moveEntry(stagedUri, rootUri + JOURNAL_DIRECTORY);
}

/** Must run before the journal is opened, because opening a missing journal creates an empty one. */
export async function rollBackInterruptedSwitch(fileStore: FileStore): Promise<void> {
    const rootUri = fileStore.documentDirectoryUri;
    const journalUri = rootUri + JOURNAL_DIRECTORY;
    const isInterrupted =
        (await fileStore.hasDirectory(rootUri + PREVIOUS_JOURNAL_DIRECTORY)) &&
        (await fileStore.hasDirectory(rootUri + STAGING_DIRECTORY + JOURNAL_DIRECTORY)) &&
        (await fileStore.getFileSize(journalUri + JOURNAL_FILE_NAME)) === null;
    if (isInterrupted) {
        await fileStore.deleteEntry(journalUri);
        await fileStore.moveEntry(rootUri + PREVIOUS_JOURNAL_DIRECTORY, journalUri);
    }
}

/** Deletes all that a restore left beside the journal. */
export async function deleteStagingDirectory(fileStore: FileStore): Promise<void> {
    await rollBackInterruptedSwitch(fileStore);
    await fileStore.deleteEntry(fileStore.documentDirectoryUri + STAGING_DIRECTORY);
}
