import type { ServiceAdapters } from '../ports/adapters';
import { createJournal, type Journal } from '../storage/journal';

/** The first parameter of every service function. */
export interface ServiceContext extends ServiceAdapters {
    journal: Journal;
}

export function createServiceContext(adapters: ServiceAdapters): ServiceContext {
    return { ...adapters, journal: createJournal(adapters) };
}
