import memoize from 'lodash/memoize';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import type { Media } from '../../src/domain/media';
import type { ServiceContext } from '../../src/services/context';
import { MEDIA_DIRECTORY } from '../../src/storage/paths';
import { getSamplePath, hasSampleData } from '../../test/support/sampleData';
import { drawLandscape, type Scenery } from './landscape/drawLandscape';

export interface Picture {
    jpeg: Uint8Array;
    width: number;
    height: number;
}

const LANDSCAPE_SIZE = { width: 1080, height: 720 };
const PORTRAIT_SIZE = { width: 720, height: 960 };

async function readSamplePicture(pictureIndex: number): Promise<Picture> {
    const names = readdirSync(getSamplePath('photos')).filter((name) => name.endsWith('.jpg'));
    // The stride keeps neighbouring hikes from showing similar, alphabetically adjacent files.
    const jpeg = readFileSync(
        getSamplePath('photos', names[(11 + pictureIndex * 7) % names.length]),
    );
    const { width, height } = await sharp(jpeg).metadata();
    return { jpeg, width, height };
}

async function renderPicture(pictureIndex: number, scenery: Scenery): Promise<Picture> {
    const size = pictureIndex % 6 === 2 ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
    const jpeg = await sharp(Buffer.from(drawLandscape(String(pictureIndex), scenery, size)))
        .flop(pictureIndex % 2 === 1)
        .jpeg({ quality: 88 })
        .toBuffer();
    return { jpeg, ...size };
}

/** Returns a sample photograph if there are any, else a drawing. Each is made once per process. */
export const getDemoPicture = memoize((pictureIndex: number, scenery: Scenery): Promise<Picture> =>
    hasSampleData ? readSamplePicture(pictureIndex) : renderPicture(pictureIndex, scenery),
);

/** Writes the picture to the media directory, and returns its row for `insertMedia`. */
export async function writePhotoFile(
    { fileStore, generateId }: ServiceContext,
    { jpeg, width, height }: Picture,
    { hikeId, takenAt }: { hikeId: string; takenAt: string },
): Promise<Media> {
    const id = generateId();
    const fileUri = `${MEDIA_DIRECTORY}${id}.jpg`;
    await fileStore.appendToFile(fileStore.documentDirectoryUri + fileUri, jpeg);
    return {
        id,
        hikeId,
        type: 'photo',
        fileUri,
        sizeBytes: jpeg.length,
        contentHash: createHash('md5').update(jpeg).digest('hex'),
        width,
        height,
        durationSec: null,
        takenAt,
        takenAtLocal: null,
        lat: null,
        lon: null,
        addedAt: takenAt,
    };
}
