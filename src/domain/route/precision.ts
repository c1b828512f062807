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

/** Adding 0 turns -0 into 0. */
function roundToUnit(value: number, unitCount: number): number {
    return Math.round(value * unitCount) / unitCount + 0;
}

function roundOptional(value: number | null, unitCount: number): number | null {
    return isStorable(value) ? roundToUnit(value, unitCount) : null;
}

/** Returns the point as it is after storage. The analysis starts from this, so figures never drift. */
export function roundPoint(point: RoutePoint): RoutePoint {
    return {
        lat: roundToUnit(point.lat, UNITS_PER_DEGREE),
        lon: roundToUnit(point.lon, UNITS_PER_DEGREE),
        altM: roundOptional(point.altM, UNITS_PER_METER),
        timeMs: roundOptional(point.timeMs, 1),
        heartRateBpm: roundOptional(point.heartRateBpm, 1),
        segmentIndex: point.segmentIndex,
    };
}
