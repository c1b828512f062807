import fc from 'fast-check';

import { buildWalk, WALK_START_MS } from '../../test/support/gpxFixtures';
import { analyzeRoute } from '../domain/route/analyzeRoute';
import { roundPoint } from '../domain/route/precision';
import { decodePoints, encodePoints } from './routeCodec';

const getDoubles = (min, max) => fc.double({ min, max, noNaN: true });

/** Walks with every kind of fault: distant points, gaps, missing and absurd values. */
const routeArbitrary = fc
    .array(
        fc.record({
            lat: fc.oneof({ arbitrary: getDoubles(47, 47.001), weight: 9 }, getDoubles(-90, 90)),
            lon: fc.oneof({ arbitrary: getDoubles(11, 11.001), weight: 9 }, getDoubles(-180, 180)),
            altM: fc.option(fc.oneof(getDoubles(900, 950), fc.double())),
            offsetMs: fc.option(fc.oneof(fc.constant(0), getDoubles(-9e6, 9e6))),
            heartRateBpm: fc.option(getDoubles(0, 300)),
            gapDigit: fc.noBias(fc.nat(9)),
        }),
        { maxLength: 60, size: 'max' },
    )
    .map((records) => {
        let segmentIndex = 0;
        return records.map(({ offsetMs, gapDigit, ...fields }, index) => ({
            ...fields,
            timeMs: offsetMs === null ? null : WALK_START_MS + index * 9e6 + offsetMs,
            segmentIndex: index > 0 && gapDigit === 0 ? ++segmentIndex : segmentIndex,
        }));
    });

test('a round trip keeps every point, to the stored precision', () => {
    fc.assert(
        fc.property(routeArbitrary, (points) => {
            expect(decodePoints(encodePoints(points))).toEqual(points.map(roundPoint));
        }),
    );
});

test('a round trip changes no figure or series', () => {
    fc.assert(
        fc.property(routeArbitrary, (points) => {
            expect(analyzeRoute(decodePoints(encodePoints(points)))).toEqual(analyzeRoute(points));
        }),
    );
});

test('every series of an analysis is finite and has one value per point', () => {
    fc.assert(
        fc.property(routeArbitrary, (recordedPoints) => {
            const { points, summary: _summary, ...seriesByName } = analyzeRoute(recordedPoints);
            expect(points.length > 0).toBe(recordedPoints.length > 0);
            for (const series of Object.values(seriesByName).filter(Boolean)) {
                expect(series.filter(Number.isFinite)).toHaveLength(points.length);
            }
        }),
        { numRuns: 300 },
    );
});

test('version 1 keeps its layout', () => {
    const bytes = Uint8Array.of(1, 2, 1, 2, 1, 21, 4, 16, 1, 1, 3, 2, 1, 0, 11, 10, 0, 0);
    const emptyFields = { timeMs: null, heartRateBpm: null, segmentIndex: 0 };
    const points = [
        { lat: 0.000001, lon: 0, altM: null, ...emptyFields },
        { lat: 0.0000008, lon: 0.0000001, altM: 0.5, ...emptyFields },
    ];
    expect(encodePoints(points)).toEqual(bytes);
    expect(decodePoints(bytes)).toEqual(points);
});

describe('a damaged blob', () => {
    const bytes = encodePoints(buildWalk(30, (index) => ({ heartRateBpm: 100 + index })));

    test('throws when it is cut anywhere', () => {
        for (let length = 0; length < bytes.length; length++) {
            expect(() => decodePoints(bytes.slice(0, length))).toThrow();
        }
    });

    test('throws when a delta changes', () => {
        const changedBytes = bytes.slice();
        changedBytes[21] ^= 2;
        expect(() => decodePoints(changedBytes)).toThrow('check value');
    });

    test('throws when it has trailing bytes', () => {
        expect(() => decodePoints(Uint8Array.of(...bytes, 0))).toThrow('damaged');
    });

    test('throws before it allocates an absurd point count', () => {
        expect(() => decodePoints(Uint8Array.of(1, 255, 255, 255, 255, 7, 1))).toThrow(
            'cannot fit',
        );
    });

    test('throws when its version is unknown', () => {
        expect(() => decodePoints(Uint8Array.of(2, 0, 0))).toThrow('version 2');
    });
});
