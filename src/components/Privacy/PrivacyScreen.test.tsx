import { act, screen } from '@testing-library/react-native';

import { addHike, addPlace } from '../../../test/support/builders';
import { addPhoto } from '../../../test/support/mediaBuilders';
import { fillField, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';
import { getStorageSummary } from '../../services/privacy.service';

const STATEMENT = 'Your journal stays on this phone';
const CONFIRMATION_LABEL = 'Type ERASE to confirm';

async function openPrivacyScreen(createOverrides = (_context) => ({})) {
    const context = createTestContext();
    await addPhoto(context, await addHike(context));
    await addPlace(context);
    const app = await renderApp(context, createOverrides(context));
    await openTab('Settings');
    await pressButton(/Private by design/);
    return app;
}

async function submitErase(typedText) {
    await pressButton('Erase all data');
    await fillField(CONFIRMATION_LABEL, typedText);
    await pressButton('Erase everything');
}

test('the Privacy screen counts what is stored', async () => {
    await openPrivacyScreen();

    expect(await screen.findByText('1 hike, 1 place')).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
    expect(screen.getByText('0 videos')).toBeOnTheScreen();
});

test('on Android the Privacy screen says what Google’s map receives', async () => {
    await openPrivacyScreen(() => ({ platform: 'android', OnlineMap: () => null }));

    expect(await screen.findByText(/Google receives .* crash reports/)).toBeOnTheScreen();
});

test('a policy request that launched the app opens the Privacy screen', async () => {
    const subscribe = (listener) => {
        listener();
        return () => undefined;
    };

    await renderApp(undefined, { policyRequests: { subscribe } });

    expect(await screen.findByText(STATEMENT)).toBeOnTheScreen();
});

test('a policy request while the app runs opens the Privacy screen', async () => {
    const subscribe = jest.fn((_listener) => () => undefined);
    await renderApp(undefined, { policyRequests: { subscribe } });
    await pressButton('New hike');

    await act(async () => subscribe.mock.lastCall[0]());

    expect(await screen.findByText(STATEMENT)).toBeOnTheScreen();
});

test('nothing is erased until the confirmation word is typed', async () => {
    const { stopApp } = await openPrivacyScreen();

    await submitErase('ERAS');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
    expect((await getStorageSummary(await stopApp())).hikes.count).toBe(1);
});

test('erasing returns to an empty journal', async () => {
    await openPrivacyScreen();

    await submitErase('erase ');

    expect(await screen.findByText('No hikes yet')).toBeOnTheScreen();
});

test('a failed erase says so and keeps the journal', async () => {
    const { stopApp } = await openPrivacyScreen(({ fileStore }) => ({
        fileStore: { ...fileStore, moveEntry: () => Promise.reject(new Error('EIO')) },
    }));

    await submitErase('ERASE');

    expect(await screen.findByText(/^Nothing was erased/)).toBeOnTheScreen();
    expect((await getStorageSummary(await stopApp())).hikes.count).toBe(1);
});
