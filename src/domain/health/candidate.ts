import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';

import { cleanName, isGivenName } from '../gpx/names';
import type { Hike } from '../hike';
import { MAX_TITLE_LENGTH } from '../limits';
import { getDefaultTitle, isSameHike, type HikeExtent } from '../recordedHike';
import type { TimeInterval } from './buildWorkoutRoute';
import type { Workout } from './workout';

/** A workout on offer for import. */
export interface WorkoutCandidate extends Workout {
    /** The title of a hike in the journal that is the same outing, or null. */
    matchingHikeTitle: string | null;
    /** Set when an earlier workout in the store is the same outing. */
    isDuplicateRecording?: boolean;
}

type Timed = Pick<Hike, 'startAt' | 'durationSec'>;

export function getTimeInterval({ startAt, durationSec }: Timed): TimeInterval {
    const startMs = Date.parse(startAt);
    return { startMs, endMs: startMs + durationSec * 1000 };
}

export function findGivenTitle({ title }: Workout): string | null {
    const name = cleanName(title ?? '', MAX_TITLE_LENGTH);
    return isGivenName(name) ? name : null;
}

export function getWorkoutTitle(workout: Workout): string {
    const noun = workout.activity === 'hiking' ? 'hike' : 'walk';
    return findGivenTitle(workout) ?? getDefaultTitle(workout.startAt, noun);
}

/** True for the workout that the hike came from, and for any that overlaps it in time. */
export function canSupplyRoute(workout: Workout, hike: Hike): boolean {
    const workoutTime = getTimeInterval(workout);
    const hikeTime = getTimeInterval(hike);
    return (
        workout.id === hike.healthWorkoutId ||
        (workoutTime.startMs < hikeTime.endMs && hikeTime.startMs < workoutTime.endMs)
    );
}

/** Compares each workout only with the hikes that start near it, found by binary search. */
export function markMatchingHikes(
    workouts: readonly Workout[],
    hikes: readonly (HikeExtent & Pick<Hike, 'title'>)[],
): WorkoutCandidate[] {
    const sortedHikes = sortBy(hikes, 'startAt');
    const startTimesMs = sortedHikes.map((hike) => Date.parse(hike.startAt));
    const maxDurationMs = (maxBy(hikes, 'durationSec')?.durationSec ?? 0) * 1000;
    return workouts.map((workout) => {
        const { startMs, endMs } = getTimeInterval(workout);
        const match = sortedHikes
            .slice(
                sortedIndex(startTimesMs, startMs - maxDurationMs),
                sortedIndex(startTimesMs, endMs),
            )
            .find((hike) => isSameHike(hike, { ...workout, bounds: null }));
        return { ...workout, matchingHikeTitle: match?.title ?? null };
    });
}

/** `candidates` is newest first. Duplicates occur when a watch and an app both record a hike. */
export function markDuplicateRecordings(
    candidates: readonly WorkoutCandidate[],
): WorkoutCandidate[] {
    return candidates.map((candidate, index) => {
        const olderCandidate = candidates.at(index + 1);
        const isDuplicateRecording =
            olderCandidate &&
            isSameHike({ ...candidate, bounds: null }, { ...olderCandidate, bounds: null });
        return isDuplicateRecording ? { ...candidate, isDuplicateRecording } : candidate;
    });
}
