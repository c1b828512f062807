import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import type { Hike } from '../../src/domain/hike';
import type { CaptureTime, Media, PickedMedia } from '../../src/domain/media';
import type { MediaPicker } from '../../src/ports/mediaPicker';
import { storeMediaFile } from '../../src/services/mediaFile.service';
import { pickPhotoContent, writePickerCopy } from './nodeMediaFiles';
import type { Sandbox } from './sandbox';
import type { TestContext } from './testContext';

const MOVIE_EPOCH_MS = Date.UTC(1904, 0, 1);

let fileCount = 0;

export function buildCaptureTime(localTime: string, utcOffset: string | null = 'Z'): CaptureTime {
    return { localTime, utcOffset };
}

/** A media row without a file. */
export function buildMedia(fields: Partial<Media> = {}): Media {
    const id = `media-${++fileCount}`;
    return {
        id,
        hikeId: 'hike',
        type: 'photo',
        fileUri: `journal/attachments/media/${id}.jpg`,
        sizeBytes: 1,
        contentHash: id,
        width: 4,
        height: 3,
        durationSec: null,
        takenAt: null,
        takenAtLocal: null,
        lat: null,
        lon: null,
        addedAt: '2025-06-01T00:00:00.000Z',
        ...fields,
    };
}

/** Each call returns a JPEG with different bytes. */
export function createJpeg(width = 64, height = 48): Promise<Buffer> {
    return sharp({ create: { width, height, channels: 3, background: '#17786A' } })
        .withExif({ IFD0: { ImageDescription: `Photo ${++fileCount}` } })
        .jpeg()
        .toBuffer();
}

export function createMovieBox(type: string, ...payloads: Uint8Array[]): Buffer {
    const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...payloads]);
    box.writeUInt32BE(box.length);
    return box;
}

/** Returns the boxes of an MP4 file with no frames. Each call returns different bytes. */
export function createMovie(createdAt: string): Buffer {
    const movieHeader = Buffer.alloc(100);
    movieHeader.writeUInt32BE((Date.parse(createdAt) - MOVIE_EPOCH_MS) / 1000, 4);
    return Buffer.concat([
        createMovieBox('ftyp', Buffer.from('mp42')),
        createMovieBox('mdat', Buffer.from(`Video ${++fileCount}`)),
        createMovieBox('moov', createMovieBox('mvhd', movieHeader)),
    ]);
}

export async function createPickedPhoto(
    sandbox: Sandbox,
    fields: Partial<PickedMedia> = {},
): Promise<PickedMedia> {
    return { ...(await pickPhotoContent(sandbox, 'IMG_0001.jpg', await createJpeg())), ...fields };
}

export async function createPickedVideo(
    sandbox: Sandbox,
    fields: Partial<PickedMedia> = {},
): Promise<PickedMedia> {
    const name = 'IMG_0002.mp4';
    return {
        name,
        uri: await writePickerCopy(sandbox, name, createMovie('2025-05-14T09:00:00Z')),
        type: 'video',
        width: 1920,
        height: 1080,
        durationSec: 42,
        captureTime: null,
        coordinate: null,
        ...fields,
    };
}

export function createMediaPicker(files: PickedMedia[]): MediaPicker {
    return { pickMedia: async () => ({ files, unsupportedNames: [] }) };
}

async function addMedia(context: TestContext, hike: Hike, file: PickedMedia): Promise<Media> {
    const media = await storeMediaFile(context, hike.id, file);
    if (!media) {
        throw new Error(`hike ${hike.id} already has file ${file.name}`);
    }
    return media;
}

export async function addPhoto(
    context: TestContext,
    hike: Hike,
    fields: Partial<PickedMedia> = {},
): Promise<Media> {
    return addMedia(context, hike, await createPickedPhoto(context.sandbox, fields));
}

export async function addVideo(
    context: TestContext,
    hike: Hike,
    fields: Partial<PickedMedia> = {},
): Promise<Media> {
    return addMedia(context, hike, await createPickedVideo(context.sandbox, fields));
}

/** Returns the sorted path, relative to the sandbox, of every file other than the database's. */
export function listSandboxFiles({ rootDirectory }: Sandbox): string[] {
    return readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile() && !entry.name.startsWith('journal.db'))
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
        .sort();
}
