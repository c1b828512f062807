import { existsSync, readdirSync, rmSync, truncateSync } from 'node:fs';

import {
    createBackupBytes,
    getSavedFilePath,
    pickDestination,
    unzipFiles,
} from '../../test/support/backup/archives';
import { seedSampleJournal } from '../../test/support/backup/sampleJournal';
import { addHike } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { CancellationError } from '../domain/errors';
import { updateHike } from '../storage/hike.repository';
import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from '../storage/paths';
import { createBackup, readBackupStatus } from './backup.service';

let context;
let sample;

beforeEach(async () => {
    context = createTestContext();
    sample = await seedSampleJournal(context);
});

const listSavedFiles = () => readdirSync(getSavedFilePath(context, ''));
const listTemporaryFiles = () =>
    context.fileStore.listDirectory(context.fileStore.cacheDirectoryUri + TEMPORARY_DIRECTORY);
const getMediaPath = (media) =>
    context.sandbox.resolvePath(context.fileStore.documentDirectoryUri + media.fileUri);

async function expectNoBackup() {
    expect(listSavedFiles()).toEqual([]);
    expect(await listTemporaryFiles()).toEqual([]);
    expect((await readBackupStatus(context)).lastBackupAt).toBeNull();
}

function createShareDestination(shareFile, isReadAfterClosing = false) {
    return { type: 'shareSheet', fileSharer: { shareFile }, isReadAfterClosing };
}

test('the archive holds data.json and every media file', async () => {
    const files = await unzipFiles(await createBackupBytes(context));

    expect(Object.keys(files).sort()).toEqual([
        'data.json',
        ...sample.media.map((media) => `media/${media.id}.jpg`).sort(),
    ]);
    expect(JSON.parse(files['data.json'].toString())).toMatchObject({
        schemaVersion: 1,
        settings: { units: 'metric', maxHeartRateBpm: 186 },
        hikes: [{ title: 'Großer Zunderkopf ⛰️', edited: true }, { title: 'Lake walk' }],
        routes: [{ pointCount: 40, points: expect.any(String) }],
    });
});

test('a saved backup sets lastBackupAt and leaves no temporary file', async () => {
    const archive = await createBackupBytes(context);

    expect(await readBackupStatus(context)).toMatchObject({
        lastBackupAt: expect.any(String),
        lastBackupSizeBytes: archive.length,
        changeCount: 0,
    });
    expect(await listTemporaryFiles()).toEqual([]);
});

test('a second backup on the same day does not overwrite the first', async () => {
    await createBackupBytes(context);
    await createBackupBytes(context);

    expect(listSavedFiles()).toEqual([
        expect.stringMatching(/^ridgebook-backup-\d{4}-\d\d-\d\d-2\.zip$/),
        expect.stringMatching(/^ridgebook-backup-\d{4}-\d\d-\d\d\.zip$/),
    ]);
});

test('an orphaned file stays out of the archive', async () => {
    const { fileStore } = context;
    await fileStore.appendToFile(`${fileStore.documentDirectoryUri}${MEDIA_DIRECTORY}old.jpg`, 'x');

    expect(await unzipFiles(await createBackupBytes(context))).not.toHaveProperty([
        'media/old.jpg',
    ]);
});

test('a write during the backup is not in the snapshot and stays counted as a change', async () => {
    const { appendToFile } = context.fileStore;
    let concurrentWrite;
    context.fileStore.appendToFile = (...parameters) => {
        concurrentWrite ??= addHike(context, { title: 'Added meanwhile' });
        return appendToFile(...parameters);
    };

    const files = await unzipFiles(await createBackupBytes(context));

    await concurrentWrite;
    expect(files['data.json'].toString()).not.toContain('Added meanwhile');
    expect((await readBackupStatus(context)).changeCount).toBe(1);
});

test('a media deletion waits until the archive is written', async () => {
    let deletion;
    const onProgress = () => {
        deletion ??= context.runWithMediaLock(async () => rmSync(getMediaPath(sample.media[0])));
    };

    const { fileName } = await createBackup(context, await pickDestination(context), {
        onProgress,
    });

    await deletion;
    const archiveUri = `${context.sandbox.rootUri}external/saved/${fileName}`;
    expect(await context.archiver.listEntries(archiveUri)).toHaveLength(4);
});

test('too little free space is refused with the required size', async () => {
    context.fileStore.getFreeSpaceBytes = async () => 1_000_000;

    await expect(createBackupBytes(context)).rejects.toThrow(
        'Not enough storage. This needs 50 MB, and the phone has 1 MB free.',
    );
    await expectNoBackup();
});

test('an archive with a short entry is not saved', async () => {
    const { createArchive } = context.archiver;
    context.archiver.createArchive = (...parameters) => {
        truncateSync(getMediaPath(sample.media[0]), 3);
        return createArchive(...parameters);
    };

    await expect(createBackupBytes(context)).rejects.toThrow('came out incomplete');
    await expectNoBackup();
});

test('an incomplete copy is removed and does not set lastBackupAt', async () => {
    context.fileStore.copyFile = (_sourceUri, targetUri) =>
        context.fileStore.appendToFile(targetUri, 'PK');

    await expect(createBackupBytes(context)).rejects.toThrow('was incomplete');
    await expectNoBackup();
});

test('a record that a restore would refuse stops the backup and is named', async () => {
    await context.journal.write((sql) => updateHike(sql, sample.hikes[1].id, { durationSec: 0 }));

    await expect(createBackupBytes(context)).rejects.toThrow(
        'The hike “Lake walk” has an invalid “durationSec”.',
    );
    await expectNoBackup();
});

test('a route that a restore would refuse stops the backup and is named', async () => {
    await context.journal.write((sql) => sql.execute("UPDATE routes SET points = x'0100'"));

    await expect(createBackupBytes(context)).rejects.toThrow(
        'The route “Großer Zunderkopf ⛰️” cannot be read.',
    );
    await expectNoBackup();
});

test.each([
    'Writing hikes and places',
    'Packing photos and videos',
    'Checking the backup',
    'Saving to your folder',
])('cancelling during "%s" leaves nothing behind', async (cancelledLabel) => {
    const controller = new AbortController();
    const onProgress = ({ label }) => label === cancelledLabel && controller.abort();

    await expect(
        createBackup(context, await pickDestination(context), {
            signal: controller.signal,
            onProgress,
        }),
    ).rejects.toThrow(CancellationError);
    await expectNoBackup();
});

test('sharing does not set lastBackupAt, and deletes the shared file', async () => {
    const shareFile = jest.fn(async () => undefined);

    await createBackup(context, createShareDestination(shareFile));

    expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/\.zip$/), 'application/zip');
    expect((await readBackupStatus(context)).lastBackupAt).toBeNull();
    expect(await listTemporaryFiles()).toEqual([]);
});

test('a file that is read after the share sheet closes lasts until the next backup', async () => {
    const shareFile = jest.fn(async () => undefined);
    await createBackup(context, createShareDestination(shareFile, true));
    const sharedPath = context.sandbox.resolvePath(shareFile.mock.calls[0][0]);
    expect(existsSync(sharedPath)).toBe(true);

    await createBackupBytes(context);

    expect(existsSync(sharedPath)).toBe(false);
});
