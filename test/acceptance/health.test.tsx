import { screen } from '@testing-library/react-native';

import { openHealthImport, toggleWorkout } from '../support/health/openHealthImport';
import { buildRecordedWorkout } from '../support/health/workoutFixtures';
import { pressButton } from '../support/renderApp';

test('2. Health import', async () => {
    const workouts = ['First', 'Second', 'Third'].map((title, index) =>
        buildRecordedWorkout({ title, startAt: `2025-05-0${index + 1}T08:00:00.000Z` }),
    );
    const app = await openHealthImport({ workouts });

    await toggleWorkout(/First/);
    await toggleWorkout(/Third/);
    await pressButton('Import 2 workouts');

    expect(await screen.findByText('2 hikes imported')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /First/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Third/ })).toBeOnTheScreen();

    await pressButton('Import from Health');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName(/Second/);
    const { journal } = await app.stopApp();
    expect(
        await journal.read((sql) => sql.getAll('SELECT title, source FROM hikes ORDER BY startAt')),
    ).toEqual([
        { title: 'First', source: 'health' },
        { title: 'Third', source: 'health' },
    ]);
});

test('3. Permission denied', async () => {
    const { healthSource } = await openHealthImport(
        { permissionStatus: 'undetermined', permissionAnswer: 'denied' },
        { platform: 'android' },
    );

    await pressButton('Continue');

    expect(
        await screen.findByText(/needs your permission to read your hiking workouts/),
    ).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(healthSource.openSettings).toHaveBeenCalledTimes(1);
});
