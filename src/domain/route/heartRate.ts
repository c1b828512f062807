import type { RoutePoint, RouteSummary } from './types';

const MIN_HEART_RATE_BPM = 25;
const MAX_HEART_RATE_BPM = 250;
/** A reading says nothing about the rest of a longer gap. */
const MAX_READING_WEIGHT_MS = 60_000;

/** Sets each impossible `heartRateBpm` to null, in place, and averages the others over time. */
export function cleanHeartRates(points: RoutePoint[]): Pick<RouteSummary, 'avgHr' | 'maxHr'> {
    let weightedSum = 0;
    let totalWeightMs = 0;
    let maxHr = 0;
    for (let index = 0; index < points.length; index++) {
        const { heartRateBpm, timeMs } = points[index];
        if (heartRateBpm === null) {
            continue;
        }
        if (heartRateBpm < MIN_HEART_RATE_BPM || heartRateBpm > MAX_HEART_RATE_BPM) {
            points[index].heartRateBpm = null;
            continue;
        }
        const previousTimeMs = points[index - 1]?.timeMs ?? null;
        const stepMs = timeMs === null || previousTimeMs === null ? 0 : timeMs - previousTimeMs;
        const weightMs = Math.min(stepMs || 1000, MAX_READING_WEIGHT_MS);
        weightedSum += heartRateBpm * weightMs;
        totalWeightMs += weightMs;
        maxHr = Math.max(maxHr, heartRateBpm);
    }
    return maxHr > 0
        ? { avgHr: Math.round(weightedSum / totalWeightMs), maxHr }
        : { avgHr: null, maxHr: null };
}
