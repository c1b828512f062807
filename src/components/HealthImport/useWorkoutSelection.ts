import { useMemo, useState } from 'react';

import type { WorkoutCandidate } from '../../domain/health/candidate';
import { findLimitViolation } from '../../domain/recordedHike';
import { useAdapters } from '../../providers/AdaptersContext';

interface WorkoutSelection {
    selectedIds: ReadonlySet<string>;
    canSelectAll: boolean;
    isAllSelected: boolean;
    toggleWorkout: (workoutId: string) => void;
    toggleAll: () => void;
}

/** "Select all" covers `shownWorkouts`, less the duplicates and those that exceed a limit. */
export function useWorkoutSelection(shownWorkouts: WorkoutCandidate[]): WorkoutSelection {
    const { haptics } = useAdapters();
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
    const selectableIds = useMemo(
        () =>
            shownWorkouts
                .filter(
                    (workout) =>
                        !workout.matchingHikeTitle &&
                        !workout.isDuplicateRecording &&
                        !findLimitViolation(workout),
                )
                .map(({ id }) => id),
        [shownWorkouts],
    );
    const isAllSelected = selectableIds.every((id) => selectedIds.has(id));

    function setSelected(workoutIds: string[], isSelected: boolean): void {
        haptics.playSelection();
        setSelectedIds((currentIds) => {
            const nextIds = new Set(currentIds);
            workoutIds.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
            return nextIds;
        });
    }

    return {
        selectedIds,
        canSelectAll: selectableIds.length > 0,
        isAllSelected,
        toggleWorkout: (workoutId) => setSelected([workoutId], !selectedIds.has(workoutId)),
        toggleAll: () =>
            isAllSelected
                ? setSelected(
                      shownWorkouts.map(({ id }) => id),
                      false,
                  )
                : setSelected(selectableIds, true),
    };
}
