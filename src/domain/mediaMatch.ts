import minBy from 'lodash/minBy';

import type { Coordinate } from './geo';
import type { Hike } from './hike';
import type { CaptureTime } from './media';
import { resolveCaptureTimeMs } from './mediaTime';

export interface HikeCandidate {
    hike: Hike;
    location: Coordinate | null;
}

/** A photo taken this long before the start or after the end still belongs to the hike. */
const MAX_TIME_GAP_MS = 3600_000;
const MAX_UTC_OFFSET_MS = 14 * 3600_000;

/** Returns the period that a hike must overlap to match `captureTime` in any time zone. */
export function getCandidatePeriod({ localTime }: CaptureTime): { fromMs: number; toMs: number } {
    const timeMs = Date.parse(`${localTime}Z`);
    const marginMs = MAX_UTC_OFFSET_MS + MAX_TIME_GAP_MS;
    return { fromMs: timeMs - marginMs, toMs: timeMs + marginMs };
}

function getTimeGapMs(hike: Hike, timeMs: number): number {
    const startMs = Date.parse(hike.startAt);
    return Math.max(0, startMs - timeMs, timeMs - startMs - hike.durationSec * 1000);
}

/** Returns the hike during which the item was taken, else the closest one within an hour. */
export function matchHikeByTime(
    captureTime: CaptureTime,
    coordinate: Coordinate | null,
    candidates: HikeCandidate[],
): Hike | null {
    const gaps = candidates.map(({ hike, location }) => {
        const timesMs = [resolveCaptureTimeMs(captureTime, location ?? coordinate)];
        if (hike.source === 'manual') {
            // A typed start is stored in the device's time zone, wherever the hike took place.
            timesMs.push(Date.parse(captureTime.localTime));
        }
        return { hike, gapMs: Math.min(...timesMs.map((timeMs) => getTimeGapMs(hike, timeMs))) };
    });
    const closest = minBy(gaps, 'gapMs');
    return closest && closest.gapMs <= MAX_TIME_GAP_MS ? closest.hike : null;
}
