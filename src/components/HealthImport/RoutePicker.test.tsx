import { screen } from '@testing-library/react-native';

import { buildWorkout } from '../../../dev/health/buildWorkout';
import { addHike } from '../../../test/support/builders';
import { renderAppWithHealth } from '../../../test/support/health/openHealthImport';
import { buildRecordedWorkout } from '../../../test/support/health/workoutFixtures';
import { pressButton } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';
import { findRoutePoints } from '../../storage/route.repository';

async function openRoutePicker(workouts) {
    const context = createTestContext();
    const hike = await addHike(context, {
        title: 'Ridge loop',
        startAt: '2025-05-14T08:00:00.000Z',
    });
    const app = await renderAppWithHealth({ workouts }, { context });
    await pressButton(/Ridge loop/);
    await screen.findByText('No route recorded');
    await pressButton('Add from Health');
    return { ...app, hike };
}

test('gives the hike the route of the workout that overlaps it', async () => {
    const { hike, stopApp } = await openRoutePicker([
        buildRecordedWorkout({ startAt: '2025-05-14T08:10:00.000Z' }),
    ]);

    await pressButton('Add route');

    await screen.findByText('Route added');
    const { journal } = await stopApp();
    expect(await journal.read((sql) => findRoutePoints(sql, hike.id))).toHaveLength(61);
});

test('says when no workout overlaps the hike', async () => {
    await openRoutePicker([buildRecordedWorkout({ startAt: '2025-05-15T08:00:00.000Z' })]);

    expect(await screen.findByText('No matching workout')).toBeOnTheScreen();
});

test('says when the workout has no route', async () => {
    await openRoutePicker([buildWorkout({ startAt: '2025-05-14T08:10:00.000Z' })]);

    await pressButton('Add route');

    expect(await screen.findByText(/This workout has no route/)).toBeOnTheScreen();
});
