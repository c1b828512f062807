import type { Page } from 'playwright-core';

import {
    getText,
    openHike,
    openTab,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

/** The preview sends each query of a scan to the device server. */
const SCAN_TIMEOUT_MS = 90_000;

async function openReview(page: Page): Promise<void> {
    await openTab(page, 'Places');
    await pressButton(page, /^Find places on my hikes/);
}

function createReviewTour(
    name: string,
    scenario: string,
    expectedText: string | RegExp,
): ScreenshotTour {
    return {
        name,
        scenario,
        async visitStates(page, capture) {
            await openReview(page);
            await getText(page, expectedText).waitFor({ timeout: SCAN_TIMEOUT_MS });
            await capture('review');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'suggestions',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openTab(page, 'Places');
            await capture('places');
            await openReview(page);
            await getText(page, /places found on/).waitFor({ timeout: SCAN_TIMEOUT_MS });
            await capture('review');
            await page
                .getByRole('button', { name: /^Yes, I reached/ })
                .first()
                .click();
            await page
                .getByRole('button', { name: /^Dismiss/ })
                .first()
                .click();
            await capture('review-answered');
        },
    },
    {
        name: 'suggestions-detail',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openHike(page, 'Herzogstand');
            await scrollToTop(page.getByRole('button', { name: /^Dismiss/ }).first());
            await capture('card');
        },
    },
    {
        name: 'suggestions-detail-error',
        scenario: 'suggestions-error',
        async visitStates(page, capture) {
            await openHike(page);
            await scrollToTop(getText(page, 'Places on this route couldn’t be found'));
            await capture('card');
        },
    },
    createReviewTour('suggestions-empty', 'empty', 'No new places found'),
    createReviewTour('suggestions-loading', 'suggestions-loading', 'Looking along your routes'),
    createReviewTour('suggestions-error', 'suggestions-error', 'Your routes couldn’t be searched'),
    createReviewTour('suggestions-long-titles', 'long-titles', /places found on/),
];
