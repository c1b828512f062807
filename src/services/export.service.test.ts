import { DOMParser } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import which from 'which';

import { getSavedFilePath, pickDestination } from '../../test/support/backup/archives';
import {
    addRoutePoints,
    buildClimb,
    seedSampleJournal,
} from '../../test/support/backup/sampleJournal';
import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { getSamplePath, hasSampleData } from '../../test/support/sampleData';
import { createTemporaryDirectory, createTestContext } from '../../test/support/testContext';
import { CancellationError } from '../domain/errors';
import { exportCsv, exportGpx } from './export.service';

const testWithGpsBabel = which.sync('gpsbabel', { nothrow: true }) ? test : test.skip;
const testWithSchema = hasSampleData && which.sync('xmllint', { nothrow: true }) ? test : test.skip;

const AWKWARD_TITLE = 'R&D <ridge> ]]> "🥾"\u0001\u001f\uFFFF';

let context;
let sample;

beforeEach(async () => {
    context = createTestContext();
    sample = await seedSampleJournal(context);
});

async function runExport(hikeId, options) {
    const destination = await pickDestination(context);
    const result = await exportGpx(context, { hikeId, destination }, options);
    const filePath = getSavedFilePath(context, result.fileName);
    const document = new DOMParser().parseFromString(readFileSync(filePath, 'utf8'), 'text/xml');
    const findAll = (tagName) => Array.from(document.getElementsByTagName(tagName));
    return { result, filePath, findAll };
}

/** Adds a hike whose text and numbers lie at the edges of what GPX can hold. */
async function addAwkwardHike() {
    const hike = await addHike(context, { title: AWKWARD_TITLE });
    const blankPoint = { altM: null, timeMs: null, heartRateBpm: null, segmentIndex: 0 };
    await addRoutePoints(context, hike, [
        { ...blankPoint, lat: 0, lon: 180 },
        { ...blankPoint, lat: 0.000001, lon: -179.9999, altM: -0.1, heartRateBpm: 300 },
        { ...blankPoint, lat: 0.0001, lon: -180, altM: 100, timeMs: 1500, heartRateBpm: 0 },
    ]);
    await linkPlace(context, hike, await addPlace(context, { name: AWKWARD_TITLE, lat: 1e-7 }));
    return hike;
}

test('one hike becomes one track with its segments, in a dated file', async () => {
    const { result, findAll } = await runExport(sample.hikes[0].id);

    expect(result.fileName).toMatch(/^2025-05-1\d-grosser-zunderkopf\.gpx$/);
    expect(findAll('trk')).toHaveLength(1);
    expect(
        findAll('trkseg').map((segment) => segment.getElementsByTagName('trkpt').length),
    ).toEqual([20, 20]);
});

test('a point has its elevation, time and heart rate', async () => {
    const { findAll } = await runExport(sample.hikes[0].id);

    expect(['ele', 'time', 'gpxtpx:hr'].map((name) => findAll(name).at(-1).textContent)).toEqual([
        '1512',
        '2025-05-14T08:39:00Z',
        '149',
    ]);
});

test('only linked places become waypoints, each once', async () => {
    const hut = await addPlace(context, { name: 'Hut', kind: 'hut', altM: null });
    await addPlace(context, { name: 'Unlinked' });
    await linkPlace(context, sample.hikes[0], hut);
    await linkPlace(context, sample.hikes[1], hut);

    const { findAll } = await runExport(null);

    expect(
        findAll('wpt').map((waypoint) => waypoint.getElementsByTagName('name')[0].textContent),
    ).toEqual(['Hut', 'North Peak']);
});

test('an export of all hikes counts those without a route', async () => {
    await addAwkwardHike();

    const { result, findAll } = await runExport(null);

    expect(result).toMatchObject({ exportedCount: 2, skippedCount: 1 });
    expect(findAll('trk')).toHaveLength(2);
});

test('markup and emoji survive, and control characters are dropped', async () => {
    const { findAll } = await runExport((await addAwkwardHike()).id);

    expect(findAll('name').map((name) => name.textContent)).toEqual([
        'R&D <ridge> ]]> "🥾"',
        'R&D <ridge> ]]> "🥾"',
    ]);
});

test('a long route is written in several chunks and loses no point', async () => {
    await addRoutePoints(context, sample.hikes[1], buildClimb(2500));
    const appendToFile = jest.spyOn(context.fileStore, 'appendToFile');

    const { result, findAll } = await runExport(sample.hikes[1].id);

    expect(findAll('trkpt')).toHaveLength(2500);
    const longestChunk = Math.max(...appendToFile.mock.calls.map(([, text]) => text.length));
    expect(longestChunk).toBeLessThan(result.sizeBytes / 2);
});

test('a hike without a route is refused', async () => {
    await expect(runExport(sample.hikes[1].id)).rejects.toThrow('no recorded route');
});

test('a cancelled export saves no file', async () => {
    const controller = new AbortController();

    await expect(
        runExport(null, { signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow(CancellationError);

    expect((await pickDestination(context)).directory.existingNames).toEqual([]);
});

test('the CSV has one row for every hike, oldest first', async () => {
    const { fileName } = await exportCsv(context, await pickDestination(context));

    expect(readFileSync(getSavedFilePath(context, fileName), 'utf8').split('\r\n')).toEqual([
        '\uFEFFdate,title,distance_km,duration_min,ascent_m',
        expect.stringContaining(',Großer Zunderkopf ⛰️,12.4,190,800'),
        expect.stringContaining(',Lake walk,6.3,90,'),
        '',
    ]);
});

testWithGpsBabel('GPSBabel reads every point', async () => {
    await addAwkwardHike();
    const { filePath } = await runExport(null);

    const output = execFileSync('gpsbabel', ['-i', 'gpx', '-f', filePath, '-o', 'gpx', '-F', '-']);

    expect(output.toString().match(/<trkpt /g)).toHaveLength(43);
});

testWithSchema('xmllint validates the export against GPX 1.1 and its extension', async () => {
    await addAwkwardHike();
    const { filePath } = await runExport(null);
    const schemaPath = path.join(createTemporaryDirectory(), 'combined.xsd');
    const imports = [
        ['http://www.topografix.com/GPX/1/1', 'gpx-1.1.xsd'],
        ['http://www.garmin.com/xmlschemas/TrackPointExtension/v1', 'TrackPointExtensionv1.xsd'],
    ].map(([namespace, fileName]) => {
        const location = pathToFileURL(getSamplePath('gpx-schema', fileName));
        return `<import namespace="${namespace}" schemaLocation="${location}"/>`;
    });
    writeFileSync(
        schemaPath,
        `<schema xmlns="http://www.w3.org/2001/XMLSchema">${imports.join('')}</schema>`,
    );

    expect(() =>
        execFileSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, filePath], {
            stdio: 'pipe',
        }),
    ).not.toThrow();
});
