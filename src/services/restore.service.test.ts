import fc from 'fast-check';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
    createBackupBytes,
    restoreBackupBytes,
    unzipFiles,
    zipFiles,
} from '../../test/support/backup/archives';
import { dumpJournal } from '../../test/support/backup/journalDump';
import {
    addMediaBytes,
    addRoutePoints,
    buildClimb,
    seedSampleJournal,
} from '../../test/support/backup/sampleJournal';
import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { createPickedFile, createTestContext } from '../../test/support/testContext';
import { JOURNAL_DIRECTORY, JOURNAL_FILE_NAME, THUMBNAIL_DIRECTORY } from '../storage/paths';
import { readBackupStatus } from './backup.service';
import { commitRestore, discardStagedRestore, stageRestore } from './restore.service';
import { getSettings, updateSettings } from './settings.service';

let archive;
let expectedDump;
let context;

beforeAll(async () => {
    const source = createTestContext();
    await seedSampleJournal(source);
    await updateSettings(source, {
        units: 'imperial',
        onlineMapEnabled: true,
        healthPermissionAsked: true,
    });
    archive = await createBackupBytes(source);
    expectedDump = await dumpJournal(source);
});

beforeEach(() => {
    context = createTestContext();
});

const stageArchive = (bytes) =>
    stageRestore(context, createPickedFile(context.sandbox, 'b', bytes));
const listDocuments = async () =>
    (await context.fileStore.listDirectory(context.fileStore.documentDirectoryUri)).map(
        (entry) => entry.name,
    );

test('a restore replaces every row, file and setting of the journal', async () => {
    await addMediaBytes(context, await addHike(context), Buffer.from('replaced'));

    await restoreBackupBytes(context, archive);

    expect(await dumpJournal(context)).toEqual(expectedDump);
    expect(await listDocuments()).toEqual(['journal']);
});

test('staging reports both journals and changes nothing', async () => {
    await addHike(context);
    const originalDump = await dumpJournal(context);

    expect(await stageArchive(archive)).toMatchObject({
        backup: { hikeCount: 2, placeCount: 1, mediaCount: 3, lostMediaCount: 0 },
        currentJournal: { hikeCount: 1, placeCount: 0, mediaCount: 0 },
    });
    expect(await dumpJournal(context)).toEqual(originalDump);
});

test('a discarded restore cannot be committed', async () => {
    await addHike(context);
    const originalDump = await dumpJournal(context);
    await stageArchive(archive);
    await discardStagedRestore(context);

    await expect(commitRestore(context)).rejects.toThrow('without a staged journal');
    expect(await dumpJournal(context)).toEqual(originalDump);
});

test('a discard straight after a failed switch does not delete the journal', async () => {
    await addHike(context);
    const originalDump = await dumpJournal(context);
    await stageArchive(archive);
    const { moveEntry } = context.fileStore;
    jest.spyOn(context.fileStore, 'moveEntry')
        .mockImplementationOnce(moveEntry)
        .mockRejectedValueOnce(new Error('EIO'));
    await expect(commitRestore(context)).rejects.toThrow('EIO');

    await Promise.allSettled([discardStagedRestore(context), getSettings(context)]);

    expect(await dumpJournal(context)).toEqual(originalDump);
});

test.each([false, null, true])('the device keeps onlineMapEnabled = %s', async (isEnabled) => {
    await updateSettings(context, { onlineMapEnabled: isEnabled });

    await restoreBackupBytes(context, archive);

    expect(await getSettings(context)).toMatchObject({
        onlineMapEnabled: isEnabled,
        healthPermissionAsked: false,
    });
});

test('the restored archive counts as the last backup', async () => {
    const { backup } = await stageArchive(archive);
    await commitRestore(context);

    expect(await readBackupStatus(context)).toMatchObject({
        lastBackupAt: backup.createdAt,
        lastBackupSizeBytes: archive.length,
        changeCount: 0,
    });
});

test('the restored journal is excluded from system backup', async () => {
    await stageArchive(archive);
    let dumpAtExclusion;
    context.systemBackup.excludeAppData = async () => {
        dumpAtExclusion = await dumpJournal(context);
    };

    await commitRestore(context);

    expect(dumpAtExclusion).toEqual(expectedDump);
});

test('the thumbnails of the replaced journal are deleted', async () => {
    const thumbnailDirectoryUri = context.fileStore.cacheDirectoryUri + THUMBNAIL_DIRECTORY;
    await context.fileStore.createDirectory(thumbnailDirectoryUri);

    await restoreBackupBytes(context, archive);

    expect(await context.fileStore.hasDirectory(thumbnailDirectoryUri)).toBe(false);
});

test('an archive that was unzipped, reformatted and zipped again restores', async () => {
    const { 'data.json': dataFile, ...mediaFiles } = await unzipFiles(archive);
    const reversedData = Object.entries(JSON.parse(dataFile.toString())).reverse();
    const dataText = `\uFEFF${JSON.stringify(Object.fromEntries(reversedData), null, 4)}`;
    const files = Object.entries({ ...mediaFiles, 'data.json': dataText, '.DS_Store': 'x' });
    const root = 'Wanderbücher 100% #2/';

    await restoreBackupBytes(
        context,
        await zipFiles({
            ...Object.fromEntries(files.map(([name, content]) => [root + name, content])),
            [`__MACOSX/${root}._data.json`]: 'resource fork',
        }),
    );

    expect(await dumpJournal(context)).toEqual(expectedDump);
});

test('the backup of a journal that had lost a media file restores', async () => {
    const source = createTestContext();
    const { media } = await seedSampleJournal(source);
    rmSync(source.sandbox.resolvePath(source.fileStore.documentDirectoryUri + media[0].fileUri));

    const { backup } = await stageArchive(await createBackupBytes(source));
    await commitRestore(context);

    expect(backup.lostMediaCount).toBe(1);
    expect(await dumpJournal(context)).toEqual(await dumpJournal(source));
});

test('a journal of many pages restores', async () => {
    const source = createTestContext();
    for (let index = 0; index < 205; index++) {
        const hike = await addHike(source, { notes: 'Gipfelkreuz ✝ '.repeat(index) });
        await addRoutePoints(source, hike, buildClimb(4));
        await addMediaBytes(source, hike, Buffer.from(hike.id));
    }

    await restoreBackupBytes(context, await createBackupBytes(source));

    expect(await dumpJournal(context)).toEqual(await dumpJournal(source));
});

describe.each([
    ['unreadable', (databasePath) => writeFileSync(databasePath, 'not SQLite '.repeat(500))],
    [
        'newer',
        async () => {
            await context.journal.write((sql) => sql.execute('PRAGMA user_version = 99'));
            await context.journal.runWhileClosed(async () => undefined);
        },
    ],
])('when the current database is %s', (_name, writeDatabase) => {
    let databasePath;

    beforeEach(async () => {
        databasePath = context.sandbox.resolvePath(
            context.fileStore.documentDirectoryUri + JOURNAL_DIRECTORY + JOURNAL_FILE_NAME,
        );
        mkdirSync(path.dirname(databasePath));
        await writeDatabase(databasePath);
    });

    test('staging leaves its bytes unchanged', async () => {
        const originalBytes = readFileSync(databasePath);

        expect((await stageArchive(archive)).currentJournal).toBeNull();
        expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
    });

    test('a restore replaces it and leaves the online map off', async () => {
        await restoreBackupBytes(context, archive);

        expect(await dumpJournal(context)).toEqual(expectedDump);
        expect((await getSettings(context)).onlineMapEnabled).toBe(false);
    });
});

test('backup then restore returns identical rows and media bytes for any journal', async () => {
    // The Node SQLite driver ends a string at U+0000.
    const createText = (maxLength) =>
        fc
            .string({ unit: 'binary', minLength: 1, maxLength })
            .filter((text) => !text.includes('\0'));
    const createNumber = (min, max) =>
        fc.double({ min, max, noNaN: true }).map((value) => value + 0);
    const position = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };
    const altM = fc.option(createNumber(-500, 9000));
    const point = fc.record({
        lat: fc.integer({ min: 47_000_000, max: 47_010_000 }).map((value) => value / 1e6),
        lon: fc.integer({ min: 11_000_000, max: 11_010_000 }).map((value) => value / 1e6),
        altM: fc.option(fc.integer({ min: -500, max: 9000 })),
        timeMs: fc.option(fc.integer({ min: 0, max: 2e12 })),
        heartRateBpm: fc.option(fc.integer({ min: 30, max: 220 })),
        segmentIndex: fc.constant(0),
    });
    const hikeInput = fc.record({
        fields: fc.record({
            title: createText(60),
            notes: createText(300),
            durationSec: fc.integer({ min: 1, max: 30 * 86_400 }),
            distanceM: fc.option(createNumber(0, 500_000)),
            maxAltM: altM,
            edited: fc.boolean(),
        }),
        points: fc.array(point, { maxLength: 30 }),
        files: fc.array(fc.uint8Array({ maxLength: 300 }), { maxLength: 3 }),
        places: fc.array(fc.record({ name: createText(50), altM, ...position }), { maxLength: 2 }),
    });

    await fc.assert(
        fc.asyncProperty(fc.array(hikeInput, { maxLength: 4 }), async (hikeInputs) => {
            const source = createTestContext();
            for (const { fields, points, files, places } of hikeInputs) {
                const hike = await addHike(source, fields);
                if (points.length > 0) {
                    await addRoutePoints(source, hike, points);
                }
                for (const content of files) {
                    await addMediaBytes(source, hike, content);
                }
                for (const place of places) {
                    await linkPlace(source, hike, await addPlace(source, place), fields.edited);
                }
            }

            await restoreBackupBytes(context, await createBackupBytes(source));

            expect(await dumpJournal(context)).toEqual(await dumpJournal(source));
        }),
        { numRuns: 30 },
    );
});
