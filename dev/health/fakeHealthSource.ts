import { UserFacingError } from '../../src/domain/errors';
import {
    buildWorkoutRoute,
    type WorkoutRecording,
} from '../../src/domain/health/buildWorkoutRoute';
import type {
    HealthAvailability,
    HealthMetric,
    HealthPermission,
    Workout,
    WorkoutActivity,
    WorkoutDetails,
} from '../../src/domain/health/workout';
import type { HealthSource } from '../../src/ports/healthSource';

export interface StoredWorkout extends Pick<Workout, 'id' | 'title' | 'startAt' | 'durationSec'> {
    activity: WorkoutActivity | 'running';
    details: WorkoutDetails;
    recording: WorkoutRecording;
    /** The hiker's answer in Health Connect's route dialog. Undefined when it needs no consent. */
    routeConsent?: 'granted' | 'refused';
}

/** The state of a health store. A test changes it to act as the hiker in the system settings. */
export interface HealthStore {
    availability: HealthAvailability;
    permissionStatus: HealthPermission['status'];
    /** The hiker's answer in the permission dialog. */
    permissionAnswer: 'granted' | 'denied';
    deniedMetrics: HealthMetric[];
    workouts: StoredWorkout[];
}

const PAGE_SIZE = 500;

export function createHealthStore(fields: Partial<HealthStore> = {}): HealthStore {
    return {
        availability: 'available',
        permissionStatus: 'granted',
        permissionAnswer: 'granted',
        deniedMetrics: [],
        workouts: [],
        ...fields,
    };
}

/** Behaves like Health Connect, the stricter store: it pages, and lists no distances. */
export function createFakeHealthSource(store = createHealthStore()): HealthSource {
    function getWorkout(workoutId: string): StoredWorkout {
        const workout = store.workouts.find(({ id }) => id === workoutId);
        if (!workout) {
            throw new UserFacingError('This workout is no longer in the health store.');
        }
        return workout;
    }

    function getIfGranted<Value>(metric: HealthMetric, value: Value): Value | null {
        return store.deniedMetrics.includes(metric) ? null : value;
    }

    return {
        getAvailability: async () => store.availability,
        getPermission: async () => ({
            status: store.permissionStatus,
            deniedMetrics: [...store.deniedMetrics],
        }),
        async requestPermission() {
            store.permissionStatus = store.permissionAnswer;
        },
        async listWorkouts(pageToken) {
            const startIndex = Number(pageToken);
            const endIndex = startIndex + PAGE_SIZE;
            const workouts = [...store.workouts]
                .sort((left, right) => Date.parse(right.startAt) - Date.parse(left.startAt))
                .slice(startIndex, endIndex)
                .flatMap(({ id, activity, title, startAt, durationSec }) =>
                    activity === 'running'
                        ? []
                        : {
                              id,
                              activity,
                              title,
                              startAt,
                              durationSec,
                              distanceM: null,
                              dataOrigin: null,
                          },
                );
            return {
                workouts,
                nextPageToken: endIndex < store.workouts.length ? String(endIndex) : null,
            };
        },
        getWorkoutDistanceM: async ({ id }) =>
            getIfGranted('distance', getWorkout(id).details.distanceM),
        async getWorkoutDetails(workoutId) {
            const { details } = getWorkout(workoutId);
            return {
                distanceM: getIfGranted('distance', details.distanceM),
                ascentM: getIfGranted('ascent', details.ascentM),
                descentM: getIfGranted('ascent', details.descentM),
                energyKcal: getIfGranted('energy', details.energyKcal),
                avgHr: getIfGranted('heartRate', details.avgHr),
                maxHr: getIfGranted('heartRate', details.maxHr),
            };
        },
        async getRoute(workoutId) {
            const { recording, routeConsent } = getWorkout(workoutId);
            if (routeConsent === 'refused') {
                return { points: [], isRefused: true };
            }
            const heartRateSamples = getIfGranted('heartRate', recording.heartRateSamples) ?? [];
            return {
                points: buildWorkoutRoute({ ...recording, heartRateSamples }),
                isRefused: false,
            };
        },
        openSettings: async () => undefined,
    };
}
