import { bisectLeft } from 'd3-array';

import { unwrapLongitude, type Coordinate } from '../geo';
import type { RouteAnalysis, RoutePoint } from '../route/types';

/**
 * A route as parallel series with one value per point, and NaN for a missing value. A series is
 * null when no point has a value. Unlike objects, typed arrays cost the store nothing to hold.
 */
export interface Track {
    lengthM: number;
    distancesM: Float64Array;
    lats: Float64Array;
    /** Continuous across the 180° meridian, so a value may exceed ±180. */
    lons: Float64Array;
    altitudesM: Float64Array | null;
    /** Cumulative net altitude change within segments. A cable-car ride in a gap adds nothing. */
    risesM: Float64Array | null;
    timesMs: Float64Array | null;
    movingTimesSec: Float64Array | null;
    heartRatesBpm: Float64Array | null;
}

/** Several times faster than `Float64Array.from`, which iterates and copies its source first. */
function buildSeries(points: RoutePoint[], getValue: (point: RoutePoint) => number): Float64Array {
    const series = new Float64Array(points.length);
    for (let index = 0; index < points.length; index++) {
        series[index] = getValue(points[index]);
    }
    return series;
}

function accumulateRises({ points, altitudesM }: RouteAnalysis): Float64Array | null {
    if (!altitudesM) {
        return null;
    }
    const risesM = new Float64Array(points.length);
    for (let index = 1; index < points.length; index++) {
        const isGap = points[index].segmentIndex !== points[index - 1].segmentIndex;
        risesM[index] = risesM[index - 1] + (isGap ? 0 : altitudesM[index] - altitudesM[index - 1]);
    }
    return risesM;
}

/** `analysis` must have at least one point. */
export function buildTrack(analysis: RouteAnalysis): Track {
    const { points, distancesM, altitudesM, movingTimesSec, summary } = analysis;
    return {
        lengthM: summary.distanceM,
        distancesM,
        lats: buildSeries(points, (point) => point.lat),
        lons: buildSeries(points, (point) => unwrapLongitude(point.lon, points[0].lon)),
        altitudesM,
        risesM: accumulateRises(analysis),
        timesMs: movingTimesSec && buildSeries(points, (point) => point.timeMs ?? NaN),
        movingTimesSec,
        heartRatesBpm:
            summary.maxHr === null
                ? null
                : buildSeries(points, (point) => point.heartRateBpm ?? NaN),
    };
}

/** Interpolates one of the track's series. A gap has no length, so no value lies inside one. */
export function getValueAt(track: Track, series: Float64Array, distanceM: number): number {
    if (distanceM <= 0) {
        return series[0];
    }
    if (distanceM >= track.lengthM) {
        return series[series.length - 1];
    }
    const { distancesM } = track;
    const index = bisectLeft(distancesM, distanceM);
    const fraction =
        (distanceM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1]);
    return series[index - 1] + (series[index] - series[index - 1]) * fraction;
}

/** Returns the change of a cumulative series between two distances, or null without the series. */
export function getChange(
    track: Track,
    series: Float64Array | null,
    fromM: number,
    toM: number,
): number | null {
    return series && getValueAt(track, series, toM) - getValueAt(track, series, fromM);
}

export function getCoordinateAt(track: Track, distanceM: number): Coordinate {
    return {
        lat: getValueAt(track, track.lats, distanceM),
        lon: unwrapLongitude(getValueAt(track, track.lons, distanceM), 0),
    };
}
