import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getScreenPoint } from '../../../domain/map/camera';
import { buildGridPath, buildShapesPath, type Shape } from '../../../domain/map/svgPath';
import type { Camera, Size } from '../../../domain/map/types';
import { getSeaOpacity, getWorldOutline } from '../../../domain/map/worldOutline';
import { useColors } from '../../../providers/ThemeProvider';
import { DIMMED_ROUTE_OPACITY, ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '../style';
import { useStyles } from './style';

/** The width of the land that is painted under a route, to cover the coastline's error. */
const SHORE_WIDTH = 16;

interface MapCanvasProps {
    routeShapes: Shape[];
    dimmedRouteShapes: Shape[];
    camera: Camera;
    liveCamera: SharedValue<Camera>;
    viewSize: Size;
    overscan: number;
}

function WorldLayer({ camera, size }: { camera: Camera; size: Size }): ReactElement {
    const colors = useColors();
    const { land, borders } = getWorldOutline();
    const opacity = getSeaOpacity(camera.zoom);
    return (
        <>
            <Rect {...size} fill={colors.mapSea} fillOpacity={opacity} />
            <Path
                d={buildShapesPath(land, camera, size)}
                fill={colors.mapLand}
                fillRule="evenodd"
                stroke={colors.mapLand}
            />
            <Path
                d={buildShapesPath(borders, camera, size)}
                stroke={colors.mapBorder}
                strokeOpacity={opacity}
            />
        </>
    );
}

/** Draws the ground and the routes for `camera`, and follows `liveCamera` by a transform. */
export const MapCanvas = memo(function MapCanvas(props: MapCanvasProps): ReactElement {
    const { routeShapes, dimmedRouteShapes, camera, liveCamera, viewSize, overscan } = props;
    const styles = useStyles();
    const colors = useColors();
    const size = { width: viewSize.width + 2 * overscan, height: viewSize.height + 2 * overscan };
    const routePath = buildShapesPath(routeShapes, camera, size);
    const dimmedRoutePath = buildShapesPath(dimmedRouteShapes, camera, size);
    const hasSea = getSeaOpacity(camera.zoom) > 0;

    const followStyle = useAnimatedStyle(() => {
        const offset = getScreenPoint(camera, liveCamera.get(), { width: 0, height: 0 });
        const scale = 2 ** (liveCamera.get().zoom - camera.zoom);
        return { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }] };
    });

    return (
        <Animated.View style={[styles.canvas, { top: -overscan, left: -overscan }, followStyle]}>
            <Svg {...size}>
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                    {hasSea && <WorldLayer camera={camera} size={size} />}
                    {hasSea && (
                        <Path
                            d={routePath + dimmedRoutePath}
                            stroke={colors.mapLand}
                            strokeWidth={SHORE_WIDTH}
                        />
                    )}
                    <Path d={buildGridPath(camera, size)} stroke={colors.mapGrid} />
                    <Path
                        d={dimmedRoutePath}
                        stroke={colors.tint}
                        strokeWidth={ROUTE_WIDTH}
                        strokeOpacity={DIMMED_ROUTE_OPACITY}
                    />
                    <Path d={routePath} stroke={colors.slate} strokeWidth={ROUTE_CASING_WIDTH} />
                    <Path
                        testID="map-routes"
                        d={routePath}
                        stroke={colors.mint}
                        strokeWidth={ROUTE_WIDTH}
                    />
                </G>
            </Svg>
        </Animated.View>
    );
});
