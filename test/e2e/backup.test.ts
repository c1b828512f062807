import { readFileSync } from 'node:fs';

import { saveToDownload } from '../support/backup/downloads';
import { chooseFiles, getText, openTab, pressButton } from '../support/browser';
import { setUpBrowser } from '../support/browserSuite';

const { openPage } = setUpBrowser();

const TOTALS_PATTERN = /^\d+ hikes · /;

test('a downloaded backup restores the journal and its photos on a new device', async () => {
    const oldPhone = await openPage();
    const expectedTotals = await getText(oldPhone, TOTALS_PATTERN).textContent();
    await openTab(oldPhone, 'Settings');
    await pressButton(oldPhone, /^Backup now/);
    const archivePath = await saveToDownload(oldPhone);

    const newPhone = await openPage({ scenario: 'empty' });
    await pressButton(newPhone, /^Restore a backup/);
    await chooseFiles(newPhone, [archivePath], () => pressButton(newPhone, 'Choose a backup'));
    await pressButton(newPhone, 'Restore journal');

    expect(await getText(newPhone, TOTALS_PATTERN).textContent()).toBe(expectedTotals);
    await newPhone.waitForFunction(() =>
        [...document.images].some((image) => image.src.includes('/files/') && image.naturalWidth),
    );
});

test('the CSV summary is downloaded', async () => {
    const page = await openPage();
    await openTab(page, 'Settings');
    await pressButton(page, 'Export CSV summary');

    const content = readFileSync(await saveToDownload(page), 'utf8');

    expect(content).toMatch(/^\uFEFFdate,title,distance_km,duration_min,ascent_m\r\n\d{4}-/);
});
