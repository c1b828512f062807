import type { Page } from 'playwright-core';

import {
    getField,
    getText,
    openTab,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

async function openPrivacy(page: Page): Promise<void> {
    await openTab(page, 'Settings');
    await pressButton(page, /Private by design/);
}

function createQueryStateTour(scenario: string): ScreenshotTour {
    return {
        name: scenario,
        scenario,
        async visitStates(page, capture) {
            await openPrivacy(page);
            await capture('screen');
            await pressButton(page, 'Back');
            await pressButton(page, /Credits and licences/);
            await capture('about');
        },
    };
}

function createEraseStateTour(scenario: string): ScreenshotTour {
    return {
        name: scenario,
        scenario,
        async visitStates(page, capture) {
            await openPrivacy(page);
            await pressButton(page, 'Erase all data');
            await getField(page, 'Type ERASE to confirm').fill('ERASE');
            await pressButton(page, 'Erase everything');
            await capture('screen');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'privacy-demo',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openTab(page, 'Settings');
            await capture('settings');
            await pressButton(page, /Credits and licences/);
            await getText(page, /built-in places/).waitFor();
            await capture('about');
            await pressButton(page, /Open-source licences/);
            await capture('licences');
            await pressButton(page, /@expo\/vector-icons/);
            await capture('licence-text');
            await page.reload();
            await openPrivacy(page);
            await capture('statement');
            await scrollToTop(getText(page, 'Network'));
            await capture('network');
            await scrollToTop(getText(page, 'Permissions'));
            await capture('permissions');
            await pressButton(page, 'Erase all data');
            await capture('erase');
            await getField(page, 'Type ERASE to confirm').fill('ERASE');
            await pressButton(page, 'Erase everything');
            await getText(page, 'No hikes yet').waitFor();
            await capture('erased');
        },
    },
    {
        name: 'privacy-android',
        scenario: 'privacy-android',
        async visitStates(page, capture) {
            await capture('statement');
            await scrollToTop(getText(page, 'Network'));
            await capture('network');
        },
    },
    ...['privacy-loading', 'privacy-error'].map(createQueryStateTour),
    ...['privacy-erase-slow', 'privacy-erase-error'].map(createEraseStateTour),
];
