import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount, formatInteger } from '../../domain/format';
import type { Workout } from '../../domain/health/workout';
import type { Progress } from '../../domain/progress';
import { useImportWorkoutsTask, type HealthImportResult } from '../../store/health.store';
import { useToast } from '../Common/Toast';
import { usePlaceReview } from '../Suggestions/usePlaceReview';

export interface WorkoutImport {
    isRunning: boolean;
    progress: Progress | null;
    /** The last import's summary, when any of its workouts failed. */
    errorMessage: string | null;
    failureMessagesByWorkoutId: Record<string, string> | undefined;
    startImport: (workouts: Workout[]) => Promise<void>;
    cancelImport: () => void;
}

function formatImportedCount({ hikeIds, refusedRouteCount }: HealthImportResult): string {
    const summary = `${formatCount(hikeIds.length, 'hike')} imported`;
    return refusedRouteCount > 0 ? `${summary} (${refusedRouteCount} without a route)` : summary;
}

function formatFailures(result: HealthImportResult): string | null {
    const failureCount = Object.keys(result.failureMessagesByWorkoutId).length;
    const attemptCount = formatCount(failureCount + result.hikeIds.length, 'workout');
    return failureCount > 0
        ? `${formatInteger(failureCount)} of ${attemptCount} couldn’t be imported.`
        : null;
}

/** Runs an import. It leaves the screen when every workout was stored, and stays otherwise. */
export function useWorkoutImport(): WorkoutImport {
    const navigation = useNavigation();
    const toast = useToast();
    const openPlaceReview = usePlaceReview();
    const { isRunning, progress, start, cancel } = useImportWorkoutsTask();
    const [lastResult, setLastResult] = useState<HealthImportResult | null>(null);

    async function startImport(workouts: Workout[]): Promise<void> {
        const outcome = await start(workouts);
        if (outcome.status === 'failed') {
            toast.showError(outcome);
        }
        if (outcome.status !== 'succeeded') {
            return;
        }
        const { result } = outcome;
        setLastResult(result);
        if (formatFailures(result) !== null) {
            return;
        }
        if (result.hikeIds.length > 0) {
            toast.showSuccess(formatImportedCount(result));
        }
        if (!result.isCancelled && navigation.isFocused()) {
            navigation.goBack();
            await openPlaceReview(result.hikeIds);
        }
    }

    return {
        isRunning,
        progress,
        errorMessage: lastResult && formatFailures(lastResult),
        failureMessagesByWorkoutId: lastResult?.failureMessagesByWorkoutId,
        startImport,
        cancelImport: cancel,
    };
}
