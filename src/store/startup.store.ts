import { startJournal } from '../services/startup.service';
import { createQueryFunction, journalApi } from './api';

export const { useStartJournalQuery } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        startJournal: build.query<void, void>({ queryFn: createQueryFunction(startJournal) }),
    }),
});
