import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getViewport, NO_INSETS } from '../../../domain/map/camera';
import { layOutMarkers, type Box } from '../../../domain/map/markerLayout';
import { projectLine } from '../../../domain/map/mercator';
import { buildShape, type Shape } from '../../../domain/map/svgPath';
import type { Camera, Size } from '../../../domain/map/types';
import type { MapLine, MapViewProps } from '../../../ports/mapView';
import { IconButton } from '../../Common/IconButton';
import { MapFrame } from '../MapFrame';
import { useFocusCamera } from '../useFocusCamera';
import { buildMoveGesture, buildPressGesture, buildPressHandlers } from './gestures';
import { MapCanvas } from './MapCanvas';
import { OfflineCursor, OfflineMarker } from './OfflineMarkers';
import { ScaleBar } from './ScaleBar';
import { CONTROL_MARGIN, OVERSCAN, useStyles } from './style';
import { SummitLabels } from './SummitLabels';
import { useCamera } from './useCamera';

/** The extra bottom inset that keeps fitted bounds clear of the zoom buttons. */
const ZOOM_BUTTONS_INSET = 36;

/** Returns the corners that the scale bar and the zoom buttons cover, above the line `bottom`. */
function getControlBoxes({ width }: Size, bottom: number, isInteractive: boolean): Box[] {
    const scaleBarBox = { left: 0, right: 120, top: bottom - 36, bottom };
    const zoomButtonsBox = { left: width - 116, right: width, top: bottom - 60, bottom };
    return isInteractive ? [scaleBarBox, zoomButtonsBox] : [scaleBarBox];
}

function buildRouteShapes(lines: MapLine[], isDimmed: boolean): Shape[] {
    return lines
        .filter((line) => Boolean(line.isDimmed) === isDimmed)
        .flatMap((line) => line.segments.map((segment) => buildShape(projectLine(segment))));
}

function SizedOfflineMap({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
    const { lines, markers, cursor, isInteractive, insets = NO_INSETS } = props;
    const styles = useStyles();
    const fitInsets = {
        top: insets.top,
        bottom: insets.bottom + (isInteractive ? ZOOM_BUTTONS_INSET : 0),
    };
    const focusCamera = useFocusCamera(props, size, fitInsets);
    const control = useCamera(focusCamera, size, isInteractive);
    const { liveCamera, drawnCamera, settledCamera } = control;
    const space = { liveCamera, size };
    const handlers = buildPressHandlers(control, size, props);
    const center = { x: size.width / 2, y: (size.height + fitInsets.top - fitInsets.bottom) / 2 };
    const controlsBottom = insets.bottom + CONTROL_MARGIN;

    const routeShapes = useMemo(() => buildRouteShapes(lines, false), [lines]);
    const dimmedRouteShapes = useMemo(() => buildRouteShapes(lines, true), [lines]);
    const markerLayout = useMemo(() => {
        const controlBoxes = getControlBoxes(size, size.height - insets.bottom, isInteractive);
        return layOutMarkers(markers, settledCamera, size, insets, controlBoxes);
    }, [markers, settledCamera, size, insets, isInteractive]);

    const reportViewport = useEffectEvent((camera: Camera, viewSize: Size) =>
        props.onViewportChange?.(getViewport(camera, viewSize)),
    );
    useEffect(() => {
        reportViewport(settledCamera, size);
    }, [settledCamera, size]);

    const layers = (
        <View collapsable={false} style={styles.fill}>
            <GestureDetector
                gesture={buildPressGesture(handlers, isInteractive)}
                touchAction={isInteractive ? 'none' : 'pan-y'}
            >
                <View
                    accessible
                    role="img"
                    accessibilityLabel={props.accessibilityLabel}
                    accessibilityActions={
                        props.onLongPress && [{ name: 'longpress', label: 'Mark the centre' }]
                    }
                    onAccessibilityAction={() => handlers.longPressAt(center)}
                    style={styles.fill}
                >
                    {/* A new key mounts the new drawing and its transform in the same frame. */}
                    <MapCanvas
                        key={`${drawnCamera.x} ${drawnCamera.y} ${drawnCamera.zoom}`}
                        camera={drawnCamera}
                        liveCamera={liveCamera}
                        viewSize={size}
                        overscan={isInteractive ? OVERSCAN : 0}
                        routeShapes={routeShapes}
                        dimmedRouteShapes={dimmedRouteShapes}
                    />
                </View>
            </GestureDetector>
            <SummitLabels
                {...space}
                camera={settledCamera}
                insets={insets}
                markerLayout={markerLayout}
                routeShapes={routeShapes}
            />
            {markerLayout.markers.map((marker) => (
                <OfflineMarker
                    key={marker.id}
                    {...space}
                    marker={marker}
                    onPress={props.onMarkerPress}
                />
            ))}
            {cursor && <OfflineCursor {...space} cursor={cursor} />}
            <ScaleBar camera={drawnCamera} bottom={controlsBottom} />
        </View>
    );
    if (!isInteractive) {
        return layers;
    }
    return (
        <>
            <GestureDetector gesture={buildMoveGesture(control, size)}>{layers}</GestureDetector>
            <View style={[styles.zoomButtons, { bottom: controlsBottom }]}>
                <IconButton
                    icon="plus"
                    accessibilityLabel="Zoom in"
                    onPress={() => handlers.zoomAt(center, 1)}
                />
                <IconButton
                    icon="minus"
                    accessibilityLabel="Zoom out"
                    onPress={() => handlers.zoomAt(center, -1)}
                />
            </View>
        </>
    );
}

/** A map that needs no network: the world's outline, a grid, routes, markers and summit names. */
export function OfflineMap(props: MapViewProps): ReactElement {
    return <MapFrame renderMap={(size) => <SizedOfflineMap {...props} size={size} />} />;
}
