import { openHike, scrollToTop } from '../support/browser';
import { setUpBrowser } from '../support/browserSuite';

const browser = setUpBrowser();

async function openChart() {
    const page = await browser.openPage();
    await openHike(page);
    await scrollToTop(page.getByTestId('route-card'));
    const chart = page.getByTestId('route-chart');
    await chart.locator('svg').waitFor();
    const { x, y, height } = await chart.boundingBox();
    return { page, chart, left: x, middle: y + height / 2 };
}

/** Sends real touch events, which the browser may turn into a scroll, unlike the mouse's. */
async function swipe(page, from, to) {
    const stepCount = 10;
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
    for (let step = 1; step <= stepCount; step++) {
        const x = from.x + ((to.x - from.x) * step) / stepCount;
        const y = from.y + ((to.y - from.y) * step) / stepCount;
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: [{ x, y }],
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getReadoutDistance(page) {
    const label = await page.getByTestId('route-readout').getAttribute('aria-label');
    return Number(/Distance ([\d.]+)/.exec(label)[1]);
}

test('dragging the chart moves the readout and the marker on the map', async () => {
    const { page, left, middle } = await openChart();
    const mapCursor = page.getByTestId('map-cursor');

    await page.mouse.move(left + 60, middle);
    await page.mouse.down();
    await page.mouse.move(left + 100, middle, { steps: 5 });
    await mapCursor.waitFor();
    const firstDistance = await getReadoutDistance(page);
    const firstBox = await mapCursor.boundingBox();
    await page.mouse.move(left + 220, middle, { steps: 5 });
    await page.mouse.up();

    expect(await getReadoutDistance(page)).toBeGreaterThan(firstDistance);
    expect(await mapCursor.boundingBox()).not.toEqual(firstBox);
});

test('a sideways swipe moves the cursor and does not scroll the page', async () => {
    const { page, chart, left, middle } = await openChart();
    const initialBox = await chart.boundingBox();

    await swipe(page, { x: left + 60, y: middle }, { x: left + 240, y: middle - 30 });

    expect(await getReadoutDistance(page)).toBeGreaterThan(0);
    expect(await chart.boundingBox()).toEqual(initialBox);
});

test('a vertical swipe scrolls the page and does not move the cursor', async () => {
    const { page, chart, left, middle } = await openChart();
    const initialBox = await chart.boundingBox();

    await swipe(page, { x: left + 150, y: middle }, { x: left + 155, y: middle - 200 });

    expect((await chart.boundingBox()).y).toBeLessThan(initialBox.y - 100);
    expect(await page.getByTestId('chart-cursor').count()).toBe(0);
});

test("a tap on the route's 1 km marker moves the chart's cursor there", async () => {
    const { page } = await openChart();
    const { x, y, width, height } = await page
        .getByRole('img', { name: '1 km', exact: true })
        .boundingBox();

    await page.mouse.click(x + width / 2, y + height / 2);

    await page.getByTestId('chart-cursor').waitFor();
    expect(await getReadoutDistance(page)).toBe(1);
});
