import {
    getNearestFraction,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Coordinate,
} from '../geo';
import type { Track } from './track';

/**
 * Returns the distance along the route of its nearest position to `coordinate`, or null when that
 * is farther away than `toleranceM`. The straight line across a gap is not part of the route.
 */
export function findDistanceAlongTrack(
    { lats, lons, distancesM }: Track,
    coordinate: Coordinate,
    toleranceM: number,
): number | null {
    const lon = unwrapLongitude(coordinate.lon, lons[0]);
    const lonScale = Math.cos(coordinate.lat * RADIANS_PER_DEGREE);
    let minSquaredOffset = (toleranceM / METERS_PER_DEGREE) ** 2;
    let nearestDistanceM: number | null = null;
    for (let index = 0; index < lats.length; index++) {
        const nextIndex = distancesM[index + 1] > distancesM[index] ? index + 1 : index;
        const x = (lon - lons[index]) * lonScale;
        const y = coordinate.lat - lats[index];
        const stepX = (lons[nextIndex] - lons[index]) * lonScale;
        const stepY = lats[nextIndex] - lats[index];
        const fraction = getNearestFraction(-x, -y, stepX, stepY);
        const squaredOffset = (x - stepX * fraction) ** 2 + (y - stepY * fraction) ** 2;
        if (squaredOffset < minSquaredOffset) {
            minSquaredOffset = squaredOffset;
            nearestDistanceM =
                distancesM[index] + (distancesM[nextIndex] - distancesM[index]) * fraction;
        }
    }
    return nearestDistanceM;
}
