import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { scaleToShortEdge } from '../domain/mediaThumbnail';
import type { ThumbnailRenderer } from '../ports/thumbnailRenderer';
import { createQueue } from '../storage/queue';

const JPEG_QUALITY = 0.8;

/** The manipulator applies the EXIF orientation when it loads the image. */
async function resizeImage(imageUri: string, shortEdgePx: number): Promise<string> {
    const context = ImageManipulator.manipulate(imageUri);
    // Releasing frees each bitmap before the next is decoded, without a garbage collection.
    const nativeObjects: { release(): void }[] = [context];
    try {
        const original = await context.renderAsync();
        nativeObjects.push(original);
        const resized = await context.resize(scaleToShortEdge(original, shortEdgePx)).renderAsync();
        nativeObjects.push(resized);
        return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}

async function extractVideoFrame(videoUri: string): Promise<string> {
    return (await getThumbnailAsync(videoUri, { time: 0 })).uri;
}

/** Decodes one file at a time, because a 48-megapixel bitmap takes about 200 MB. */
export function createThumbnailRenderer(): ThumbnailRenderer {
    const enqueueRender = createQueue();
    return {
        resizeImage: (imageUri, shortEdgePx) =>
            enqueueRender(() => resizeImage(imageUri, shortEdgePx)),
        extractVideoFrame: (videoUri) => enqueueRender(() => extractVideoFrame(videoUri)),
    };
}
