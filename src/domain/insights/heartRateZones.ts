import { z } from 'zod';

import type { RoutePoint } from '../route/types';

interface HeartRateZone {
    name: string;
    /** Inclusive. Null for the first zone, like `maxBpm` for the last. */
    minBpm: number | null;
    maxBpm: number | null;
    durationSec: number;
}

/** Used, and labelled as assumed, until the hiker sets their own. */
export const DEFAULT_MAX_HEART_RATE_BPM = 190;

const RANGE_MESSAGE = 'Enter a whole number from 100 to 230.';

/** Parses the text of the setting's field. An empty text clears the setting. */
export const maxHeartRateSchema = z
    .string()
    .trim()
    .regex(/^\d*$/, RANGE_MESSAGE)
    .transform((text) => (text ? Number(text) : null))
    .pipe(z.number().min(100, RANGE_MESSAGE).max(230, RANGE_MESSAGE).nullable());

const ZONES = [
    { name: 'Very easy', minPercent: 0 },
    { name: 'Easy', minPercent: 60 },
    { name: 'Moderate', minPercent: 70 },
    { name: 'Hard', minPercent: 80 },
    { name: 'Maximum', minPercent: 90 },
];

/** A longer interval between two readings is a dropout, and counts towards no zone. */
const MAX_READING_INTERVAL_SEC = 300;

/** Returns the seconds spent at each heart rate, indexed by bpm, or null without timed readings. */
export function buildHeartRateHistogram(points: RoutePoint[]): Float64Array | null {
    const durationsSec = new Float64Array(256);
    let previousTimeMs = NaN;
    let previousSegmentIndex = NaN;
    for (const { heartRateBpm, timeMs, segmentIndex } of points) {
        if (heartRateBpm === null || timeMs === null) {
            continue;
        }
        const intervalSec = (timeMs - previousTimeMs) / 1000;
        if (segmentIndex === previousSegmentIndex && intervalSec <= MAX_READING_INTERVAL_SEC) {
            durationsSec[Math.round(heartRateBpm)] += intervalSec;
        }
        previousTimeMs = timeMs;
        previousSegmentIndex = segmentIndex;
    }
    return durationsSec.some(Boolean) ? durationsSec : null;
}

export function getHeartRateZones(histogram: Float64Array, maxBpm: number): HeartRateZone[] {
    const thresholdsBpm = ZONES.map(({ minPercent }) => Math.ceil((maxBpm * minPercent) / 100));
    return ZONES.map(({ name }, index) => ({
        name,
        minBpm: index === 0 ? null : thresholdsBpm[index],
        maxBpm: index === ZONES.length - 1 ? null : thresholdsBpm[index + 1] - 1,
        durationSec: histogram
            .subarray(thresholdsBpm[index], thresholdsBpm[index + 1])
            .reduce((totalSec, durationSec) => totalSec + durationSec, 0),
    }));
}

/** "up to 113 bpm", "114–132 bpm" or "171+ bpm" */
export function formatZoneRange({ minBpm, maxBpm }: HeartRateZone): string {
    if (minBpm === null) {
        return `up to ${maxBpm} bpm`;
    }
    return maxBpm === null ? `${minBpm}+ bpm` : `${minBpm}–${maxBpm} bpm`;
}
