import { useMemo } from 'react';

import { markDuplicateRecordings, type WorkoutCandidate } from '../../domain/health/candidate';
import type { WorkoutActivity } from '../../domain/health/workout';
import { useListImportedWorkoutIdsQuery } from '../../store/health.store';
import { useWorkoutHistory, type WorkoutHistory } from './useWorkoutHistory';

interface NewWorkouts extends WorkoutHistory {
    /** The `candidates` that are not in the journal. */
    newWorkouts: Record<WorkoutActivity, WorkoutCandidate[]>;
}

export function useNewWorkouts({ isPaused }: { isPaused: boolean }): NewWorkouts {
    const history = useWorkoutHistory({ isPaused });
    const { data: importedIds, error, refetch } = useListImportedWorkoutIdsQuery();

    const newWorkouts = useMemo(() => {
        const importedIdSet = new Set(importedIds);
        const candidates = importedIds ? history.candidates : [];
        const listNewWorkouts = (activity: WorkoutActivity): WorkoutCandidate[] =>
            markDuplicateRecordings(
                candidates.filter((workout) => workout.activity === activity),
            ).filter(({ id }) => !importedIdSet.has(id));
        return { hiking: listNewWorkouts('hiking'), walking: listNewWorkouts('walking') };
    }, [history.candidates, importedIds]);

    return importedIds
        ? { ...history, newWorkouts }
        : { ...history, newWorkouts, isComplete: false, error, retry: refetch };
}
