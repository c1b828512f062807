import { addMinutes } from 'date-fns/addMinutes';
import type { Page } from 'playwright-core';

import { DEMO_HIKES, getStartTime } from '../../../dev/demo/hikes';
import {
    chooseFiles,
    getText,
    openHike,
    pressButton,
    scrollToTop,
} from '../../../test/support/browser';
import {
    writeExternalFile,
    writeExternalPhoto,
    writeExternalVideo,
} from '../../../test/support/browserMedia';
import type { ScreenshotTour } from '../screenshot';

const MANUAL_HIKE_TITLE = DEMO_HIKES.find(({ source }) => source === 'manual')?.title;

async function openMediaSection(page: Page, hikeTitle?: string): Promise<void> {
    await openHike(page, hikeTitle);
    await scrollToTop(getText(page, 'Photos and videos'));
}

function addFiles(page: Page, filePaths: string[]): Promise<void> {
    return chooseFiles(page, filePaths, () => pressButton(page, 'Add photos or videos'));
}

function writeDemoHikePhotos(hikeIndex: number, photoCount: number): Promise<string>[] {
    return Array.from({ length: photoCount }, (_, index) =>
        writeExternalPhoto(
            `IMG_${hikeIndex}10${index}.jpg`,
            20 + hikeIndex * 5 + index,
            addMinutes(getStartTime(DEMO_HIKES[hikeIndex]), 30 + 15 * index),
        ),
    );
}

function createSectionTour(scenario: string): ScreenshotTour {
    return {
        name: scenario,
        scenario,
        async visitStates(page, capture) {
            await openMediaSection(page);
            await capture('section');
            await pressButton(page, 'Change cover');
            await capture('cover-picker');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'media-gallery',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openHike(page);
            await capture('detail');
            await pressButton(page, 'Change cover');
            await capture('cover-picker');
            await pressButton(page, 'Back');
            await pressButton(page, /^See all/);
            await capture('grid');
            await pressButton(page, /^Photo 2,/);
            await capture('viewer');
            await pressButton(page, 'Share');
            await capture('share');
            await pressButton(page, 'Cancel');
            await pressButton(page, 'Close');
            await pressButton(page, 'Select');
            await page.getByRole('checkbox', { name: /^Photo 2,/ }).click();
            await page.getByRole('checkbox', { name: /^Photo 4,/ }).click();
            await capture('selection');
        },
    },
    {
        name: 'media-add',
        scenario: 'demo',
        async visitStates(page, capture) {
            await openMediaSection(page, MANUAL_HIKE_TITLE);
            await capture('empty');
            await pressButton(page, 'Change cover');
            await capture('empty-cover-picker');
            await pressButton(page, 'Back');
            await addFiles(page, [
                await writeExternalPhoto('IMG_2041.jpg', 1),
                writeExternalFile('IMG_2042.jpg', 'not an image'),
                await writeExternalVideo(page, 'IMG_2043.webm'),
            ]);
            await getText(page, '1 item couldn’t be added').waitFor();
            await scrollToTop(getText(page, 'Photos and videos'));
            await capture('summary');
            await pressButton(page, /^Photo 1/);
            await pressButton(page, 'Next');
            await capture('video-poster');
            await pressButton(page, 'Play video');
            await capture('video');
        },
    },
    {
        name: 'media-progress',
        scenario: 'media-stalled-import',
        async visitStates(page, capture) {
            const names = ['first.jpg', 'stalled.jpg', 'last.jpg'];
            const filePaths = await Promise.all(
                names.map((name, index) => writeExternalPhoto(name, index)),
            );
            await openMediaSection(page);
            await chooseFiles(page, filePaths, async () => {
                await pressButton(page, 'Add photos or videos');
                await capture('preparing');
            });
            await getText(page, 'Adding 2 of 3').waitFor();
            await capture('adding');
        },
    },
    {
        name: 'media-low-storage',
        scenario: 'media-low-storage',
        async visitStates(page, capture) {
            await openMediaSection(page);
            await pressButton(page, 'Add photos or videos');
            await capture('error');
        },
    },
    {
        name: 'media-missing',
        scenario: 'media-missing',
        async visitStates(page, capture) {
            await openHike(page);
            await capture('detail');
            await pressButton(page, /^Photo 2,/);
            await capture('viewer');
        },
    },
    {
        name: 'media-batch',
        scenario: 'demo',
        async visitStates(page, capture) {
            const filePaths = await Promise.all([
                ...writeDemoHikePhotos(0, 5),
                ...writeDemoHikePhotos(1, 2),
                writeExternalPhoto('IMG_0007.jpg', 7, new Date(2012, 5, 3, 12)),
                writeExternalPhoto('Scan.jpg', 8),
            ]);
            await pressButton(page, 'More ways to add');
            await pressButton(page, /^Add photos to many hikes/);
            await capture('intro');
            await chooseFiles(page, filePaths, () => pressButton(page, 'Choose photos'));
            await getText(page, 'Sorted onto 2 hikes').waitFor();
            await capture('review');
            await pressButton(page, 'Add 7 photos');
            await getText(page, 'Added 7 items.').waitFor();
            await capture('finished');
        },
    },
    createSectionTour('media-loading'),
    createSectionTour('media-read-error'),
];
