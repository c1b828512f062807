import type { Bounds, Coordinate } from '../geo';

export interface RoutePoint extends Coordinate {
    altM: number | null;
    /** Milliseconds since the Unix epoch. */
    timeMs: number | null;
    heartRateBpm: number | null;
    /** Starts at 0 and increases by 1 after each gap in the recording. */
    segmentIndex: number;
}

/** The simplified line of a route, for thumbnails and the Map tab. */
export interface RouteOutline {
    bounds: Bounds;
    segments: Coordinate[][];
}

/** Every figure is null when the points lack the data for it. */
export interface RouteSummary {
    startAt: string | null;
    durationSec: number | null;
    movingTimeSec: number | null;
    distanceM: number;
    ascentM: number | null;
    descentM: number | null;
    minAltM: number | null;
    maxAltM: number | null;
    avgHr: number | null;
    maxHr: number | null;
}

/** The single source of every figure of a route. Each series has one value per entry of `points`. */
export interface RouteAnalysis {
    /** The stored points without position outliers, and with unusable timestamps set to null. */
    points: RoutePoint[];
    /** Cumulative, ending at `summary.distanceM`. A gap between segments adds nothing. */
    distancesM: Float64Array;
    /** Cleaned and smoothed, with missing values interpolated. Null when no point has an altitude. */
    altitudesM: Float64Array | null;
    /** Cumulative, ending at `summary.ascentM`. Null with `altitudesM`. */
    ascentsM: Float64Array | null;
    /** Cumulative, ending at `summary.movingTimeSec`. Null without usable timestamps. */
    movingTimesSec: Float64Array | null;
    summary: RouteSummary;
}

export type RouteLine = Pick<RouteAnalysis, 'points' | 'distancesM'>;

/** A route that is analysed and encoded. It is small enough to keep many in memory. */
export interface PreparedRoute {
    pointCount: number;
    encodedPoints: Uint8Array;
    outline: RouteOutline;
    summary: RouteSummary;
    /** Equal for two copies of one recording, whichever file or app they came from. */
    fingerprint: string;
}
