import { useRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, Polyline, type MapMarker as MarkerHandle } from 'react-native-maps';

import { CursorSymbol, MarkerSymbol } from '../../components/Map/Markers/MarkerSymbol';
import { DIMMED_ROUTE_OPACITY, ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '../../components/Map/style';
import type { Coordinate } from '../../domain/geo';
import { splitAtAntimeridian } from '../../domain/map/antimeridian';
import type { ExternalValue, MapLine, MapMarker } from '../../ports/mapView';
import { applyOpacity, type Colors } from '../../theme/colors';
import { TOUCH_SIZE } from '../../theme/metrics';
import { convertToLatLng } from './region';

/** Android's anchor. Apple's map centres a marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const styles = StyleSheet.create({
    // A static view passes its zIndex to the map without React Native reordering the children.
    line: { position: 'static' },
    // Android clips a marker to its first child, so the padding holds the photo's count.
    marker: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        padding: 4,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

export function buildPolylines(lines: MapLine[], colors: Colors): ReactElement[] {
    const dimmedColor = applyOpacity(colors.tint, DIMMED_ROUTE_OPACITY);
    const dimmedStrokes = [{ zIndex: 0, strokeColor: dimmedColor, strokeWidth: ROUTE_WIDTH }];
    const strokes = [
        { zIndex: 1, strokeColor: colors.slate, strokeWidth: ROUTE_CASING_WIDTH },
        { zIndex: 2, strokeColor: colors.mint, strokeWidth: ROUTE_WIDTH },
    ];
    return lines.flatMap(({ id, segments, isDimmed }) =>
        segments
            .flatMap(splitAtAntimeridian)
            .filter((part) => part.length > 1)
            .flatMap((part, partIndex) => {
                const coordinates = part.map(convertToLatLng);
                // Apple's map ignores zIndex and draws in the order of insertion.
                return (isDimmed ? dimmedStrokes : strokes).map((stroke) => (
                    <Polyline
                        key={`line ${id} ${partIndex} ${stroke.zIndex}`}
                        coordinates={coordinates}
                        style={styles.line}
                        {...stroke}
                    />
                ));
            }),
    );
}

interface NativeMarkerProps {
    marker: MapMarker;
    onPress: (marker: MapMarker) => void;
}

export function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactElement {
    const markerRef = useRef<MarkerHandle>(null);
    return (
        <Marker
            ref={markerRef}
            coordinate={convertToLatLng(marker.coordinate)}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => onPress(marker)}
        >
            <View
                accessible
                accessibilityLabel={marker.accessibilityLabel}
                collapsable={false}
                style={styles.marker}
            >
                {/* Android draws a bitmap of the view, and stops updating it before a photo loads. */}
                <MarkerSymbol
                    appearance={marker.appearance}
                    onImageDisplay={() => markerRef.current?.redraw()}
                />
            </View>
        </Marker>
    );
}

interface NativeCursorProps {
    cursor: ExternalValue<Coordinate | null>;
}

/** Must be the map's last child, because it mounts and unmounts on its own. */
export function NativeCursor({ cursor }: NativeCursorProps): ReactElement | null {
    const coordinate = useSyncExternalStore(cursor.subscribe, cursor.getSnapshot);
    return (
        coordinate && (
            <Marker coordinate={convertToLatLng(coordinate)} anchor={CENTER_ANCHOR}>
                <View collapsable={false}>
                    <CursorSymbol />
                </View>
            </Marker>
        )
    );
}
