import type { ServiceContext } from './context';

/** Runs before the first screen. Its cost must not depend on the size of the journal. */
export async function startJournal(context: ServiceContext): Promise<void> {
    await context.journal.read(async () => undefined);
}
