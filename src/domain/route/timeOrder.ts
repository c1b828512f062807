import sortBy from 'lodash/sortBy';

import type { Segment } from './positions';
import { hasPlausibleTime } from './timestamps';
import type { RoutePoint } from './types';

const MIN_RECORDING_POINT_COUNT = 10;
const MIN_RECORDING_GAP_MS = 3600 * 1000;

/**
 * Splits a segment into the recordings that were merged into it out of time order. Any other
 * segment stays whole, such as one with a few stray times or a clock that was set back.
 */
export function splitMergedRecordings(points: RoutePoint[]): RoutePoint[][] {
    const startIndexes = [0];
    let hasBackwardStep = false;
    for (let index = 1; index < points.length; index++) {
        const stepMs = (points[index].timeMs ?? NaN) - (points[index - 1].timeMs ?? NaN);
        if (stepMs < 0 || stepMs > MIN_RECORDING_GAP_MS) {
            startIndexes.push(index);
            hasBackwardStep ||= stepMs < 0;
        }
    }
    if (!hasBackwardStep || !points.every(hasPlausibleTime)) {
        return [points];
    }
    const recordings = sortBy(
        startIndexes.map((startIndex, index) => points.slice(startIndex, startIndexes[index + 1])),
        ([firstPoint]) => firstPoint.timeMs,
    );
    const areSeparate = recordings.every(
        (recording, index) =>
            recording.length >= MIN_RECORDING_POINT_COUNT &&
            recording[0].timeMs >= (recordings[index - 1]?.at(-1)?.timeMs ?? 0),
    );
    return areSeparate ? recordings : [points];
}

/** Keeps the given order unless every segment has a time. */
export function sortSegmentsByTime(segments: Segment[]): Segment[] {
    // The middle of a segment is safer than its start, where receivers write stale times.
    const findTimeMs = ({ points }: Segment): number | undefined =>
        (points.slice(points.length >> 1).find(hasPlausibleTime) ?? points.find(hasPlausibleTime))
            ?.timeMs;
    return segments.length > 1 && segments.every(findTimeMs)
        ? sortBy(segments, findTimeMs)
        : segments;
}
