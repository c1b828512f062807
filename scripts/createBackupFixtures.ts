import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { updateSettings } from '../src/services/settings.service';
import { SCHEMA_VERSION } from '../src/storage/migrations';
import { JOURNAL_DIRECTORY, JOURNAL_FILE_NAME } from '../src/storage/paths';
import { createBackupBytes } from '../test/support/backup/archives';
import { seedSampleJournal } from '../test/support/backup/sampleJournal';
import { createTestContext, deleteTemporaryDirectories } from '../test/support/testContext';

const PHOTO_COLORS = ['#234551', '#7EDFCB', '#B4532A'];

/** Writes a database and an archive of the current schema version. It fails if they exist. */
async function createBackupFixtures(): Promise<void> {
    const outputDirectory = path.resolve(`test/fixtures/version${SCHEMA_VERSION}`);
    mkdirSync(outputDirectory);
    const photos = await Promise.all(
        PHOTO_COLORS.map((background) =>
            sharp({ create: { width: 48, height: 32, channels: 3, background } })
                .jpeg()
                .toBuffer(),
        ),
    );
    const context = createTestContext();
    await seedSampleJournal(context, (index) => photos[index]);
    await updateSettings(context, { units: 'imperial' });
    writeFileSync(path.join(outputDirectory, 'backup.zip'), await createBackupBytes(context));

    const journalUri = context.fileStore.documentDirectoryUri + JOURNAL_DIRECTORY;
    await context.journal.runWhileClosed(async () =>
        copyFileSync(
            context.sandbox.resolvePath(journalUri + JOURNAL_FILE_NAME),
            path.join(outputDirectory, JOURNAL_FILE_NAME),
        ),
    );
}

createBackupFixtures().finally(deleteTemporaryDirectories);
