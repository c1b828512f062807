import { readFileSync } from 'node:fs';

import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import {
    addPhoto,
    addVideo,
    buildCaptureTime,
    createJpeg,
    createMediaPicker,
    createPickedPhoto,
    createPickedVideo,
    listSandboxFiles,
} from '../../test/support/mediaBuilders';
import { pickPhotoContent } from '../../test/support/nodeMediaFiles';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import type { Hike } from '../domain/hike';
import type { PickedMedia } from '../domain/media';
import type { Progress, TaskOptions } from '../domain/progress';
import { listMedia } from './media.service';
import { addMediaToHike } from './mediaImport.service';

let context: TestContext;
let hike: Hike;

beforeEach(async () => {
    context = createTestContext();
    hike = await addHike(context);
});

function addFiles(files: PickedMedia[], options?: TaskOptions) {
    const mediaPicker = createMediaPicker(files);
    return addMediaToHike(context, { hikeId: hike.id, mediaPicker }, options);
}

test('stores the original unchanged under a relative path', async () => {
    const content = await createJpeg();

    await addFiles([await pickPhotoContent(context.sandbox, 'Gipfel ../#1.JPG', content)]);

    const [{ id, fileUri }] = await listMedia(context, hike.id);
    const storedPath = context.sandbox.resolvePath(
        context.fileStore.documentDirectoryUri + fileUri,
    );
    expect(fileUri).toBe(`journal/attachments/media/${id}.jpg`);
    expect(readFileSync(storedPath)).toEqual(content);
});

test('leaves only the original and its thumbnail', async () => {
    const { id } = await addPhoto(context, hike);

    expect(listSandboxFiles(context.sandbox)).toEqual([
        `cache/thumbnails/small/${id}.jpg.jpg`,
        `documents/journal/attachments/media/${id}.jpg`,
    ]);
});

test('continues after each bad item, and names it with its reason', async () => {
    const { sandbox } = context;
    const truncatedJpeg = (await createJpeg(800, 600)).subarray(0, 1500);

    const summary = await addFiles([
        await pickPhotoContent(sandbox, 'text.jpg', 'not an image'),
        await pickPhotoContent(sandbox, 'truncated.jpg', truncatedJpeg),
        await createPickedVideo(sandbox, { name: 'long.mp4', durationSec: 600.5 }),
        await createPickedPhoto(sandbox),
    ]);

    expect(summary).toEqual({
        addedCount: 1,
        duplicateCount: 0,
        failures: [
            { name: 'text.jpg', reason: expect.stringContaining('damaged') },
            { name: 'truncated.jpg', reason: expect.stringContaining('damaged') },
            { name: 'long.mp4', reason: expect.stringContaining('longer than 10 minutes') },
        ],
    });
    expect(listSandboxFiles(sandbox)).toHaveLength(2);
});

test('reports an item that is neither a photo nor a video', async () => {
    const mediaPicker = { pickMedia: async () => ({ files: [], unsupportedNames: ['map.pdf'] }) };

    const { failures } = await addMediaToHike(context, { hikeId: hike.id, mediaPicker });

    expect(failures).toEqual([{ name: 'map.pdf', reason: 'This is not a photo or a video.' }]);
});

test('accepts a video of exactly 10 minutes', async () => {
    expect(await addVideo(context, hike, { durationSec: 600 })).toMatchObject({ durationSec: 600 });
});

test('reads the capture time of a video from its file', async () => {
    expect((await addVideo(context, hike)).takenAt).toBe('2025-05-14T09:00:00.000Z');
});

test('reads a local time in the zone of a linked place when there is no route', async () => {
    await linkPlace(context, hike, await addPlace(context, { lat: 36.25, lon: 137.64 }));
    const captureTime = buildCaptureTime('2025-05-14T09:00:00', null);

    const { takenAt } = await addPhoto(context, hike, { captureTime });

    expect(takenAt).toBe('2025-05-14T00:00:00.000Z');
});

test('does not add the same content to a hike twice', async () => {
    const content = await createJpeg();

    const summary = await addFiles([
        await pickPhotoContent(context.sandbox, 'first.jpg', content),
        await pickPhotoContent(context.sandbox, 'second.jpg', content),
    ]);

    expect(summary).toEqual({ addedCount: 1, duplicateCount: 1, failures: [] });
    expect(listSandboxFiles(context.sandbox)).toHaveLength(2);
});

test('does not open the picker with under 200 MB free', async () => {
    context.fileStore.getFreeSpaceBytes = async () => 199e6;
    const mediaPicker = { pickMedia: jest.fn() };

    await expect(addMediaToHike(context, { hikeId: hike.id, mediaPicker })).rejects.toThrow(
        'Not enough storage',
    );
    expect(mediaPicker.pickMedia).not.toHaveBeenCalled();
});

test('refuses a copy that leaves under 200 MB free', async () => {
    const freeSpaceReadings = [250e6, 199e6, 200e6];
    context.fileStore.getFreeSpaceBytes = async () => freeSpaceReadings.shift() ?? 0;

    const summary = await addFiles([
        await createPickedVideo(context.sandbox, { name: 'large.mp4' }),
        await createPickedPhoto(context.sandbox),
    ]);

    expect(summary).toMatchObject({
        addedCount: 1,
        failures: [{ name: 'large.mp4', reason: expect.stringContaining('Not enough storage') }],
    });
});

test('explains a selection that the picker rejects', async () => {
    const mediaPicker = { pickMedia: () => Promise.reject(new Error('ERR_FAILED_TO_READ')) };

    await expect(addMediaToHike(context, { hikeId: hike.id, mediaPicker })).rejects.toThrow(
        'couldn’t prepare this selection',
    );
});

test('reports progress for each item', async () => {
    const updates: Progress[] = [];
    const files = [
        await createPickedPhoto(context.sandbox, { name: 'a.jpg' }),
        await createPickedPhoto(context.sandbox, { name: 'b.jpg' }),
    ];

    await addFiles(files, { onProgress: (progress) => updates.push(progress) });

    expect(updates).toEqual([
        { completedCount: 0, totalCount: 2, label: 'a.jpg' },
        { completedCount: 1, totalCount: 2, label: 'b.jpg' },
    ]);
});

test('keeps the stored items on cancellation, and deletes the other copies', async () => {
    const controller = new AbortController();
    const files = await Promise.all([1, 2, 3].map(() => createPickedPhoto(context.sandbox)));

    const summary = await addFiles(files, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    expect(summary.addedCount).toBe(1);
    expect(listSandboxFiles(context.sandbox)).toHaveLength(2);
});
