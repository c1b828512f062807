import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';

import { addHike } from '../../test/support/builders';
import { addPhoto, addVideo, createJpeg, listSandboxFiles } from '../../test/support/mediaBuilders';
import { pickPhotoContent, writePickerCopy } from '../../test/support/nodeMediaFiles';
import { createSandbox } from '../../test/support/sandbox';
import {
    createTemporaryDirectory,
    createTestContext,
    type TestContext,
} from '../../test/support/testContext';
import type { Hike } from '../domain/hike';
import type { Media } from '../domain/media';
import type { ThumbnailSize } from '../domain/mediaThumbnail';
import { listMedia } from './media.service';
import { loadThumbnail } from './thumbnail.service';

let context: TestContext;
let hike: Hike;

beforeEach(async () => {
    context = createTestContext();
    hike = await addHike(context);
});

async function addContent(content: Buffer) {
    return addPhoto(context, hike, await pickPhotoContent(context.sandbox, 'photo.jpg', content));
}

async function openThumbnail(media: Media, size: ThumbnailSize) {
    const uri = await loadThumbnail(context, { ...media, size });
    return sharp(readFileSync(context.sandbox.resolvePath(uri!)));
}

function getOriginalPath({ fileUri }: Media) {
    return context.sandbox.resolvePath(context.fileStore.documentDirectoryUri + fileUri);
}

test.each([
    [[2000, 1500], 'small', { width: 533, height: 400 }],
    [[1500, 2000], 'large', { width: 1000, height: 1333 }],
    [[6000, 600], 'small', { width: 1200, height: 120 }],
    [[64, 48], 'large', { width: 64, height: 48 }],
] as const)('scales %j to a %s thumbnail of %j', async ([width, height], size, expectedSize) => {
    const photo = await addContent(await createJpeg(width, height));

    expect(await (await openThumbnail(photo, size)).metadata()).toMatchObject(expectedSize);
});

/** For each EXIF orientation, the stored corner that is displayed at the top left. */
const TOP_LEFT_CORNERS = [
    [1, 'northwest'],
    [2, 'northeast'],
    [3, 'southeast'],
    [4, 'southwest'],
    [5, 'northwest'],
    [6, 'southwest'],
    [7, 'southeast'],
    [8, 'northeast'],
] as const;

test.each(TOP_LEFT_CORNERS)(
    'displays EXIF orientation %d upright',
    async (orientation, gravity) => {
        const [width, height] = orientation >= 5 ? [32, 64] : [64, 32];
        const mark = {
            create: { width: 16, height: 16, channels: 3, background: 'white' },
        } as const;
        const content = await sharp({ create: { width, height, channels: 3, background: 'black' } })
            .composite([{ input: mark, gravity }])
            .withMetadata({ orientation })
            .jpeg()
            .toBuffer();

        const photo = await addContent(content);

        const thumbnail = await openThumbnail(photo, 'small');
        const { data, info } = await thumbnail.raw().toBuffer({ resolveWithObject: true });
        expect(photo).toMatchObject({ width: 64, height: 32 });
        expect(info).toMatchObject({ width: 64, height: 32 });
        expect(data[0]).toBeGreaterThan(200);
    },
);

test('rebuilds a thumbnail after the cache is emptied', async () => {
    const photo = await addPhoto(context, hike);
    await context.fileStore.deleteEntry(`${context.fileStore.cacheDirectoryUri}thumbnails/`);

    expect(await (await openThumbnail(photo, 'small')).metadata()).toMatchObject({ width: 64 });
});

test('rebuilds a thumbnail that is empty', async () => {
    const photo = await addPhoto(context, hike);
    const uri = await loadThumbnail(context, { ...photo, size: 'small' });
    writeFileSync(context.sandbox.resolvePath(uri!), '');

    expect(await (await openThumbnail(photo, 'small')).metadata()).toMatchObject({ width: 64 });
});

test('does not decode the original when the thumbnail exists', async () => {
    const photo = await addPhoto(context, hike);
    const resizeImage = jest.spyOn(context.thumbnailRenderer, 'resizeImage');

    await loadThumbnail(context, { ...photo, size: 'small' });

    expect(resizeImage).not.toHaveBeenCalled();
});

test('serves concurrent requests for one thumbnail, and leaves no copy', async () => {
    const request = { ...(await addPhoto(context, hike)), size: 'large' as const };

    const uris = await Promise.all([1, 2, 3].map(() => loadThumbnail(context, request)));

    expect(uris).toEqual(Array(3).fill(expect.stringContaining('thumbnails/large/')));
    expect(listSandboxFiles(context.sandbox)).toHaveLength(3);
});

test('resizes the poster frame of a video, and deletes the full frame', async () => {
    context.thumbnailRenderer.extractVideoFrame = async () =>
        writePickerCopy(context.sandbox, 'frame.jpg', await createJpeg(1920, 1080));

    const video = await addVideo(context, hike);

    expect(await (await openThumbnail(video, 'small')).metadata()).toMatchObject({ height: 400 });
    expect(listSandboxFiles(context.sandbox)).toHaveLength(2);
});

test.each([
    ['missing', (filePath: string) => rmSync(filePath)],
    ['undecodable', (filePath: string) => writeFileSync(filePath, 'not an image')],
])('returns null when the original is %s', async (_, damageFile) => {
    const photo = await addPhoto(context, hike);
    damageFile(getOriginalPath(photo));

    expect(await loadThumbnail(context, { ...photo, size: 'large' })).toBeNull();
});

test('loads media after the root path of the sandbox changes', async () => {
    await addPhoto(context, hike);
    const oldRoot = context.sandbox.rootDirectory;
    const newRoot = createTemporaryDirectory();
    await context.journal.runWhileClosed(async () => cpSync(oldRoot, newRoot, { recursive: true }));
    rmSync(oldRoot, { recursive: true });

    context = createTestContext({}, createSandbox(newRoot));

    const [photo] = await listMedia(context, hike.id);
    expect(await (await openThumbnail(photo, 'large')).metadata()).toMatchObject({ width: 64 });
});
