import { subDays } from 'date-fns/subDays';

import type { ServiceContext } from '../../src/services/context';
import { recordBackup } from '../../src/storage/backupState.repository';
import { updateStoredSettings } from '../../src/storage/settings.repository';
import { seedDemoJournal } from './seedDemoJournal';

/** The demo journal, changed since a backup that is old enough for the reminder. */
export async function seedOverdueBackup(context: ServiceContext): Promise<void> {
    await seedDemoJournal(context);
    const createdAt = subDays(new Date(), 42).toISOString();
    await context.journal.write(async (sql) => {
        await recordBackup(sql, { createdAt, sizeBytes: 4_200_000, changeCount: 0 });
        await updateStoredSettings(sql, { backupReminderDismissedAt: null });
    });
}
