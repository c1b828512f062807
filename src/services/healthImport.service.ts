import { CancellationError, getUserMessage, UserFacingError } from '../domain/errors';
import { formatShortDate } from '../domain/formatDate';
import { findGivenTitle, getWorkoutTitle } from '../domain/health/candidate';
import type { Workout, WorkoutDetails } from '../domain/health/workout';
import type { TaskOptions } from '../domain/progress';
import { findLimitViolation } from '../domain/recordedHike';
import type { PreparedRoute, RoutePoint } from '../domain/route/types';
import { findHike } from '../storage/hike.repository';
import { prepareRouteInStages } from '../storage/route.repository';
import type { ServiceContext } from './context';
import { listImportedWorkoutIds } from './health.service';
import { attachRoute, saveRecordedHike } from './recordedHike.service';
import { findSummitTitle } from './routePlaces.service';
import { createYielder, runStages } from './scheduling';
import { getSettings } from './settings.service';
import { waitForHealthStore } from './waitForHealthStore';

export interface HealthImportResult {
    hikeIds: string[];
    /** The number of imported hikes whose route the hiker refused to share. */
    refusedRouteCount: number;
    failureMessagesByWorkoutId: Record<string, string>;
    isCancelled: boolean;
}

const MIN_ROUTE_POINT_COUNT = 2;

async function readDetails(
    { healthSource }: ServiceContext,
    workoutId: string,
    signal: AbortSignal | undefined,
): Promise<WorkoutDetails> {
    const details = await waitForHealthStore(healthSource.getWorkoutDetails(workoutId), { signal });
    const { avgHr, maxHr } = details;
    return { ...details, avgHr: avgHr && Math.round(avgHr), maxHr: maxHr && Math.round(maxHr) };
}

async function readRoute(
    { healthSource }: ServiceContext,
    workoutId: string,
    signal: AbortSignal | undefined,
): Promise<{ points: RoutePoint[]; route: PreparedRoute | null; isRefused: boolean }> {
    const { points, isRefused } = await waitForHealthStore(healthSource.getRoute(workoutId), {
        signal,
        canShowDialog: true,
    });
    return {
        points,
        route:
            points.length >= MIN_ROUTE_POINT_COUNT
                ? await runStages(prepareRouteInStages(points), signal)
                : null,
        isRefused,
    };
}

async function importWorkout(
    context: ServiceContext,
    workout: Workout,
    signal: AbortSignal | undefined,
): Promise<{ hikeId: string; isRouteRefused: boolean }> {
    const { id, startAt, durationSec } = workout;
    const details = await readDetails(context, id, signal);
    // Checked here as well, so that no consent dialog opens for a workout that cannot be stored.
    const violation = findLimitViolation(
        { ...details, durationSec },
        (await getSettings(context)).units,
    );
    if (violation) {
        throw new UserFacingError(violation);
    }
    const { points, route, isRefused } = await readRoute(context, id, signal);
    const title =
        findGivenTitle(workout) ??
        (await findSummitTitle(context, points)) ??
        getWorkoutTitle(workout);
    const hike = await saveRecordedHike(context, {
        route,
        fields: {
            ...details,
            title,
            startAt,
            durationSec,
            source: 'health',
            healthWorkoutId: id,
        },
    });
    return { hikeId: hike.id, isRouteRefused: isRefused };
}

/**
 * Stores each workout that is not yet in the journal, in its own transaction. A failure does not
 * stop the others. A cancellation keeps the hikes stored so far, and resolves with them.
 */
export async function importWorkouts(
    context: ServiceContext,
    workouts: readonly Workout[],
    { signal, onProgress }: TaskOptions = {},
): Promise<HealthImportResult> {
    const importedIds = new Set(await listImportedWorkoutIds(context));
    const newWorkouts = workouts.filter(({ id }) => !importedIds.has(id));
    const yieldToEventLoop = createYielder();
    const result: HealthImportResult = {
        hikeIds: [],
        refusedRouteCount: 0,
        failureMessagesByWorkoutId: {},
        isCancelled: false,
    };
    for (const [index, workout] of newWorkouts.entries()) {
        onProgress?.({
            completedCount: index,
            totalCount: newWorkouts.length,
            label: `${getWorkoutTitle(workout)} · ${formatShortDate(workout.startAt)}`,
        });
        await yieldToEventLoop();
        try {
            const { hikeId, isRouteRefused } = await importWorkout(context, workout, signal);
            result.hikeIds.push(hikeId);
            result.refusedRouteCount += Number(isRouteRefused);
        } catch (error) {
            if (error instanceof CancellationError) {
                return { ...result, isCancelled: true };
            }
            result.failureMessagesByWorkoutId[workout.id] = getUserMessage(error);
        }
    }
    return result;
}

/** Gives a hike the route of a workout, and links the two unless either is linked already. */
export async function attachWorkoutRoute(
    context: ServiceContext,
    { hikeId, workoutId }: { hikeId: string; workoutId: string },
    { signal }: TaskOptions = {},
): Promise<void> {
    const { route, isRefused } = await readRoute(context, workoutId, signal);
    if (!route) {
        throw new UserFacingError(
            isRefused
                ? 'The route wasn’t shared. Try again and choose to allow it.'
                : 'This workout has no route, or Ridgebook isn’t allowed to read routes.',
        );
    }
    const hike = await context.journal.read((sql) => findHike(sql, hikeId));
    const isLinked =
        hike?.healthWorkoutId || (await listImportedWorkoutIds(context)).includes(workoutId);
    await attachRoute(context, {
        hikeId,
        route,
        importedFigures: await readDetails(context, workoutId, signal),
        healthWorkoutId: isLinked ? undefined : workoutId,
    });
}
