import { isValidCoordinate, type Coordinate } from '../geo';
import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../limits';
import type { RoutePoint } from '../route/types';

export interface TimeInterval {
    startMs: number;
    endMs: number;
}

export interface WorkoutLocation extends Coordinate {
    altM: number | null;
    timeMs: number;
}

/** An instant, or the average over an interval after HealthKit has condensed older samples. */
export interface HeartRateSample extends TimeInterval {
    bpm: number;
}

/** The three series of a workout, each in any order. */
export interface WorkoutRecording {
    locations: readonly WorkoutLocation[];
    pauses: readonly TimeInterval[];
    heartRateSamples: readonly HeartRateSample[];
}

const MAX_HEART_RATE_OFFSET_MS = 60_000;

function sortByStart<Interval extends TimeInterval>(intervals: readonly Interval[]): Interval[] {
    return [...intervals].sort((left, right) => left.startMs - right.startMs);
}

/** Returns a function that gives the nearest heart rate. Its `timeMs` must never decrease. */
function createHeartRateCursor(
    unsortedSamples: readonly HeartRateSample[],
): (timeMs: number) => number | null {
    const samples = sortByStart(unsortedSamples.filter((sample) => sample.bpm > 0));
    let nextIndex = 0;
    return (timeMs) => {
        while (nextIndex < samples.length && samples[nextIndex].startMs <= timeMs) {
            nextIndex++;
        }
        const previousOffsetMs = nextIndex > 0 ? timeMs - samples[nextIndex - 1].endMs : Infinity;
        const nextOffsetMs =
            nextIndex < samples.length ? samples[nextIndex].startMs - timeMs : Infinity;
        if (Math.min(previousOffsetMs, nextOffsetMs) > MAX_HEART_RATE_OFFSET_MS) {
            return null;
        }
        return Math.round(
            samples[previousOffsetMs <= nextOffsetMs ? nextIndex - 1 : nextIndex].bpm,
        );
    };
}

function getValidAltitudeM(altM: number | null): number | null {
    return altM !== null && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

/** Orders the valid locations, drops those inside a pause, and starts a segment after each pause. */
export function buildWorkoutRoute(recording: WorkoutRecording): RoutePoint[] {
    const locations = recording.locations
        .filter(isValidCoordinate)
        .sort((left, right) => left.timeMs - right.timeMs);
    const pauses = sortByStart(recording.pauses);
    const getHeartRateBpm = createHeartRateCursor(recording.heartRateSamples);
    const points: RoutePoint[] = [];
    let pauseIndex = 0;
    let resumeMs = -Infinity;
    let hasPaused = false;
    for (const { lat, lon, altM, timeMs } of locations) {
        while (pauseIndex < pauses.length && pauses[pauseIndex].startMs < timeMs) {
            resumeMs = Math.max(resumeMs, pauses[pauseIndex].endMs);
            hasPaused = true;
            pauseIndex++;
        }
        if (timeMs >= resumeMs) {
            const previousPoint = points.at(-1);
            points.push({
                lat,
                lon,
                altM: getValidAltitudeM(altM),
                timeMs,
                heartRateBpm: getHeartRateBpm(timeMs),
                segmentIndex: previousPoint ? previousPoint.segmentIndex + Number(hasPaused) : 0,
            });
            hasPaused = false;
        }
    }
    return points;
}
