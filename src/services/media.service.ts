import type { Media } from '../domain/media';
import { resolveCaptureTimeMs } from '../domain/mediaTime';
import type { SqlExecutor } from '../ports/database';
import { findHike, updateHike } from '../storage/hike.repository';
import {
    deleteMediaRows,
    findHikeLocation,
    listHikeMedia,
    setTakenAt,
} from '../storage/media.repository';
import type { ServiceContext } from './context';
import { deleteOrphanedFiles } from './mediaCleanup.service';

export interface CoverChoice {
    hikeId: string;
    /** Null selects the earliest photo. */
    mediaId: string | null;
}

export interface MediaDeletion {
    hikeId: string;
    mediaIds: string[];
}

/** Returns the hike's photos and videos in time order. */
export function listMedia({ journal }: ServiceContext, hikeId: string): Promise<Media[]> {
    return journal.read((sql) => listHikeMedia(sql, hikeId));
}

export function setCover(
    { journal }: ServiceContext,
    { hikeId, mediaId }: CoverChoice,
): Promise<void> {
    return journal.write((sql) => updateHike(sql, hikeId, { coverMediaId: mediaId }));
}

/** Reads each capture time that names no time zone in the zone of the hike's location. */
export async function updateCaptureTimes(sql: SqlExecutor, hikeId: string): Promise<void> {
    const location = await findHikeLocation(sql, hikeId);
    for (const { id, takenAtLocal } of await listHikeMedia(sql, hikeId)) {
        if (takenAtLocal) {
            const captureTime = { localTime: takenAtLocal, utcOffset: null };
            const takenAtMs = resolveCaptureTimeMs(captureTime, location);
            await setTakenAt(sql, id, new Date(takenAtMs).toISOString());
        }
    }
}

/** Commits `deleteRows`, which returns the deleted items, and only then deletes their files. */
export function deleteRowsAndFiles(
    context: ServiceContext,
    deleteRows: (sql: SqlExecutor) => Promise<Media[]>,
): Promise<void> {
    return context.runWithMediaLock(async () => {
        const deletedItems = await context.journal.write(deleteRows);
        await deleteOrphanedFiles(
            context,
            deletedItems.map(({ fileUri }) => fileUri),
        );
    });
}

/** A deleted cover passes to the next photo, and after the last photo to the earliest. */
export function deleteMedia(
    context: ServiceContext,
    { hikeId, mediaIds }: MediaDeletion,
): Promise<void> {
    const deletedIds = new Set(mediaIds);
    return deleteRowsAndFiles(context, async (sql) => {
        const mediaItems = await listHikeMedia(sql, hikeId);
        const coverMediaId = (await findHike(sql, hikeId))?.coverMediaId;
        if (coverMediaId && deletedIds.has(coverMediaId)) {
            const nextPhoto = mediaItems
                .slice(mediaItems.findIndex(({ id }) => id === coverMediaId))
                .find(({ id, type }) => type === 'photo' && !deletedIds.has(id));
            await updateHike(sql, hikeId, { coverMediaId: nextPhoto?.id ?? null });
        }
        await deleteMediaRows(sql, mediaIds);
        return mediaItems.filter(({ id }) => deletedIds.has(id));
    });
}
