import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
    Easing,
    useAnimatedReaction,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getScreenPoint } from '../../../domain/map/camera';
import type { Camera, Size } from '../../../domain/map/types';
import { OVERSCAN } from './style';

const MOVE_DURATION_MS = 320;
const MOVE_EASING = Easing.out(Easing.cubic);
const REDRAW_DISTANCE = OVERSCAN * 0.7;
const REDRAW_ZOOM_CHANGE = 0.35;
const MAX_ANIMATED_ZOOM_CHANGE = 2;

export interface CameraControl {
    /** Follows the fingers on the UI thread, without a render. */
    liveCamera: SharedValue<Camera>;
    /** The camera that the canvas is drawn for. It catches up when `liveCamera` moves far. */
    drawnCamera: Camera;
    /** The camera at the end of the last movement. */
    settledCamera: Camera;
    /** A worklet. */
    animateCamera: (target: Camera) => void;
    settleCamera: (camera: Camera) => void;
}

function isNear(camera: Camera, other: Camera, distance: number, zoomChange: number): boolean {
    'worklet';
    const offset = getScreenPoint(other, camera, { width: 0, height: 0 });
    return (
        Math.max(Math.abs(offset.x), Math.abs(offset.y)) <= distance &&
        Math.abs(camera.zoom - other.zoom) <= zoomChange
    );
}

export function useCamera(focusCamera: Camera, size: Size, isInteractive: boolean): CameraControl {
    const liveCamera = useSharedValue(focusCamera);
    const lastRedrawCamera = useSharedValue(focusCamera);
    const [drawnCamera, setDrawnCamera] = useState(focusCamera);
    const [settledCamera, setSettledCamera] = useState(focusCamera);

    const settleCamera = useCallback(
        (camera: Camera) => {
            const keepIfEqual = (current: Camera): Camera =>
                isEqual(current, camera) ? current : camera;
            lastRedrawCamera.set(camera);
            setDrawnCamera(keepIfEqual);
            setSettledCamera(keepIfEqual);
        },
        [lastRedrawCamera],
    );

    const animateCamera = useCallback(
        (target: Camera, durationMs?: number) => {
            'worklet';
            const timing = { duration: durationMs ?? MOVE_DURATION_MS, easing: MOVE_EASING };
            liveCamera.set(
                withTiming(target, timing, (isFinished) => {
                    if (isFinished) {
                        scheduleOnRN(settleCamera, target);
                    }
                }),
            );
        },
        [liveCamera, settleCamera],
    );

    useAnimatedReaction(
        () => liveCamera.get(),
        (camera) => {
            if (!isNear(camera, lastRedrawCamera.get(), REDRAW_DISTANCE, REDRAW_ZOOM_CHANGE)) {
                lastRedrawCamera.set(camera);
                scheduleOnRN(setDrawnCamera, camera);
            }
        },
    );

    const moveCamera = useEffectEvent((target: Camera) => {
        const camera = liveCamera.get();
        if (isEqual(camera, target)) {
            return;
        }
        if (isInteractive && isNear(camera, target, size.height, MAX_ANIMATED_ZOOM_CHANGE)) {
            // The target is moved to the same copy of the world, to take the short way.
            animateCamera({ ...target, x: target.x + Math.round(camera.x - target.x) });
        } else {
            animateCamera(target, 0);
        }
    });
    useEffect(() => moveCamera(focusCamera), [focusCamera]);

    return { liveCamera, drawnCamera, settledCamera, animateCamera, settleCamera };
}
