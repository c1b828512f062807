import { useMemo, useSyncExternalStore } from 'react';

import type { Coordinate } from '../../domain/geo';
import { getSampleAt, type RouteSample } from '../../domain/insights/sample';
import type { Track } from '../../domain/insights/track';
import type { ExternalValue } from '../../ports/mapView';

/**
 * The position that the chart and the map share. It is kept outside React state, so that a drag
 * renders only the components that subscribe to it. It is null until the first touch.
 */
export interface RouteCursor extends ExternalValue<RouteSample | null> {
    coordinate: ExternalValue<Coordinate | null>;
    moveTo(distanceM: number): RouteSample;
}

function createRouteCursor(track: Track): RouteCursor {
    const listeners = new Set<() => void>();
    let sample: RouteSample | null = null;

    function subscribe(listener: () => void): () => void {
        listeners.add(listener);
        return () => listeners.delete(listener);
    }

    return {
        subscribe,
        getSnapshot: () => sample,
        coordinate: { subscribe, getSnapshot: () => sample?.coordinate ?? null },
        moveTo(distanceM) {
            sample = getSampleAt(track, distanceM);
            listeners.forEach((listener) => listener());
            return sample;
        },
    };
}

export function useRouteCursor(track: Track): RouteCursor {
    return useMemo(() => createRouteCursor(track), [track]);
}

export function useCursorSample(cursor: RouteCursor): RouteSample | null {
    return useSyncExternalStore(cursor.subscribe, cursor.getSnapshot);
}
