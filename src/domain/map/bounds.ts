import {
    getDistanceM,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Bounds,
    type Coordinate,
} from '../geo';

const DEFAULT_WORLD_CENTER_LON = 15;

function buildBounds(center: Coordinate, latRadius: number, lonRadius: number): Bounds {
    const lonSpan = Math.min(360, 2 * lonRadius);
    const minLon = unwrapLongitude(center.lon - lonSpan / 2, 0);
    return {
        minLat: Math.max(-90, center.lat - latRadius),
        maxLat: Math.min(90, center.lat + latRadius),
        minLon,
        maxLon: minLon + lonSpan,
    };
}

/** Returns as much of the inhabited world as a phone shows, turned to `centerLon`. */
export function getWorldBounds(centerLon = DEFAULT_WORLD_CENTER_LON): Bounds {
    return buildBounds({ lat: 10, lon: centerLon }, 60, 50);
}

export function getBoundsAround(center: Coordinate, radiusM: number): Bounds {
    const latRadius = radiusM / METERS_PER_DEGREE;
    return buildBounds(center, latRadius, latRadius / Math.cos(center.lat * RADIANS_PER_DEGREE));
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
    return {
        lat: (bounds.minLat + bounds.maxLat) / 2,
        lon: unwrapLongitude((bounds.minLon + bounds.maxLon) / 2, 0),
    };
}

/** Multiplies the width and the height by `factor` around the centre. */
export function scaleBounds(bounds: Bounds, factor: number): Bounds {
    return buildBounds(
        getBoundsCenter(bounds),
        ((bounds.maxLat - bounds.minLat) * factor) / 2,
        ((bounds.maxLon - bounds.minLon) * factor) / 2,
    );
}

export function getCorners(bounds: Bounds): [Coordinate, Coordinate] {
    return [
        { lat: bounds.minLat, lon: bounds.minLon },
        { lat: bounds.maxLat, lon: unwrapLongitude(bounds.maxLon, 0) },
    ];
}

/** Returns the distance from the centre to the farthest corner. */
export function getBoundsRadiusM(bounds: Bounds): number {
    const center = getBoundsCenter(bounds);
    return Math.max(...getCorners(bounds).map((corner) => getDistanceM(center, corner)));
}

export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
    const isWithinLon = (lon < bounds.minLon ? lon + 360 : lon) <= bounds.maxLon;
    return isWithinLon && lat >= bounds.minLat && lat <= bounds.maxLat;
}

export function splitBounds(bounds: Bounds, rowCount: number, columnCount: number): Bounds[] {
    const latRadius = (bounds.maxLat - bounds.minLat) / rowCount / 2;
    const lonRadius = (bounds.maxLon - bounds.minLon) / columnCount / 2;
    return Array.from({ length: rowCount * columnCount }, (_, index) => {
        const lat = bounds.minLat + (2 * Math.floor(index / columnCount) + 1) * latRadius;
        const lon = bounds.minLon + (2 * (index % columnCount) + 1) * lonRadius;
        return buildBounds({ lat, lon }, latRadius, lonRadius);
    });
}
