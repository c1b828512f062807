import { screen, waitFor } from '@testing-library/react-native';

import { createBackupBytes } from '../../../test/support/backup/archives';
import { dumpJournal } from '../../../test/support/backup/journalDump';
import { seedSampleJournal } from '../../../test/support/backup/sampleJournal';
import { addHike } from '../../../test/support/builders';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createPickedFile, createTestContext } from '../../../test/support/testContext';
import { updateSettings } from '../../services/settings.service';
import { STAGING_DIRECTORY } from '../../storage/paths';

let context;

beforeEach(() => {
    context = createTestContext();
});

async function createSamplePicker() {
    const source = createTestContext();
    await seedSampleJournal(source);
    await updateSettings(source, { units: 'imperial' });
    const file = createPickedFile(context.sandbox, 'backup.zip', await createBackupBytes(source));
    return { pickFiles: async () => [file] };
}

async function openSettingsRow(name) {
    await openTab('Settings');
    await pressButton(name);
}

describe('the reminder', () => {
    beforeEach(async () => {
        await addHike(context);
        await updateSettings(context, { lastBackupAt: '2020-01-01T12:00:00.000Z' });
        await renderApp(context);
    });

    test('goes away when it is dismissed', async () => {
        await pressButton('Dismiss the backup reminder');

        await waitFor(() => expect(screen.queryByText('Back up your journal')).toBeNull());
    });

    test('leads to a backup, and goes away after it', async () => {
        await pressButton(/Back up your journal/);
        await pressButton('Save to a folder');
        await screen.findByText(/^Last backup today/);
        await pressButton('Back');

        await screen.findByText('Ridge loop');
        expect(screen.queryByText('Back up your journal')).toBeNull();
    });
});

test.each([/Backup now/, /Export as GPX/, /Export CSV summary/])(
    '%s says that the file holds locations and is not encrypted, before it is shared',
    async (rowName) => {
        await seedSampleJournal(context);
        const { adapters } = await renderApp(context);
        await openSettingsRow(rowName);

        expect(await screen.findByText('The file is not encrypted')).toBeOnTheScreen();
        expect(screen.getByText(/locations/)).toBeOnTheScreen();
        await pressButton('Share');

        await waitFor(() => expect(adapters.fileSharer.shareFile).toHaveBeenCalledTimes(1));
        await screen.findByRole('button', { name: 'Share' });
    },
);

test('a failed backup shows its cause', async () => {
    await addHike(context);
    context.fileStore.getFreeSpaceBytes = async () => 0;
    await renderApp(context);
    await openSettingsRow(/Backup now/);

    await pressButton('Save to a folder');

    expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
});

test('a GPX export of all hikes says how many had no route', async () => {
    await seedSampleJournal(context);
    await renderApp(context);

    await openSettingsRow(/Export as GPX/);

    expect(await screen.findByText('1 hike has no route')).toBeOnTheScreen();
});

test('declining the confirmation keeps the journal, and leaving deletes the staged one', async () => {
    await addHike(context);
    const originalDump = await dumpJournal(context);
    const { fileStore } = context;
    const { stopApp } = await renderApp(context, {
        filePicker: await createSamplePicker(),
        dialogs: { requestConfirmation: async () => false },
    });
    await openSettingsRow(/Restore from archive/);
    await pressButton('Choose a backup');

    await pressButton('Replace journal');
    await pressButton('Back');

    const stagingUri = fileStore.documentDirectoryUri + STAGING_DIRECTORY;
    await waitFor(async () => expect(await fileStore.hasDirectory(stagingUri)).toBe(false));
    expect(await dumpJournal(await stopApp())).toEqual(originalDump);
});

test('a new phone shows the restored hikes in the restored units', async () => {
    await renderApp(context, { filePicker: await createSamplePicker() });

    await pressButton(/Restore a backup/);
    await pressButton('Choose a backup');
    await pressButton('Restore journal');

    expect(await screen.findByText('2 hikes · 11.6 mi')).toBeOnTheScreen();
});

test('a journal that cannot be opened is replaced from the start-up error screen', async () => {
    await context.journal.write((sql) => sql.execute('PRAGMA user_version = 99'));
    await renderApp(context, { filePicker: await createSamplePicker() });

    await pressButton('Restore a backup');
    await pressButton('Replace journal');

    expect(await screen.findByText('Lake walk')).toBeOnTheScreen();
});
