import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '../../../domain/mediaThumbnail';
import { useStyles } from './style';
import { clampZoom, fitImage, NO_ZOOM, scaleZoom, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 12;
/** A released pan continues for as far as its velocity would carry it in this time. */
const MOMENTUM_SEC = 0.12;

interface ZoomableViewProps extends PropsWithChildren {
    imageSize: ImageSize;
    pageSize: ImageSize;
    /** Setting it to false resets the zoom. */
    isZoomed: boolean;
    onZoomChange: (isZoomed: boolean) => void;
    onTap: () => void;
}

/** Pinch and double tap zoom its children, and a drag moves them while they are zoomed. */
export function ZoomableView({
    imageSize,
    pageSize,
    isZoomed,
    onZoomChange,
    onTap,
    children,
}: ZoomableViewProps): ReactElement {
    const styles = useStyles();
    const fittedSize = fitImage(imageSize, pageSize);
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);

    useEffect(() => {
        if (!isZoomed) {
            scale.set(withTiming(1));
            x.set(withTiming(0));
            y.set(withTiming(0));
        }
    }, [isZoomed, scale, x, y]);

    function getZoom(): Zoom {
        'worklet';
        return { scale: scale.get(), x: x.get(), y: y.get() };
    }

    function setZoom(zoom: Zoom, isAnimated: boolean): void {
        'worklet';
        const target = clampZoom(zoom, fittedSize, pageSize);
        scale.set(isAnimated ? withTiming(target.scale) : target.scale);
        x.set(isAnimated ? withTiming(target.x) : target.x);
        y.set(isAnimated ? withTiming(target.y) : target.y);
    }

    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => {
            setZoom(scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, pageSize), false);
        })
        .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
    const pan = Gesture.Pan()
        .enabled(isZoomed)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, false);
        })
        .onEnd(({ velocityX, velocityY }) => {
            const zoom = getZoom();
            setZoom(
                {
                    ...zoom,
                    x: zoom.x + velocityX * MOMENTUM_SEC,
                    y: zoom.y + velocityY * MOMENTUM_SEC,
                },
                true,
            );
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDelay(DOUBLE_TAP_DELAY_MS)
        .onStart((point) => {
            if (!isZoomed) {
                setZoom(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, point, pageSize), true);
            }
            scheduleOnRN(onZoomChange, !isZoomed);
        });
    const tap = Gesture.Tap()
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(() => scheduleOnRN(onTap));

    const zoomStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    }));

    return (
        <GestureDetector
            gesture={Gesture.Race(
                Gesture.Simultaneous(pinch, pan),
                Gesture.Exclusive(doubleTap, tap),
            )}
            touchAction={isZoomed ? 'none' : 'pan-x'}
        >
            <View collapsable={false} style={styles.fill}>
                <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
