import { useEffect, useRef, useState } from 'react';

import type { Workout } from '../../domain/health/workout';
import { useWorkoutDistanceLoader } from '../../store/health.store';

/**
 * Returns distances by workout id: no entry while one is loading, and null when it is unknown.
 * Each costs one query of Health Connect's quota, so it is read once, and only when it is visible.
 */
export function useVisibleDistances(visibleWorkouts: Workout[]): Record<string, number | null> {
    const loadDistanceM = useWorkoutDistanceLoader();
    const requestedIdsRef = useRef(new Set<string>());
    const [distancesByWorkoutId, setDistances] = useState<Record<string, number | null>>({});

    useEffect(() => {
        const requestedIds = requestedIdsRef.current;
        visibleWorkouts
            .filter(({ id, distanceM }) => distanceM === null && !requestedIds.has(id))
            .forEach(async (workout) => {
                requestedIds.add(workout.id);
                const distanceM = await loadDistanceM(workout).catch(() => {
                    // The row shows "–", and the next scroll tries again.
                    requestedIds.delete(workout.id);
                    return null;
                });
                setDistances((distances) => ({ ...distances, [workout.id]: distanceM }));
            });
    }, [visibleWorkouts, loadDistanceM]);
    return distancesByWorkoutId;
}
