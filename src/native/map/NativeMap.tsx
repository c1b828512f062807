import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MapFrame } from '../../components/Map/MapFrame';
import { useFocusCamera } from '../../components/Map/useFocusCamera';
import type { Coordinate } from '../../domain/geo';
import { getTapToleranceM, getViewport } from '../../domain/map/camera';
import { isPressableMarker, layOutMarkers } from '../../domain/map/markerLayout';
import type { Camera, Size } from '../../domain/map/types';
import type { MapMarker, MapViewProps } from '../../ports/mapView';
import { useColors } from '../../providers/ThemeProvider';
import { buildPolylines, NativeCursor, NativeMarker } from './features';
import { buildGoogleMapStyle } from './googleMapStyle';
import { convertToCamera, convertToCoordinate, convertToRegion } from './region';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

const MOVE_DURATION_MS = 350;
/** A marker's tap also reaches the map: at once by bubbling, and on iOS after the double-tap delay. */
const MARKER_PRESS_ECHO_MS = 600;
const ATTRIBUTION_MARGIN = 8;

interface MapSurfaceProps extends MapViewProps {
    size: Size;
    camera: Camera;
    focusCamera: Camera;
    onCameraChange: (camera: Camera) => void;
}

function MapSurface(props: MapSurfaceProps): ReactElement {
    const { size, camera, focusCamera, lines, markers, cursor, insets, isInteractive } = props;
    const colors = useColors();
    const isMotionReduced = useReducedMotion();
    const mapRef = useRef<MapView>(null);
    const lastMarkerPressMsRef = useRef(0);
    const shownFocusRef = useRef(focusCamera);
    const [initialRegion] = useState(() => convertToRegion(camera, size));
    const [isReady, setIsReady] = useState(false);

    // Android ignores a camera command until the map is ready.
    useEffect(() => {
        if (isReady && shownFocusRef.current !== focusCamera) {
            shownFocusRef.current = focusCamera;
            const durationMs = isInteractive && !isMotionReduced ? MOVE_DURATION_MS : 0;
            mapRef.current?.animateToRegion(convertToRegion(focusCamera, size), durationMs);
        }
    }, [isReady, focusCamera, size, isInteractive, isMotionReduced]);

    function reportPress(coordinate: Coordinate): void {
        props.onPress?.(coordinate, getTapToleranceM(coordinate, camera.zoom));
    }

    function handleMarkerPress(marker: MapMarker): void {
        lastMarkerPressMsRef.current = Date.now();
        if (props.onMarkerPress && isPressableMarker(marker)) {
            props.onMarkerPress(marker.id);
        } else {
            reportPress(marker.coordinate);
        }
    }

    const polylines = useMemo(() => buildPolylines(lines, colors), [lines, colors]);
    const layout = useMemo(
        () => layOutMarkers(markers, camera, size, insets),
        [markers, camera, size, insets],
    );
    const features = useAppendOnlyOrder([
        ...polylines,
        // Neither platform resizes a mounted marker reliably, so a new appearance is a new marker.
        ...layout.markers.map((marker) => (
            <NativeMarker
                key={JSON.stringify([marker.id, marker.appearance, colors.isDark])}
                marker={marker}
                onPress={handleMarkerPress}
            />
        )),
    ]);

    // Apple's attribution must stay visible. A side of 0 keeps its default position.
    const attributionInsets = insets && {
        top: 0,
        right: 0,
        bottom: insets.bottom + ATTRIBUTION_MARGIN,
        left: 0,
    };

    return (
        <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            accessibilityLabel={props.accessibilityLabel}
            initialRegion={initialRegion}
            // Google applies a custom style only to the standard type.
            mapType={props.mapType === 'satellite' ? 'hybrid' : 'standard'}
            customMapStyle={props.mapType === 'satellite' ? [] : buildGoogleMapStyle(colors)}
            userInterfaceStyle={colors.isDark ? 'dark' : 'light'}
            appleLogoInsets={attributionInsets}
            legalLabelInsets={attributionInsets}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            poiClickEnabled={false}
            showsMyLocationButton={false}
            onMapReady={() => setIsReady(true)}
            onRegionChangeComplete={(region) => props.onCameraChange(convertToCamera(region, size))}
            onLongPress={({ nativeEvent }) =>
                props.onLongPress?.(convertToCoordinate(nativeEvent.coordinate))
            }
            onPress={({ nativeEvent }) => {
                if (Date.now() - lastMarkerPressMsRef.current > MARKER_PRESS_ECHO_MS) {
                    reportPress(convertToCoordinate(nativeEvent.coordinate));
                }
            }}
        >
            {features}
            {/* The key mounts the cursor again after each new feature, which keeps it last. */}
            {cursor && <NativeCursor key={`cursor ${features.at(-1)?.key}`} cursor={cursor} />}
        </MapView>
    );
}

function SizedNativeMap({ size, ...props }: MapViewProps & { size: Size }): ReactElement | null {
    const isFocused = useIsFocused();
    const focusCamera = useFocusCamera(props, size);
    const [movement, setMovement] = useState({ focusCamera, camera: focusCamera });
    const camera = movement.focusCamera === focusCamera ? movement.camera : focusCamera;

    const reportViewport = useEffectEvent((viewCamera: Camera, viewSize: Size) =>
        props.onViewportChange?.(getViewport(viewCamera, viewSize)),
    );
    useEffect(() => {
        reportViewport(camera, size);
    }, [camera, size]);

    // Android detaches a covered screen, and a detached map loses track of changes to its children.
    if (!isFocused && Platform.OS === 'android') {
        return null;
    }
    return (
        <MapSurface
            {...props}
            size={size}
            camera={camera}
            focusCamera={focusCamera}
            onCameraChange={(newCamera) => setMovement({ focusCamera, camera: newCamera })}
        />
    );
}

/** Apple's map on iOS and Google's on Android. */
export function NativeMap(props: MapViewProps): ReactElement {
    return <MapFrame renderMap={(size) => <SizedNativeMap {...props} size={size} />} />;
}
