import {
    AuthorizationRequestStatus,
    getRequestStatusForAuthorization,
    isHealthDataAvailableAsync,
    queryQuantitySamples,
    queryStatisticsForQuantity,
    queryWorkoutSamples,
    requestAuthorization,
    WorkoutActivityType,
    WorkoutEventType,
    type DateFilter,
    type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { UserFacingError } from '../../domain/errors';
import { buildWorkoutRoute, type TimeInterval } from '../../domain/health/buildWorkoutRoute';
import {
    convertZeroToNull,
    type Workout,
    type WorkoutDetails,
    type WorkoutRoute,
} from '../../domain/health/workout';
import type { HealthSource } from '../../ports/healthSource';

const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const HEART_RATE_UNIT = 'count/min';
const READ_AUTHORIZATION = {
    toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier', HEART_RATE_TYPE],
} as const;
const NO_LIMIT = 0;

/** A workout is a native proxy without own properties, so each field is read by name. */
function convertWorkout(workout: WorkoutProxyTyped): Workout {
    const { startDate, endDate } = workout;
    return {
        id: workout.uuid,
        activity: workout.workoutActivityType === WorkoutActivityType.hiking ? 'hiking' : 'walking',
        title: null,
        startAt: startDate.toISOString(),
        durationSec: Math.round((endDate.getTime() - startDate.getTime()) / 1000),
        distanceM: convertZeroToNull(workout.totalDistance?.quantity),
        dataOrigin: null,
    };
}

async function getWorkout(uuid: string): Promise<WorkoutProxyTyped> {
    const [workout] = await queryWorkoutSamples({ limit: 1, filter: { uuid } });
    // The library ignores a malformed `uuid` filter and returns the newest workout.
    if (workout?.uuid !== uuid) {
        throw new UserFacingError('This workout is no longer in Apple Health.');
    }
    return workout;
}

/** Selects by time, because many apps do not attach heart rate samples to their workouts. */
function getDateFilter({ startDate, endDate }: WorkoutProxyTyped): { date: DateFilter } {
    return { date: { startDate, endDate } };
}

/** Pairs each `pauseType` event with the next `resumeType` event, and ignores an unpaired one. */
function getPauses(
    workout: WorkoutProxyTyped,
    pauseType: WorkoutEventType,
    resumeType: WorkoutEventType,
): TimeInterval[] {
    const pauses: TimeInterval[] = [];
    let startMs: number | null = null;
    for (const event of workout.events ?? []) {
        if (event.type === pauseType) {
            startMs ??= event.startDate.getTime();
        } else if (event.type === resumeType && startMs !== null) {
            pauses.push({ startMs, endMs: event.startDate.getTime() });
            startMs = null;
        }
    }
    return pauses;
}

async function getWorkoutDetails(workoutId: string): Promise<WorkoutDetails> {
    const workout = await getWorkout(workoutId);
    // Only workouts saved on iOS 16 or later carry statistics.
    const heartRate =
        (await workout.getStatistic(HEART_RATE_TYPE, HEART_RATE_UNIT)) ??
        (await queryStatisticsForQuantity(HEART_RATE_TYPE, ['discreteAverage', 'discreteMax'], {
            filter: getDateFilter(workout),
            unit: HEART_RATE_UNIT,
        }));
    const { HKElevationAscended, HKElevationDescended } = workout.metadata;
    return {
        distanceM: convertZeroToNull(workout.totalDistance?.quantity),
        ascentM: convertZeroToNull(HKElevationAscended?.quantity),
        descentM: convertZeroToNull(HKElevationDescended?.quantity),
        energyKcal: convertZeroToNull(workout.totalEnergyBurned?.quantity),
        avgHr: convertZeroToNull(heartRate.averageQuantity?.quantity),
        maxHr: convertZeroToNull(heartRate.maximumQuantity?.quantity),
    };
}

async function getRoute(workoutId: string): Promise<WorkoutRoute> {
    const workout = await getWorkout(workoutId);
    const routes = await workout.getWorkoutRoutes();
    if (routes.length === 0) {
        return { points: [], isRefused: false };
    }
    const samples = await queryQuantitySamples(HEART_RATE_TYPE, {
        limit: NO_LIMIT,
        filter: getDateFilter(workout),
        unit: HEART_RATE_UNIT,
    });
    const points = buildWorkoutRoute({
        // Core Location marks an invalid position or altitude with a negative accuracy.
        locations: routes
            .flatMap((route) => route.locations)
            .filter((location) => location.horizontalAccuracy >= 0)
            .map((location) => ({
                lat: location.latitude,
                lon: location.longitude,
                altM: location.verticalAccuracy < 0 ? null : location.altitude,
                timeMs: location.date.getTime(),
            })),
        pauses: [
            ...getPauses(workout, WorkoutEventType.pause, WorkoutEventType.resume),
            ...getPauses(workout, WorkoutEventType.motionPaused, WorkoutEventType.motionResumed),
        ],
        heartRateSamples: samples.map((sample) => ({
            startMs: sample.startDate.getTime(),
            endMs: sample.endDate.getTime(),
            bpm: sample.quantity,
        })),
    });
    return { points, isRefused: false };
}

export const healthKitSource: HealthSource = {
    async getAvailability() {
        return (await isHealthDataAvailableAsync()) ? 'available' : 'unsupported';
    },
    async getPermission() {
        const requestStatus = await getRequestStatusForAuthorization(READ_AUTHORIZATION);
        const isAnswered = requestStatus === AuthorizationRequestStatus.unnecessary;
        return { status: isAnswered ? 'granted' : 'undetermined', deniedMetrics: [] };
    },
    async requestPermission() {
        await requestAuthorization(READ_AUTHORIZATION);
    },
    /** The whole history is one page: the query returns proxies, which hold no route. */
    async listWorkouts() {
        const workouts = await queryWorkoutSamples({
            limit: NO_LIMIT,
            ascending: false,
            filter: {
                OR: [
                    { workoutActivityType: WorkoutActivityType.hiking },
                    { workoutActivityType: WorkoutActivityType.walking },
                ],
            },
        });
        return { workouts: workouts.map(convertWorkout), nextPageToken: null };
    },
    getWorkoutDistanceM: async (workout) => workout.distanceM,
    getWorkoutDetails,
    getRoute,
    openSettings: () => Linking.openSettings(),
};
