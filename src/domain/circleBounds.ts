import {
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Bounds,
    type Coordinate,
} from './geo';

/** Returns the box around a circle. It spans every longitude when the circle contains a pole. */
export function getCircleBounds(center: Coordinate, radiusM: number): Bounds {
    const latRadius = radiusM / METERS_PER_DEGREE;
    const minLat = Math.max(-90, center.lat - latRadius);
    const maxLat = Math.min(90, center.lat + latRadius);
    if (minLat === -90 || maxLat === 90) {
        return { minLat, maxLat, minLon: -180, maxLon: 180 };
    }
    const lonSine =
        Math.sin(latRadius * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE);
    const lonRadius = Math.asin(Math.min(1, lonSine)) / RADIANS_PER_DEGREE;
    const minLon = unwrapLongitude(center.lon - lonRadius, 0);
    return { minLat, maxLat, minLon, maxLon: minLon + 2 * lonRadius };
}
