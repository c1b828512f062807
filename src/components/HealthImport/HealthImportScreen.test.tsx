import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { buildDailyWalks, buildWorkout } from '../../../dev/health/buildWorkout';
import { waitForever } from '../../../dev/scenarios/scenario';
import { addHike } from '../../../test/support/builders';
import {
    openHealthImport,
    renderAppWithHealth,
    toggleWorkout,
} from '../../../test/support/health/openHealthImport';
import { buildRecordedWorkout } from '../../../test/support/health/workoutFixtures';
import { fillField, pressButton } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';

const ROW_HEIGHT = 73;
const VISIBLE_ROW_COUNT = 8;
const appStateListeners = new Set<(state: string) => void>();

/** Jest has no layout. This gives the list a height of eight rows; only a row has an `index`. */
function measureLayout(_relativeView, onSuccess) {
    onSuccess(0, 0, 390, 'index' in this.props ? ROW_HEIGHT : VISIBLE_ROW_COUNT * ROW_HEIGHT);
}

beforeAll(() => {
    View.prototype.measureLayout.mockImplementation(measureLayout);
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

function returnToApp() {
    return act(async () => appStateListeners.forEach((listener) => listener('active')));
}

function buildNamedWorkout(title, day, fields = {}) {
    return buildRecordedWorkout({
        id: title,
        title,
        startAt: `2025-${day}T12:00:00.000Z`,
        ...fields,
    });
}

async function listStoredTitles(app) {
    const { journal } = await app.stopApp();
    const rows = await journal.read((sql) => sql.getAll('SELECT title FROM hikes ORDER BY title'));
    return rows.map(({ title }) => title);
}

async function showWalks() {
    const segment = await screen.findByRole('radio', { name: /Walking/ });
    await act(async () => fireEvent.press(segment));
}

const findCheckbox = (name) => screen.findByRole('checkbox', { name });
const kofel = buildNamedWorkout('Kofel', '05-20', { details: { distanceM: 12_400 } });
const jenner = buildNamedWorkout('Jenner', '04-12');

describe('access', () => {
    test('explains before the first permission request', async () => {
        const { healthSource } = await openHealthImport({
            permissionStatus: 'undetermined',
            workouts: [kofel],
        });

        expect(await screen.findByText('Bring in your hikes')).toBeOnTheScreen();
        expect(healthSource.requestPermission).not.toHaveBeenCalled();
        await pressButton('Continue');

        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    test.each([
        ['installRequired', 'Get Health Connect'],
        ['unsupported', 'Import GPX files'],
    ])('offers a way on when the store is %s', async (availability, expectedButton) => {
        await openHealthImport({ availability }, { platform: 'android' });

        await screen.findByText(/Health Connect is needed|No health app here/);

        expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
    });

    test('lists the workouts after access was granted in the system settings', async () => {
        const { store } = await openHealthImport({
            permissionStatus: 'denied',
            permissionAnswer: 'denied',
            workouts: [kofel],
        });
        await pressButton('Continue');
        await screen.findByText('Health access is off');

        store.permissionStatus = 'granted';
        await returnToApp();

        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    test('explains access on iOS when the store looks empty', async () => {
        await openHealthImport({});

        expect(await screen.findByText('No hiking workouts found')).toBeOnTheScreen();
        expect(screen.getByText(/may not be allowed to read them/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    });

    test('reads an empty store again after a return to the app', async () => {
        const { store } = await openHealthImport({});
        await screen.findByText('No hiking workouts found');

        store.workouts = [kofel];
        await returnToApp();

        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    test('names what a partial permission withholds', async () => {
        await openHealthImport({
            workouts: [kofel],
            deniedMetrics: ['ascent', 'energy', 'heartRate'],
        });

        expect(
            await screen.findByText(/read elevation gain, energy or heart rate/),
        ).toBeOnTheScreen();
    });
});

describe('loading', () => {
    test('retries after an error', async () => {
        const { healthSource } = await renderAppWithHealth({ workouts: [kofel] });
        healthSource.listWorkouts.mockRejectedValueOnce(new Error('Database inaccessible'));
        await pressButton('Import from Health');

        await pressButton('Try again');

        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    test('keeps the newer workouts when a later page fails', async () => {
        const { healthSource } = await renderAppWithHealth({});
        healthSource.listWorkouts
            .mockResolvedValueOnce({ workouts: [{ ...kofel, distanceM: 1 }], nextPageToken: '1' })
            .mockRejectedValueOnce(new Error('Binder died'));

        await pressButton('Import from Health');

        expect(await screen.findByText('Older workouts couldn’t be read')).toBeOnTheScreen();
        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    describe('with a store that never answers', () => {
        beforeEach(async () => {
            const { healthSource } = await renderAppWithHealth({ workouts: [kofel] });
            healthSource.listWorkouts.mockImplementationOnce(waitForever);
            await pressButton('Import from Health');
            await waitFor(() => expect(healthSource.listWorkouts).toHaveBeenCalled());
            await pressButton('Cancel');
            await screen.findByText('No hikes yet');
        });

        test('reads afresh after a cancellation', async () => {
            await pressButton('Import from Health');

            expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
        });

        test('keeps the journal up to date after a cancellation', async () => {
            await pressButton('New hike');
            await fillField('Title', 'Ridge loop');
            await fillField('Hours', '3');
            await pressButton('Save');
            await screen.findByRole('heading', { name: 'Ridge loop' });
            await pressButton('Back');

            expect(await screen.findByRole('button', { name: /Ridge loop/ })).toBeOnTheScreen();
        });
    });

    test('lists 5,000 workouts with no route query, and totals for the visible rows only', async () => {
        const workouts = buildDailyWalks(5000, Date.UTC(2026, 0, 1));
        const { healthSource } = await openHealthImport({ workouts });

        await screen.findByRole('heading', { name: '100 new hikes' });
        await findCheckbox(/Nov 2025.* km/);

        const requestedIds = healthSource.getWorkoutDistanceM.mock.calls.map(([{ id }]) => id);
        const hikeIds = workouts
            .filter(({ activity }) => activity === 'hiking')
            .map(({ id }) => id);
        expect(requestedIds).toEqual(hikeIds.slice(0, VISIBLE_ROW_COUNT));
        expect(healthSource.getRoute).not.toHaveBeenCalled();
        expect(healthSource.getWorkoutDetails).not.toHaveBeenCalled();
    });
});

describe('the list', () => {
    test('shows date, distance and duration, newest first under month headings', async () => {
        await openHealthImport({ workouts: [jenner, kofel] });

        await findCheckbox(/^Kofel, 2\d May 2025, 12.4 km, 1 h 00$/);

        expect(
            screen
                .getAllByRole('heading', { name: /2025/ })
                .map((heading) => heading.props.children),
        ).toEqual(['May 2025', 'April 2025']);
    });

    test('keeps walks under their own filter', async () => {
        await openHealthImport({
            workouts: [kofel, buildNamedWorkout('Dog', '05-21', { activity: 'walking' })],
        });
        expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/Kofel/);

        await showWalks();

        expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/Dog/);
    });

    test('marks a workout that matches a GPX hike, and leaves it out of "Select all"', async () => {
        const context = createTestContext();
        await addHike(context, {
            title: 'From GPX',
            source: 'gpx',
            startAt: kofel.startAt,
            durationSec: 3500,
        });
        await openHealthImport({ workouts: [kofel, jenner] }, { context });

        await pressButton('Select all');

        expect(await findCheckbox(/Already in your journal as “From GPX”/)).not.toBeChecked();
        expect(await findCheckbox(/Jenner/)).toBeChecked();
    });

    test('selects only one of two recordings of the same hike', async () => {
        const secondRecording = {
            ...kofel,
            id: 'app',
            title: 'From an app',
            startAt: '2025-05-20T12:02:00.000Z',
        };
        await openHealthImport({ workouts: [kofel, secondRecording] });

        await pressButton('Select all');

        expect(await findCheckbox(/From an app.*same time as another workout/)).not.toBeChecked();
        expect(await findCheckbox(/Kofel/)).toBeChecked();
    });

    test('points to the walks when the store has no hikes', async () => {
        await openHealthImport({ workouts: [{ ...kofel, activity: 'walking' }] });

        await pressButton('Show walks');

        expect(await findCheckbox(/Kofel/)).toBeOnTheScreen();
    });

    test('says so when every hike is imported', async () => {
        const context = createTestContext();
        await addHike(context, { source: 'health', healthWorkoutId: kofel.id });

        await openHealthImport({ workouts: [kofel] }, { context });

        expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
    });

    test('says why a workout outside the limits cannot be chosen', async () => {
        await openHealthImport({ workouts: [buildWorkout({ details: { distanceM: 612_000 } })] });

        expect(await screen.findByText(/The limit is 500 km/)).toBeOnTheScreen();
        expect(screen.queryByRole('checkbox')).toBeNull();
    });

    test('stores nothing before Import', async () => {
        const app = await openHealthImport({ workouts: [kofel] });

        await toggleWorkout(/Kofel/);

        expect(await listStoredTitles(app)).toEqual([]);
    });
});

describe('importing', () => {
    test('reads a workout once on a double tap', async () => {
        const app = await openHealthImport({ workouts: [kofel] });
        await toggleWorkout(/Kofel/);
        const button = screen.getByRole('button', { name: 'Import 1 workout' });

        await act(async () => {
            fireEvent.press(button);
            fireEvent.press(button);
        });

        await screen.findByText('1 hike imported');
        expect(app.healthSource.getRoute).toHaveBeenCalledTimes(1);
        expect(await listStoredTitles(app)).toEqual(['Kofel']);
    });

    test('keeps a failed workout in the list, with its cause', async () => {
        const { healthSource } = await openHealthImport({ workouts: [kofel, jenner] });
        healthSource.getRoute.mockRejectedValueOnce(new Error('Binder died'));
        await pressButton('Select all');

        await pressButton('Import 2 workouts');

        expect(await screen.findByText('1 of 2 workouts couldn’t be imported.')).toBeOnTheScreen();
        await screen.findByRole('button', { name: 'Import 1 workout' });
        expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Kofel.*reported an error/);
    });

    test('shows progress, and keeps the finished hikes when cancelled', async () => {
        const app = await openHealthImport({ workouts: [kofel, jenner] });
        app.healthSource.getRoute
            .mockResolvedValueOnce({ points: [], isRefused: false })
            .mockImplementationOnce(waitForever);
        await pressButton('Select all');
        await pressButton('Import 2 workouts');
        await screen.findByText('Importing 2 of 2');

        await pressButton('Cancel');

        await screen.findByRole('button', { name: 'Import 1 workout' });
        expect(await listStoredTitles(app)).toEqual(['Kofel']);
    });

    test('says that a refused route was left out', async () => {
        await openHealthImport({ workouts: [{ ...kofel, routeConsent: 'refused' }] });
        await toggleWorkout(/Kofel/);

        await pressButton('Import 1 workout');

        expect(await screen.findByText('1 hike imported (1 without a route)')).toBeOnTheScreen();
    });
});
