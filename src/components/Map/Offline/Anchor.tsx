import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Coordinate } from '../../../domain/geo';
import { getScreenPoint } from '../../../domain/map/camera';
import { projectCoordinate } from '../../../domain/map/mercator';
import type { Camera, Size } from '../../../domain/map/types';
import { useStyles } from './style';

export interface AnchorSpace {
    liveCamera: SharedValue<Camera>;
    size: Size;
}

interface AnchorProps extends AnchorSpace, PropsWithChildren {
    coordinate: Coordinate;
    isPressable?: boolean;
}

/** Centres its child on `coordinate`, and keeps it there on the UI thread while the map moves. */
export function Anchor({
    coordinate,
    liveCamera,
    size,
    isPressable,
    children,
}: AnchorProps): ReactElement {
    const styles = useStyles();
    const { x, y } = projectCoordinate(coordinate);
    const positionStyle = useAnimatedStyle(() => {
        const point = getScreenPoint({ x, y }, liveCamera.get(), size);
        return { transform: [{ translateX: point.x }, { translateY: point.y }] };
    });
    return (
        <Animated.View
            style={[
                styles.anchor,
                styles.target,
                !isPressable && styles.passThrough,
                positionStyle,
            ]}
        >
            {children}
        </Animated.View>
    );
}
