import { getUserMessage, UserFacingError } from '../domain/errors';
import type { StorageSummary } from '../domain/storageSummary';
import { deleteStagingDirectory } from '../storage/journalSwitch';
import {
    ERASED_DIRECTORY,
    GAZETTEER_DIRECTORY,
    JOURNAL_DIRECTORY,
    THUMBNAIL_DIRECTORY,
} from '../storage/paths';
import { readStorageSummary } from '../storage/storageSummary.repository';
import type { ServiceContext } from './context';
import { tryDeleteEntry } from './temporaryFiles';

export function getStorageSummary({ journal }: ServiceContext): Promise<StorageSummary> {
    return journal.read(readStorageSummary);
}

/** Keeps the gazetteer, which may be open and holds nothing of the hiker's. */
async function deleteCaches(context: ServiceContext): Promise<void> {
    const { cacheDirectoryUri } = context.fileStore;
    await context.fileStore.deleteEntry(cacheDirectoryUri + THUMBNAIL_DIRECTORY);
    for (const { name, isDirectory } of await context.fileStore.listDirectory(cacheDirectoryUri)) {
        const entryPath = encodeURIComponent(name) + (isDirectory ? '/' : '');
        if (entryPath !== GAZETTEER_DIRECTORY) {
            // The system keeps entries of its own here, and may refuse to delete them.
            await tryDeleteEntry(context, cacheDirectoryUri + entryPath);
        }
    }
}

/**
 * Deletes what a committed erase has left, and does nothing without one. It never touches the
 * current journal, so it is safe to repeat after the hiker has added new hikes.
 */
export async function finishErase(context: ServiceContext): Promise<void> {
    const { fileStore, keyValueStore, documentInbox } = context;
    const erasedUri = fileStore.documentDirectoryUri + ERASED_DIRECTORY;
    if (await fileStore.hasDirectory(erasedUri)) {
        await keyValueStore.clear();
        await deleteCaches(context);
        await documentInbox.deleteCopies();
        // This goes last, because its presence is what tells the next start to continue.
        await fileStore.deleteEntry(erasedUri);
    }
}

/** One rename commits the erase, so an interruption leaves the whole journal or none of it. */
async function commitErase(context: ServiceContext): Promise<void> {
    const { fileStore } = context;
    const journalUri = fileStore.documentDirectoryUri + JOURNAL_DIRECTORY;
    await finishErase(context);
    await deleteStagingDirectory(fileStore);
    await fileStore.createDirectory(journalUri);
    await fileStore.moveEntry(journalUri, fileStore.documentDirectoryUri + ERASED_DIRECTORY);
}

/** Removes the journal with its write-ahead log, the media, the caches and the settings. */
export function eraseAllData(context: ServiceContext): Promise<void> {
    return context.runWithMediaLock(() =>
        context.journal.runWhileClosed(async () => {
            await commitErase(context).catch((cause: unknown) => {
                throw new UserFacingError(`Nothing was erased. ${getUserMessage(cause)}`, {
                    cause,
                });
            });
            await finishErase(context).catch((cause: unknown) => {
                throw new UserFacingError(
                    'Your journal is erased, but some of its files are still on this phone. Ridgebook will remove them the next time it starts.',
                    { cause },
                );
            });
        }),
    );
}
