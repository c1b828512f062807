import { createBackupBytes } from '../../test/support/backup/archives';
import { seedSampleJournal } from '../../test/support/backup/sampleJournal';
import { addPlace } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { getBackupStatus } from './backupState.repository';

test.each([
    "UPDATE hikes SET notes = 'Edited'",
    "UPDATE places SET name = 'Renamed'",
    'UPDATE hikePlaces SET reached = 0',
    'DELETE FROM media WHERE takenAt IS NULL',
    'DELETE FROM routes',
])('%s counts as a change since the backup', async (statement) => {
    const context = createTestContext();
    await seedSampleJournal(context);
    await createBackupBytes(context);

    await context.journal.write((sql) => sql.execute(statement));

    expect((await context.journal.read(getBackupStatus)).changeCount).toBeGreaterThan(0);
});

test('a journal with only a place has a first entry', async () => {
    const context = createTestContext();
    const place = await addPlace(context);

    expect((await context.journal.read(getBackupStatus)).firstEntryAt).toBe(place.createdAt);
});
