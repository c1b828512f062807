import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Coordinate } from '../../src/domain/geo';
import type { Point } from '../../src/domain/map/types';
import type { ExternalValue } from '../../src/ports/mapView';

export const MAP_SIZE = { width: 390, height: 760 };

/** The test renderer has no layout, and a map draws nothing until it has a size. */
export function layOutMaps(): void {
    for (const frame of screen.getAllByTestId('map-frame')) {
        fireEvent(frame, 'layout', { nativeEvent: { layout: MAP_SIZE } });
    }
}

/** Acts on the offline map that rendered last. */
async function fireMapGesture(testId: string, point: Point): Promise<void> {
    // The library attaches the callbacks of the latest render in a later task.
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...point, state }));
    await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapMap(point: Point): Promise<void> {
    return fireMapGesture('map-tap', point);
}

export function longPressMap(point: Point): Promise<void> {
    return fireMapGesture('map-long-press', point);
}

export function createCursor(): ExternalValue<Coordinate | null> & {
    setValue(value: Coordinate): void;
} {
    let value: Coordinate | null = null;
    const listeners = new Set<() => void>();
    return {
        getSnapshot: () => value,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        setValue(newValue) {
            value = newValue;
            listeners.forEach((listener) => listener());
        },
    };
}
