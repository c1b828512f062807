import {
    canSupplyRoute,
    getTimeInterval,
    markMatchingHikes,
    type WorkoutCandidate,
} from '../domain/health/candidate';
import type { HealthAccess, Workout } from '../domain/health/workout';
import type { SqlExecutor } from '../ports/database';
import { listHealthWorkoutIds } from '../storage/healthWorkout.repository';
import { getHike } from '../storage/hike.repository';
import { listMatchCandidates } from '../storage/hikeMatch.repository';
import { getStoredSettings } from '../storage/settings.repository';
import type { ServiceContext } from './context';
import { updateSettings } from './settings.service';
import { waitForHealthStore } from './waitForHealthStore';

export interface CandidatePage {
    candidates: WorkoutCandidate[];
    nextPageToken: string | null;
}

/** Never shows a dialog. */
export async function getHealthAccess({
    healthSource,
    journal,
}: ServiceContext): Promise<HealthAccess> {
    const availability = await waitForHealthStore(healthSource.getAvailability());
    if (availability !== 'available') {
        return { status: availability, deniedMetrics: [] };
    }
    const { status, deniedMetrics } = await waitForHealthStore(healthSource.getPermission());
    const { healthPermissionAsked } = await journal.read(getStoredSettings);
    const isNeverAsked = status === 'denied' && !healthPermissionAsked;
    return { status: isNeverAsked ? 'undetermined' : status, deniedMetrics };
}

export async function requestHealthPermission(context: ServiceContext): Promise<void> {
    await waitForHealthStore(context.healthSource.requestPermission(), { canShowDialog: true });
    await updateSettings(context, { healthPermissionAsked: true });
}

export function listImportedWorkoutIds({ journal }: ServiceContext): Promise<string[]> {
    return journal.read(listHealthWorkoutIds);
}

/** `workouts` is newest first. One query returns every hike that could match any of them. */
async function listImportCandidates(
    sql: SqlExecutor,
    workouts: Workout[],
): Promise<WorkoutCandidate[]> {
    const oldestWorkout = workouts.at(-1);
    if (!oldestWorkout) {
        return [];
    }
    const { startAt } = oldestWorkout;
    const durationSec = (getTimeInterval(workouts[0]).endMs - Date.parse(startAt)) / 1000;
    const hikes = await listMatchCandidates(sql, null, { startAt, durationSec, bounds: null });
    return markMatchingHikes(workouts, hikes);
}

async function listRouteCandidates(
    sql: SqlExecutor,
    workouts: Workout[],
    hikeId: string,
): Promise<WorkoutCandidate[]> {
    const hike = await getHike(sql, hikeId);
    return workouts
        .filter((workout) => canSupplyRoute(workout, hike))
        .map((workout) => ({ ...workout, matchingHikeTitle: null }));
}

/** Returns one page of workouts: all of them, or those that can give `hikeId` a route. */
export async function listWorkoutCandidates(
    { healthSource, journal }: ServiceContext,
    { pageToken, hikeId }: { pageToken: string | null; hikeId?: string },
): Promise<CandidatePage> {
    const { workouts, nextPageToken } = await waitForHealthStore(
        healthSource.listWorkouts(pageToken),
    );
    const candidates = await journal.read((sql) =>
        hikeId ? listRouteCandidates(sql, workouts, hikeId) : listImportCandidates(sql, workouts),
    );
    return { candidates, nextPageToken };
}

export function getWorkoutDistanceM(
    { healthSource }: ServiceContext,
    workout: Workout,
): Promise<number | null> {
    return waitForHealthStore(healthSource.getWorkoutDistanceM(workout));
}
