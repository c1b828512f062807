import { getDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLongitude } from '../geo';
import type { Segment } from './positions';
import { hasPlausibleTime, type TimedPoint } from './timestamps';

/** About 0.4 km/h, which is below the speed of a steep climb on switchbacks. */
const MIN_MOVING_SPEED_MPS = 0.12;
/** About 0.7 km/h. Jitter does not cancel out within one step, so its threshold is higher. */
const MIN_LONG_STEP_SPEED_MPS = 0.2;
const WINDOW_MS = 30_000;
/** A shorter stop is a turn on the spot, or the wait for the next fix. */
const MIN_STOP_MS = 15_000;
/** A movement between two stops that stays this close to its start is drift. */
const MAX_DRIFT_M = 20;

/**
 * Returns 1 for each point that is reached while moving. The speed of a step is measured between
 * the mean positions of the windows before and after it, in which jitter cancels out.
 */
function classifySteps(points: TimedPoint[]): Uint8Array {
    const origin = points[0];
    const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const latSums = new Float64Array(points.length + 1);
    const lonSums = new Float64Array(points.length + 1);
    const timeSums = new Float64Array(points.length + 1);
    for (let index = 0; index < points.length; index++) {
        const { lat, lon, timeMs } = points[index];
        latSums[index + 1] = latSums[index] + lat;
        lonSums[index + 1] = lonSums[index] + unwrapLongitude(lon, origin.lon);
        timeSums[index + 1] = timeSums[index] + (timeMs - origin.timeMs);
    }

    const isMoving = new Uint8Array(points.length);
    let startIndex = 0;
    let endIndex = 0;
    for (let index = 1; index < points.length; index++) {
        const fromMs = points[index - 1].timeMs;
        const toMs = points[index].timeMs;
        while (points[startIndex].timeMs < fromMs - WINDOW_MS) {
            startIndex++;
        }
        while (endIndex < points.length && points[endIndex].timeMs <= toMs + WINDOW_MS) {
            endIndex++;
        }
        // A step longer than the window is measured alone, because it may hold a whole stop.
        const isLongStep = toMs - fromMs > WINDOW_MS;
        const start = isLongStep ? index - 1 : startIndex;
        const end = isLongStep ? index + 1 : endIndex;
        const latShift = getMeanShift(latSums, start, index, end);
        const lonShift = getMeanShift(lonSums, start, index, end) * lonScale;
        const shiftM = Math.sqrt(latShift * latShift + lonShift * lonShift) * METERS_PER_DEGREE;
        const shiftSec = getMeanShift(timeSums, start, index, end) / 1000;
        const minSpeedMps = isLongStep ? MIN_LONG_STEP_SPEED_MPS : MIN_MOVING_SPEED_MPS;
        isMoving[index] = shiftM >= minSpeedMps * shiftSec ? 1 : 0;
    }
    return isMoving;
}

/** From prefix sums, returns the mean of [middle, end) minus the mean of [start, middle). */
function getMeanShift(sums: Float64Array, start: number, middle: number, end: number): number {
    return (
        (sums[end] - sums[middle]) / (end - middle) -
        (sums[middle] - sums[start]) / (middle - start)
    );
}

/** Inverts each run of `state` whose points, from the one that it leaves, satisfy `isSpurious`. */
function invertRuns(
    points: TimedPoint[],
    isMoving: Uint8Array,
    state: 0 | 1,
    isSpurious: (runPoints: TimedPoint[]) => boolean,
): void {
    let startIndex = isMoving.indexOf(state, 1);
    while (startIndex !== -1) {
        const nextIndex = isMoving.indexOf(1 - state, startIndex);
        const endIndex = nextIndex === -1 ? points.length : nextIndex;
        const isWholeSegment = startIndex === 1 && nextIndex === -1;
        if (!isWholeSegment && isSpurious(points.slice(startIndex - 1, endIndex))) {
            isMoving.fill(1 - state, startIndex, endIndex);
        }
        startIndex = isMoving.indexOf(state, endIndex);
    }
}

function isBriefStop(points: TimedPoint[]): boolean {
    return points[points.length - 1].timeMs - points[0].timeMs < MIN_STOP_MS;
}

function isDrift(points: TimedPoint[]): boolean {
    return points.every((point) => getDistanceM(points[0], point) < MAX_DRIFT_M);
}

/** Returns the cumulative moving time at each point. The timestamps must have been cleaned. */
export function getMovingTimesSec({ points }: Segment): Float64Array {
    const movingTimesSec = new Float64Array(points.length);
    const timedPoints = points.filter(hasPlausibleTime);
    if (timedPoints.length < 2) {
        return movingTimesSec;
    }
    const isMoving = classifySteps(timedPoints);
    invertRuns(timedPoints, isMoving, 0, isBriefStop);
    invertRuns(timedPoints, isMoving, 1, isDrift);

    let movingTimeMs = 0;
    let timedIndex = 1;
    for (let index = 0; index < points.length; index++) {
        if (points[index] === timedPoints[timedIndex]) {
            const stepMs = timedPoints[timedIndex].timeMs - timedPoints[timedIndex - 1].timeMs;
            movingTimeMs += isMoving[timedIndex] * stepMs;
            timedIndex++;
        }
        movingTimesSec[index] = movingTimeMs / 1000;
    }
    return movingTimesSec;
}
