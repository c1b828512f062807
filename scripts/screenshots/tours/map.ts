import type { Page } from 'playwright-core';

import { getText, openTab, pressButton } from '../../../test/support/browser';
import {
    longPressMap,
    openMapTab,
    searchMap,
    tapRoute,
    zoomOut,
} from '../../../test/support/browserMap';
import type { ScreenshotTour } from '../screenshot';

/** A tour of one picture, named after its scenario. */
function createTour(scenario: string, reachState: (page: Page) => Promise<void>): ScreenshotTour {
    return {
        name: scenario.startsWith('map') ? scenario : `map-${scenario}`,
        scenario,
        async visitStates(page, capture) {
            await reachState(page);
            await capture('screen');
        },
    };
}

async function requestLocation(page: Page): Promise<void> {
    await openMapTab(page);
    await pressButton(page, 'Show my location');
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'map-tab',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openMapTab(page);
            await capture('last-hike');
            await tapRoute(page);
            await capture('shared-trail');
            await pressButton(page, /^Kranzberg for the sunset/);
            await page.getByRole('img', { name: 'Start' }).waitFor();
            await capture('hike');
            await pressButton(page, 'Close');
            await zoomOut(page, 2);
            await pressButton(page, 'Nearby spots');
            await capture('nearby');
            await page
                .getByRole('button', { name: /not saved$/ })
                .first()
                .dispatchEvent('click');
            await capture('spot');
            await pressButton(page, 'Nearby spots');
            await searchMap(page, 'zu');
            await capture('search');
            await pressButton(page, /^Zugspitze\s*Summit/);
            await capture('place');
            await searchMap(page, 'qqq');
            await capture('search-no-match');
            await searchMap(page, '');
            await longPressMap(page, { x: 60, y: 250 });
            await capture('marked-point');
            await pressButton(page, 'Close');
            await pressButton(page, 'Show my location');
            await capture('location');
            await zoomOut(page, 4);
            await capture('region');
            await zoomOut(page, 4);
            await capture('continent');
        },
    },
    {
        name: 'map-place-detail',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openTab(page, 'Places');
            await getText(page, 'Zugspitze').click();
            await capture('screen');
        },
    },
    {
        name: 'map-large',
        scenario: 'large',
        async visitStates(page, capture) {
            await openMapTab(page);
            await zoomOut(page, 2);
            await capture('valley');
            await zoomOut(page, 4);
            await capture('clusters');
        },
    },
    {
        name: 'map-android',
        scenario: 'map-android',
        async visitStates(page, capture) {
            await openTab(page, 'Settings');
            await capture('setting');
            await page.getByRole('switch', { name: 'Online base map' }).click();
            await capture('consent');
        },
    },
    createTour('empty', openMapTab),
    createTour('map-android-no-key', (page) => openTab(page, 'Settings')),
    createTour('map-loading', (page) => openTab(page, 'Map')),
    createTour('map-error', (page) => openTab(page, 'Map')),
    createTour('map-routes-error', openMapTab),
    createTour('map-search-error', (page) => openMapTab(page).then(() => searchMap(page, 'hut'))),
    createTour('map-location-denied', requestLocation),
    createTour('map-location-unavailable', requestLocation),
];
