import chunk from 'lodash/chunk';

import { listUnreferencedFileUris } from '../storage/media.repository';
import { MEDIA_DIRECTORY } from '../storage/paths';
import type { ServiceContext } from './context';
import { createYielder } from './scheduling';
import { tryDeleteEntry } from './temporaryFiles';
import {
    getThumbnailDirectoryUri,
    getThumbnailUri,
    THUMBNAIL_SIZES,
    THUMBNAIL_SUFFIX,
} from './thumbnail.service';

/** Bounds how long one journal operation keeps the screens' queries waiting. */
const FILES_PER_OPERATION = 50;

/**
 * Deletes those of `fileUris` that no row refers to, and their thumbnails. Each check shares a
 * journal operation with its deletions, so it cannot interleave with an add or a restore, and it
 * deletes nothing when the database fails to open. The next start deletes what this fails to.
 */
export async function deleteOrphanedFiles(
    context: ServiceContext,
    fileUris: string[],
): Promise<void> {
    const { journal, fileStore } = context;
    const yieldToEventLoop = createYielder();
    for (const batch of chunk(fileUris, FILES_PER_OPERATION)) {
        await journal.read(async (sql) => {
            for (const fileUri of await listUnreferencedFileUris(sql, batch)) {
                await tryDeleteEntry(context, fileStore.documentDirectoryUri + fileUri);
                for (const size of THUMBNAIL_SIZES) {
                    await tryDeleteEntry(context, getThumbnailUri(context, fileUri, size));
                }
            }
        });
        await yieldToEventLoop();
    }
}

/** Deletes every original and thumbnail without a row. The caller holds the media lock. */
export async function deleteAllOrphanedFiles(context: ServiceContext): Promise<void> {
    const { fileStore } = context;
    const fileNames = new Set(
        await fileStore.listEntryNames(fileStore.documentDirectoryUri + MEDIA_DIRECTORY),
    );
    for (const size of THUMBNAIL_SIZES) {
        for (const name of await fileStore.listEntryNames(
            getThumbnailDirectoryUri(context, size),
        )) {
            const originalName = name.slice(0, -THUMBNAIL_SUFFIX.length);
            // A foreign file can give '', '.' or '..', which would address a whole directory.
            if (/^[^.]/.test(originalName)) {
                fileNames.add(originalName);
            }
        }
    }
    await deleteOrphanedFiles(
        context,
        [...fileNames].map((name) => MEDIA_DIRECTORY + encodeURIComponent(name)),
    );
}

/** Runs in the background after each start. It waits for a backup or a restore to end. */
export function cleanUpMediaFiles(context: ServiceContext): Promise<void> {
    return context.runWithMediaLock(() => deleteAllOrphanedFiles(context));
}
