import { isJournalEmpty } from '../domain/backup/status';
import { getJournalCounts } from '../storage/backupState.repository';
import type { ServiceContext } from './context';
import { finishErase } from './privacy.service';
import { finishRestore } from './restore.service';
import { deleteTemporaryFiles } from './temporaryFiles';

/**
 * A failure keeps only an empty journal closed, so that nothing is stored without the exclusion.
 * Closing a journal that has records would not take them off the disk. The next start tries again.
 */
async function excludeFromSystemBackup({ journal, systemBackup }: ServiceContext): Promise<void> {
    try {
        await systemBackup.excludeAppData();
    } catch (error) {
        if (isJournalEmpty(await journal.read(getJournalCounts))) {
            throw error;
        }
    }
}

/** Runs before the first screen. Its cost must not depend on the size of the journal. */
export async function startJournal(context: ServiceContext): Promise<void> {
    // A file that cannot be deleted must not keep the journal closed. The next start tries again.
    await Promise.allSettled([finishErase(context), context.documentInbox.deleteCopies()]);
    await deleteTemporaryFiles(context);
    await context.journal.read(async () => undefined);
    await finishRestore(context);
    await excludeFromSystemBackup(context);
}
