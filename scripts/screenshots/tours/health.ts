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

/** The scenarios that have one state, each with a text that shows that the state is reached. */
const READY_TEXT_BY_SCENARIO = {
    'health-partial': 'Select all',
    'health-empty': 'Open Settings',
    'health-empty-android': 'Open Settings',
    'health-walks-only': 'Show walks',
    'health-install': 'Get Health Connect',
    'health-unsupported': 'No health app here',
    'health-no-answer': 'Looking for workouts',
    'health-error': 'Try again',
    'health-large': '100 new hikes',
};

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
        await getText(page, 'Continue').waitFor();
        await capture('explanation');
        await pressButton(page, 'Continue');
        await getText(page, 'Health access is off').waitFor();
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
        await getText(page, 'Import 1 workout').waitFor();
        await capture('failed');
    }),
    ...Object.entries(READY_TEXT_BY_SCENARIO).map(([scenario, readyText]) =>
        createImportTour(scenario, async (page, capture) => {
            await getText(page, readyText).waitFor();
            await capture('screen');
        }),
    ),
    {
        name: 'health-route',
        scenario: 'health-granted',
        async visitStates(page, capture) {
            await openHike(page, 'Partnachklamm in ice');
            await pressButton(page, 'Add from Health');
            await getText(page, 'No matching workout').waitFor();
            await capture('no-match');
            await pressButton(page, 'Back');
            await pressButton(page, 'Back');
            await openHike(page, 'First walk around the Eibsee');
            await pressButton(page, 'Add from Health');
            await getText(page, 'Add route').waitFor();
            await capture('picker');
            await pressButton(page, 'Add route');
            await getText(page, 'Route added').waitFor();
            await capture('added');
        },
    },
];
