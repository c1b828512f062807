import type { ServiceContext } from './context';
import { finishErase } from './privacy.service';
import { finishRestore } from './restore.service';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Runs before the first screen. Its cost must not depend on the size of the journal. */
export async function startJournal(context: ServiceContext): Promise<void> {
    // A file that cannot be deleted must not keep the journal closed. The next start tries again.
    await Promise.allSettled([finishErase(context), context.documentInbox.deleteCopies()]);
    await deleteTemporaryFiles(context);
    await context.journal.read(async () => undefined);
    await finishRestore(context);
    await context.systemBackup.excludeAppData();
}
