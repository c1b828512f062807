import {
    getNearestFraction,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Coordinate,
} from '../geo';
import type { MapLine, Point } from './types';

function getEdgeDistanceToOrigin(start: Point, end: Point): number {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const fraction = getNearestFraction(start.x, start.y, edgeX, edgeY);
    return Math.hypot(start.x + fraction * edgeX, start.y + fraction * edgeY);
}

function getSegmentDistanceM(segment: Coordinate[], origin: Coordinate): number {
    const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const originLon = unwrapLongitude(origin.lon, segment[0].lon);
    const points = segment.map(({ lat, lon }) => ({
        x: (unwrapLongitude(lon, segment[0].lon) - originLon) * lonScale * METERS_PER_DEGREE,
        y: (lat - origin.lat) * METERS_PER_DEGREE,
    }));
    return points.reduce(
        (distanceM, point, index) =>
            Math.min(distanceM, getEdgeDistanceToOrigin(point, points[index + 1] ?? point)),
        Infinity,
    );
}

/** Returns the lines that pass within `toleranceM` of `coordinate`, in their original order. */
export function findNearbyLines<Line extends MapLine>(
    lines: readonly Line[],
    coordinate: Coordinate,
    toleranceM: number,
): Line[] {
    return lines.filter(({ segments }) =>
        segments.some((segment) => getSegmentDistanceM(segment, coordinate) <= toleranceM),
    );
}
