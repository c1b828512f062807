import { act, fireEvent, screen } from '@testing-library/react-native';

import {
    createFakeHealthSource,
    createHealthStore,
    type HealthStore,
} from '../../../dev/health/fakeHealthSource';
import type { HealthSource } from '../../../src/ports/healthSource';
import { pressButton, renderApp } from '../renderApp';
import { createTestContext } from '../testContext';

/** Starts the app with a fake health store whose every method is a spy. */
export async function renderAppWithHealth(
    storeFields: Partial<HealthStore>,
    { context = createTestContext(), platform = 'ios' as 'ios' | 'android' } = {},
) {
    const store = createHealthStore(storeFields);
    const healthSource = createFakeHealthSource(store);
    Object.keys(healthSource).forEach((name) =>
        jest.spyOn(healthSource, name as keyof HealthSource),
    );
    const app = await renderApp(context, { healthSource, platform });
    return { ...app, store, healthSource: jest.mocked(healthSource) };
}

export async function openHealthImport(...parameters: Parameters<typeof renderAppWithHealth>) {
    const app = await renderAppWithHealth(...parameters);
    await pressButton('Import from Health');
    return app;
}

export async function toggleWorkout(name: RegExp): Promise<void> {
    const checkbox = await screen.findByRole('checkbox', { name });
    await act(async () => fireEvent.press(checkbox));
}
