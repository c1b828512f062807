import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { buildDailyWalks, buildWorkout } from '../../../dev/health/buildWorkout';
import { createHealthStore } from '../../../dev/health/fakeHealthSource';
import {
    createNativeError,
    healthConnectMock,
    healthConnectState,
} from '../../../test/support/health/healthConnectMock';
import {
    describeHealthSourceContract,
    listAllWorkouts,
} from '../../../test/support/health/healthSourceContract';
import { buildRecordedWorkout } from '../../../test/support/health/workoutFixtures';
import { healthSource } from './healthSource.android';

jest.mock('react-native-health-connect', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-health-connect/src/constants'),
    ...jest.requireActual('../../../test/support/health/healthConnectMock').healthConnectMock,
}));
jest.mock('@kingstinct/react-native-healthkit', () => {
    throw new Error('@kingstinct/react-native-healthkit must not be evaluated on Android.');
});

const QUOTA_ERROR = createNativeError(
    'UNDERLYING_ERROR',
    'Request rejected. Rate limited request quota has been exceeded.',
);

async function openStore(fields) {
    healthConnectState.store = createHealthStore(fields);
    await healthSource.getAvailability();
}

beforeEach(() => {
    Object.assign(healthConnectState, {
        isInitialized: false,
        hasAggregates: true,
        routeQueryCount: 0,
        aggregateQueryCount: 0,
    });
});

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

describeHealthSourceContract((store) => {
    healthConnectState.store = store;
    return healthSource;
});

describe('availability and permission', () => {
    test('reports a missing or outdated Health Connect', async () => {
        await openStore({ availability: 'installRequired' });

        expect(await healthSource.getAvailability()).toBe('installRequired');
    });

    test('opens the Play Store while Health Connect is missing', async () => {
        await openStore({ availability: 'installRequired' });
        const openUrl = jest.spyOn(Linking, 'openURL');

        await healthSource.openSettings();

        expect(openUrl).toHaveBeenCalledWith(
            'market://details?id=com.google.android.apps.healthdata',
        );
    });

    test('opens the settings of an installed Health Connect', async () => {
        await openStore({});
        const openSettings = jest.spyOn(healthConnect, 'openHealthConnectSettings');

        await healthSource.openSettings();

        expect(openSettings).toHaveBeenCalledTimes(1);
    });

    test('requests read access with history, and never ExerciseRoute', async () => {
        await openStore({});
        const requestPermission = jest.spyOn(healthConnect, 'requestPermission');

        await healthSource.requestPermission();

        expect(requestPermission).toHaveBeenCalledWith(
            [
                'ExerciseSession',
                'Distance',
                'ElevationGained',
                'ActiveCaloriesBurned',
                'HeartRate',
                'ReadHealthDataHistory',
            ].map((recordType) => ({ accessType: 'read', recordType })),
        );
    });

    test('reports a denial', async () => {
        await openStore({ permissionStatus: 'denied' });

        expect((await healthSource.getPermission()).status).toBe('denied');
    });

    test('names the metrics that are withheld', async () => {
        await openStore({ deniedMetrics: ['distance', 'energy'] });

        expect((await healthSource.getPermission()).deniedMetrics).toEqual(['distance', 'energy']);
    });

    test('rejects a read that is refused despite its permission', async () => {
        const workout = buildWorkout();
        await openStore({ workouts: [workout] });
        jest.spyOn(healthConnect, 'aggregateRecord').mockRejectedValue(
            createNativeError('PERMISSION_ERROR', 'The caller must be in the foreground'),
        );

        await expect(healthSource.getWorkoutDetails(workout.id)).rejects.toThrow(
            'Keep Ridgebook open',
        );
    });
});

describe('listing', () => {
    test('lists 5,000 workouts with no route or aggregate query', async () => {
        await openStore({ workouts: buildDailyWalks(5000, Date.UTC(2026, 0, 1)) });

        expect(await listAllWorkouts(healthSource)).toHaveLength(5000);
        expect(healthConnectState).toMatchObject({ routeQueryCount: 0, aggregateQueryCount: 0 });
    });

    test('treats an empty page token as the last page', async () => {
        jest.spyOn(healthConnect, 'readRecords').mockResolvedValue({ records: [], pageToken: '' });

        expect((await healthSource.listWorkouts(null)).nextPageToken).toBeNull();
    });

    test.each([
        [' Kofel loop ', 'Kofel loop'],
        [' ', null],
    ])('lists the title %p as %p', async (title, expectedTitle) => {
        await openStore({ workouts: [buildWorkout({ title })] });

        expect((await listAllWorkouts(healthSource))[0].title).toBe(expectedTitle);
    });
});

describe('totals', () => {
    test('reads the distance of a row with one aggregate query, from the recording app', async () => {
        await openStore({ workouts: [buildWorkout({ details: { distanceM: 9000 } })] });
        const aggregateRecord = jest.spyOn(healthConnect, 'aggregateRecord');

        await healthSource.getWorkoutDistanceM((await listAllWorkouts(healthSource))[0]);

        expect(aggregateRecord.mock.calls).toMatchObject([
            [{ recordType: 'Distance', dataOriginFilter: ['com.example.watch'] }],
        ]);
    });

    test('falls back to the raw records when the aggregates are empty', async () => {
        const details = { distanceM: 3300, ascentM: 300, energyKcal: 410 };
        const workout = buildRecordedWorkout({ details });
        await openStore({ workouts: [workout] });
        healthConnectState.hasAggregates = false;

        expect(await healthSource.getWorkoutDetails(workout.id)).toMatchObject({
            ...details,
            avgHr: 130,
            maxHr: 160,
        });
    });

    test('adds up raw records over pages, and leaves out a daily total', async () => {
        await openStore({ workouts: [buildWorkout({ startAt: '2025-05-14T08:00:00.000Z' })] });
        const [workout] = await listAllWorkouts(healthSource);
        const buildRecord = (startTime, endTime, inMeters) => ({
            startTime: `2025-05-14T${startTime}:00Z`,
            endTime: `2025-05-14T${endTime}:00Z`,
            distance: { inMeters },
        });
        jest.spyOn(healthConnect, 'readRecords')
            .mockResolvedValueOnce({
                records: [buildRecord('08:00', '09:00', 3000)],
                pageToken: '1',
            })
            .mockResolvedValueOnce({
                records: [
                    buildRecord('09:00', '10:00', 2500),
                    buildRecord('08:00', '23:59', 20_000),
                ],
                pageToken: null,
            });

        expect(await healthSource.getWorkoutDistanceM(workout)).toBe(5500);
    });
});

describe('quota errors', () => {
    beforeEach(async () => {
        jest.useFakeTimers();
        await openStore({ workouts: [buildWorkout()] });
    });

    test('repeats a request after a growing delay', async () => {
        const readRecords = jest
            .spyOn(healthConnect, 'readRecords')
            .mockRejectedValueOnce(QUOTA_ERROR)
            .mockRejectedValueOnce(QUOTA_ERROR);

        const page = healthSource.listWorkouts(null);
        await jest.advanceTimersByTimeAsync(2999);
        expect(readRecords).toHaveBeenCalledTimes(2);
        await jest.advanceTimersByTimeAsync(1);

        expect((await page).workouts).toHaveLength(1);
    });

    test('says that Health Connect is busy when the quota stays exhausted', async () => {
        jest.spyOn(healthConnect, 'readRecords').mockRejectedValue(QUOTA_ERROR);

        const assertion = expect(healthSource.listWorkouts(null)).rejects.toThrow('is busy');
        await jest.runAllTimersAsync();

        await assertion;
    });
});

describe('route consent', () => {
    const buildWorkouts = (routeConsent) =>
        ['2025-05-01', '2025-05-02'].map((date) =>
            buildRecordedWorkout({ startAt: `${date}T08:00:00.000Z`, routeConsent }),
        );

    test('reads the route after the hiker consents', async () => {
        const workouts = buildWorkouts('granted');
        await openStore({ workouts });

        expect((await healthSource.getRoute(workouts[0].id)).points).toHaveLength(61);
    });

    test('reports a refusal, and does not reject', async () => {
        const workouts = buildWorkouts('refused');
        await openStore({ workouts });

        expect(await healthSource.getRoute(workouts[0].id)).toEqual({
            points: [],
            isRefused: true,
        });
    });

    test('skips the second dialog when the first one allowed all routes', async () => {
        const workouts = buildWorkouts('granted');
        await openStore({ workouts });
        const requestRoute = jest
            .spyOn(healthConnect, 'requestExerciseRoute')
            .mockImplementation(async (workoutId) => {
                const locations = await healthConnectMock.requestExerciseRoute(workoutId);
                workouts[1].routeConsent = undefined;
                return locations;
            });

        const routes = await Promise.all(workouts.map(({ id }) => healthSource.getRoute(id)));

        expect(requestRoute).toHaveBeenCalledTimes(1);
        expect(routes.map(({ points }) => points.length)).toEqual([61, 61]);
    });

    test('reads the next route after a failed one', async () => {
        const workouts = buildWorkouts('granted');
        await openStore({ workouts });

        await expect(healthSource.getRoute('deleted')).rejects.toThrow();

        expect((await healthSource.getRoute(workouts[0].id)).points).toHaveLength(61);
    });
});
