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

async function isSwitchInterrupted(fileStore: FileStore): Promise<boolean> {
    const rootUri = fileStore.documentDirectoryUri;
    return (
        (await fileStore.hasDirectory(rootUri + PREVIOUS_JOURNAL_DIRECTORY)) &&
        (await fileStore.hasDirectory(rootUri + STAGING_DIRECTORY + JOURNAL_DIRECTORY)) &&
        (await fileStore.getFileSize(rootUri + JOURNAL_DIRECTORY + JOURNAL_FILE_NAME)) === null
    );
}

/**
 * The journal calls this before it opens, because opening a missing journal creates an empty one.
 * Nothing else may: two concurrent calls could delete the journal that the first brought back.
 */
export async function rollBackInterruptedSwitch(fileStore: FileStore): Promise<void> {
    const rootUri = fileStore.documentDirectoryUri;
    if (await isSwitchInterrupted(fileStore)) {
        await fileStore.deleteEntry(rootUri + JOURNAL_DIRECTORY);
        await fileStore.moveEntry(
            rootUri + PREVIOUS_JOURNAL_DIRECTORY,
            rootUri + JOURNAL_DIRECTORY,
        );
    }
}

/** Deletes all that a restore left beside the journal. Rejects while that includes the journal. */
export async function deleteStagingDirectory(fileStore: FileStore): Promise<void> {
    if (await isSwitchInterrupted(fileStore)) {
        throw new Error('The staging directory holds the journal of an interrupted switch.');
    }
    await fileStore.deleteEntry(fileStore.documentDirectoryUri + STAGING_DIRECTORY);
}
