import type { Page } from 'playwright-core';

import { getText, openHike, pressButton } from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

async function toggleRow(page: Page, rowIndex: number): Promise<void> {
    await page.getByRole('checkbox').nth(rowIndex).click();
}

function createImportTour(
    scenario: string,
    visitStates: ScreenshotTour['visitStates'],
): ScreenshotTour {
    return {
        name: scenario,
        scenario,
        async visitStates(page, capture) {
            await pressButton(page, 'Import from Health');
            await visitStates(page, capture);
        },
    };
}

const SINGLE_STATE_SCENARIOS = [
    'health-partial',
    'health-empty',
    'health-empty-android',
    'health-walks-only',
    'health-install',
    'health-unsupported',
    'health-no-answer',
    'health-error',
    'health-large',
];

export const TOURS: ScreenshotTour[] = [
    createImportTour('health-granted', async (page, capture) => {
        await toggleRow(page, 0);
        await toggleRow(page, 2);
        await capture('list');
        await page.getByRole('radio', { name: /Walking/ }).click();
        await capture('walks');
        await pressButton(page, 'Import 2 workouts');
        await getText(page, '2 hikes imported').waitFor();
        await capture('imported');
    }),
    createImportTour('health-denied', async (page, capture) => {
        await capture('explanation');
        await pressButton(page, 'Continue');
        await capture('screen');
    }),
    createImportTour('health-slow', async (page, capture) => {
        await pressButton(page, 'Select all');
        await pressButton(page, /^Import \d+ workouts/);
        await getText(page, /Importing 2 of/).waitFor();
        await capture('progress');
    }),
    createImportTour('health-problems', async (page, capture) => {
        await toggleRow(page, 0);
        await toggleRow(page, 1);
        await capture('list');
        await pressButton(page, 'Import 2 workouts');
        await capture('failed');
    }),
    ...SINGLE_STATE_SCENARIOS.map((scenario) =>
        createImportTour(scenario, (_page, capture) => capture('screen')),
    ),
    {
        name: 'health-route',
        scenario: 'health-granted',
        async visitStates(page, capture) {
            await openHike(page, 'Partnachklamm in ice');
            await pressButton(page, 'Add from Health');
            await capture('no-match');
            await pressButton(page, 'Back');
            await pressButton(page, 'Back');
            await openHike(page, 'First walk around the Eibsee');
            await pressButton(page, 'Add from Health');
            await capture('picker');
            await pressButton(page, 'Add route');
            await getText(page, 'Route added').waitFor();
            await capture('added');
        },
    },
];
