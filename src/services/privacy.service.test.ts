import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { generateRoute } from '../../dev/demo/generateRoute';
import { TRAILS } from '../../dev/demo/trails';
import { addHike, addPlace } from '../../test/support/builders';
import { addPhoto, addVideo } from '../../test/support/mediaBuilders';
import { createTestContext } from '../../test/support/testContext';
import { getTotalSizeBytes } from '../domain/storageSummary';
import { prepareRoute, saveRoute } from '../storage/route.repository';
import { eraseAllData, getStorageSummary } from './privacy.service';
import { getSettings, updateSettings } from './settings.service';
import { startJournal } from './startup.service';

const SECRET_NOTE = 'The key is under the third stone';

async function createFilledContext() {
    const context = createTestContext();
    const hike = await addHike(context, { notes: SECRET_NOTE });
    await addPlace(context);
    await addPhoto(context, hike);
    await updateSettings(context, { units: 'imperial', onlineMapEnabled: true });
    return context;
}

async function writeCacheFile({ fileStore }, directory, name) {
    await fileStore.createDirectory(fileStore.cacheDirectoryUri + directory);
    await fileStore.appendToFile(fileStore.cacheDirectoryUri + directory + name, 'content');
}

/** Restarts the app on the same files. Each file change after the first `changeCount` rejects. */
function createFailingContext({ fileStore, sandbox }, changeCount) {
    const failingStore = { ...fileStore };
    let remainingCount = changeCount;
    for (const method of ['createDirectory', 'moveEntry', 'deleteEntry']) {
        failingStore[method] = (...uris) =>
            remainingCount-- > 0 ? fileStore[method](...uris) : Promise.reject(new Error('EIO'));
    }
    return createTestContext({ fileStore: failingStore }, sandbox);
}

async function restartApp({ sandbox }) {
    const context = createTestContext({}, sandbox);
    await startJournal(context);
    return context;
}

function listFiles({ rootDirectory }) {
    return readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).filter((file) =>
        statSync(path.join(rootDirectory, file)).isFile(),
    );
}

async function getRemainingData(context) {
    const files = listFiles(context.sandbox);
    const readFile = (file) => readFileSync(path.join(context.sandbox.rootDirectory, file));
    return {
        hikeCount: (await getStorageSummary(context)).hikes.count,
        units: (await getSettings(context)).units,
        imageCount: files.filter((file) => file.endsWith('.jpg')).length,
        hasNoteOnDisk: files.some((file) => readFile(file).includes(SECRET_NOTE)),
    };
}

const ALL_DATA = { hikeCount: 1, units: 'imperial', imageCount: 2, hasNoteOnDisk: true };
const NO_DATA = { hikeCount: 0, units: 'metric', imageCount: 0, hasNoteOnDisk: false };

test('the storage summary has the count and size of each kind of item', async () => {
    const context = createTestContext();
    const hike = await addHike(context);
    await addPlace(context);
    const photo = await addPhoto(context, hike);
    const video = await addVideo(context, hike);
    const route = prepareRoute(
        generateRoute({
            seed: 'a',
            waypoints: TRAILS.eibsee,
            startTimeMs: 1.7e12,
            hasHeartRate: false,
        }),
    );
    await context.journal.write((sql) => saveRoute(sql, hike.id, route));

    expect(await getStorageSummary(context)).toMatchObject({
        hikes: { count: 1 },
        routes: { count: 1, sizeBytes: route.encodedPoints.length },
        photos: { count: 1, sizeBytes: photo.sizeBytes },
        videos: { count: 1, sizeBytes: video.sizeBytes },
        placeCount: 1,
    });
});

test('an empty journal has no size', async () => {
    expect(getTotalSizeBytes(await getStorageSummary(createTestContext()))).toBe(0);
});

describe('erasing all data', () => {
    test('leaves no file but the gazetteer', async () => {
        const context = await createFilledContext();
        await writeCacheFile(context, 'gazetteer/', 'places.db');
        await writeCacheFile(context, 'image%20cache/', '100%25.jpg');
        await context.fileStore.createDirectory(
            `${context.fileStore.documentDirectoryUri}restore/`,
        );
        await context.fileStore.appendToFile(
            `${context.fileStore.documentDirectoryUri}restore/data.json`,
            '{}',
        );

        await eraseAllData(context);

        expect(listFiles(context.sandbox)).toEqual(['cache/gazetteer/places.db']);
    });

    test('resets the settings to those of a fresh install', async () => {
        const context = await createFilledContext();

        await eraseAllData(context);

        expect(await getSettings(context)).toEqual(await getSettings(createTestContext()));
    });

    test('leaves the whole journal or none of it, wherever it is interrupted', async () => {
        const outcomes = [];
        for (let changeCount = 0, isComplete = false; !isComplete; changeCount++) {
            const context = await createFilledContext();
            isComplete = await eraseAllData(createFailingContext(context, changeCount)).then(
                () => true,
                () => false,
            );
            outcomes.push(JSON.stringify(await getRemainingData(await restartApp(context))));
        }

        expect([...new Set(outcomes)].map((text) => JSON.parse(text))).toEqual([ALL_DATA, NO_DATA]);
    });

    test('says that nothing was erased when it fails before the commit', async () => {
        const context = createFailingContext(await createFilledContext(), 0);

        await expect(eraseAllData(context)).rejects.toThrow('Nothing was erased.');
    });

    test('keeps a hike that was added after an unfinished erase', async () => {
        const context = await createFilledContext();
        await expect(eraseAllData(createFailingContext(context, 3))).rejects.toThrow(
            'Your journal is erased',
        );
        await addHike(createTestContext({}, context.sandbox));

        const remainingData = await getRemainingData(await restartApp(context));

        expect(remainingData).toEqual({ ...NO_DATA, hikeCount: 1 });
    });
});

describe('each start', () => {
    test('excludes the data from system backups', async () => {
        const excludeAppData = jest.fn(async () => undefined);

        await startJournal(createTestContext({ systemBackup: { excludeAppData } }));

        expect(excludeAppData).toHaveBeenCalledTimes(1);
    });

    test('deletes the document picker’s copies', async () => {
        const deleteCopies = jest.fn(async () => undefined);

        await startJournal(createTestContext({ documentInbox: { deleteCopies } }));

        expect(deleteCopies).toHaveBeenCalledTimes(1);
    });
});
