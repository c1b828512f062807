import clamp from 'lodash/clamp';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLongitude, type Coordinate } from '../geo';
import type { Point } from './types';

/** The width of the world, in points, at zoom 0. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.05112878;

export function getWorldSize(zoom: number): number {
    'worklet';
    return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator world point: (0, 0) is the north-west corner, (1, 1) the south-east. */
export function projectCoordinate({ lat, lon }: Coordinate): Point {
    const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
    return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
    return {
        lat: Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
        lon: unwrapLongitude((x - 0.5) * 360, 0),
    };
}

/** Projects a line without a jump at the 180° meridian: `x` continues past 0 or 1. */
export function projectLine(coordinates: readonly Coordinate[]): Point[] {
    return coordinates.map(({ lat, lon }) =>
        projectCoordinate({ lat, lon: unwrapLongitude(lon, coordinates[0].lon) }),
    );
}

export function getMetersPerPoint(lat: number, zoom: number): number {
    return (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}
