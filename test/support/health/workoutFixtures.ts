import { buildWorkout } from '../../../dev/health/buildWorkout';
import type { StoredWorkout } from '../../../dev/health/fakeHealthSource';

const MINUTE_MS = 60_000;

/**
 * Returns a 60-minute climb due north with a location and a heart rate each minute: 61 points,
 * about 3.3 km, 300 m of ascent from 1,000 m, and 100 to 160 bpm.
 */
export function buildRecordedWorkout(
    fields: Parameters<typeof buildWorkout>[0] = {},
): StoredWorkout {
    const workout = buildWorkout({ durationSec: 3600, ...fields });
    const timesMs = Array.from(
        { length: 61 },
        (_, minute) => Date.parse(workout.startAt) + minute * MINUTE_MS,
    );
    const locations = timesMs.map((timeMs, minute) => ({
        lat: 47 + minute * 0.0005,
        lon: 11,
        altM: 1000 + minute * 5,
        timeMs,
    }));
    const heartRateSamples = timesMs.map((timeMs, minute) => ({
        startMs: timeMs,
        endMs: timeMs,
        bpm: 100 + minute,
    }));
    return { ...workout, recording: { locations, heartRateSamples, pauses: [] } };
}
