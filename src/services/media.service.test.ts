import { addHike } from '../../test/support/builders';
import {
    addPhoto,
    addVideo,
    buildCaptureTime,
    listSandboxFiles,
} from '../../test/support/mediaBuilders';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import type { Hike } from '../domain/hike';
import type { Media } from '../domain/media';
import { listCoverMedia } from '../storage/media.repository';
import { deleteMedia, listMedia, setCover } from './media.service';

let context: TestContext;
let hike: Hike;
let video: Media;
let photos: Media[];

beforeEach(async () => {
    context = createTestContext();
    hike = await addHike(context);
    video = await addVideo(context, hike);
    photos = [];
    for (const hour of [12, 11, 10]) {
        const captureTime = buildCaptureTime(`2025-05-14T${hour}:00:00`);
        photos.unshift(await addPhoto(context, hike, { captureTime }));
    }
});

async function findCover() {
    const covers = await context.journal.read((sql) => listCoverMedia(sql, [hike.id]));
    return covers.get(hike.id);
}

function deleteItems(...mediaItems: Media[]) {
    return deleteMedia(context, { hikeId: hike.id, mediaIds: mediaItems.map(({ id }) => id) });
}

test('lists media in time order, with undated items last', async () => {
    const undatedPhoto = await addPhoto(context, hike);

    expect(await listMedia(context, hike.id)).toEqual([video, ...photos, undatedPhoto]);
});

test('uses the earliest photo as the default cover, even after an earlier video', async () => {
    expect(await findCover()).toEqual(photos[0]);
});

test('uses the chosen cover', async () => {
    await setCover(context, { hikeId: hike.id, mediaId: video.id });

    expect(await findCover()).toEqual(video);
});

test('passes a deleted cover to the next photo', async () => {
    await setCover(context, { hikeId: hike.id, mediaId: photos[1].id });

    await deleteItems(photos[1]);

    expect(await findCover()).toEqual(photos[2]);
});

test('passes a deleted cover to the earliest photo when none follows it', async () => {
    await setCover(context, { hikeId: hike.id, mediaId: photos[1].id });

    await deleteItems(photos[1], photos[2]);

    expect(await findCover()).toEqual(photos[0]);
});

test('has no cover when only videos remain', async () => {
    await deleteItems(...photos);

    expect(await findCover()).toBeUndefined();
});

test('deletes the originals and the thumbnails with the rows', async () => {
    await deleteItems(...photos);

    expect(await listMedia(context, hike.id)).toEqual([video]);
    expect(listSandboxFiles(context.sandbox)).toEqual([`documents/${video.fileUri}`]);
});
