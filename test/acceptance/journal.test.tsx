import { screen } from '@testing-library/react-native';

import { findHike } from '../../src/storage/hike.repository';
import { addHike } from '../support/builders';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('1. Empty start', async () => {
    await renderApp();

    expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import from Health' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New hike' })).toBeOnTheScreen();
});

test('4. Manual hike', async () => {
    await renderApp();

    await pressButton('New hike');
    await fillField('Title', 'Ridge loop');
    await fillField('Distance', '12.4');
    await fillField('Hours', '3');
    await fillField('Minutes', '10');
    await pressButton('Save');

    expect(await screen.findByText('15:19 min/km')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ridge loop' })).toBeOnTheScreen();
    expect(await screen.findByText('No route recorded')).toBeOnTheScreen();
});

test('5. Validation', async () => {
    const context = createTestContext();
    const hike = await addHike(context);
    const app = await renderApp(context);

    await pressButton(/Ridge loop/);
    await pressButton('Edit');
    await fillField('Title', '');
    await pressButton('Save');

    expect(await screen.findByText('Give your hike a title.')).toBeOnTheScreen();
    const { journal } = await app.stopApp();
    expect(await journal.read((sql) => findHike(sql, hike.id))).toEqual(hike);
});
