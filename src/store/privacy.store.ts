import type { StorageSummary } from '../domain/storageSummary';
import { eraseAllData, getStorageSummary } from '../services/privacy.service';
import { ALL_TAGS, createQueryFunction, journalApi } from './api';
import { useTask, type Task } from './useTask';

export const { useGetStorageSummaryQuery } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        getStorageSummary: build.query<StorageSummary, void>({
            queryFn: createQueryFunction(getStorageSummary),
            providesTags: ['Hike', 'Route', 'Media', 'Place'],
        }),
    }),
});

export function useEraseTask(): Task<void, void> {
    return useTask(eraseAllData, ALL_TAGS);
}
