import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { addHike } from '../../test/support/builders';
import { addPhoto, listSandboxFiles } from '../../test/support/mediaBuilders';
import { createTestContext, type TestContext } from '../../test/support/testContext';
import type { Hike } from '../domain/hike';
import { listMedia } from './media.service';
import { cleanUpMediaFiles } from './mediaCleanup.service';
import { startJournal } from './startup.service';

const ORPHAN_PATH = 'documents/journal/attachments/media/orphan.jpg';

let context: TestContext;
let hike: Hike;
let filesInUse: string[];

beforeEach(async () => {
    context = createTestContext();
    hike = await addHike(context);
    await addPhoto(context, hike);
    filesInUse = listSandboxFiles(context.sandbox);
});

async function writeFile(relativePath: string) {
    const { fileStore, sandbox } = context;
    await fileStore.createDirectory(`${sandbox.rootUri}${path.dirname(relativePath)}/`);
    writeFileSync(path.join(sandbox.rootDirectory, relativePath), 'content');
}

test('deletes originals and thumbnails without a row, and nothing else', async () => {
    await writeFile(ORPHAN_PATH);
    await writeFile('cache/thumbnails/large/deleted.heic.jpg');

    await cleanUpMediaFiles(context);

    expect(listSandboxFiles(context.sandbox)).toEqual(filesInUse);
});

test.each(['%2E', '100% #1.jpg'])('deletes only the foreign file named %s', async (name) => {
    await writeFile(`documents/journal/attachments/media/${name}`);

    await cleanUpMediaFiles(context);

    expect(listSandboxFiles(context.sandbox)).toEqual(filesInUse);
});

test.each(['lock', '..jpg'])('keeps the originals beside the thumbnail file %s', async (name) => {
    await writeFile(`cache/thumbnails/small/${name}`);

    await cleanUpMediaFiles(context);

    expect(listSandboxFiles(context.sandbox)).toEqual(expect.arrayContaining(filesInUse));
});

test('deletes nothing when the database fails to open', async () => {
    await context.journal.runWhileClosed(() => writeFile('documents/journal/journal.db'));

    await expect(cleanUpMediaFiles(context)).rejects.toThrow('could not be read');
    expect(listSandboxFiles(context.sandbox)).toEqual(filesInUse);
});

test('does not read the media directory while a restore holds the lock', async () => {
    const listEntryNames = jest.spyOn(context.fileStore, 'listEntryNames');
    const restore = context.runWithMediaLock(async () => {
        await writeFile(ORPHAN_PATH);
        await listMedia(context, hike.id);
        return listEntryNames.mock.calls.length;
    });

    await cleanUpMediaFiles(context);

    expect(await restore).toBe(0);
});

test('keeps a file that is moved into place but not yet committed', async () => {
    const { moveEntry } = context.fileStore;
    const cleanups: Promise<void>[] = [];
    context.fileStore.moveEntry = async (sourceUri, targetUri) => {
        await moveEntry(sourceUri, targetUri);
        cleanups.push(cleanUpMediaFiles(context));
        await new Promise(setImmediate);
    };

    const photo = await addPhoto(context, hike);
    await Promise.all(cleanups);

    expect(listSandboxFiles(context.sandbox)).toContain(`documents/${photo.fileUri}`);
});

test.each(['temporary/export', 'ImagePicker', 'ImageManipulator', 'VideoThumbnails'])(
    'a start deletes the copies left in cache/%s',
    async (directory) => {
        await writeFile(`cache/${directory}/copy.jpg`);

        await startJournal(context);

        expect(listSandboxFiles(context.sandbox)).toEqual(filesInUse);
    },
);
