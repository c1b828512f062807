import { buildWorkout } from '../../dev/health/buildWorkout';
import { createFakeHealthSource, createHealthStore } from '../../dev/health/fakeHealthSource';
import { addHike } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { getHealthAccess, listWorkoutCandidates, requestHealthPermission } from './health.service';
import { HEALTH_TIMEOUT_MS } from './waitForHealthStore';

function createContext(storeFields, sourceOverrides = {}) {
    const healthSource = createFakeHealthSource(createHealthStore(storeFields));
    return createTestContext({ healthSource: { ...healthSource, ...sourceOverrides } });
}

async function listCandidates(context, hikeId?) {
    return (await listWorkoutCandidates(context, { pageToken: null, hikeId })).candidates;
}

afterEach(() => jest.useRealTimers());

describe('getHealthAccess', () => {
    test.each(['installRequired', 'unsupported'])(
        'reports %s without reading the permission',
        async (availability) => {
            const getPermission = jest.fn();

            const access = await getHealthAccess(
                createContext({ availability }, { getPermission }),
            );

            expect(access.status).toBe(availability);
            expect(getPermission).not.toHaveBeenCalled();
        },
    );

    test('treats a missing permission as undetermined until the hiker has been asked', async () => {
        const context = createContext({ permissionStatus: 'denied' });

        expect((await getHealthAccess(context)).status).toBe('undetermined');
    });

    test('reports a denial after the request', async () => {
        const context = createContext({ permissionStatus: 'denied', permissionAnswer: 'denied' });

        await requestHealthPermission(context);

        expect((await getHealthAccess(context)).status).toBe('denied');
    });
});

describe('listWorkoutCandidates', () => {
    const workouts = ['2025-05-01', '2025-05-14', '2025-05-30'].map((date) =>
        buildWorkout({ id: date, startAt: `${date}T08:00:00.000Z` }),
    );

    test.each(workouts)('marks only workout $id when a GPX hike matches it', async ({ id }) => {
        const context = createContext({ workouts });
        await addHike(context, {
            title: 'From GPX',
            source: 'gpx',
            startAt: `${id}T07:55:00.000Z`,
        });

        const markedCandidates = (await listCandidates(context)).filter(
            (candidate) => candidate.matchingHikeTitle,
        );

        expect(markedCandidates).toMatchObject([{ id, matchingHikeTitle: 'From GPX' }]);
    });

    test('does not mark a workout that only touches a hike', async () => {
        const context = createContext({ workouts: [workouts[1]] });
        await addHike(context, { startAt: '2025-05-14T11:00:00.000Z' });

        expect(await listCandidates(context)).toMatchObject([{ matchingHikeTitle: null }]);
    });

    test('offers a hike the workouts that overlap it', async () => {
        const context = createContext({ workouts });
        const hike = await addHike(context, { startAt: '2025-05-14T11:00:00.000Z' });

        expect(await listCandidates(context, hike.id)).toMatchObject([{ id: '2025-05-14' }]);
    });

    test('offers a hike its own workout after its date was changed', async () => {
        const context = createContext({ workouts });
        const hike = await addHike(context, {
            startAt: '2024-01-01T08:00:00.000Z',
            healthWorkoutId: '2025-05-01',
        });

        expect(await listCandidates(context, hike.id)).toMatchObject([{ id: '2025-05-01' }]);
    });

    test('names the health app as the cause of a native error', async () => {
        const context = createContext(
            {},
            { listWorkouts: () => Promise.reject(new Error('Code=6')) },
        );

        await expect(listCandidates(context)).rejects.toThrow('health app reported an error');
    });

    test('times out when the store never answers', async () => {
        const context = createContext({}, { listWorkouts: () => new Promise(() => {}) });
        jest.useFakeTimers();

        const candidates = listCandidates(context);
        jest.advanceTimersByTime(HEALTH_TIMEOUT_MS);

        await expect(candidates).rejects.toThrow('isn’t answering');
    });
});
