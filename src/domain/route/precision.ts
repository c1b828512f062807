import type { RoutePoint } from './types';

/** A coordinate is stored to about 1 cm, and an altitude to 10 cm. */
export const UNITS_PER_DEGREE = 1e7;
export const UNITS_PER_METER = 10;

/** A larger value is a placeholder, such as 1e25, and has no exact varint. */
const MAX_STORED_VALUE = 1e14;

/** False for null, NaN and a value too large to store. Each of them is stored as null. */
export function isStorable(value: number | null): value is number {
    return value !== null && value > -MAX_STORED_VALUE && value < MAX_STORED_VALUE;
}

/**
 * Returns the point as it is after storage. The analysis starts from this, so figures never drift.
 * Adding 0 turns -0 into 0.
 */
export function roundPoint(point: RoutePoint): RoutePoint {
    const { lat, lon, altM, timeMs, heartRateBpm, segmentIndex } = point;
    return {
        lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE + 0,
        lon: Math.round(lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE + 0,
        altM: isStorable(altM) ? Math.round(altM * UNITS_PER_METER) / UNITS_PER_METER + 0 : null,
        timeMs: isStorable(timeMs) ? Math.round(timeMs) + 0 : null,
        heartRateBpm: isStorable(heartRateBpm) ? Math.round(heartRateBpm) + 0 : null,
        segmentIndex,
    };
}
