import fc from 'fast-check';

import { buildWalk, WALK_START_MS } from '../../../test/support/gpxFixtures';
import { analyzeRoute } from './analyzeRoute';
import { buildOutline } from './outline';

const summarize = (points) => analyzeRoute(points).summary;
const getRouteBounds = (points) => buildOutline(analyzeRoute(points)).bounds;

function createNoise(amplitude) {
    const values = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
        numRuns: 8000,
        seed: 1,
    });
    return () => (values.pop() / 1000) * amplitude;
}

describe('ascent', () => {
    test.each([1, 10, 25])(
        'a flat, noisy 8 km with a point every %i m has almost none',
        (stepM) => {
            const getNoiseM = createNoise(5);
            const points = buildWalk(8000 / stepM, (index) => ({
                northM: index * stepM,
                altM: 500 + getNoiseM(),
            }));
            expect(summarize(points).ascentM).toBeLessThan(20);
        },
    );

    test('a climb in steps under the threshold counts in full', () => {
        const points = buildWalk(1001, (index) => ({ northM: index, altM: 1000 + index * 0.3 }));
        expect(summarize(points).ascentM).toBeGreaterThan(297);
        expect(summarize(points).maxAltM).toBeCloseTo(1300, 0);
    });

    test('a noisy climb keeps its height', () => {
        const getNoiseM = createNoise(8);
        const points = buildWalk(601, (index) => ({
            altM: 1600 - Math.abs(index - 300) * 2 + getNoiseM(),
        }));
        expect(Math.abs(summarize(points).ascentM - 600)).toBeLessThan(25);
    });

    test('sparse, clean points come through unchanged', () => {
        const altitudesM = [0, 12, 10, 40, 37, 60];
        const analysis = analyzeRoute(
            buildWalk(6, (index) => ({ northM: index * 100, altM: altitudesM[index] })),
        );
        expect([...analysis.altitudesM]).toEqual(altitudesM);
        expect(analysis.summary).toMatchObject({ ascentM: 63, descentM: 3, maxAltM: 60 });
    });

    test.each([
        ['one high spike', { 50: 1400 }],
        ['a small spike', { 50: 1025 }],
        ['three spikes in a row', { 50: 1300, 51: 1450, 52: 1200 }],
        ['a spike at the start', { 0: 1400 }],
        ['a spike at the end', { 99: 1400 }],
        ['a stray 0', { 50: 0 }],
        ['placeholders', { 20: -9999, 50: 65535, 70: 1e25 }],
    ])('%s adds none and does not set the altitude range', (_name, altitudesByIndex) => {
        const points = buildWalk(100, (index) => ({ altM: altitudesByIndex[index] ?? 1000 }));
        expect(summarize(points)).toMatchObject({
            ascentM: 0,
            descentM: 0,
            minAltM: expect.closeTo(1000),
            maxAltM: expect.closeTo(1000),
        });
    });

    test.each([
        ['at the start', 0],
        ['in the middle', 200],
        ['at the end', 380],
    ])('20 altitudes that are 700 m off %s add none', (_name, startIndex) => {
        const points = buildWalk(400, (index) => ({
            altM: index >= startIndex && index < startIndex + 20 ? 300 : 1000,
        }));
        expect(summarize(points)).toMatchObject({ ascentM: 0, minAltM: expect.closeTo(1000) });
    });

    test('a lift that is followed by a walk back down counts', () => {
        const points = buildWalk(400, (index) => ({
            altM: index < 200 ? 1000 : Math.max(1000, 1150 - (index - 200) * 3),
        }));
        expect(summarize(points).maxAltM).toBeGreaterThan(1100);
    });

    test('a long run of zeros before the first altitude fix adds none', () => {
        const points = buildWalk(100, (index) => ({ altM: index < 60 ? 0 : 1000 }));
        expect(summarize(points).ascentM).toBe(0);
    });

    test('altitude on only some points is interpolated', () => {
        const analysis = analyzeRoute(
            buildWalk(101, (index) => ({ altM: index % 20 === 0 ? 1000 + index : null })),
        );
        expect(analysis.altitudesM[30]).toBeCloseTo(1030, 1);
        expect(analysis.summary.ascentM).toBeGreaterThan(97);
    });

    test.each([null, 0])('it is unknown when every altitude is %s', (altM) => {
        const summary = summarize(buildWalk(50, () => ({ altM })));
        expect(summary).toMatchObject({ ascentM: null, descentM: null, maxAltM: null });
    });
});

describe('distance', () => {
    test('a cable-car ride between segments adds no distance, ascent or moving time', () => {
        const points = buildWalk(202, (index) =>
            index <= 100
                ? {}
                : {
                      segmentIndex: 1,
                      northM: 3000 + index * 10,
                      elapsedSec: 900 + index * 10,
                      altM: 2000,
                  },
        );
        expect(summarize(points)).toMatchObject({
            distanceM: expect.closeTo(2000, 0),
            ascentM: 0,
            movingTimeSec: 2000,
            durationSec: 2910,
        });
    });

    describe.each([
        ['with times', {}],
        ['without times', { timeMs: null }],
    ])('%s', (_timing, fields) => {
        test.each([
            ['at (0, 0)', [50], { lat: 0, lon: 0 }],
            [
                'at (0, 0) for a long time',
                Array.from({ length: 40 }, (_, i) => i),
                { lat: 0, lon: 0 },
            ],
            ['1.5 km off', [50], { eastM: 1500 }],
            ['far off, three in a row', [50, 51, 52], { eastM: 80_000 }],
            ['far off, twice close together', [50, 52], { eastM: 80_000 }],
            ['far off at the start', [0], { eastM: 80_000 }],
            ['far off at the end', [99], { eastM: 80_000 }],
            ['far off in a segment of its own', [99], { eastM: 80_000, segmentIndex: 1 }],
        ])('a point %s changes neither distance nor bounds', (_name, indexes, outlier) => {
            const points = buildWalk(100, (index) => ({
                ...fields,
                ...(indexes.includes(index) && outlier),
            }));
            const cleanPoints = points.filter((_point, index) => !indexes.includes(index));
            expect(summarize(points).distanceM).toBe(summarize(cleanPoints).distanceM);
            expect(getRouteBounds(points)).toEqual(getRouteBounds(cleanPoints));
        });
    });

    test('a point 300 m off and back within seconds is an outlier', () => {
        const points = buildWalk(101, (index) => ({ eastM: index === 50 ? 300 : 0 }));
        expect(summarize(points).distanceM).toBeCloseTo(1000, 0);
    });

    test.each([
        ['at the start', 0],
        ['in the middle', 100],
        ['at the end', 170],
    ])('30 points that are 80 km off %s add no distance', (_name, startIndex) => {
        const points = buildWalk(200, (index) => ({
            eastM: index >= startIndex && index < startIndex + 30 ? 80_000 : 0,
        }));
        expect(summarize(points).distanceM).toBeLessThan(2000);
    });

    test('30 points before a bus ride are kept', () => {
        const points = buildWalk(200, (index) =>
            index < 30 ? {} : { eastM: 8000, elapsedSec: 600 + index * 10 },
        );
        expect(analyzeRoute(points).points).toHaveLength(200);
    });

    test('a stretch without signal still counts', () => {
        const points = buildWalk(101, (index) =>
            index > 50 ? { northM: 2000 + index * 10, elapsedSec: 1800 + index * 10 } : {},
        );
        expect(summarize(points).distanceM).toBeCloseTo(3000, 0);
    });

    test('a sparse out-and-back route keeps its turning point', () => {
        const points = buildWalk(3, (index) => ({ northM: (index % 2) * 5000, timeMs: null }));
        expect(summarize(points).distanceM).toBeCloseTo(10_000, 0);
    });

    test('a route across the 180° meridian has its true length and bounds', () => {
        const points = buildWalk(3, (index) => ({
            lat: 0,
            lon: [179.999, 180, -179.999][index],
            elapsedSec: index * 100,
        }));
        expect(summarize(points)).toMatchObject({
            distanceM: expect.closeTo(222.4, 0),
            movingTimeSec: 200,
        });
        expect(getRouteBounds(points)).toMatchObject({
            minLon: 179.999,
            maxLon: expect.closeTo(180.001),
        });
    });

    test('a single point has no distance and no duration', () => {
        expect(summarize(buildWalk(1))).toMatchObject({
            distanceM: 0,
            durationSec: null,
            maxAltM: 1000,
        });
    });
});

describe('moving time', () => {
    test('a steep climb at 1 km/h is moving time', () => {
        const getNoiseM = createNoise(2);
        const points = buildWalk(3601, (index) => ({
            northM: index / 3.6 + getNoiseM(),
            eastM: getNoiseM(),
            altM: 1000 + index / 9,
            elapsedSec: index,
        }));
        expect(summarize(points).movingTimeSec).toBeGreaterThan(3570);
    });

    test.each([1, 10, 60])('jitter while standing, with a point every %i s, is not', (stepSec) => {
        const getNoiseM = createNoise(5);
        const points = buildWalk(3600 / stepSec, (index) => ({
            northM: getNoiseM(),
            eastM: getNoiseM(),
            elapsedSec: index * stepSec,
        }));
        expect(summarize(points).movingTimeSec).toBe(0);
    });

    test('a break between two walks is left out', () => {
        const getNoiseM = createNoise(4);
        const points = buildWalk(3001, (index) => ({
            northM: Math.min(index, 1000) + Math.max(0, index - 2000) + getNoiseM(),
            elapsedSec: index,
        }));
        expect(Math.abs(summarize(points).movingTimeSec - 2000)).toBeLessThan(45);
    });

    test('a break during which nothing was recorded is left out', () => {
        const points = buildWalk(102, (index) => ({
            elapsedSec: index * 10 + (index > 50 ? 300 : 0),
        }));
        expect(summarize(points).movingTimeSec).toBe(1000);
    });

    test.each([5, 30])('a position that repeats for %i s does not stop a walker', (fixSec) => {
        const points = buildWalk(1201, (index) => ({
            northM: index - (index % fixSec),
            elapsedSec: index,
        }));
        expect(summarize(points).movingTimeSec).toBeGreaterThan(1170);
    });
});

describe('timestamps', () => {
    test.each([
        ['are missing', () => ({ timeMs: null })],
        ['are all identical', () => ({ elapsedSec: 0 })],
        ['count from 1970', (index) => ({ timeMs: index * 10_000 })],
        ['run backwards', (index) => ({ elapsedSec: -index * 10 })],
        ['are those of the export', (index) => ({ elapsedSec: index / 50 })],
    ])('times are unknown when they %s', (_name, getFields) => {
        const { summary, points } = analyzeRoute(buildWalk(101, getFields));
        expect(summary).toMatchObject({ startAt: null, durationSec: null, movingTimeSec: null });
        expect(summary.distanceM).toBeCloseTo(1000, 0);
        expect(points.filter(({ timeMs }) => timeMs !== null)).toEqual([]);
    });

    test.each([
        ['first', 0, -86_400 * 400, 990],
        ['middle', 50, 86_400 * 400, 1000],
        ['last', 100, 86_400 * 400, 990],
    ])('a stray time on the %s point is ignored', (_name, strayIndex, elapsedSec, durationSec) => {
        const points = buildWalk(101, (index) => (index === strayIndex ? { elapsedSec } : {}));
        expect(summarize(points)).toMatchObject({ durationSec, movingTimeSec: durationSec });
    });

    test('segments out of time order give the figures of the ordered route', () => {
        const points = buildWalk(100, (index) => ({
            segmentIndex: index < 50 ? 0 : 1,
            altM: 900 + index,
        }));
        const swappedPoints = [...points.slice(50), ...points.slice(0, 50)];
        expect(analyzeRoute(swappedPoints)).toEqual(analyzeRoute(points));
    });

    test('stretches of one segment out of time order keep the whole duration', () => {
        const points = buildWalk(100);
        expect(summarize([...points.slice(50), ...points.slice(0, 50)])).toMatchObject({
            startAt: new Date(WALK_START_MS).toISOString(),
            durationSec: 990,
        });
    });
});

describe('heart rate', () => {
    test('the average is weighted by time', () => {
        const points = buildWalk(3, (index) => ({
            heartRateBpm: [null, 100, 160][index],
            elapsedSec: [0, 50, 60][index],
        }));
        expect(summarize(points)).toMatchObject({ avgHr: 110, maxHr: 160 });
    });

    test('impossible readings are ignored', () => {
        const points = buildWalk(3, (index) => ({ heartRateBpm: [0, 120, 255][index] }));
        expect(summarize(points)).toMatchObject({ avgHr: 120, maxHr: 120 });
    });
});

test('the input is not changed', () => {
    const points = buildWalk(20, () => ({ elapsedSec: 0, heartRateBpm: 0, segmentIndex: 3 }));
    const copiedPoints = points.map((point) => ({ ...point }));
    analyzeRoute(points);
    expect(points).toEqual(copiedPoints);
});
