import { screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';

beforeEach(async () => {
    const context = createTestContext();
    const info = { placeCount: 1200, isSeedOnly: false, attributions: ['© Example Survey'] };
    await renderApp(context, { placeIndex: { ...context.placeIndex, getInfo: async () => info } });
    await openTab('Settings');
    await pressButton(/Credits and licences/);
});

test('the About screen shows the version', async () => {
    expect(await screen.findByText(`Version ${version}`)).toBeOnTheScreen();
});

test('the About screen credits the sources of the bundled gazetteer', async () => {
    expect(await screen.findByText('© Example Survey')).toBeOnTheScreen();
});

test('a library’s row opens its licence text', async () => {
    await pressButton(/Open-source licences/);

    await pressButton(/@expo\/vector-icons/);

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
