import { screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { addHike } from '../test/support/builders';
import { fillField, pressButton, renderApp } from '../test/support/renderApp';
import { createTestContext } from '../test/support/testContext';
import { App } from './App';
import { SCHEMA_VERSION } from './storage/migrations';

test('a newer journal gets an explanation instead of the tabs', async () => {
    const context = createTestContext();
    await context.journal.write((sql) =>
        sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
    );

    await renderApp(context);

    expect(screen.getByText(/saved by a newer version of Ridgebook/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
});

test('the error boundary returns to the hikes after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    function ThrowingPicker() {
        throw new Error('render error');
    }
    await renderApp(createTestContext(), { DateTimePicker: ThrowingPicker });
    await pressButton('New hike');
    await pressButton(/^Start date/);

    await pressButton('Back to my hikes');

    expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
    consoleError.mockRestore();
});

test('a remounted app keeps its journal connection', async () => {
    const { adapters } = await renderApp();
    const openDatabase = jest.spyOn(adapters.databaseDriver, 'openDatabase');

    screen.rerender(
        <SafeAreaProvider>
            <App key="recreated activity" adapters={adapters} />
        </SafeAreaProvider>,
    );

    expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
    expect(openDatabase).not.toHaveBeenCalled();
});

test('a search without a match says so', async () => {
    const context = createTestContext();
    await addHike(context);
    await renderApp(context);

    await fillField('Search your hikes', 'glacier');

    expect(await screen.findByText('No matching hikes')).toBeOnTheScreen();
});

test('a confirmed deletion removes the hike from the list', async () => {
    const context = createTestContext();
    await addHike(context);
    const { adapters } = await renderApp(context);

    await pressButton(/Ridge loop/);
    await pressButton('More actions');
    await pressButton('Delete hike');

    expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
    expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({ message: expect.stringContaining('Ridge loop') }),
    );
});
