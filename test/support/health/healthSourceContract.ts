import { buildDailyWalks, buildWorkout } from '../../../dev/health/buildWorkout';
import { createHealthStore, type HealthStore } from '../../../dev/health/fakeHealthSource';
import type { Workout } from '../../../src/domain/health/workout';
import type { HealthSource } from '../../../src/ports/healthSource';
import { buildRecordedWorkout } from './workoutFixtures';

const DETAILS = { distanceM: 12_400, ascentM: 810, energyKcal: 1450, avgHr: 121, maxHr: 164 };

export async function listAllWorkouts(source: HealthSource): Promise<Workout[]> {
    const workouts: Workout[] = [];
    let pageToken: string | null = null;
    do {
        const page = await source.listWorkouts(pageToken);
        workouts.push(...page.workouts);
        pageToken = page.nextPageToken;
    } while (pageToken !== null);
    return workouts;
}

/** The behaviour that the fake and both phone adapters share. `createSource` must read `store`. */
export function describeHealthSourceContract(createSource: (store: HealthStore) => HealthSource) {
    async function openSource(fields: Partial<HealthStore>) {
        const source = createSource(createHealthStore(fields));
        await source.getAvailability();
        return source;
    }

    describe('HealthSource contract', () => {
        test.each(['available', 'unsupported'] as const)(
            'reports a store as %s',
            async (availability) => {
                const source = createSource(createHealthStore({ availability }));

                expect(await source.getAvailability()).toBe(availability);
            },
        );

        test('has no permission before the request', async () => {
            const source = await openSource({ permissionStatus: 'undetermined' });

            expect((await source.getPermission()).status).not.toBe('granted');
        });

        test('has the permission after the hiker grants it', async () => {
            const source = await openSource({ permissionStatus: 'undetermined' });

            await source.requestPermission();

            expect(await source.getPermission()).toEqual({ status: 'granted', deniedMetrics: [] });
        });

        test('lists hikes and walks newest first, and no other activity', async () => {
            const source = await openSource({
                workouts: [
                    buildWorkout({ id: 'hike', startAt: '2025-05-01T08:00:00.000Z' }),
                    buildWorkout({
                        id: 'walk',
                        startAt: '2025-05-03T08:00:00.000Z',
                        activity: 'walking',
                    }),
                    buildWorkout({
                        id: 'run',
                        startAt: '2025-05-02T08:00:00.000Z',
                        activity: 'running',
                    }),
                ],
            });

            expect(await listAllWorkouts(source)).toMatchObject([
                { id: 'walk', activity: 'walking' },
                { id: 'hike', activity: 'hiking' },
            ]);
        });

        test('lists a workout as plain data, with the time from start to end', async () => {
            const workout = buildRecordedWorkout({ startAt: '2025-05-14T08:00:00.250Z' });
            const startMs = Date.parse(workout.startAt);
            workout.recording.pauses = [{ startMs: startMs + 600_000, endMs: startMs + 900_000 }];
            const source = await openSource({ workouts: [workout] });

            const [listedWorkout] = JSON.parse(JSON.stringify(await listAllWorkouts(source)));

            expect(listedWorkout).toMatchObject({
                startAt: workout.startAt,
                durationSec: 3600,
                title: null,
            });
        });

        test('lists each of 5,000 workouts once', async () => {
            const workouts = buildDailyWalks(5000, Date.UTC(2026, 0, 1));
            const source = await openSource({ workouts });

            const listedWorkouts = await listAllWorkouts(source);

            expect(listedWorkouts.map(({ id }) => id)).toEqual(workouts.map(({ id }) => id));
        });

        test.each([12_400, null])('gives a listed workout the distance %p', async (distanceM) => {
            const source = await openSource({
                workouts: [buildWorkout({ details: { distanceM } })],
            });
            const [workout] = await listAllWorkouts(source);

            expect(await source.getWorkoutDistanceM(workout)).toBe(distanceM);
        });

        test('reads the totals of the requested workout', async () => {
            const workout = buildWorkout({ details: DETAILS });
            const laterWorkout = buildWorkout({ startAt: '2025-06-01T08:00:00.000Z' });
            const source = await openSource({ workouts: [laterWorkout, workout] });

            expect(await source.getWorkoutDetails(workout.id)).toEqual({
                ...DETAILS,
                descentM: null,
            });
        });

        test('gives null, never 0, for each missing total', async () => {
            const workout = buildWorkout();
            const source = await openSource({ workouts: [workout] });

            expect(await source.getWorkoutDetails(workout.id)).toEqual(workout.details);
        });

        test('rejects a workout that has been deleted from the store', async () => {
            const source = await openSource({ workouts: [buildWorkout()] });

            await expect(source.getWorkoutDetails('deleted')).rejects.toThrow(/no longer in/);
        });

        test('gives no points for a workout without a route', async () => {
            const workout = buildWorkout();
            const source = await openSource({ workouts: [workout] });

            expect(await source.getRoute(workout.id)).toEqual({ points: [], isRefused: false });
        });

        test('reads a route in time order, with altitudes and heart rates', async () => {
            const workout = buildRecordedWorkout();
            const source = await openSource({ workouts: [workout] });

            const { points } = await source.getRoute(workout.id);

            expect(points).toEqual(
                workout.recording.locations.map((location, minute) => ({
                    ...location,
                    heartRateBpm: 100 + minute,
                    segmentIndex: 0,
                })),
            );
        });

        test('gives null for a missing altitude', async () => {
            const workout = buildRecordedWorkout();
            workout.recording.locations[1].altM = null;
            const source = await openSource({ workouts: [workout] });

            const { points } = await source.getRoute(workout.id);

            expect(points.slice(0, 3).map(({ altM }) => altM)).toEqual([1000, null, 1010]);
        });

        test('splits a route at a pause', async () => {
            const workout = buildRecordedWorkout();
            const { locations } = workout.recording;
            workout.recording.pauses = [
                { startMs: locations[20].timeMs, endMs: locations[30].timeMs },
            ];
            const source = await openSource({ workouts: [workout] });

            const { points } = await source.getRoute(workout.id);

            expect(points.slice(20, 22)).toMatchObject([
                { timeMs: locations[20].timeMs, segmentIndex: 0 },
                { timeMs: locations[30].timeMs, segmentIndex: 1 },
            ]);
        });

        test('reads the other totals when heart rate is withheld', async () => {
            const workout = buildRecordedWorkout({ details: DETAILS });
            const source = await openSource({ workouts: [workout], deniedMetrics: ['heartRate'] });

            expect(await source.getWorkoutDetails(workout.id)).toMatchObject({
                ...DETAILS,
                avgHr: null,
                maxHr: null,
            });
        });

        test('reads the route when heart rate is withheld', async () => {
            const workout = buildRecordedWorkout();
            const source = await openSource({ workouts: [workout], deniedMetrics: ['heartRate'] });

            const { points } = await source.getRoute(workout.id);

            expect(points.map(({ heartRateBpm }) => heartRateBpm)).toEqual(Array(61).fill(null));
        });
    });
}
