import {
    getField,
    getText,
    openHike,
    openTab,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

function createSingleStateTour(name: string, scenario: string, heading: string): ScreenshotTour {
    return {
        name,
        scenario,
        async visitStates(page, capture) {
            await openHike(page);
            await scrollToTop(getText(page, heading));
            await capture('screen');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'route',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openHike(page);
            await page.getByTestId('route-chart').click({ position: { x: 120, y: 80 } });
            await scrollToTop(page.getByTestId('route-card'));
            await capture('elevation');
            await pressButton(page, 'Show pace chart');
            await capture('pace');
            await pressButton(page, 'Show heart rate chart');
            await capture('heart-rate');
            await scrollToTop(getText(page, 'Splits'));
            await capture('splits');
            await scrollToTop(getText(page, /^Main climbs?$/));
            await capture('climbs');
            await scrollToTop(getText(page, 'Heart-rate zones'));
            await capture('zones');
            await pressButton(page, 'Open full-screen map');
            await page
                .getByTestId('route-chart')
                .last()
                .click({ position: { x: 120, y: 80 } });
            await capture('full-screen');
        },
    },
    {
        name: 'route-imperial',
        scenario: 'long-titles',
        async visitStates(page, capture) {
            await openTab(page, 'Settings');
            await getText(page, 'Imperial').click();
            await pressButton(page, /Maximum heart rate/);
            await getField(page, 'Maximum heart rate').fill('300');
            await pressButton(page, 'Save');
            await capture('max-heart-rate');
            await getField(page, 'Maximum heart rate').fill('178');
            await pressButton(page, 'Save');
            await openTab(page, 'Hikes');
            await openHike(page, 'Zugspitze');
            await page.getByTestId('route-chart').click({ position: { x: 200, y: 80 } });
            await scrollToTop(page.getByTestId('route-card'));
            await capture('elevation');
            await pressButton(page, 'Open full-screen map');
            await capture('full-screen');
        },
    },
    {
        name: 'route-missing',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openHike(page, 'Kuhflucht');
            await scrollToTop(getText(page, 'No route recorded'));
            await capture('screen');
        },
    },
    createSingleStateTour('route-loading', 'insights-loading', 'Max altitude'),
    createSingleStateTour('route-read-error', 'insights-read-error', 'Notes'),
];
