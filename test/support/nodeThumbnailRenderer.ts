import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { scaleToShortEdge } from '../../src/domain/mediaThumbnail';
import type { ThumbnailRenderer } from '../../src/ports/thumbnailRenderer';
import { IMAGE_MANIPULATOR_DIRECTORY } from '../../src/storage/paths';
import type { Sandbox } from './sandbox';

export function createNodeThumbnailRenderer({ rootUri, resolvePath }: Sandbox): ThumbnailRenderer {
    const directoryUri = `${rootUri}cache/${IMAGE_MANIPULATOR_DIRECTORY}`;
    return {
        async resizeImage(imageUri, shortEdgePx) {
            // Given a path, sharp caches the decoded file by that path.
            const image = sharp(await readFile(resolvePath(imageUri)), { autoOrient: true });
            const size = scaleToShortEdge((await image.metadata()).autoOrient, shortEdgePx);
            const outputUri = `${directoryUri}${randomUUID()}.jpg`;
            await mkdir(resolvePath(directoryUri), { recursive: true });
            await image.resize(size).jpeg().toFile(resolvePath(outputUri));
            return outputUri;
        },
        async extractVideoFrame(videoUri) {
            throw new Error(`Node has no video decoder for videoUri ${videoUri}`);
        },
    };
}
