import noop from 'lodash/noop';
import { Linking } from 'react-native';
import {
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    openHealthConnectSettings,
    readRecord,
    readRecords,
    requestExerciseRoute,
    requestPermission,
    SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { buildWorkoutRoute } from '../../domain/health/buildWorkoutRoute';
import type {
    HealthAvailability,
    HealthMetric,
    HealthPermission,
    WorkoutDetails,
    WorkoutRoute,
} from '../../domain/health/workout';
import type { HealthSource, WorkoutPage } from '../../ports/healthSource';
import {
    readAscentM,
    readDistanceM,
    readEnergyKcal,
    readHeartRateSamples,
    readHeartRateSummary,
    RECORD_TYPE_BY_METRIC,
} from './healthConnectMetrics';
import { sendRequest } from './healthConnectRequest';
import {
    convertLocation,
    convertSession,
    getPauses,
    isHikeOrWalk,
    type Session,
    type SessionLocation,
} from './healthConnectSession';

/** Small, because every route that the app may read arrives inside its session. */
const SESSION_PAGE_SIZE = 25;
const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';
const METRICS = Object.keys(RECORD_TYPE_BY_METRIC) as HealthMetric[];

/** The library delivers all consent answers on one channel, so route reads run one at a time. */
let routeQueueTail: Promise<unknown> = Promise.resolve();

async function getAvailability(): Promise<HealthAvailability> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_AVAILABLE) {
        await initialize();
        return 'available';
    }
    // "Update required" also means that the Health Connect app is not installed.
    return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED
        ? 'installRequired'
        : 'unsupported';
}

async function getPermission(): Promise<HealthPermission> {
    const readableTypes = (await getGrantedPermissions())
        .filter((permission) => permission.accessType === 'read')
        .map((permission) => permission.recordType);
    return {
        status: readableTypes.includes('ExerciseSession') ? 'granted' : 'denied',
        deniedMetrics: METRICS.filter(
            (metric) => !readableTypes.includes(RECORD_TYPE_BY_METRIC[metric]),
        ),
    };
}

/** Never add `ExerciseRoute`: a request to read it throws in a coroutine and ends the app. */
async function requestReadPermissions(): Promise<void> {
    await requestPermission([
        { accessType: 'read', recordType: 'ExerciseSession' },
        ...METRICS.map((metric) => ({
            accessType: 'read' as const,
            recordType: RECORD_TYPE_BY_METRIC[metric],
        })),
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
}

async function listWorkouts(pageToken: string | null): Promise<WorkoutPage> {
    const page = await sendRequest(() =>
        readRecords('ExerciseSession', {
            timeRangeFilter: { operator: 'after', startTime: new Date(0).toISOString() },
            ascendingOrder: false,
            pageSize: SESSION_PAGE_SIZE,
            ...(pageToken && { pageToken }),
        }),
    );
    return {
        workouts: (page.records as unknown as Session[]).filter(isHikeOrWalk).map(convertSession),
        // The last page's token is null or, on some versions, an empty string.
        nextPageToken: page.pageToken || null,
    };
}

/** Asks first, because a permission error also occurs in the background and must not mean null. */
async function readIfGranted<Result>(
    metric: HealthMetric,
    readMetric: () => Promise<Result>,
): Promise<Result | null> {
    const { deniedMetrics } = await getPermission();
    return deniedMetrics.includes(metric) ? null : readMetric();
}

async function readSession(workoutId: string): Promise<Session> {
    const record = await sendRequest(() => readRecord('ExerciseSession', workoutId));
    return record as unknown as Session;
}

async function getWorkoutDetails(workoutId: string): Promise<WorkoutDetails> {
    const workout = convertSession(await readSession(workoutId));
    const [distanceM, ascentM, energyKcal, heartRate] = await Promise.all([
        readIfGranted('distance', () => readDistanceM(workout)),
        readIfGranted('ascent', () => readAscentM(workout)),
        readIfGranted('energy', () => readEnergyKcal(workout)),
        readIfGranted('heartRate', () => readHeartRateSummary(workout)),
    ]);
    return {
        distanceM,
        ascentM,
        descentM: null,
        energyKcal,
        avgHr: null,
        maxHr: null,
        ...heartRate,
    };
}

/** Returns null when the hiker refuses, which the library reports only by its error message. */
async function requestRouteConsent(workoutId: string): Promise<SessionLocation[] | null> {
    try {
        return (await requestExerciseRoute(workoutId)) as unknown as SessionLocation[];
    } catch (error) {
        if (/exercise route denied/i.test(String(error))) {
            return null;
        }
        throw error;
    }
}

async function readRoute(workoutId: string): Promise<WorkoutRoute> {
    // Read now, not from the list: an earlier dialog may have allowed all routes.
    const session = await readSession(workoutId);
    const { type, route } = session.exerciseRoute;
    const locations = type === 'CONSENT_REQUIRED' ? await requestRouteConsent(workoutId) : route;
    if (!locations?.length) {
        return { points: [], isRefused: locations === null };
    }
    const samples = await readIfGranted('heartRate', () =>
        readHeartRateSamples(convertSession(session)),
    );
    const points = buildWorkoutRoute({
        locations: locations.map(convertLocation),
        pauses: getPauses(session),
        heartRateSamples: samples ?? [],
    });
    return { points, isRefused: false };
}

function getRoute(workoutId: string): Promise<WorkoutRoute> {
    const route = routeQueueTail.then(() => readRoute(workoutId));
    routeQueueTail = route.then(noop, noop);
    return route;
}

async function openSettings(): Promise<void> {
    // The settings intent has no handler, and ends the app, while Health Connect is missing.
    if ((await getAvailability()) === 'available') {
        openHealthConnectSettings();
    } else {
        await Linking.openURL(PLAY_STORE_URL);
    }
}

export const healthConnectSource: HealthSource = {
    getAvailability,
    getPermission,
    requestPermission: requestReadPermissions,
    listWorkouts,
    getWorkoutDistanceM: (workout) => readIfGranted('distance', () => readDistanceM(workout)),
    getWorkoutDetails,
    getRoute,
    openSettings,
};
