import type { HikeCursor, HikeOverview, JournalTotals } from '../domain/hike';
import type { HikeChanges } from '../domain/input/hikeForm';
import { createHike, deleteHike, editHike } from '../services/hike.service';
import {
    getHikeOverview,
    getHikePage,
    getJournalTotals,
    type HikePage,
} from '../services/hikeOverview.service';
import { createQueryFunction, journalApi } from './api';

const OVERVIEW_TAGS = ['Hike', 'Route', 'Media', 'Place'] as const;

export const {
    useListHikesInfiniteQuery,
    useGetHikeOverviewQuery,
    useGetJournalTotalsQuery,
    useCreateHikeMutation,
    useEditHikeMutation,
    useDeleteHikeMutation,
} = journalApi.injectEndpoints({
    endpoints: (build) => ({
        listHikes: build.infiniteQuery<HikePage, string, HikeCursor | null>({
            infiniteQueryOptions: {
                initialPageParam: null,
                getNextPageParam: (lastPage) => lastPage.nextCursor,
            },
            queryFn: createQueryFunction((context, { queryArg, pageParam }) =>
                getHikePage(context, { searchText: queryArg, cursor: pageParam }),
            ),
            providesTags: OVERVIEW_TAGS,
        }),
        getHikeOverview: build.query<HikeOverview | null, string>({
            queryFn: createQueryFunction(getHikeOverview),
            providesTags: OVERVIEW_TAGS,
        }),
        getJournalTotals: build.query<JournalTotals, void>({
            queryFn: createQueryFunction(getJournalTotals),
            providesTags: ['Hike'],
        }),
        createHike: build.mutation<string, HikeChanges>({
            queryFn: createQueryFunction(createHike),
            invalidatesTags: ['Hike', 'Place'],
        }),
        editHike: build.mutation<void, { hikeId: string; changes: HikeChanges }>({
            queryFn: createQueryFunction(editHike),
            invalidatesTags: ['Hike', 'Place'],
        }),
        deleteHike: build.mutation<void, string>({
            queryFn: createQueryFunction(deleteHike),
            invalidatesTags: OVERVIEW_TAGS,
        }),
    }),
});
