import { createHealthStore, type StoredWorkout } from '../../../dev/health/fakeHealthSource';

/** Replaces the library's functions, in the shapes that its Swift source produces. */
export const healthKitState = {
    store: createHealthStore(),
    /** False imitates a workout saved before iOS 16. */
    hasWorkoutStatistics: true,
    /** Replaces the events derived from the pauses. */
    events: null as { type: number; startDate: Date }[] | null,
    routeQueryCount: 0,
    statisticsQueryCount: 0,
};

const ACTIVITY_TYPES = { hiking: 24, running: 37, walking: 52 };

function buildQuantity(quantity: number | null, unit: string) {
    return quantity === null ? undefined : { quantity, unit };
}

function buildStatistics({ details }: StoredWorkout) {
    healthKitState.statisticsQueryCount++;
    const isReadable = !healthKitState.store.deniedMetrics.includes('heartRate');
    return isReadable && details.avgHr !== null
        ? {
              averageQuantity: buildQuantity(details.avgHr, 'count/min'),
              maximumQuantity: buildQuantity(details.maxHr, 'count/min'),
          }
        : undefined;
}

/** Splits the locations into two routes, the later one first, and adds one invalid location. */
function buildRoutes({ recording }: StoredWorkout) {
    healthKitState.routeQueryCount++;
    const locations = recording.locations.map(({ lat, lon, altM, timeMs }) => ({
        latitude: lat,
        longitude: lon,
        altitude: altM ?? 0,
        date: new Date(timeMs),
        horizontalAccuracy: 4,
        verticalAccuracy: altM === null ? -1 : 3,
    }));
    if (locations.length === 0) {
        return [];
    }
    const invalidLocation = { ...locations[0], latitude: 0, longitude: 0, horizontalAccuracy: -1 };
    const middleIndex = Math.floor(locations.length / 2);
    return [
        { locations: locations.slice(middleIndex) },
        { locations: [invalidLocation, ...locations.slice(0, middleIndex)] },
    ];
}

/** A Nitro hybrid object has its fields on the prototype, so spreading it copies nothing. */
function buildWorkoutProxy(workout: StoredWorkout) {
    const { details, recording } = workout;
    const pauseEvents = recording.pauses.flatMap(({ startMs, endMs }) => [
        { type: 1, startDate: new Date(startMs) },
        { type: 2, startDate: new Date(endMs) },
    ]);
    const pauseSec =
        recording.pauses.reduce((sum, pause) => sum + pause.endMs - pause.startMs, 0) / 1000;
    return Object.create({
        uuid: workout.id,
        workoutActivityType: ACTIVITY_TYPES[workout.activity],
        startDate: new Date(workout.startAt),
        endDate: new Date(Date.parse(workout.startAt) + workout.durationSec * 1000),
        duration: buildQuantity(workout.durationSec - pauseSec, 's'),
        totalDistance: buildQuantity(details.distanceM, 'meters'),
        totalEnergyBurned: buildQuantity(details.energyKcal, 'kcal'),
        metadata: {
            HKElevationAscended: buildQuantity(details.ascentM, 'm'),
            HKElevationDescended: buildQuantity(details.descentM, 'm'),
        },
        events: healthKitState.events ?? (pauseEvents.length > 0 ? pauseEvents : undefined),
        getWorkoutRoutes: async () => buildRoutes(workout),
        getStatistic: async () =>
            healthKitState.hasWorkoutStatistics ? buildStatistics(workout) : undefined,
    });
}

interface SampleOptions {
    filter: { date: { startDate: Date } };
}

function findWorkoutByDate({ filter }: SampleOptions): StoredWorkout {
    const startAt = filter.date.startDate.toISOString();
    return healthKitState.store.workouts.find((workout) => workout.startAt === startAt)!;
}

export const healthKitMock = {
    isHealthDataAvailableAsync: async () => healthKitState.store.availability === 'available',
    getRequestStatusForAuthorization: async () =>
        healthKitState.store.permissionStatus === 'undetermined' ? 1 : 2,
    async requestAuthorization() {
        healthKitState.store.permissionStatus = healthKitState.store.permissionAnswer;
        return true;
    },
    async queryWorkoutSamples(options: {
        limit: number;
        ascending?: boolean;
        filter: { uuid?: string; OR?: { workoutActivityType: number }[] };
    }) {
        const { limit, ascending, filter } = options;
        const { permissionStatus, workouts } = healthKitState.store;
        if (permissionStatus === 'undetermined') {
            throw new Error(
                'Error Domain=com.apple.healthkit Code=5 "Authorization not determined"',
            );
        }
        const activityTypes = filter.OR?.map((condition) => condition.workoutActivityType);
        return (permissionStatus === 'denied' ? [] : workouts)
            .filter(({ id }) => !filter.uuid || id === filter.uuid)
            .map(buildWorkoutProxy)
            .filter((proxy) => activityTypes?.includes(proxy.workoutActivityType) ?? true)
            .sort((left, right) => (left.startDate - right.startDate) * (ascending ? 1 : -1))
            .slice(0, limit > 0 ? limit : undefined);
    },
    queryStatisticsForQuantity: async (
        _type: string,
        _statistics: string[],
        options: SampleOptions,
    ) => buildStatistics(findWorkoutByDate(options)) ?? { sources: [] },
    async queryQuantitySamples(_type: string, options: SampleOptions) {
        if (healthKitState.store.deniedMetrics.includes('heartRate')) {
            return [];
        }
        return findWorkoutByDate(options)
            .recording.heartRateSamples.map(({ startMs, endMs, bpm }) => ({
                startDate: new Date(startMs),
                endDate: new Date(endMs),
                quantity: bpm,
                unit: 'count/min',
            }))
            .reverse();
    },
};
