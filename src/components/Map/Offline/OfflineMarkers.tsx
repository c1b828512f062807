import isEqual from 'lodash/isEqual';
import { useRef, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../../domain/geo';
import { isPressableMarker } from '../../../domain/map/markerLayout';
import type { Camera } from '../../../domain/map/types';
import type { ExternalValue, MapMarker } from '../../../ports/mapView';
import { Touchable } from '../../Common/Touchable';
import { CursorSymbol, MarkerSymbol } from '../Markers/MarkerSymbol';
import { Anchor, type AnchorSpace } from './Anchor';
import { useStyles } from './style';

interface OfflineMarkerProps extends AnchorSpace {
    marker: MapMarker;
    onPress?: (markerId: string) => void;
}

export function OfflineMarker({ marker, onPress, ...space }: OfflineMarkerProps): ReactElement {
    const styles = useStyles();
    const { id, coordinate, appearance, accessibilityLabel } = marker;
    const isPressable = onPress && isPressableMarker(marker);
    const symbol = <MarkerSymbol appearance={appearance} />;
    const pressInCameraRef = useRef<Camera | null>(null);

    // A marker moves with the map, so a drag that starts on it also ends on it.
    function handlePress(): void {
        const pressInCamera = pressInCameraRef.current;
        pressInCameraRef.current = null;
        if (!pressInCamera || isEqual(pressInCamera, space.liveCamera.get())) {
            onPress?.(id);
        }
    }

    return (
        <Anchor {...space} coordinate={coordinate} isPressable={isPressable}>
            {isPressable ? (
                <Touchable
                    accessibilityLabel={accessibilityLabel}
                    onPressIn={() => (pressInCameraRef.current = space.liveCamera.get())}
                    onPress={handlePress}
                    style={styles.target}
                >
                    {symbol}
                </Touchable>
            ) : (
                <View accessible role="img" accessibilityLabel={accessibilityLabel}>
                    {symbol}
                </View>
            )}
        </Anchor>
    );
}

interface OfflineCursorProps extends AnchorSpace {
    cursor: ExternalValue<Coordinate | null>;
}

export function OfflineCursor({ cursor, ...space }: OfflineCursorProps): ReactElement | null {
    const coordinate = useSyncExternalStore(cursor.subscribe, cursor.getSnapshot);
    return (
        coordinate && (
            <Anchor {...space} coordinate={coordinate}>
                <CursorSymbol />
            </Anchor>
        )
    );
}
