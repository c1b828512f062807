import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { buildLegTrack } from '../../../test/support/routeLegs';
import { buildSplits, formatSplitNumber } from './splits';

test('each kilometre has its own pace and elevation change', () => {
    const track = buildLegTrack([
        { lengthM: 1000, riseM: 200, durationSec: 1500 },
        { lengthM: 1000, riseM: -50, durationSec: 700 },
    ]);

    expect(buildSplits(track, 1000)).toMatchObject([
        { paceSecPerKm: expect.closeTo(1500, -1), riseM: expect.closeTo(200, -1) },
        { paceSecPerKm: expect.closeTo(700, -1), riseM: expect.closeTo(-50, -1) },
    ]);
});

test('a partial last split is labelled with its length', () => {
    const splits = buildSplits(buildLegTrack([{ lengthM: 4000 }]), 1609.344);

    expect(splits.map((split, index) => formatSplitNumber(split, index, 1609.344))).toEqual([
        '1',
        '2',
        '0.5',
    ]);
});

test('a remainder of a few metres joins the last split', () => {
    expect(buildSplits(buildLegTrack([{ lengthM: 2020 }]), 1000)).toHaveLength(2);
});

test('a cable-car ride in a gap adds no elevation change', () => {
    const track = buildLegTrack([
        { lengthM: 500 },
        { lengthM: 2000, riseM: 800, isGap: true },
        { lengthM: 500 },
    ]);

    expect(buildSplits(track, 1000)).toMatchObject([{ riseM: expect.closeTo(0) }]);
});

test('a route with neither times nor altitudes has no splits', () => {
    const track = buildLegTrack([{ lengthM: 3000 }], { hasTimes: false, hasAltitudes: false });

    expect(buildSplits(track, 1000)).toEqual([]);
});

test("the splits sum to the route's length and moving time", () => {
    const leg = fc.record({
        lengthM: fc.integer({ min: 200, max: 2500 }),
        durationSec: fc.integer({ min: 600, max: 1200 }),
    });
    fc.assert(
        fc.property(fc.array(leg, { minLength: 1, maxLength: 5 }), (legs) => {
            const track = buildLegTrack([...legs, { lengthM: 0, durationSec: 100 }]);
            const splits = buildSplits(track, 1000);

            expect(sumBy(splits, 'lengthM')).toBeCloseTo(track.lengthM);
            expect(
                sumBy(splits, (split) => (split.paceSecPerKm * split.lengthM) / 1000),
            ).toBeCloseTo(track.movingTimesSec.at(-1));
        }),
        { numRuns: 30 },
    );
});
