import memoize from 'lodash/memoize';

import { getBounds, type Coordinate } from '../../src/domain/geo';
import type { PreparedRoute } from '../../src/domain/route/types';
import { prepareRoute } from '../../src/storage/route.repository';
import { encodePoints } from '../../src/storage/routeCodec';
import { generateRoute, type Waypoint } from './generateRoute';

const POINT_COUNT = 10_000;
const TEMPLATE_START_MS = Date.UTC(2020, 0, 1);

const getTemplate = memoize((waypoints: Waypoint[]) => {
    const options = { seed: 'long', waypoints, startTimeMs: TEMPLATE_START_MS, hasHeartRate: true };
    const durationSec = (generateRoute({ ...options, intervalSec: 60 }).length - 1) * 60;
    const intervalSec = durationSec / POINT_COUNT;
    const points = generateRoute({ ...options, intervalSec }).slice(0, POINT_COUNT);
    // Every copy overwrites `shiftedPoints`: allocating them each time would dominate the seeding.
    const shiftedPoints = points.map((point) => ({ ...point }));
    return { points, shiftedPoints, route: prepareRoute(points) };
});

export function shiftCoordinate({ lat, lon }: Coordinate, shift: Coordinate): Coordinate {
    return { lat: lat + shift.lat, lon: lon + shift.lon };
}

/**
 * Returns a route of 10,000 points along `trail`, moved by `shift` degrees. Each trail is analysed
 * once, because a small shift leaves its figures and the shape of its outline almost unchanged.
 */
export function copyLongRoute(
    trail: Waypoint[],
    shift: Coordinate,
    startMs: number,
): PreparedRoute {
    const { points, shiftedPoints, route } = getTemplate(trail);
    const segments = route.outline.segments.map((segment) =>
        segment.map((coordinate) => shiftCoordinate(coordinate, shift)),
    );
    points.forEach(({ lat, lon, timeMs }, index) => {
        const shiftedPoint = shiftedPoints[index];
        shiftedPoint.lat = lat + shift.lat;
        shiftedPoint.lon = lon + shift.lon;
        shiftedPoint.timeMs = timeMs && timeMs - TEMPLATE_START_MS + startMs;
    });
    return {
        ...route,
        encodedPoints: encodePoints(shiftedPoints),
        outline: { segments, bounds: getBounds(segments.flat()) },
        summary: { ...route.summary, startAt: new Date(startMs).toISOString() },
        fingerprint: `${route.fingerprint},${startMs}`,
    };
}
