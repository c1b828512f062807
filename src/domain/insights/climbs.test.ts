import { buildLegPoints } from '../../../test/support/routeLegs';
import { analyzeRoute } from '../route/analyzeRoute';
import { findClimbs, getClimbRateMPerHour, selectMainClimbs } from './climbs';
import { buildTrack } from './track';

function findLegClimbs(legs, options) {
    const analysis = analyzeRoute(buildLegPoints(legs, options));
    return findClimbs(buildTrack(analysis), analysis.ascentsM);
}

test('a climb excludes the level ground before and after it', () => {
    const climbs = findLegClimbs([
        { lengthM: 1000 },
        { lengthM: 2000, riseM: 400 },
        { lengthM: 1000 },
    ]);

    expect(climbs).toMatchObject([
        {
            startM: expect.closeTo(1000, -2.3),
            lengthM: expect.closeTo(2000, -2.6),
            gainM: expect.closeTo(400, -1),
            grade: expect.closeTo(0.2, 1),
        },
    ]);
});

test('a small dip does not divide a climb', () => {
    const legs = [
        { lengthM: 1000, riseM: 200 },
        { lengthM: 150, riseM: -12 },
        { lengthM: 1000, riseM: 200 },
    ];

    expect(findLegClimbs(legs)).toHaveLength(1);
});

test.each([
    ['a descent', { lengthM: 500, riseM: -100 }],
    ['a long level stretch', { lengthM: 2000 }],
])('%s divides two climbs', (_title, leg) => {
    expect(
        findLegClimbs([{ lengthM: 1000, riseM: 200 }, leg, { lengthM: 1000, riseM: 200 }]),
    ).toHaveLength(2);
});

test.each([
    ['a 30 m rise', { lengthM: 200, riseM: 30 }],
    ['a 2 % slope', { lengthM: 5000, riseM: 100 }],
    ['a cable-car ride in a gap', { lengthM: 2000, riseM: 800, isGap: true }],
])('%s is not a climb', (_title, leg) => {
    expect(findLegClimbs([{ lengthM: 500 }, leg, { lengthM: 500 }])).toEqual([]);
});

test('the main climbs are the five with the most gain, in route order', () => {
    const climbs = [300, 50, 120, 60, 500, 90, 70].map((gainM, startM) => ({ gainM, startM }));

    expect(selectMainClimbs(climbs).map(({ gainM }) => gainM)).toEqual([300, 120, 500, 90, 70]);
});

test('the climb rate excludes breaks and descents', () => {
    const ascent = { lengthM: 1000, riseM: 200, durationSec: 1800 };
    const legs = [
        ascent,
        { lengthM: 0, durationSec: 1800 },
        ascent,
        { lengthM: 2000, riseM: -400 },
    ];

    expect(getClimbRateMPerHour(findLegClimbs(legs))).toBeCloseTo(400, -1.6);
});

test('a route without times has no climb rate', () => {
    const climbs = findLegClimbs([{ lengthM: 1000, riseM: 200 }], { hasTimes: false });

    expect(getClimbRateMPerHour(climbs)).toBeNull();
});
