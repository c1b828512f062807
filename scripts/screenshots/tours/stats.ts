import { getText, openTab, pressButton, scrollToTop } from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

function createSingleStateTour(name: string, scenario: string): ScreenshotTour {
    return {
        name,
        scenario,
        async visitStates(page, capture) {
            await openTab(page, 'Stats');
            await capture('screen');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'stats',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openTab(page, 'Stats');
            await getText(page, 'Summits reached').waitFor();
            await pressButton(page, 'Previous year');
            await capture('year');
            await pressButton(page, /Choose a year/);
            await capture('year-picker');
            await page.mouse.click(160, 80);
            await pressButton(page, 'Chart gain');
            await pressButton(page, /^August \d+: [\d,]+ m$/);
            await scrollToTop(getText(page, 'Gain'));
            await capture('bar');
            await scrollToTop(getText(page, /^\d+ summits? reached$/));
            await capture('summits');
            await scrollToTop(getText(page, 'All time'));
            await capture('all-time');
            await pressButton(page, /^August \d+: \d+ hiking/);
            await capture('month');
            await pressButton(page, /Choose a month/);
            await capture('month-picker');
            await page.mouse.click(160, 80);
            await pressButton(page, /August: 1 hike$/);
            await scrollToTop(getText(page, /^\d+ hiking days?$/));
            await capture('calendar');
            await pressButton(page, /Choose a month/);
            await pressButton(page, /^[A-Z][a-z]+ \d+, no hikes$/);
            await capture('empty-month');
        },
    },
    {
        name: 'stats-long-titles',
        scenario: 'long-titles',
        async visitStates(page, capture) {
            await openTab(page, 'Stats');
            await scrollToTop(page.getByText('Longest hike').first());
            await capture('records');
        },
    },
    createSingleStateTour('stats-empty', 'empty'),
    createSingleStateTour('stats-loading', 'insights-loading'),
    createSingleStateTour('stats-read-error', 'insights-read-error'),
];
