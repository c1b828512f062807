import fc from 'fast-check';

import { buildWorkoutRoute } from './buildWorkoutRoute';

function buildRoute(timesSec, { pausesSec = [], samples = [], altM = 1000 } = {}) {
    return buildWorkoutRoute({
        locations: timesSec.map((timeSec) => ({ lat: 47, lon: 11, altM, timeMs: timeSec * 1000 })),
        pauses: pausesSec.map(([start, end]) => ({ startMs: start * 1000, endMs: end * 1000 })),
        heartRateSamples: samples.map(([start, end, bpm]) => ({
            startMs: start * 1000,
            endMs: end * 1000,
            bpm,
        })),
    });
}

const getSegmentIndexes = (points) => points.map((point) => point.segmentIndex);
const getHeartRates = (points) => points.map((point) => point.heartRateBpm);

test('starts at segment 0 after a pause before the first location', () => {
    expect(getSegmentIndexes(buildRoute([20, 30], { pausesSec: [[0, 10]] }))).toEqual([0, 0]);
});

test('starts one segment for several pauses between two locations', () => {
    const pausesSec = [
        [40, 50],
        [10, 20],
    ];

    expect(getSegmentIndexes(buildRoute([0, 60], { pausesSec }))).toEqual([0, 1]);
});

test('takes the nearest heart rate sample', () => {
    const samples = [
        [0, 0, 100],
        [30, 30, 130.4],
    ];

    expect(getHeartRates(buildRoute([10, 20], { samples }))).toEqual([100, 130]);
});

test('gives no heart rate more than a minute from a sample', () => {
    expect(getHeartRates(buildRoute([60, 61], { samples: [[0, 0, 100]] }))).toEqual([100, null]);
});

test('applies a condensed sample to its whole interval', () => {
    expect(getHeartRates(buildRoute([300], { samples: [[0, 600, 115]] }))).toEqual([115]);
});

test('ignores a heart rate of 0', () => {
    expect(getHeartRates(buildRoute([0], { samples: [[0, 0, 0]] }))).toEqual([null]);
});

test.each([-501, 9001])('treats an altitude of %d m as missing', (altM) => {
    expect(buildRoute([0], { altM })[0].altM).toBeNull();
});

test('keeps exactly the locations outside every pause, in time order', () => {
    const pause = fc
        .tuple(fc.nat(100), fc.nat(30))
        .map(([start, length]) => [start, start + length]);
    fc.assert(
        fc.property(fc.array(fc.nat(130)), fc.array(pause), (timesSec, pausesSec) => {
            const expectedTimesSec = timesSec
                .filter((time) => !pausesSec.some(([start, end]) => time > start && time < end))
                .sort((left, right) => left - right);

            const points = buildRoute(timesSec, { pausesSec });

            expect(points.map(({ timeMs }) => timeMs / 1000)).toEqual(expectedTimesSec);
        }),
    );
});

test('drops a location without a valid coordinate', () => {
    const locations = [-180, NaN, 47].map((lat) => ({ lat, lon: 11, altM: null, timeMs: 0 }));

    expect(buildWorkoutRoute({ locations, pauses: [], heartRateSamples: [] })).toMatchObject([
        { lat: 47 },
    ]);
});
