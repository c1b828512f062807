import memoize from 'lodash/memoize';
import type { Page } from 'playwright-core';

import {
    chooseFiles,
    getField,
    getText,
    openTab,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import { writeGpxFiles } from '../../../test/support/gpxFiles';
import type { ScreenshotTour } from '../screenshot';

const getFiles = memoize(writeGpxFiles);

async function openImport(page: Page, filePaths: string[]): Promise<void> {
    await openTab(page, 'Settings');
    await chooseFiles(page, filePaths, () => pressButton(page, 'Import GPX files'));
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'gpx-review',
        scenario: 'empty',
        async visitStates(page, capture) {
            const { recorded, longTitle, truncated, copy } = getFiles();
            await openImport(page, [recorded, longTitle, truncated, copy]);
            await getText(page, '3 hikes found').waitFor();
            await capture('hikes');
            await page.mouse.move(160, 400);
            await page.mouse.wheel(0, 5000);
            await page.getByRole('checkbox', { name: /Summit cross/ }).click();
            await capture('waypoints');
            await pressButton(page, 'Import 2 hikes and 1 place');
            await getText(page, '2 hikes and 1 place imported').waitFor();
            await capture('done');
        },
    },
    {
        name: 'gpx-untimed',
        scenario: 'empty',
        async visitStates(page, capture) {
            await openImport(page, [getFiles().planned]);
            await getText(page, '1 hike found').waitFor();
            await capture('form');
            await pressButton(page, 'Import 1 hike');
            await capture('errors');
        },
    },
    {
        name: 'gpx-refused',
        scenario: 'empty',
        async visitStates(page, capture) {
            await openImport(page, [getFiles().truncated]);
            await getText(page, 'alpspitze.gpx').waitFor();
            await capture('file');
            await chooseFiles(page, [getFiles().waypoints], () =>
                pressButton(page, 'Choose other files'),
            );
            await getText(page, 'Save as places').waitFor();
            await capture('waypoints-only');
        },
    },
    {
        name: 'gpx-attach',
        scenario: 'empty',
        async visitStates(page, capture) {
            await pressButton(page, 'New hike');
            await getField(page, 'Title').fill('Ridge loop');
            await getField(page, 'Hours').fill('3');
            await pressButton(page, 'Save');
            await scrollToTop(getText(page, 'No route recorded'));
            await chooseFiles(page, [getFiles().waypoints], () => pressButton(page, /GPX/));
            await getText(page, 'No track in this file').waitFor();
            await capture('no-track');
            await chooseFiles(page, [getFiles().recorded], () =>
                pressButton(page, 'Choose another file'),
            );
            await getText(page, 'Use this route').waitFor();
            await capture('choice');
        },
    },
    {
        name: 'gpx-reading',
        scenario: 'gpx-reading',
        async visitStates(page, capture) {
            const { waypoints, recorded } = getFiles();
            await openTab(page, 'Settings');
            await chooseFiles(page, [waypoints, recorded], async () => {
                await pressButton(page, 'Import GPX files');
                await capture('picker-open');
            });
            await getText(page, 'Reading kramer.gpx').waitFor();
            await capture('progress');
        },
    },
    ...['gpx-importing', 'disk-full'].map((scenario): ScreenshotTour => ({
        name: 'gpx-import',
        scenario,
        async visitStates(page, capture) {
            await openImport(page, [getFiles().recorded, getFiles().longTitle]);
            await pressButton(page, 'Import 2 hikes');
            await capture(scenario === 'disk-full' ? 'failed' : 'progress');
        },
    })),
    {
        name: 'gpx-picker',
        scenario: 'gpx-picker-error',
        async visitStates(page, capture) {
            await pressButton(page, 'Import GPX files');
            await capture('error');
        },
    },
];
