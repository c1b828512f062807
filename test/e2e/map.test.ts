import { getField, getText, pressButton } from '../support/browser';
import { longPressMap, openMapTab, searchMap } from '../support/browserMap';
import { setUpBrowser } from '../support/browserSuite';

const browser = setUpBrowser();

/** Opens the Map tab with the saved place Zugspitze in the middle. */
async function openMapAtSummit() {
    const page = await browser.openPage();
    await openMapTab(page);
    await searchMap(page, 'zugspitze');
    await pressButton(page, /^Zugspitze\s*Summit/);
    await pressButton(page, 'Close');
    const marker = page.getByRole('button', { name: 'Zugspitze, Summit, saved' });
    // Hovering waits until the marker has stopped moving.
    await marker.hover();
    return { page, marker };
}

async function dragMouse(page, from, offset) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 20 });
    await page.mouse.up();
}

test('dragging pans the map', async () => {
    const { page, marker } = await openMapAtSummit();
    const before = await marker.boundingBox();

    await dragMouse(page, { x: 40, y: 250 }, { x: 80, y: 120 });

    const after = await marker.boundingBox();
    expect(after.x - before.x).toBeGreaterThan(60);
    expect(after.y - before.y).toBeGreaterThan(90);
});

test('a drag that starts on a marker does not select it', async () => {
    const { page, marker } = await openMapAtSummit();
    const { x, y } = await marker.boundingBox();

    await dragMouse(page, { x: x + 22, y: y + 22 }, { x: -60, y: -60 });

    await marker.hover();
    expect(await page.getByRole('button', { name: 'Open place' }).count()).toBe(0);
});

test('a double tap zooms in', async () => {
    const { page } = await openMapAtSummit();
    await page.getByTestId('map-scale').getByText('1 km').waitFor();

    await page.mouse.dblclick(40, 250, { delay: 40 });

    await page.getByTestId('map-scale').getByText('500 m').waitFor();
    expect(await page.getByTestId('map-scale').innerText()).toBe('500 m');
});

test('a long press opens the editor with read-only coordinates of that point', async () => {
    const { page, marker } = await openMapAtSummit();
    const { x, y } = await marker.boundingBox();

    await longPressMap(page, { x: x + 22, y: y - 40 });
    await pressButton(page, 'Add place here');

    const field = getField(page, 'Coordinates');
    expect(await field.inputValue()).toMatch(/^47\.4[23]\d+, 10\.986\d+$/);
    expect(await field.isEditable()).toBe(false);
});

test('a spot found by search can be saved', async () => {
    const page = await browser.openPage({ scenario: 'empty' });
    await openMapTab(page);

    await searchMap(page, 'matterh');
    await getText(page, 'Matterhorn').first().click();
    await pressButton(page, 'Save as place');

    await page.getByRole('button', { name: 'Open place' }).waitFor();
    expect(await page.getByRole('button', { name: 'Matterhorn, Summit, saved' }).isVisible()).toBe(
        true,
    );
});
