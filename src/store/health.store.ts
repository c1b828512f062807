import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import type { HealthAccess, Workout } from '../domain/health/workout';
import type { ServiceContext } from '../services/context';
import {
    getHealthAccess,
    getWorkoutDistanceM,
    listImportedWorkoutIds,
    listWorkoutCandidates,
    requestHealthPermission,
    type CandidatePage,
} from '../services/health.service';
import {
    attachWorkoutRoute,
    importWorkouts,
    type HealthImportResult,
} from '../services/healthImport.service';
import { createQueryFunction, IMPORT_TAGS, journalApi } from './api';
import { useTask, type Task } from './useTask';

export type { HealthImportResult };

/** The health store changes outside the app, so its queries are dropped when the screen closes. */
export const {
    useGetHealthAccessQuery,
    useRequestHealthPermissionMutation,
    useListImportedWorkoutIdsQuery,
    useListWorkoutCandidatesInfiniteQuery,
} = journalApi.injectEndpoints({
    endpoints: (build) => ({
        getHealthAccess: build.query<HealthAccess, void>({
            queryFn: createQueryFunction(getHealthAccess),
            providesTags: ['Settings'],
            keepUnusedDataFor: 0,
        }),
        requestHealthPermission: build.mutation<void, void>({
            queryFn: createQueryFunction(requestHealthPermission),
            invalidatesTags: ['Settings'],
        }),
        listImportedWorkoutIds: build.query<string[], void>({
            queryFn: createQueryFunction(listImportedWorkoutIds),
            providesTags: ['Hike'],
        }),
        // It provides no tag, because an import must not read the whole history again.
        listWorkoutCandidates: build.infiniteQuery<
            CandidatePage,
            { hikeId?: string },
            string | null
        >({
            infiniteQueryOptions: {
                initialPageParam: null,
                getNextPageParam: (lastPage) => lastPage.nextPageToken,
            },
            queryFn: createQueryFunction((context, { queryArg, pageParam }) =>
                listWorkoutCandidates(context, { hikeId: queryArg.hikeId, pageToken: pageParam }),
            ),
            keepUnusedDataFor: 0,
        }),
    }),
});

/** Not a query: the list schedules these requests itself, for the rows on screen. */
export function useWorkoutDistanceLoader(): (workout: Workout) => Promise<number | null> {
    const dispatch = useDispatch<ThunkDispatch<unknown, ServiceContext, UnknownAction>>();
    return useCallback(
        (workout) =>
            dispatch((_dispatch, _getState, context) => getWorkoutDistanceM(context, workout)),
        [dispatch],
    );
}

export function useImportWorkoutsTask(): Task<readonly Workout[], HealthImportResult> {
    return useTask(importWorkouts, IMPORT_TAGS);
}

export function useAttachWorkoutRouteTask(): Task<{ hikeId: string; workoutId: string }, void> {
    return useTask(attachWorkoutRoute, IMPORT_TAGS);
}
