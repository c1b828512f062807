import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import sumBy from 'lodash/sumBy';

import { describeWithSamples } from '../../test/support/describeWithSamples';
import { buildGpx, buildTrackXml, buildWalk } from '../../test/support/gpxFixtures';
import { getSamplePath } from '../../test/support/sampleData';
import { createPickedFile, createTestContext } from '../../test/support/testContext';
import { CancellationError } from '../domain/errors';
import { REFUSALS } from '../domain/gpx/refusals';
import { getRecordedTiming } from '../domain/gpx/review';
import { importGpxSelection } from './gpxImport.service';
import { reviewGpxFiles } from './gpxReview.service';
import { updateSettings } from './settings.service';

let context;
beforeEach(() => {
    context = createTestContext();
});

const pickFile = (content, name = 'track.gpx') => createPickedFile(context.sandbox, name, content);
const reviewFile = async (...parameters) =>
    (await reviewGpxFiles(context, [pickFile(...parameters)]))[0];
const listRows = (table) => context.journal.read((sql) => sql.getAll(`SELECT * FROM ${table}`));

function buildDayTrack(name, dayIndex = 0) {
    return buildTrackXml(
        name,
        buildWalk(101, (index) => ({ elapsedSec: dayIndex * 86_400 + index * 10 })),
    );
}

function importReview({ hikes, waypoints }, options) {
    const timedHikes = hikes.map((hike) => ({ hike, timing: getRecordedTiming(hike) }));
    return importGpxSelection(context, { hikes: timedHikes, waypoints }, options);
}

describe('review', () => {
    test('gives each non-empty track its own hike and times, in any order', async () => {
        const { hikes } = await reviewFile(
            buildGpx(
                buildDayTrack('Second', 1),
                buildTrackXml('Empty', []),
                buildDayTrack('First'),
            ),
        );
        expect(hikes.map((hike) => [hike.title, getRecordedTiming(hike)])).toEqual([
            ['Second', { startAt: '2025-05-15T08:00:00.000Z', durationSec: 1000 }],
            ['First', { startAt: '2025-05-14T08:00:00.000Z', durationSec: 1000 }],
        ]);
    });

    test('stores nothing and leaves no file behind', async () => {
        await reviewFile(buildGpx(buildDayTrack('Ridge')));
        expect(await listRows('hikes')).toEqual([]);
        const cacheEntries = readdirSync(`${context.sandbox.rootDirectory}/cache`, {
            recursive: true,
        });
        expect(cacheEntries.filter((name) => name.endsWith('.gpx'))).toEqual([]);
    });

    test("deletes the picker's copies of the files", async () => {
        context.documentInbox = { deleteCopies: jest.fn(async () => undefined) };
        await reviewFile('Hello');
        expect(context.documentInbox.deleteCopies).toHaveBeenCalledTimes(1);
    });

    test('goes on after a bad file', async () => {
        const reviews = await reviewGpxFiles(context, [
            pickFile('Hello', 'notes.txt'),
            { name: 'gone.gpx', uri: `${context.sandbox.rootUri}external/gone.gpx`, sizeBytes: 9 },
            pickFile(buildGpx(), 'blank.gpx'),
            pickFile(buildGpx(buildDayTrack('Ridge'))),
        ]);
        expect(reviews).toMatchObject([
            { fileName: 'notes.txt', errorMessage: REFUSALS.notGpx },
            { fileName: 'gone.gpx', errorMessage: REFUSALS.unreadable },
            { fileName: 'blank.gpx', errorMessage: REFUSALS.noContent },
            { errorMessage: null, hikes: [{ title: 'Ridge' }] },
        ]);
    });

    test('offers nothing from a file that is truncated after a whole track', async () => {
        const xml = buildGpx(buildDayTrack('First'), buildDayTrack('Second', 1));
        expect(await reviewFile(xml.slice(0, -200))).toMatchObject({
            errorMessage: REFUSALS.truncated,
            hikes: [],
        });
    });

    test.each([100_000_001, null])(
        'refuses over 100 MB when the picker reports %s bytes',
        async (sizeBytes) => {
            const file = pickFile('<gpx>');
            truncateSync(context.sandbox.resolvePath(file.uri), 100_000_001);
            const [review] = await reviewGpxFiles(context, [{ ...file, sizeBytes }]);
            expect(review.errorMessage).toBe(REFUSALS.tooLarge);
        },
    );

    test.each([
        [REFUSALS.tooManyPoints, 1_001_000, '</trkseg></trk></gpx>'],
        [REFUSALS.truncated, 500_000, ''],
    ])(
        'refuses a large file before parsing it: %s',
        async (expectedMessage, pointCount, endXml) => {
            const onProgress = jest.fn();
            const file = pickFile(
                `<gpx><trk><trkseg>${'<trkpt lat="1" lon="1"/>'.repeat(pointCount)}${endXml}`,
            );
            const [review] = await reviewGpxFiles(context, [file], { onProgress });
            expect(review.errorMessage).toBe(expectedMessage);
            expect(onProgress).not.toHaveBeenCalled();
        },
    );

    test.each([
        ['The limit is 311 mi', (index) => ({ northM: index * 6000, timeMs: null })],
        ['limit of 30 days', (index) => ({ elapsedSec: index * 43_200 })],
        ['Altitude must be between', (index) => ({ altM: 8950 + index })],
        ['Altitude must be between', (index) => ({ altM: -450 - index })],
        ['Latitude must be between', () => ({ lat: 147 })],
    ])('refuses only the track that is outside a limit: %s', async (expectedText, getFields) => {
        await updateSettings(context, { units: 'imperial' });
        const review = await reviewFile(
            buildGpx(buildTrackXml('Bad', buildWalk(101, getFields)), buildDayTrack('Good')),
        );
        expect(review).toMatchObject({
            refusedTracks: [{ title: 'Bad', message: expect.stringContaining(expectedText) }],
            hikes: [{ title: 'Good' }],
        });
    });

    test('counts the few points that it leaves out', async () => {
        const points = buildWalk(50, (index) => (index === 9 ? { lat: NaN } : {}));
        const { hikes } = await reviewFile(buildGpx(buildTrackXml('Ridge', points)));
        expect(hikes).toMatchObject([{ invalidPointCount: 1, route: { pointCount: 49 } }]);
    });

    test('invents no time for a track without any', async () => {
        const points = buildWalk(50, () => ({ timeMs: null }));
        const { hikes } = await reviewFile(buildGpx(buildTrackXml('Plan', points)));
        expect(getRecordedTiming(hikes[0])).toBeNull();
    });

    test('marks the second copy of a track in one selection', async () => {
        const xml = buildGpx(buildDayTrack('Ridge'));
        const reviews = await reviewGpxFiles(context, [pickFile(xml), pickFile(xml, 'copy.gpx')]);
        expect(reviews.map(({ hikes }) => hikes[0].isRepeat)).toEqual([false, true]);
    });

    test('marks a track that is already in the journal', async () => {
        await importReview(await reviewFile(buildGpx(buildDayTrack('Ridge'))));
        const { hikes } = await reviewFile(buildGpx(buildDayTrack('Renamed')));
        expect(hikes[0].journalMatch).toMatchObject({ title: 'Ridge', hasRoute: true });
    });

    test.each([
        ['the metadata', '<metadata><name>Lake loop</name></metadata>', 'a.gpx', /^Lake loop$/],
        ['the file name', '', 'north-ridge.GPX', /^North ridge$/],
        ['the time of day', '', 'activity_123456.gpx', /^\w+ hike$/],
    ])(
        'titles a track with a generated name from %s',
        async (_source, xml, fileName, expectedTitle) => {
            const { hikes } = await reviewFile(
                buildGpx(xml, buildDayTrack('2025-05-14 08:00')),
                fileName,
            );
            expect(hikes[0].title).toMatch(expectedTitle);
        },
    );

    test.each([
        ["takes the device's ascent", 1010, 55],
        ["ignores the device's ascent when the track was cut since", 9000, 0],
    ])('%s', async (_name, distanceM, expectedAscentM) => {
        const statisticsXml = `<extensions><x:TrackStatsExtension><x:Distance>${distanceM}</x:Distance>
            <x:Ascent>55</x:Ascent></x:TrackStatsExtension></extensions>`;
        const { hikes } = await reviewFile(
            buildGpx(buildTrackXml('Ridge', buildWalk(101), statisticsXml)),
        );
        expect(hikes[0].figures.ascentM).toBe(expectedAscentM);
    });

    test('stops when it is cancelled', async () => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };
        const files = [pickFile(buildGpx(buildDayTrack('Ridge')))];
        await expect(reviewGpxFiles(context, files, options)).rejects.toThrow(CancellationError);
    });
});

describe('import', () => {
    const twoTracksXml = buildGpx(buildDayTrack('First'), buildDayTrack('Second', 1));

    test('stores the hike with its notes, figures and route', async () => {
        await importReview(
            await reviewFile(
                buildGpx(buildTrackXml('Ridge', buildWalk(101), '<desc>Windy</desc>')),
            ),
        );
        expect(await listRows('hikes')).toMatchObject([
            {
                title: 'Ridge',
                notes: 'Windy',
                source: 'gpx',
                durationSec: 1000,
                distanceM: expect.closeTo(1000, 0),
            },
        ]);
        expect(await listRows('routes')).toMatchObject([{ pointCount: 101 }]);
    });

    test('saves a waypoint as a place of its kind, once', async () => {
        const review = await reviewFile(
            buildGpx('<wpt lat="47" lon="11"><ele>0</ele><name>Top</name><sym>Summit</sym></wpt>'),
        );
        await importReview(review);
        await importReview(review);
        expect(await listRows('places')).toMatchObject([
            { name: 'Top', kind: 'summit', altM: null },
        ]);
    });

    test('reports a hike that fails, and stores the next', async () => {
        const review = await reviewFile(twoTracksXml);
        await context.journal.write((sql) =>
            sql.execute(`CREATE TRIGGER fail BEFORE INSERT ON hikes WHEN new.title = 'First'
                BEGIN SELECT RAISE(ABORT, 'disk is full'); END`),
        );
        const { errorMessagesByKey } = await importReview(review);
        expect(errorMessagesByKey).toEqual({
            [review.hikes[0].key]: expect.stringContaining('Not enough storage'),
        });
        expect(await listRows('hikes')).toMatchObject([{ title: 'Second' }]);
    });

    test('reports what it stored before it was cancelled', async () => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };
        const { hikeIdsByKey } = await importReview(await reviewFile(twoTracksXml), options);
        expect(await listRows('hikes')).toMatchObject([
            { id: Object.values(hikeIdsByKey)[0], title: 'First' },
        ]);
    });
});

describeWithSamples('sample files', () => {
    /** The reference distances are unfiltered. This file has one fix 1.5 km off, out and back. */
    const OUTLIER_DISTANCES_M = { 'osmand-waypoints.gpx': 2935 };

    test('agree with the reference figures', async () => {
        const expectedByName = JSON.parse(
            readFileSync(getSamplePath('gpx', 'expected.json'), 'utf8'),
        );
        for (const [name, expected] of Object.entries(expectedByName)) {
            const review = await reviewFile(readFileSync(getSamplePath('gpx', name)), name);
            const expectedDistanceM =
                (expected.distance2dM || expected.routeDistance2dM) -
                (OUTLIER_DISTANCES_M[name] ?? 0);
            const distanceErrorM = Math.abs(
                sumBy(review.hikes, 'figures.distanceM') - expectedDistanceM,
            );
            const ascentM = sumBy(review.hikes, 'figures.ascentM');
            const [minAscentM, maxAscentM] = expected.ascentRangeM ?? [0, Infinity];
            expect({
                name,
                errorMessage: review.errorMessage,
                pointCount: sumBy(review.hikes, 'route.pointCount'),
                waypointCount: review.waypoints.length,
                hasHeartRate: review.hikes.some(({ figures }) => figures.avgHr !== null),
                isDistanceRight: distanceErrorM <= expectedDistanceM * 0.03,
                isAscentRight: ascentM >= minAscentM && ascentM <= maxAscentM,
            }).toEqual({
                name,
                errorMessage: null,
                pointCount: expected.pointCount || expected.routePointCount,
                waypointCount: expected.waypointCount,
                // Every reading in the OpenTracks file is 0.
                hasHeartRate: expected.hasHeartRate && name !== 'opentracks-offset.gpx',
                isDistanceRight: true,
                isAscentRight: true,
            });
        }
    });
});
