import { createHealthStore, type StoredWorkout } from '../../../dev/health/fakeHealthSource';

/** Replaces the library's functions, in the shapes that its Kotlin source produces. */
export const healthConnectState = {
    store: createHealthStore(),
    isInitialized: false,
    /** False imitates an app whose records Health Connect leaves out of its aggregates. */
    hasAggregates: true,
    routeQueryCount: 0,
    aggregateQueryCount: 0,
};

interface ReadOptions {
    timeRangeFilter: { startTime: string; endTime?: string };
    dataOriginFilter?: string[];
    ascendingOrder?: boolean;
    pageSize?: number;
    pageToken?: string;
}

const DATA_ORIGIN = 'com.example.watch';
const SDK_STATUSES = { unsupported: 1, installRequired: 2, available: 3 };
const EXERCISE_TYPES = { hiking: 37, running: 56, walking: 79 };
const RECORD_TYPES = {
    distance: 'Distance',
    ascent: 'ElevationGained',
    energy: 'ActiveCaloriesBurned',
    heartRate: 'HeartRate',
};

export function createNativeError(code: string, message: string): Error {
    return Object.assign(new Error(message), { code });
}

/** `Instant.toString()` omits a zero fraction and prints up to nine decimals. */
function formatInstant(timeMs: number): string {
    return new Date(timeMs)
        .toISOString()
        .replace('.000Z', 'Z')
        .replace(/(\.\d{3})Z/, '$1000Z');
}

function getTimes({ startAt, durationSec }: StoredWorkout) {
    const startMs = Date.parse(startAt);
    return {
        startTime: formatInstant(startMs),
        endTime: formatInstant(startMs + durationSec * 1000),
    };
}

function listGrantedTypes(): string[] {
    const { permissionStatus, deniedMetrics } = healthConnectState.store;
    const deniedTypes = deniedMetrics.map((metric) => RECORD_TYPES[metric]);
    const metricTypes = Object.values(RECORD_TYPES).filter((type) => !deniedTypes.includes(type));
    return permissionStatus === 'granted' ? ['ExerciseSession', ...metricTypes] : [];
}

function assertReadable(recordType?: string): void {
    if (!healthConnectState.isInitialized) {
        throw createNativeError(
            'CLIENT_NOT_INITIALIZED',
            'Health Connect client is not initialized',
        );
    }
    if (recordType && !listGrantedTypes().includes(recordType)) {
        throw createNativeError('PERMISSION_ERROR', `Caller may not read ${recordType}`);
    }
}

function buildLocations({ recording }: StoredWorkout) {
    return recording.locations.map(({ lat, lon, altM, timeMs }) => ({
        time: formatInstant(timeMs),
        latitude: lat,
        longitude: lon,
        altitude: { inMeters: altM ?? 0 },
    }));
}

function buildExerciseRoute(workout: StoredWorkout) {
    if (workout.routeConsent) {
        return { type: 'CONSENT_REQUIRED', route: [] };
    }
    const route = buildLocations(workout);
    return { type: route.length > 0 ? 'DATA' : 'NO_DATA', route };
}

function buildSession(workout: StoredWorkout) {
    return {
        ...getTimes(workout),
        metadata: { id: workout.id, dataOrigin: DATA_ORIGIN },
        title: workout.title,
        exerciseType: EXERCISE_TYPES[workout.activity],
        segments: workout.recording.pauses.map(({ startMs, endMs }) => ({
            startTime: formatInstant(startMs),
            endTime: formatInstant(endMs),
            segmentType: 39,
        })),
        exerciseRoute: buildExerciseRoute(workout),
    };
}

function buildRecords(recordType: string, workout: StoredWorkout): object[] {
    const { details, recording } = workout;
    const samples = recording.heartRateSamples.map(({ startMs, bpm }) => ({
        time: formatInstant(startMs),
        beatsPerMinute: bpm,
    }));
    const fieldsByType: Record<string, object | null | false | 0> = {
        ExerciseSession: buildSession(workout),
        Distance: details.distanceM && { distance: { inMeters: details.distanceM } },
        ElevationGained: details.ascentM && { elevation: { inMeters: details.ascentM } },
        ActiveCaloriesBurned: details.energyKcal && {
            energy: { inKilocalories: details.energyKcal },
        },
        HeartRate: samples.length > 0 && { samples },
    };
    const fields = fieldsByType[recordType];
    return fields ? [{ ...getTimes(workout), ...fields }] : [];
}

/** Returns the workouts that start in the time range, oldest first. */
function selectWorkouts({ timeRangeFilter, dataOriginFilter }: ReadOptions): StoredWorkout[] {
    const startAt = new Date(timeRangeFilter.startTime).toISOString();
    const endAt = new Date(timeRangeFilter.endTime ?? '9999').toISOString();
    return healthConnectState.store.workouts
        .filter(() => !dataOriginFilter?.length || dataOriginFilter.includes(DATA_ORIGIN))
        .filter((workout) => workout.startAt >= startAt && workout.startAt < endAt)
        .sort((left, right) => (left.startAt < right.startAt ? -1 : 1));
}

function getWorkout(workoutId: string): StoredWorkout {
    healthConnectState.routeQueryCount++;
    const workout = healthConnectState.store.workouts.find(({ id }) => id === workoutId);
    if (!workout) {
        throw createNativeError('UNDERLYING_ERROR', 'No records');
    }
    return workout;
}

export const healthConnectMock = {
    getSdkStatus: async () => SDK_STATUSES[healthConnectState.store.availability],
    async initialize() {
        healthConnectState.isInitialized = true;
        return true;
    },
    openHealthConnectSettings: () => undefined,
    /** Never reports the history permission. */
    async getGrantedPermissions() {
        assertReadable();
        return listGrantedTypes().map((recordType) => ({ accessType: 'read', recordType }));
    },
    async requestPermission() {
        healthConnectState.store.permissionStatus = healthConnectState.store.permissionAnswer;
        return healthConnectMock.getGrantedPermissions();
    },
    async readRecords(recordType: string, options: ReadOptions) {
        assertReadable(recordType);
        const { ascendingOrder = true, pageSize = 1000, pageToken = '0' } = options;
        const workouts = selectWorkouts(options);
        const endIndex = Number(pageToken) + pageSize;
        return {
            records: (ascendingOrder ? workouts : workouts.reverse())
                .slice(Number(pageToken), endIndex)
                .flatMap((workout) => buildRecords(recordType, workout)),
            pageToken: endIndex < workouts.length ? String(endIndex) : null,
        };
    },
    async readRecord(recordType: string, workoutId: string) {
        assertReadable(recordType);
        return buildSession(getWorkout(workoutId));
    },
    async requestExerciseRoute(workoutId: string) {
        const workout = getWorkout(workoutId);
        if (workout.routeConsent === 'refused') {
            throw createNativeError('UNKNOWN_ERROR', 'Request to access exercise route denied');
        }
        return buildLocations(workout);
    },
    async aggregateRecord(request: ReadOptions & { recordType: string }) {
        assertReadable(request.recordType);
        healthConnectState.aggregateQueryCount++;
        const details = healthConnectState.hasAggregates
            ? selectWorkouts(request)[0]?.details
            : undefined;
        return {
            Distance: { DISTANCE: { inMeters: details?.distanceM ?? 0 } },
            ElevationGained: { ELEVATION_GAINED_TOTAL: { inMeters: details?.ascentM ?? 0 } },
            ActiveCaloriesBurned: {
                ACTIVE_CALORIES_TOTAL: { inKilocalories: details?.energyKcal ?? 0 },
            },
            HeartRate: { BPM_AVG: details?.avgHr ?? 0, BPM_MAX: details?.maxHr ?? 0 },
        }[request.recordType];
    },
};
