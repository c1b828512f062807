export interface Coordinate {
    lat: number;
    lon: number;
}

/** `minLon` is within ±180. `maxLon` exceeds 180 when the box crosses the 180° meridian. */
export interface Bounds {
    minLat: number;
    maxLat: number;
    minLon: number;
    maxLon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** False for NaN as well. */
export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
    const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
    const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
    const latCosines =
        Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
    const haversine = latSine * latSine + latCosines * lonSine * lonSine;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Shifts `lon` by whole turns to within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
    const offset = lon - referenceLon;
    return offset > -180 && offset < 180 ? lon : lon - 360 * Math.round(offset / 360);
}

/** Returns the box around a non-empty list that spans less than 180° of longitude from its start. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds {
    const first = coordinates[0];
    let minLat = first.lat;
    let maxLat = first.lat;
    let minLon = first.lon;
    let maxLon = first.lon;
    for (let index = 1; index < coordinates.length; index++) {
        const { lat } = coordinates[index];
        const lon = unwrapLongitude(coordinates[index].lon, first.lon);
        minLat = lat < minLat ? lat : minLat;
        maxLat = lat > maxLat ? lat : maxLat;
        minLon = lon < minLon ? lon : minLon;
        maxLon = lon > maxLon ? lon : maxLon;
    }
    const lonOffset = minLon < -180 ? 360 : 0;
    return { minLat, maxLat, minLon: minLon + lonOffset, maxLon: maxLon + lonOffset };
}

/** On a plane, returns the fraction of a leg at which it comes nearest to the origin. */
export function getNearestFraction(
    startX: number,
    startY: number,
    legX: number,
    legY: number,
): number {
    const projection = -(startX * legX + startY * legY) / (legX * legX + legY * legY || 1);
    return Math.min(1, Math.max(0, projection));
}
