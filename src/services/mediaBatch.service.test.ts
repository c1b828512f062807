import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import {
    addPhoto,
    buildCaptureTime,
    createJpeg,
    createMediaPicker,
    createPickedPhoto,
    createPickedVideo,
    listSandboxFiles,
} from '../../test/support/mediaBuilders';
import { pickPhotoContent } from '../../test/support/nodeMediaFiles';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import { CancellationError } from '../domain/errors';
import type { Hike } from '../domain/hike';
import type { PickedMedia } from '../domain/media';
import { listMedia } from './media.service';
import { discardMediaBatch, prepareMediaBatch, storeMediaGroups } from './mediaBatch.service';

let context: TestContext;
let morningHike: Hike;

beforeEach(async () => {
    context = createTestContext();
    morningHike = await addTwoHourHike('Morning', '2025-05-14T08:00:00.000Z');
});

function addTwoHourHike(title: string, startAt: string) {
    return addHike(context, { title, startAt, durationSec: 7200, source: 'gpx' });
}

function pickPhotoAt(localTime: string, utcOffset: string | null = 'Z') {
    const captureTime = buildCaptureTime(localTime, utcOffset);
    return createPickedPhoto(context.sandbox, { name: localTime, captureTime });
}

async function prepareBatch(...files: PickedMedia[]) {
    return (await prepareMediaBatch(context, createMediaPicker(files)))!;
}

async function findMatchingTitle(file: PickedMedia) {
    return (await prepareBatch(file)).groups[0]?.hike.title;
}

test.each([
    ['2025-05-14T06:59:00', undefined],
    ['2025-05-14T07:01:00', 'Morning'],
    ['2025-05-14T10:20:00', 'Morning'],
    ['2025-05-14T10:40:00', 'Noon'],
    ['2025-05-14T14:01:00', undefined],
])('matches a photo taken at %s to %s', async (localTime, title) => {
    await addTwoHourHike('Noon', '2025-05-14T11:00:00.000Z');

    expect(await findMatchingTitle(await pickPhotoAt(localTime))).toBe(title);
});

test('matches a photo to the last day of a long hike', async () => {
    const durationSec = 20 * 86_400;
    await addHike(context, { title: 'Trek', startAt: '2025-07-01T08:00:00.000Z', durationSec });

    expect(await findMatchingTitle(await pickPhotoAt('2025-07-20T15:00:00'))).toBe('Trek');
});

test('reads a time without an offset in the zone of the hike', async () => {
    await linkPlace(context, morningHike, await addPlace(context, { lat: -44.7, lon: 169.1 }));

    expect(await findMatchingTitle(await pickPhotoAt('2025-05-14T21:00:00', null))).toBe('Morning');
});

test('matches a manual hike abroad by the clock time that was typed', async () => {
    await addHike(context, { title: 'Typed', startAt: new Date(2025, 7, 1, 8).toISOString() });
    const photo = await pickPhotoAt('2025-08-01T09:00:00', '+13:45');

    expect(await findMatchingTitle(photo)).toBe('Typed');
});

test('matches a video by the time in its file', async () => {
    expect(await findMatchingTitle(await createPickedVideo(context.sandbox))).toBe('Morning');
});

test('lists an undated photo as unmatched', async () => {
    const batch = await prepareBatch(await createPickedPhoto(context.sandbox));

    expect(batch).toMatchObject({ groups: [], unmatchedFiles: [{ name: 'IMG_0001.jpg' }] });
});

test('lists a photo that any hike already has as a duplicate', async () => {
    const content = await createJpeg();
    const otherHike = await addTwoHourHike('Other', '2024-01-01T08:00:00.000Z');
    await addPhoto(context, otherHike, await pickPhotoContent(context.sandbox, 'a.jpg', content));
    const photo = await pickPhotoContent(context.sandbox, 'a.jpg', content);
    const captureTime = buildCaptureTime('2025-05-14T09:00:00');

    const batch = await prepareBatch({ ...photo, captureTime });

    expect(batch).toMatchObject({ groups: [], duplicateFiles: [{ name: 'a.jpg' }] });
});

test('stores the matched photos on their hikes, and nothing else', async () => {
    const laterHike = await addTwoHourHike('Later', '2025-06-01T08:00:00.000Z');
    const batch = await prepareBatch(
        await pickPhotoAt('2025-05-14T09:00:00'),
        await pickPhotoAt('2025-06-01T09:00:00'),
        await pickPhotoAt('2020-01-01T09:00:00'),
    );

    const summary = await storeMediaGroups(context, batch.groups);
    await discardMediaBatch(context, batch);

    expect(summary).toEqual({ addedCount: 2, duplicateCount: 0, failures: [] });
    expect(await listMedia(context, morningHike.id)).toHaveLength(1);
    expect(await listMedia(context, laterHike.id)).toHaveLength(1);
    expect(listSandboxFiles(context.sandbox)).toHaveLength(4);
});

test('leaves no file when the batch is discarded', async () => {
    const batch = await prepareBatch(await pickPhotoAt('2025-05-14T09:00:00'));

    await discardMediaBatch(context, batch);

    expect(listSandboxFiles(context.sandbox)).toEqual([]);
});

test('leaves no file when sorting is cancelled', async () => {
    const controller = new AbortController();
    const files = await Promise.all([1, 2].map(() => pickPhotoAt('2025-05-14T09:00:00')));
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(prepareMediaBatch(context, createMediaPicker(files), options)).rejects.toThrow(
        CancellationError,
    );
    expect(listSandboxFiles(context.sandbox)).toEqual([]);
});
