import { useEffect, useMemo } from 'react';

import type { WorkoutCandidate } from '../../domain/health/candidate';
import { useListWorkoutCandidatesInfiniteQuery } from '../../store/health.store';
import { useForegroundEffect } from './useForegroundEffect';

export interface WorkoutHistory {
    /** The workouts read so far, newest first. */
    candidates: WorkoutCandidate[];
    isComplete: boolean;
    error: { message?: string } | undefined;
    retry: () => void;
}

/**
 * Reads the whole history page by page, and again after a return to the app. Set `isPaused` during
 * an import: a route dialog puts the app in the background, where Health Connect refuses to read.
 */
export function useWorkoutHistory({
    hikeId,
    isPaused,
}: {
    hikeId?: string;
    isPaused: boolean;
}): WorkoutHistory {
    const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } =
        useListWorkoutCandidatesInfiniteQuery({ hikeId });
    const pageCount = data?.pages.length;
    const canFetchNextPage = hasNextPage && !isFetching && !error && !isPaused;
    useEffect(() => {
        if (canFetchNextPage) {
            fetchNextPage();
        }
    }, [canFetchNextPage, fetchNextPage, pageCount]);
    useForegroundEffect(() => isPaused || refetch());

    const candidates = useMemo(() => data?.pages.flatMap((page) => page.candidates) ?? [], [data]);
    const visibleError = isFetching ? undefined : error;
    return {
        candidates,
        isComplete: data !== undefined && !hasNextPage && !visibleError,
        error: visibleError,
        retry: hasNextPage ? fetchNextPage : refetch,
    };
}
