import { STORAGE_FULL_MESSAGE, UserFacingError } from '../domain/errors';
import type { Coordinate } from '../domain/geo';
import {
    MAX_VIDEO_DURATION_SEC,
    MIN_FREE_SPACE_BYTES,
    type Media,
    type PickedMedia,
    type StagedMedia,
} from '../domain/media';
import { resolveCaptureTimeMs } from '../domain/mediaTime';
import { readVideoCaptureTime, type ByteReader } from '../domain/mediaVideoTime';
import type { SqlExecutor } from '../ports/database';
import { findHikeLocation, insertMedia, listHikeIdsByContent } from '../storage/media.repository';
import { MEDIA_DIRECTORY } from '../storage/paths';
import type { ServiceContext } from './context';
import { deleteOrphanedFiles } from './mediaCleanup.service';
import { computeContentHash } from './mediaHash';
import { tryDeleteEntry } from './temporaryFiles';
import { writeThumbnail } from './thumbnail.service';

const UNREADABLE_MESSAGE = 'This file is damaged, or this phone can’t open it.';
const EXTENSION_PATTERN = /\.[a-z\d]{1,5}$/i;

export async function assertFreeSpace({ fileStore }: ServiceContext): Promise<void> {
    const freeSpaceBytes = await fileStore.getFreeSpaceBytes();
    if (freeSpaceBytes !== null && freeSpaceBytes < MIN_FREE_SPACE_BYTES) {
        throw new UserFacingError(STORAGE_FULL_MESSAGE);
    }
}

/** Checks the limits, renders the small thumbnail and reads what the picker does not report. */
export async function stageMediaFile(
    context: ServiceContext,
    file: PickedMedia,
): Promise<StagedMedia> {
    const { fileStore, generateId } = context;
    const { uri, type } = file;
    if ((file.durationSec ?? 0) > MAX_VIDEO_DURATION_SEC) {
        throw new UserFacingError(
            'This video is longer than 10 minutes. Trim it and add it again.',
        );
    }
    // The picker's copy is already subtracted from the free space, and moving it takes no more.
    await assertFreeSpace(context);
    const sizeBytes = await fileStore.getFileSize(uri);
    if (!sizeBytes || file.width <= 0 || file.height <= 0) {
        throw new UserFacingError(UNREADABLE_MESSAGE);
    }
    const contentHash = await computeContentHash(context, uri, sizeBytes);
    const readBytes: ByteReader = (offset, byteCount) =>
        fileStore.readBytes(uri, offset, byteCount);
    const captureTime =
        file.captureTime ??
        (type === 'video' ? await readVideoCaptureTime(readBytes, sizeBytes) : null);

    const id = generateId();
    const fileUri = MEDIA_DIRECTORY + id + (EXTENSION_PATTERN.exec(uri)?.[0].toLowerCase() ?? '');
    const thumbnailUri = await writeThumbnail(context, uri, { fileUri, type, size: 'small' });
    if (!thumbnailUri && type === 'photo') {
        throw new UserFacingError(UNREADABLE_MESSAGE);
    }
    return { ...file, id, fileUri, captureTime, sizeBytes, contentHash, thumbnailUri };
}

/** Deletes the picker's copy and the thumbnail, unless the file was stored. */
export async function discardStagedMedia(
    context: ServiceContext,
    { uri, fileUri }: StagedMedia,
): Promise<void> {
    await tryDeleteEntry(context, uri);
    await deleteOrphanedFiles(context, [fileUri]);
}

function buildMedia(hikeId: string, file: StagedMedia, hikeLocation: Coordinate | null): Media {
    const { captureTime, coordinate } = file;
    const takenAtMs = captureTime && resolveCaptureTimeMs(captureTime, hikeLocation ?? coordinate);
    return {
        id: file.id,
        hikeId,
        type: file.type,
        fileUri: file.fileUri,
        sizeBytes: file.sizeBytes,
        contentHash: file.contentHash,
        width: file.width,
        height: file.height,
        durationSec: file.durationSec,
        takenAt: takenAtMs === null ? null : new Date(takenAtMs).toISOString(),
        takenAtLocal: captureTime && !captureTime.utcOffset ? captureTime.localTime : null,
        lat: coordinate?.lat ?? null,
        lon: coordinate?.lon ?? null,
        addedAt: new Date().toISOString(),
    };
}

/** Moves the file into the journal, or returns null when the hike has it already. */
export function storeStagedMedia(
    { journal, fileStore, runWithMediaLock }: ServiceContext,
    hikeId: string,
    file: StagedMedia,
): Promise<Media | null> {
    async function insertAndMove(sql: SqlExecutor): Promise<Media | null> {
        if ((await listHikeIdsByContent(sql, file.contentHash)).includes(hikeId)) {
            return null;
        }
        const media = buildMedia(hikeId, file, await findHikeLocation(sql, hikeId));
        await insertMedia(sql, media);
        await fileStore.createDirectory(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
        await fileStore.moveEntry(file.uri, fileStore.documentDirectoryUri + media.fileUri);
        return media;
    }
    // The row commits after the move, so an interruption leaves at most a file without a row.
    return runWithMediaLock(() => journal.write(insertAndMove));
}

/** Stages and stores `file`. Returns null when the hike has it already. */
export async function storeMediaFile(
    context: ServiceContext,
    hikeId: string,
    file: PickedMedia,
): Promise<Media | null> {
    const stagedFile = await stageMediaFile(context, file);
    try {
        return await storeStagedMedia(context, hikeId, stagedFile);
    } finally {
        await discardStagedMedia(context, stagedFile);
    }
}
