import { buildWorkout } from '../../dev/health/buildWorkout';
import { createFakeHealthSource, createHealthStore } from '../../dev/health/fakeHealthSource';
import { addHike } from '../../test/support/builders';
import { buildRecordedWorkout } from '../../test/support/health/workoutFixtures';
import { createTestContext } from '../../test/support/testContext';
import { analyzeRoute } from '../domain/route/analyzeRoute';
import { deleteHikeRow, findHike } from '../storage/hike.repository';
import { findRoutePoints } from '../storage/route.repository';
import { listImportedWorkoutIds } from './health.service';
import { attachWorkoutRoute, importWorkouts } from './healthImport.service';

function createContext(workouts) {
    return createTestContext({
        healthSource: createFakeHealthSource(createHealthStore({ workouts })),
    });
}

const readHike = (context, hikeId) => context.journal.read((sql) => findHike(sql, hikeId));
const readPoints = (context, hikeId) => context.journal.read((sql) => findRoutePoints(sql, hikeId));

async function importOneWorkout(workout) {
    const context = createContext([workout]);
    const result = await importWorkouts(context, [workout]);
    const [hikeId = ''] = result.hikeIds;
    return {
        context,
        result,
        hike: await readHike(context, hikeId),
        points: await readPoints(context, hikeId),
    };
}

function buildThreeWorkouts() {
    return ['01', '02', '03'].map((day) =>
        buildRecordedWorkout({ id: day, startAt: `2025-05-${day}T08:00:00.000Z` }),
    );
}

describe('an imported hike', () => {
    test('takes the totals of the store in preference to those of the route', async () => {
        const details = { distanceM: 3500, ascentM: 320, descentM: 12, energyKcal: 410.5 };
        const workout = buildRecordedWorkout({
            details: { ...details, avgHr: 121.6, maxHr: 164.2 },
        });

        const { hike } = await importOneWorkout(workout);

        expect(hike).toMatchObject({
            ...details,
            avgHr: 122,
            maxHr: 164,
            source: 'health',
            healthWorkoutId: workout.id,
            startAt: workout.startAt,
            durationSec: 3600,
        });
    });

    test('takes the missing figures from the analysis of its route', async () => {
        const { hike, points } = await importOneWorkout(buildRecordedWorkout());

        const { distanceM, ascentM, maxAltM, movingTimeSec, avgHr } = analyzeRoute(points).summary;
        expect(hike).toMatchObject({ distanceM, ascentM, maxAltM, movingTimeSec, avgHr });
        expect(distanceM).toBeCloseTo(3336, -1);
    });

    test('keeps the heart rates for the chart', async () => {
        const { points } = await importOneWorkout(buildRecordedWorkout());

        expect([points[0].heartRateBpm, points[60].heartRateBpm]).toEqual([100, 160]);
    });

    test('has null for every figure that was not recorded', async () => {
        const workout = buildWorkout();

        const { hike } = await importOneWorkout(workout);

        expect(hike).toMatchObject({ ...workout.details, maxAltM: null, movingTimeSec: null });
    });

    test('has no route when the hiker refuses to share it', async () => {
        const { result, hike, points } = await importOneWorkout(
            buildRecordedWorkout({ routeConsent: 'refused' }),
        );

        expect([hike.source, points, result.refusedRouteCount]).toEqual(['health', null, 1]);
    });

    test('has no route when only one location was recorded', async () => {
        const workout = buildRecordedWorkout();
        workout.recording.locations.length = 1;

        const { hike, points } = await importOneWorkout(workout);

        expect([hike.distanceM, points]).toEqual([null, null]);
    });

    test.each([
        [{ activity: 'hiking' }, 'Morning hike'],
        [{ activity: 'walking' }, 'Morning walk'],
        [{ title: '2025-05-14 08:00' }, 'Morning hike'],
        [{ title: 'Kofel\nloop' }, 'Kofel loop'],
        [{ title: 'x'.repeat(200) }, `${'x'.repeat(119)}…`],
        [{ title: '🥾'.repeat(100) }, `${'🥾'.repeat(59)}…`],
    ])('gets a readable title (%#)', async (fields, expectedTitle) => {
        const startAt = new Date(2025, 4, 14, 8).toISOString();

        const { hike } = await importOneWorkout(buildWorkout({ startAt, ...fields }));

        expect(hike.title).toBe(expectedTitle);
    });
});

describe('importWorkouts', () => {
    test.each([
        [{ durationSec: 0 }, /no duration/],
        [{ durationSec: 31 * 86_400 }, /30 days/],
        [{ details: { distanceM: 612_000 } }, /612 km.*500 km/],
    ])(
        'refuses a workout outside the limits and says why (%j)',
        async (fields, expectedMessage) => {
            const workout = buildWorkout(fields);

            const { result } = await importOneWorkout(workout);

            expect(result.hikeIds).toEqual([]);
            expect(result.failureMessagesByWorkoutId[workout.id]).toMatch(expectedMessage);
        },
    );

    test('reports a failed workout and imports the others', async () => {
        const workouts = buildThreeWorkouts();
        const context = createContext([workouts[0], workouts[2]]);

        const result = await importWorkouts(context, workouts);

        expect(result.failureMessagesByWorkoutId).toEqual({
            '02': expect.stringContaining('no longer'),
        });
        expect(await listImportedWorkoutIds(context)).toEqual(['01', '03']);
    });

    test('stores no hike when its route cannot be written', async () => {
        const workout = buildRecordedWorkout();
        const context = createContext([workout]);
        await context.journal.write((sql) =>
            sql.execute(
                `CREATE TRIGGER failInsert BEFORE INSERT ON routes BEGIN SELECT RAISE(ABORT, 'disk is full'); END`,
            ),
        );

        const result = await importWorkouts(context, [workout]);

        expect(result.failureMessagesByWorkoutId[workout.id]).toMatch('Not enough storage');
        expect(await listImportedWorkoutIds(context)).toEqual([]);
    });

    test('skips a workout that is already imported', async () => {
        const workout = buildWorkout();
        const { context } = await importOneWorkout(workout);

        const result = await importWorkouts(context, [workout]);

        expect([result.hikeIds, result.failureMessagesByWorkoutId]).toEqual([[], {}]);
    });

    test('stores one hike when two imports run at once', async () => {
        const workout = buildRecordedWorkout();
        const context = createContext([workout]);

        await Promise.all([importWorkouts(context, [workout]), importWorkouts(context, [workout])]);

        expect(await listImportedWorkoutIds(context)).toEqual([workout.id]);
    });

    test('imports a workout again after its hike was deleted', async () => {
        const workout = buildRecordedWorkout();
        const { context, hike } = await importOneWorkout(workout);
        await context.journal.write((sql) => deleteHikeRow(sql, hike.id));

        expect((await importWorkouts(context, [workout])).hikeIds).toHaveLength(1);
    });

    test('keeps the finished hikes when cancelled while the store hangs', async () => {
        const workouts = buildThreeWorkouts();
        const context = createContext(workouts);
        const controller = new AbortController();
        const { getRoute } = context.healthSource;
        context.healthSource.getRoute = (workoutId) =>
            workoutId === '01'
                ? getRoute(workoutId)
                : new Promise(() => setTimeout(() => controller.abort()));

        const result = await importWorkouts(context, workouts, { signal: controller.signal });

        expect(result.isCancelled).toBe(true);
        expect(await listImportedWorkoutIds(context)).toEqual(['01']);
    });
});

describe('attachWorkoutRoute', () => {
    async function attachToManualHike(workout) {
        const context = createContext([workout]);
        const { id: hikeId } = await addHike(context, { distanceM: 4000, ascentM: null });
        await attachWorkoutRoute(context, { hikeId, workoutId: workout.id });
        return readHike(context, hikeId);
    }

    test('gives a hike the route that was refused at its import', async () => {
        const workout = buildRecordedWorkout({ routeConsent: 'refused' });
        const { context, hike } = await importOneWorkout(workout);
        workout.routeConsent = 'granted';

        await attachWorkoutRoute(context, { hikeId: hike.id, workoutId: workout.id });

        expect(await readPoints(context, hike.id)).toHaveLength(61);
    });

    test('keeps the figures that the hiker entered and fills in the others', async () => {
        const hike = await attachToManualHike(buildRecordedWorkout());

        expect(hike).toMatchObject({ distanceM: 4000, ascentM: expect.closeTo(300, -1) });
    });

    test('prefers the ascent of the workout to the computed one', async () => {
        const hike = await attachToManualHike(buildRecordedWorkout({ details: { ascentM: 345 } }));

        expect(hike.ascentM).toBe(345);
    });

    test('links the workout, which takes it off the import list', async () => {
        const workout = buildRecordedWorkout();

        expect((await attachToManualHike(workout)).healthWorkoutId).toBe(workout.id);
    });

    test('copies the route of a workout that another hike came from', async () => {
        const workout = buildRecordedWorkout();
        const { context } = await importOneWorkout(workout);
        const { id: hikeId } = await addHike(context);

        await attachWorkoutRoute(context, { hikeId, workoutId: workout.id });

        expect(await readPoints(context, hikeId)).toHaveLength(61);
    });

    test.each([
        [buildWorkout(), 'has no route'],
        [buildRecordedWorkout({ routeConsent: 'refused' }), 'wasn’t shared'],
    ])('says why there is no route to add (%#)', async (workout, expectedMessage) => {
        await expect(attachToManualHike(workout)).rejects.toThrow(expectedMessage);
    });
});
