import {
    getField,
    getText,
    openHike,
    openTab,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

function createSingleStateTour(scenario: string): ScreenshotTour {
    return { name: scenario, scenario, visitStates: (_page, capture) => capture('screen') };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'journal',
        scenario: 'demo',
        async visitStates(page, capture) {
            await getText(page, 'Elevation gain').waitFor();
            await capture('list');
            await getField(page, 'Search your hikes').fill('kilimanjaro');
            await capture('no-match');
            await openHike(page);
            await capture('detail');
            await scrollToTop(getText(page, 'Places'));
            await capture('detail-places');
            await pressButton(page, 'More actions');
            await capture('detail-menu');
            await pressButton(page, 'Delete hike');
            await capture('detail-delete');
            await pressButton(page, 'Cancel');
            await pressButton(page, 'Edit');
            await capture('editor');
            await pressButton(page, /^Start date/);
            await capture('editor-date');
            await pressButton(page, 'Done');
            await pressButton(page, /Add or remove places|Link places/);
            await capture('editor-place-picker');
            await getField(page, 'Search places').fill('hoher');
            await capture('editor-place-search');
            await pressButton(page, 'Done');
            await capture('editor-places');
        },
    },
    {
        name: 'journal-places',
        scenario: 'demo',
        async visitStates(page, capture) {
            await pressButton(page, 'More ways to add');
            await capture('add-menu');
            await page.mouse.click(160, 80);
            await openTab(page, 'Settings');
            await capture('settings');
            await openTab(page, 'Places');
            await capture('list');
            await page
                .getByRole('button', { name: /Summit · .* visit/ })
                .first()
                .click();
            await capture('detail');
            await pressButton(page, 'Edit place');
            await capture('editor');
        },
    },
    {
        name: 'journal-empty',
        scenario: 'empty',
        async visitStates(page, capture) {
            await capture('hikes');
            await openTab(page, 'Places');
            await capture('places');
            await openTab(page, 'Hikes');
            await pressButton(page, 'New hike');
            await capture('editor');
            await getField(page, 'Distance').fill('1,250');
            await pressButton(page, 'Save');
            await capture('editor-errors');
            await getField(page, 'Title').fill('Ridge loop');
            await getField(page, 'Hours').fill('3');
            await getField(page, 'Distance').fill('12,4');
            await pressButton(page, 'Save');
            await capture('manual-detail');
        },
    },
    {
        name: 'journal-long-titles',
        scenario: 'long-titles',
        async visitStates(page, capture) {
            await capture('list');
            await openTab(page, 'Places');
            await capture('places');
            await openTab(page, 'Hikes');
            await openHike(page);
            await capture('detail');
        },
    },
    {
        name: 'journal-disk-full',
        scenario: 'disk-full',
        async visitStates(page, capture) {
            await pressButton(page, 'New hike');
            await getField(page, 'Title').fill('Ridge loop');
            await getField(page, 'Hours').fill('3');
            await pressButton(page, 'Save');
            await getText(page, /^Not saved/).waitFor();
            await capture('editor');
        },
    },
    {
        name: 'journal-crash',
        scenario: 'crash',
        async visitStates(page, capture) {
            await pressButton(page, 'New hike');
            await pressButton(page, /^Start date/);
            await capture('screen');
        },
    },
    ...['journal-loading', 'journal-read-error', 'journal-newer', 'journal-unreadable'].map(
        createSingleStateTour,
    ),
];
