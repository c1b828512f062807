import type { Media } from '../domain/media';
import { THUMBNAIL_SHORT_EDGES_PX, type ThumbnailSize } from '../domain/mediaThumbnail';
import { MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY } from '../storage/paths';
import type { ServiceContext } from './context';
import { tryDeleteEntry } from './temporaryFiles';

export interface ThumbnailRequest extends Pick<Media, 'fileUri' | 'type'> {
    size: ThumbnailSize;
}

export const THUMBNAIL_SIZES = Object.keys(THUMBNAIL_SHORT_EDGES_PX) as ThumbnailSize[];

/** Appended to the original's file name. */
export const THUMBNAIL_SUFFIX = '.jpg';

export function getThumbnailDirectoryUri(
    { fileStore }: ServiceContext,
    size: ThumbnailSize,
): string {
    return `${fileStore.cacheDirectoryUri}${THUMBNAIL_DIRECTORY}${size}/`;
}

/** Returns where the thumbnail of `fileUri` is kept, whether or not it exists. */
export function getThumbnailUri(
    context: ServiceContext,
    fileUri: string,
    size: ThumbnailSize,
): string {
    const fileName = fileUri.slice(MEDIA_DIRECTORY.length);
    return getThumbnailDirectoryUri(context, size) + fileName + THUMBNAIL_SUFFIX;
}

async function resizeVideoFrame(
    context: ServiceContext,
    videoUri: string,
    shortEdgePx: number,
): Promise<string> {
    const frameUri = await context.thumbnailRenderer.extractVideoFrame(videoUri);
    try {
        return await context.thumbnailRenderer.resizeImage(frameUri, shortEdgePx);
    } finally {
        await tryDeleteEntry(context, frameUri);
    }
}

/**
 * Renders `sourceUri` and then moves the result into place, so no thumbnail is ever partial.
 * Returns null when the source is missing or undecodable.
 */
export async function writeThumbnail(
    context: ServiceContext,
    sourceUri: string,
    request: ThumbnailRequest,
): Promise<string | null> {
    const { fileStore, thumbnailRenderer } = context;
    const { fileUri, type, size } = request;
    const shortEdgePx = THUMBNAIL_SHORT_EDGES_PX[size];
    const rendering =
        type === 'video'
            ? resizeVideoFrame(context, sourceUri, shortEdgePx)
            : thumbnailRenderer.resizeImage(sourceUri, shortEdgePx);
    const renderedUri = await rendering.catch(() => null);
    if (!renderedUri) {
        return null;
    }
    const thumbnailUri = getThumbnailUri(context, fileUri, size);
    try {
        await fileStore.createDirectory(getThumbnailDirectoryUri(context, size));
        await fileStore.moveEntry(renderedUri, thumbnailUri);
    } catch (error) {
        await tryDeleteEntry(context, renderedUri);
        // The move also rejects when a concurrent request wrote the same thumbnail first.
        if (!(await fileStore.getFileSize(thumbnailUri))) {
            throw error;
        }
    }
    return thumbnailUri;
}

/** Rebuilds a missing thumbnail. Returns null when the original is missing or undecodable. */
export async function loadThumbnail(
    context: ServiceContext,
    request: ThumbnailRequest,
): Promise<string | null> {
    const thumbnailUri = getThumbnailUri(context, request.fileUri, request.size);
    const sizeBytes = await context.fileStore.getFileSize(thumbnailUri);
    if (sizeBytes) {
        return thumbnailUri;
    }
    if (sizeBytes === 0) {
        // A power loss can leave a renamed file empty.
        await context.fileStore.deleteEntry(thumbnailUri);
    }
    return writeThumbnail(
        context,
        context.fileStore.documentDirectoryUri + request.fileUri,
        request,
    );
}

/** Returns the small thumbnail of each item, in order. */
export function loadSmallThumbnails(
    context: ServiceContext,
    mediaItems: Pick<Media, 'fileUri' | 'type'>[],
): Promise<(string | null)[]> {
    return Promise.all(
        mediaItems.map((media) => loadThumbnail(context, { ...media, size: 'small' })),
    );
}
