import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
    getCoordinateAt,
    getTapToleranceM,
    panCamera,
    zoomCamera,
} from '../../../domain/map/camera';
import type { Point, Size } from '../../../domain/map/types';
import type { MapViewProps } from '../../../ports/mapView';
import type { CameraControl } from './useCamera';

/** After a flick the map travels as far as the finger would have in this time. */
const FLING_DURATION_SEC = 0.11;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

export function buildMoveGesture(
    { liveCamera, animateCamera, settleCamera }: CameraControl,
    size: Size,
): ComposedGesture {
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onStart(() => cancelAnimation(liveCamera))
        .onChange(({ changeX, changeY }) => {
            liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, size));
        })
        .onEnd(({ velocityX, velocityY }) => {
            const offset = { x: velocityX * FLING_DURATION_SEC, y: velocityY * FLING_DURATION_SEC };
            animateCamera(panCamera(liveCamera.get(), offset, size));
        });
    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            const focus = { x: focalX, y: focalY };
            liveCamera.set(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focus, size));
        })
        .onEnd(() => scheduleOnRN(settleCamera, liveCamera.get()));
    return Gesture.Simultaneous(pan, pinch);
}

export interface PressHandlers {
    pressAt: (point: Point) => void;
    longPressAt: (point: Point) => void;
    zoomAt: (point: Point, zoomChange: number) => void;
}

export function buildPressHandlers(
    { liveCamera, animateCamera }: CameraControl,
    size: Size,
    { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): PressHandlers {
    return {
        pressAt(point) {
            const camera = liveCamera.get();
            const coordinate = getCoordinateAt(point, camera, size);
            onPress?.(coordinate, getTapToleranceM(coordinate, camera.zoom));
        },
        longPressAt: (point) => onLongPress?.(getCoordinateAt(point, liveCamera.get(), size)),
        zoomAt: (point, zoomChange) =>
            animateCamera(zoomCamera(liveCamera.get(), zoomChange, point, size)),
    };
}

export function buildPressGesture(
    handlers: PressHandlers,
    isInteractive: boolean,
): ComposedGesture {
    const tap = Gesture.Tap()
        .withTestId('map-tap')
        .runOnJS(true)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart((point) => handlers.pressAt(point));
    if (!isInteractive) {
        return Gesture.Exclusive(tap);
    }
    const doubleTap = Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
        .maxDistance(3 * MAX_TAP_DISTANCE)
        .onStart((point) => handlers.zoomAt(point, 1));
    const longPress = Gesture.LongPress()
        .withTestId('map-long-press')
        .runOnJS(true)
        .onStart((point) => handlers.longPressAt(point));
    return Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap));
}
