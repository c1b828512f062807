import sortedLastIndex from 'lodash/sortedLastIndex';

import type { RoutePoint } from './types';

/** Earlier and later values are the placeholders and overflows of route planners and receivers. */
const MIN_TIME_MS = Date.UTC(1981, 0, 1);
const MAX_TIME_MS = Date.UTC(2100, 0, 1);
const MAX_STRAY_POINT_COUNT = 10;
const MIN_STRAY_GAP_MS = 24 * 3600 * 1000;
/** A route that is faster on average has the times of its export, not of a recording. */
const MAX_AVERAGE_SPEED_MPS = 100;

export type TimedPoint = RoutePoint & { timeMs: number };

export interface TimeRange {
    startMs: number;
    endMs: number;
}

export function hasPlausibleTime(point: RoutePoint): point is TimedPoint {
    return point.timeMs !== null && point.timeMs >= MIN_TIME_MS && point.timeMs < MAX_TIME_MS;
}

/** Returns the longest subsequence whose times never decrease. */
function selectOrderedPoints(points: TimedPoint[]): TimedPoint[] {
    if (points.every((point, index) => index === 0 || point.timeMs >= points[index - 1].timeMs)) {
        return points;
    }
    const lastTimesMs: number[] = [];
    const ranks = points.map(({ timeMs }) => {
        const rank = sortedLastIndex(lastTimesMs, timeMs);
        lastTimesMs[rank] = timeMs;
        return rank;
    });
    const orderedPoints: TimedPoint[] = [];
    for (let index = points.length - 1; index >= 0; index--) {
        if (ranks[index] === lastTimesMs.length - 1 - orderedPoints.length) {
            orderedPoints.push(points[index]);
        }
    }
    return orderedPoints.reverse();
}

/** Drops the few points at either end that are more than a day away from all the others. */
function trimStrayTimes(points: TimedPoint[]): TimedPoint[] {
    const maxStrayCount = Math.min(MAX_STRAY_POINT_COUNT, Math.floor(points.length / 10));
    const hasGapBefore = (index: number): boolean =>
        points[index].timeMs - points[index - 1].timeMs > MIN_STRAY_GAP_MS;
    let startIndex = 0;
    let endIndex = points.length;
    for (let count = 1; count <= maxStrayCount; count++) {
        startIndex = hasGapBefore(count) ? count : startIndex;
        endIndex = hasGapBefore(points.length - count) ? points.length - count : endIndex;
    }
    return points.slice(startIndex, endIndex);
}

/** `keptPoints` must be a subsequence of `points`. */
function clearOtherTimes(points: RoutePoint[], keptPoints: RoutePoint[]): void {
    let keptIndex = 0;
    for (const point of points) {
        if (point === keptPoints[keptIndex]) {
            keptIndex++;
        } else {
            point.timeMs = null;
        }
    }
}

/** Sets each unusable `timeMs` to null, in place. Returns null when no usable time remains. */
export function cleanTimestamps(points: RoutePoint[], distanceM: number): TimeRange | null {
    const timedPoints = points.filter(hasPlausibleTime);
    const keptPoints = trimStrayTimes(selectOrderedPoints(timedPoints));
    const startMs = keptPoints[0]?.timeMs ?? 0;
    const endMs = keptPoints.at(-1)?.timeMs ?? 0;
    const durationSec = (endMs - startMs) / 1000;
    const isUsable =
        keptPoints.length > timedPoints.length / 2 &&
        durationSec >= 1 &&
        distanceM / durationSec <= MAX_AVERAGE_SPEED_MPS;
    if (!isUsable || keptPoints.length < points.length) {
        clearOtherTimes(points, isUsable ? keptPoints : []);
    }
    return isUsable ? { startMs, endMs } : null;
}
