import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStyles } from './style';

/** The direction of a drag is decided after this many points. */
const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

interface DismissibleViewProps extends PropsWithChildren {
    isEnabled: boolean;
    onDismiss: () => void;
}

/** Its children follow a downward drag, and a long or fast one calls `onDismiss`. */
export function DismissibleView({
    isEnabled,
    onDismiss,
    children,
}: DismissibleViewProps): ReactElement {
    const styles = useStyles();
    const offsetY = useSharedValue(0);

    const pan = Gesture.Pan()
        .enabled(isEnabled)
        .maxPointers(1)
        .activeOffsetY(ACTIVATION_DISTANCE)
        .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
            if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
                scheduleOnRN(onDismiss);
            } else {
                offsetY.set(withTiming(0));
            }
        });

    const dragStyle = useAnimatedStyle(() => ({
        transform: [
            { translateY: offsetY.get() },
            { scale: interpolate(offsetY.get(), [0, 4 * DISMISS_DISTANCE], [1, 0.7], 'clamp') },
        ],
    }));

    return (
        <GestureDetector gesture={pan} touchAction="pan-x">
            <View collapsable={false} style={styles.fill}>
                <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
