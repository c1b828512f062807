import type { Locator, Page } from 'playwright-core';

import { chooseFiles, getText, openHike, pressButton } from '../support/browser';
import { writeExternalPhoto, writeExternalVideo } from '../support/browserMedia';
import { setUpBrowser } from '../support/browserSuite';

const browser = setUpBrowser();

const CENTER = { x: 195, y: 420 };

async function addFiles(page: Page, filePaths: string[]) {
    await chooseFiles(page, filePaths, () => pressButton(page, 'Add photos or videos'));
    await getText(page, /^Added \d+ item/).waitFor();
}

function getImageWidth(tile: Locator) {
    const image = tile.locator('img').last();
    return image.evaluate((element: HTMLImageElement) =>
        element.decode().then(() => element.naturalWidth),
    );
}

async function openViewer() {
    const page = await browser.openPage();
    await openHike(page);
    await pressButton(page, /^Photo 2,/);
    await getText(page, /^2 of \d+$/).waitFor();
    return page;
}

/** Moves each finger in a straight line, as the touch screen would report it. */
async function dragFingers(
    page: Page,
    ...paths: { x: number; y: number; dx: number; dy: number }[]
) {
    const session = await page.context().newCDPSession(page);
    const stepCount = 12;
    for (let step = 0; step <= stepCount; step++) {
        const touchPoints = paths.map(({ x, y, dx, dy }, id) => ({
            id,
            x: x + (dx * step) / stepCount,
            y: y + (dy * step) / stepCount,
        }));
        await session.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints,
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function waitForPhotoWidth(page: Page, minWidth: number, maxWidth: number) {
    const photo = await page
        .getByRole('img', { name: /^Photo 2,/ })
        .last()
        .elementHandle();
    await page.waitForFunction(
        ({ element, min, max }) => {
            const { width } = element!.getBoundingClientRect();
            return width >= min && width <= max;
        },
        { element: photo, min: minWidth, max: maxWidth },
    );
}

test('keeps a photo and a video from disk across a reload', async () => {
    const page = await browser.openPage({ scenario: 'media-many' });
    await openHike(page, '50 photos');
    await addFiles(page, [
        await writeExternalPhoto('a.jpg', 0, new Date(2001, 0, 1)),
        await writeExternalVideo(page, 'b.webm'),
    ]);

    await page.reload();
    await openHike(page, '50 photos');
    await pressButton(page, 'See all 51 photos and 1 video');

    expect(
        await getImageWidth(page.getByRole('button', { name: /^Photo 1,.*2001/ })),
    ).toBeGreaterThan(300);
    await page.mouse.move(CENTER.x, CENTER.y);
    await page.mouse.wheel(0, 5000);
    const videoTile = page.getByRole('button', { name: 'Video 52' });
    expect(await getImageWidth(videoTile)).toBe(640);
    expect(await videoTile.textContent()).toMatch(/0:0[1-9]/);
});

test('mounts no more images at first for 500 photos than for 50', async () => {
    async function countImages(photoCount: number) {
        const page = await browser.openPage({ scenario: 'media-many' });
        await openHike(page, `${photoCount} photos`);
        await page.getByRole('button', { name: /^See all/ }).waitFor();
        const tiles = page.getByRole('button', { name: /^Photo \d/ });
        const mosaicCount = await tiles.count();
        await pressButton(page, /^See all/);
        await page
            .getByRole('button', { name: /^Photo 18,/ })
            .locator('img')
            .last()
            .waitFor();
        await page.waitForLoadState('networkidle');
        return { mosaicCount, gridCount: await tiles.count() };
    }

    const [smallHike, largeHike] = [await countImages(50), await countImages(500)];

    expect(largeHike.mosaicCount).toBe(smallHike.mosaicCount);
    expect(largeHike.gridCount).toBeLessThanOrEqual(smallHike.gridCount);
});

test('a double tap zooms in, and another zooms out', async () => {
    const page = await openViewer();

    await page.mouse.dblclick(CENTER.x, CENTER.y, { delay: 30 });
    await waitForPhotoWidth(page, 974, 976);
    await page.mouse.dblclick(CENTER.x, CENTER.y, { delay: 30 });

    await expect(waitForPhotoWidth(page, 389, 391)).resolves.toBeUndefined();
});

test('a pinch zooms in', async () => {
    const page = await openViewer();

    await dragFingers(
        page,
        { x: 195, y: 380, dx: 0, dy: -120 },
        { x: 195, y: 460, dx: 0, dy: 120 },
    );

    await expect(waitForPhotoWidth(page, 600, 3200)).resolves.toBeUndefined();
});

test('a sideways swipe shows the next photo', async () => {
    const page = await openViewer();

    await dragFingers(page, { x: 350, y: CENTER.y, dx: -300, dy: 0 });

    expect(await getText(page, /^3 of \d+$/).textContent()).toContain('3 of');
});

test('a downward swipe closes the viewer', async () => {
    const page = await openViewer();

    await dragFingers(page, { ...CENTER, dx: 0, dy: 260 });

    await getText(page, 'Photos and videos').waitFor();
    expect(await page.getByTestId('media-pager').count()).toBe(0);
});
