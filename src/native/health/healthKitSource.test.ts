import { buildDailyWalks, buildWorkout } from '../../../dev/health/buildWorkout';
import { createHealthStore } from '../../../dev/health/fakeHealthSource';
import { healthKitMock, healthKitState } from '../../../test/support/health/healthKitMock';
import {
    describeHealthSourceContract,
    listAllWorkouts,
} from '../../../test/support/health/healthSourceContract';
import { buildRecordedWorkout } from '../../../test/support/health/workoutFixtures';
import { healthSource } from './healthSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
    ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
    ...jest.requireActual('../../../test/support/health/healthKitMock').healthKitMock,
    requestAuthorization: (request) => mockRequestAuthorization(request),
}));
jest.mock('react-native-health-connect', () => {
    throw new Error('react-native-health-connect must not be evaluated on iOS.');
});

const mockRequestAuthorization = jest.fn(healthKitMock.requestAuthorization);

function openStore(fields) {
    healthKitState.store = createHealthStore(fields);
}

beforeEach(() => {
    Object.assign(healthKitState, {
        hasWorkoutStatistics: true,
        events: null,
        routeQueryCount: 0,
        statisticsQueryCount: 0,
    });
});

describeHealthSourceContract((store) => {
    healthKitState.store = store;
    return healthSource;
});

test('requests read access only', async () => {
    await healthSource.requestPermission();

    expect(mockRequestAuthorization).toHaveBeenLastCalledWith({
        toRead: [
            'HKWorkoutTypeIdentifier',
            'HKWorkoutRouteTypeIdentifier',
            'HKQuantityTypeIdentifierHeartRate',
        ],
    });
});

test('shows a denial as an empty store', async () => {
    openStore({ permissionStatus: 'denied', workouts: [buildWorkout()] });

    expect((await healthSource.getPermission()).status).toBe('granted');
    expect(await listAllWorkouts(healthSource)).toEqual([]);
});

test('lists 5,000 workouts with no route or statistics query', async () => {
    openStore({ workouts: buildDailyWalks(5000, Date.UTC(2026, 0, 1)) });

    expect(await listAllWorkouts(healthSource)).toHaveLength(5000);
    expect(healthKitState).toMatchObject({ routeQueryCount: 0, statisticsQueryCount: 0 });
});

test('reads the descent from the metadata', async () => {
    const workout = buildWorkout({ details: { descentM: 790 } });
    openStore({ workouts: [workout] });

    expect((await healthSource.getWorkoutDetails(workout.id)).descentM).toBe(790);
});

test('queries the heart rate of a workout that has no statistics', async () => {
    const workout = buildWorkout({ details: { avgHr: 118, maxHr: 161 } });
    openStore({ workouts: [workout] });
    healthKitState.hasWorkoutStatistics = false;

    expect(await healthSource.getWorkoutDetails(workout.id)).toMatchObject({
        avgHr: 118,
        maxHr: 161,
    });
});

test.each([
    { name: 'an automatic pause', typesByMinute: { 10: 5, 20: 6 }, expectedPointCount: 52 },
    { name: 'a pause that never ends', typesByMinute: { 10: 5 }, expectedPointCount: 61 },
    {
        name: 'motion during a manual pause',
        typesByMinute: { 10: 1, 15: 6, 20: 2 },
        expectedPointCount: 52,
    },
    { name: 'a lap and a marker', typesByMinute: { 10: 3, 20: 4 }, expectedPointCount: 61 },
])(
    'keeps $expectedPointCount of 61 points with $name',
    async ({ typesByMinute, expectedPointCount }) => {
        const workout = buildRecordedWorkout();
        openStore({ workouts: [workout] });
        healthKitState.events = Object.entries(typesByMinute).map(([minute, type]) => ({
            type,
            startDate: new Date(workout.recording.locations[minute].timeMs),
        }));

        expect((await healthSource.getRoute(workout.id)).points).toHaveLength(expectedPointCount);
    },
);
