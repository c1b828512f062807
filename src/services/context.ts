import type { ServiceAdapters } from '../ports/adapters';
import { createJournal, type Journal } from '../storage/journal';
import { createQueue, type Queue } from '../storage/queue';

/** The first parameter of every service function. */
export interface ServiceContext extends ServiceAdapters {
    journal: Journal;
    /**
     * Held by whatever adds, deletes, archives or replaces media files, so that rows and files
     * agree for each holder. Take it outside a journal operation, never inside one.
     */
    runWithMediaLock: Queue;
}

export function createServiceContext(adapters: ServiceAdapters): ServiceContext {
    return { ...adapters, journal: createJournal(adapters), runWithMediaLock: createQueue() };
}
