import { chooseFiles, getField, getText, openTab, pressButton } from '../support/browser';
import { setUpBrowser } from '../support/browserSuite';
import { writeGpxFiles } from '../support/gpxFiles';

const browser = setUpBrowser();
const files = writeGpxFiles();

async function openImport(page, filePaths) {
    await openTab(page, 'Settings');
    await chooseFiles(page, filePaths, () => pressButton(page, 'Import GPX files'));
}

test('a good file is imported beside a bad one, and is a duplicate after a reload', async () => {
    const page = await browser.openPage({ scenario: 'empty' });
    await openImport(page, [files.truncated, files.recorded]);
    await getText(page, /This file is truncated/).waitFor();
    await pressButton(page, 'Import 1 hike');
    await getText(page, 'Saturday, 6 July 2019 · 08:40').waitFor();

    await page.reload();
    await openImport(page, [files.copy]);
    await getText(page, 'Already in your journal as “Kramer ridge”').waitFor();
    expect(await page.getByRole('checkbox', { name: /Kramer ridge/ }).isChecked()).toBe(false);
});

test('a track without times is imported with the entered duration', async () => {
    const page = await browser.openPage({ scenario: 'empty' });
    await openImport(page, [files.planned]);
    await pressButton(page, /^Start date/);
    await pressButton(page, 'Done');
    await getField(page, 'Hours').fill('2');
    await getField(page, 'Minutes').fill('15');
    await pressButton(page, 'Import 1 hike');
    await getText(page, 'Max altitude').waitFor();
    expect(await getText(page, '2 h 15').isVisible()).toBe(true);
});
