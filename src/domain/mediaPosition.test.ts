import { buildMedia } from '../../test/support/mediaBuilders';
import { METERS_PER_DEGREE } from './geo';
import type { Media } from './media';
import { clusterMediaOnMap, clusterMediaOnProfile } from './mediaCluster';
import { positionMedia } from './mediaPosition';
import { analyzeRoute } from './route/analyzeRoute';

const START_MS = Date.parse('2025-05-14T08:00:00Z');

const getLat = (northM: number) => 47 + northM / METERS_PER_DEGREE;
const getTakenAt = (minutes: number) => new Date(START_MS + minutes * 60_000).toISOString();

/** 3 km north and back, with a point every 50 m and every minute. */
function analyzeOutAndBack({ hasTimes = true, lon = 11 } = {}) {
    return analyzeRoute(
        Array.from({ length: 121 }, (_, index) => ({
            lat: getLat(50 * Math.min(index, 120 - index)),
            lon,
            altM: null,
            timeMs: hasTimes ? START_MS + index * 60_000 : null,
            heartRateBpm: null,
            segmentIndex: 0,
        })),
    );
}

function findPointIndex(fields: Partial<Media>, analysis = analyzeOutAndBack()) {
    return positionMedia(analysis, [buildMedia(fields)])[0]?.pointIndex;
}

describe('positionMedia', () => {
    test('prefers a coordinate near the route to the time', () => {
        expect(findPointIndex({ lat: getLat(1000), lon: 11.001, takenAt: getTakenAt(5) })).toBe(20);
    });

    test('selects the return pass by time', () => {
        expect(findPointIndex({ lat: getLat(1000), lon: 11, takenAt: getTakenAt(95) })).toBe(100);
    });

    test('uses the time when the coordinate is far from the route', () => {
        expect(findPointIndex({ lat: getLat(1000), lon: 11.01, takenAt: getTakenAt(7.4) })).toBe(7);
    });

    test('uses the coordinate on a route without times', () => {
        const fields = { lat: getLat(3000), lon: 11, takenAt: getTakenAt(5) };

        expect(findPointIndex(fields, analyzeOutAndBack({ hasTimes: false }))).toBe(60);
    });

    test('matches a coordinate across the 180° meridian', () => {
        const fields = { lat: getLat(3000), lon: -179.9995 };

        expect(findPointIndex(fields, analyzeOutAndBack({ lon: 179.9995 }))).toBe(60);
    });

    test.each([
        [-10, 0],
        [130, 120],
        [-20, undefined],
        [140, undefined],
    ])('positions minute %d of a 120-minute route at point %s', (minutes, pointIndex) => {
        expect(findPointIndex({ takenAt: getTakenAt(minutes) })).toBe(pointIndex);
    });

    test('omits an item with neither a coordinate nor a time', () => {
        expect(positionMedia(analyzeOutAndBack(), [buildMedia()])).toEqual([]);
    });
});

describe('clustering', () => {
    const mediaItems = [100, 20, 21, 60].map((minutes) =>
        buildMedia({ takenAt: getTakenAt(minutes) }),
    );
    const positions = positionMedia(analyzeOutAndBack(), mediaItems);

    test('merges both passes of one position on the map', () => {
        expect(clusterMediaOnMap(positions, 100)).toMatchObject([
            { pointIndex: 20, mediaCount: 3 },
            { pointIndex: 60, mediaCount: 1 },
        ]);
    });

    test('keeps the passes apart on the profile', () => {
        expect(clusterMediaOnProfile(positions, 100)).toMatchObject([
            { pointIndex: 20, mediaCount: 2 },
            { pointIndex: 60, mediaCount: 1 },
            { pointIndex: 100, mediaCount: 1 },
        ]);
    });
});
