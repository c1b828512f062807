import type { ServiceContext } from './context';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Runs before the first screen. Its cost must not depend on the size of the journal. */
export async function startJournal(context: ServiceContext): Promise<void> {
    await deleteTemporaryFiles(context);
    await context.journal.read(async () => undefined);
}
