import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { OfflineMap } from '../../src/components/Map/Offline/OfflineMap';
import type { Adapters } from '../../src/ports/adapters';
import { getSavedDirectoryUri } from './backup/archives';
import { openFileStoreDirectory } from './fileStoreDirectory';
import { createTestContext, type TestContext } from './testContext';

const PHONE_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** A test answers it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props) {
    return <Pressable testID="date-time-picker" {...props} />;
}

function FakeVideoPlayer(props) {
    return <Pressable testID="video-player" {...props} />;
}

function createTestAdapters(context: TestContext): Adapters {
    return {
        ...context,
        platform: 'ios',
        dialogs: { requestConfirmation: jest.fn(async () => true) },
        directoryPicker: {
            pickDirectory: jest.fn(() =>
                openFileStoreDirectory(context.fileStore, getSavedDirectoryUri(context)),
            ),
        },
        filePicker: { pickFiles: jest.fn(async () => []) },
        fileSharer: { shareFile: jest.fn(async () => undefined) },
        getFirstWeekday: () => 1,
        haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
        mediaPicker: { pickMedia: jest.fn(async () => ({ files: [], unsupportedNames: [] })) },
        policyRequests: { subscribe: () => () => undefined },
        hideSplashScreen: jest.fn(),
        interceptBackButton: jest.fn(() => () => undefined),
        locationProvider: { requestLocation: jest.fn(async () => ({ status: 'denied' })) },
        openSystemSettings: jest.fn(async () => undefined),
        DateTimePicker: FakeDateTimePicker,
        OnlineMap: OfflineMap,
        VideoPlayer: FakeVideoPlayer,
    };
}

/**
 * Starts the real app on the files of `context`, and waits for its first screen. The app takes
 * over the journal's connection: to read the journal afterwards, call `stopApp`.
 */
export async function renderApp(context = createTestContext(), overrides: Partial<Adapters> = {}) {
    await context.journal.runWhileClosed(async () => undefined);
    const adapters = { ...createTestAdapters(context), ...overrides };
    render(
        <SafeAreaProvider initialMetrics={PHONE_METRICS}>
            <App adapters={adapters} />
        </SafeAreaProvider>,
    );
    await screen.findAllByRole('heading');
    return {
        adapters,
        /** Unmounts the app and returns a new context on its files. */
        async stopApp(): Promise<TestContext> {
            await act(async () => screen.unmount());
            return createTestContext({}, context.sandbox);
        },
    };
}

export async function pressButton(name: string | RegExp): Promise<void> {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
}

export async function openTab(name: string): Promise<void> {
    const tab = await screen.findByRole('tab', { name });
    await act(async () => fireEvent.press(tab));
}

export async function fillField(label: string, text: string): Promise<void> {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}
