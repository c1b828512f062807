import { bisectLeft, bisectRight, maxIndex, mean, minIndex } from 'd3-array';
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

import type { Coordinate } from '../geo';
import { getPaceSecPerKm } from '../hike';
import { getChange, getCoordinateAt, getValueAt, type Track } from './track';

/** The figures at one position along a route. The charts and their cursor both show these. */
export interface RouteSample {
    distanceM: number;
    coordinate: Coordinate;
    altM: number | null;
    timeMs: number | null;
    /** Rise divided by distance: 0.1 is 10 %. */
    grade: number | null;
    paceSecPerKm: number | null;
    heartRateBpm: number | null;
}

const PROFILE_STEP_COUNT = 240;

/** Each figure is averaged over this length, or over this fraction of a longer route. */
const GRADE_WINDOW = { minLengthM: 100, fraction: 1 / 100 };
const PACE_WINDOW = { minLengthM: 200, fraction: 1 / 50 };
const HEART_RATE_WINDOW = { minLengthM: 50, fraction: 1 / 200 };

function getWindow(
    { lengthM }: Track,
    distanceM: number,
    { minLengthM, fraction }: typeof GRADE_WINDOW,
): [fromM: number, toM: number] {
    const radiusM = Math.max(minLengthM, lengthM * fraction) / 2;
    return [Math.max(0, distanceM - radiusM), Math.min(lengthM, distanceM + radiusM)];
}

function getGrade(track: Track, distanceM: number): number | null {
    const [fromM, toM] = getWindow(track, distanceM, GRADE_WINDOW);
    const riseM = getChange(track, track.risesM, fromM, toM);
    return riseM === null || toM === fromM ? null : riseM / (toM - fromM);
}

function getPace(track: Track, distanceM: number): number | null {
    const [fromM, toM] = getWindow(track, distanceM, PACE_WINDOW);
    return getPaceSecPerKm(getChange(track, track.movingTimesSec, fromM, toM), toM - fromM);
}

function getHeartRate(track: Track, distanceM: number): number | null {
    const [fromM, toM] = getWindow(track, distanceM, HEART_RATE_WINDOW);
    // The nearest point on each side is included, so a window between two points is not empty.
    const startIndex = Math.max(0, bisectLeft(track.distancesM, fromM) - 1);
    const endIndex = bisectRight(track.distancesM, toM) + 1;
    return mean(track.heartRatesBpm?.subarray(startIndex, endIndex) ?? []) ?? null;
}

/** `requestedDistanceM` is clamped to the route. */
export function getSampleAt(track: Track, requestedDistanceM: number): RouteSample {
    const distanceM = clamp(requestedDistanceM, 0, track.lengthM);
    const timeMs = track.timesMs ? getValueAt(track, track.timesMs, distanceM) : NaN;
    return {
        distanceM,
        coordinate: getCoordinateAt(track, distanceM),
        altM: track.altitudesM && getValueAt(track, track.altitudesM, distanceM),
        timeMs: Number.isNaN(timeMs) ? null : timeMs,
        grade: getGrade(track, distanceM),
        paceSecPerKm: getPace(track, distanceM),
        heartRateBpm: getHeartRate(track, distanceM),
    };
}

/** Samples the route at equal steps, and at its lowest and highest points. */
export function buildProfile(track: Track): RouteSample[] {
    const { lengthM, distancesM, altitudesM } = track;
    const stepSamples = Array.from({ length: PROFILE_STEP_COUNT + 1 }, (_, index) =>
        getSampleAt(track, lengthM * (index / PROFILE_STEP_COUNT)),
    );
    // Several points can share one distance, so the extreme's altitude is read by its index.
    const extremeSamples = altitudesM
        ? [minIndex(altitudesM), maxIndex(altitudesM)].map((index) => ({
              ...getSampleAt(track, distancesM[index]),
              altM: altitudesM[index],
          }))
        : [];
    return sortBy([...stepSamples, ...extremeSamples], 'distanceM');
}
