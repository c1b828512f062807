import { DOMParser } from '@xmldom/xmldom';
import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';

import { createBackupBytes, editArchiveData, getSavedFilePath } from '../support/backup/archives';
import { dumpJournal } from '../support/backup/journalDump';
import { seedSampleJournal } from '../support/backup/sampleJournal';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { createPickedFile, createTestContext } from '../support/testContext';

function readSavedFile(context) {
    const [fileName] = readdirSync(getSavedFilePath(context, ''));
    return readFileSync(getSavedFilePath(context, fileName));
}

async function chooseBackup(adapters, context, archive) {
    adapters.filePicker.pickFiles.mockResolvedValue([
        createPickedFile(context.sandbox, 'backup.zip', archive),
    ]);
    await pressButton('Choose a backup');
}

test('10. Backup round-trip', async () => {
    const context = createTestContext();
    await seedSampleJournal(context);
    const originalDump = await dumpJournal(context);
    const { adapters, stopApp } = await renderApp(context);

    await openTab('Settings');
    await pressButton(/Backup now/);
    await pressButton('Save to a folder');
    await screen.findByText('Saved in your folder');
    await pressButton('Back');

    await openTab('Hikes');
    for (const title of [/Lake walk/, /Großer Zunderkopf/]) {
        await pressButton(title);
        await pressButton('More actions');
        await pressButton(/Delete hike/);
    }
    await screen.findByText('No hikes yet');

    await pressButton(/Restore a backup/);
    await chooseBackup(adapters, context, readSavedFile(context));
    await pressButton('Replace journal');

    expect(await screen.findByText('2 hikes · 18.7 km')).toBeOnTheScreen();
    expect(await dumpJournal(await stopApp())).toEqual(originalDump);
});

test('11. Newer backup refused', async () => {
    const context = createTestContext();
    await seedSampleJournal(context);
    const archive = await editArchiveData(await createBackupBytes(context), (data) => {
        Object.assign(data, { schemaVersion: data.schemaVersion + 1, places: [], hikePlaces: [] });
    });
    const originalDump = await dumpJournal(context);
    const { adapters, stopApp } = await renderApp(context);

    await openTab('Settings');
    await pressButton(/Restore from archive/);
    await chooseBackup(adapters, context, archive);

    expect(await screen.findByText(/^Backup made by a newer version/)).toBeOnTheScreen();
    expect(await dumpJournal(await stopApp())).toEqual(originalDump);
});

test('12. GPX export', async () => {
    const context = createTestContext();
    await seedSampleJournal(context);
    await renderApp(context);

    await pressButton(/Großer Zunderkopf/);
    await pressButton('More actions');
    await pressButton(/Export as GPX/);
    await pressButton('Save to a folder');
    await screen.findByText('Saved in your folder');

    const document = new DOMParser().parseFromString(readSavedFile(context).toString(), 'text/xml');
    expect(document.getElementsByTagName('trkpt')).toHaveLength(40);
});
