import { chooseFiles, getField, getText, openHike, openTab, pressButton } from '../support/browser';
import { setUpBrowser } from '../support/browserSuite';
import { describeWithSamples } from '../support/describeWithSamples';
import { getSamplePath } from '../support/sampleData';

const browser = setUpBrowser();

test('a manual hike survives a reload', async () => {
    const page = await browser.openPage({ scenario: 'empty' });
    await pressButton(page, 'New hike');
    await getField(page, 'Title').fill('Ridge loop');
    await getField(page, 'Hours').fill('3');
    await getField(page, 'Distance').fill('12,4');
    await pressButton(page, 'Save');
    await getText(page, 'Hike saved').waitFor();

    await page.reload();

    expect(await page.getByRole('button', { name: /Ridge loop/ }).innerText()).toContain('12.4 km');
});

test('scrolling the demo journal loads its later pages', async () => {
    const page = await browser.openPage();
    const hikeCount = parseInt(await getText(page, /^\d+ hikes/).innerText());
    const cards = page.getByRole('button', { name: /Elevation gain/ });
    const seenCards = new Set();
    await cards.first().hover();

    for (let step = 0; step < 200 && seenCards.size < hikeCount; step++) {
        (await cards.allInnerTexts()).forEach((text) => seenCards.add(text));
        await page.mouse.wheel(0, 300);
        await page.waitForTimeout(50);
    }

    expect(seenCards.size).toBe(hikeCount);
});

describeWithSamples('a real track', () => {
    test('is imported, annotated, linked to its summit and kept across a reload', async () => {
        const page = await browser.openPage({ scenario: 'empty' });
        await chooseFiles(page, [getSamplePath('gpx', 'ziegspitz.gpx')], () =>
            pressButton(page, 'Import GPX files'),
        );
        await pressButton(page, /^Import 1 hike/);
        await pressButton(page, 'Edit');
        await getField(page, 'Notes').fill('Chamois on the ridge');
        await pressButton(page, 'Link places');
        await getField(page, 'Search places').fill('Hoher Ziegspitz');
        await pressButton(page, /^Hoher Ziegspitz/);
        await page.getByRole('checkbox', { name: /Hoher Ziegspitz/, checked: true }).waitFor();
        await pressButton(page, 'Done');
        await pressButton(page, 'Save');
        await getText(page, 'Hike saved').waitFor();

        await page.reload();

        await openHike(page);
        await getText(page, 'Chamois on the ridge').waitFor();
        expect(await page.getByLabel('Distance: 18.2 km').last().isVisible()).toBe(true);
        await pressButton(page, 'Back');
        await openTab(page, 'Places');
        const summitRow = page.getByRole('button', { name: /^Hoher Ziegspitz Summit/ });
        await summitRow.waitFor();
        expect(await summitRow.getByLabel('Reached').count()).toBe(1);
    });
});
