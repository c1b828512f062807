import type { Bounds, Coordinate } from '../geo';
import {
    getMetersPerPoint,
    getWorldSize,
    projectCoordinate,
    TILE_SIZE,
    unprojectPoint,
} from './mercator';
import type { Camera, MapInsets, MapViewport, Point, Size } from './types';

const MAX_ZOOM = 18;
/** Bounds without an extent, such as a single point, are shown at this zoom. */
const MAX_FIT_ZOOM = 16;
const FIT_PADDING = 30;
const MIN_FIT_SIZE = 60;
const FINGERTIP_RADIUS = 22;

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

// The worklets also run on the UI thread. They are not hoisted, so each follows those it calls.

function limitZoom(zoom: number, size: Size): number {
    'worklet';
    const minZoom = Math.log2(Math.max(size.width, size.height) / TILE_SIZE);
    return Math.min(MAX_ZOOM, Math.max(minZoom, zoom));
}

/** Moves the map's content by `offset` points, and stops at the poles. */
export function panCamera(camera: Camera, offset: Point, size: Size): Camera {
    'worklet';
    const worldSize = getWorldSize(camera.zoom);
    const minY = size.height / 2 / worldSize;
    return {
        x: camera.x - offset.x / worldSize,
        y: Math.min(1 - minY, Math.max(minY, camera.y - offset.y / worldSize)),
        zoom: camera.zoom,
    };
}

/** Changes the zoom and keeps the ground under the screen point `focus` in place. */
export function zoomCamera(camera: Camera, zoomChange: number, focus: Point, size: Size): Camera {
    'worklet';
    const zoom = limitZoom(camera.zoom + zoomChange, size);
    const shift = 1 - 2 ** (zoom - camera.zoom);
    const offset = {
        x: (focus.x - size.width / 2) * shift,
        y: (focus.y - size.height / 2) * shift,
    };
    return panCamera({ x: camera.x, y: camera.y, zoom }, offset, size);
}

/** Returns the screen point of the copy of `worldPoint` that is nearest to the camera. */
export function getScreenPoint(worldPoint: Point, camera: Camera, size: Size): Point {
    'worklet';
    const worldSize = getWorldSize(camera.zoom);
    const offsetX = worldPoint.x - camera.x;
    return {
        x: (offsetX - Math.round(offsetX)) * worldSize + size.width / 2,
        y: (worldPoint.y - camera.y) * worldSize + size.height / 2,
    };
}

export function getCoordinateAt(screenPoint: Point, camera: Camera, size: Size): Coordinate {
    const worldSize = getWorldSize(camera.zoom);
    return unprojectPoint({
        x: camera.x + (screenPoint.x - size.width / 2) / worldSize,
        y: camera.y + (screenPoint.y - size.height / 2) / worldSize,
    });
}

/** Returns the camera that centres `bounds` in the part of the view that `insets` leave free. */
export function fitCamera(bounds: Bounds, size: Size, insets = NO_INSETS, zoom?: number): Camera {
    const northWest = projectCoordinate({ lat: bounds.maxLat, lon: bounds.minLon });
    const southEast = projectCoordinate({ lat: bounds.minLat, lon: bounds.maxLon });
    const freeHeight = size.height - insets.top - insets.bottom;
    const worldSize = Math.min(
        Math.max(MIN_FIT_SIZE, size.width - 2 * FIT_PADDING) / (southEast.x - northWest.x),
        Math.max(MIN_FIT_SIZE, freeHeight - 2 * FIT_PADDING) / (southEast.y - northWest.y),
    );
    const camera = {
        x: (northWest.x + southEast.x) / 2,
        y: (northWest.y + southEast.y) / 2,
        zoom: limitZoom(zoom ?? Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE)), size),
    };
    return panCamera(camera, { x: 0, y: (insets.top - insets.bottom) / 2 }, size);
}

export function getViewport(camera: Camera, size: Size): MapViewport {
    const northWest = getCoordinateAt({ x: 0, y: 0 }, camera, size);
    const southWest = getCoordinateAt({ x: 0, y: size.height }, camera, size);
    return {
        center: unprojectPoint(camera),
        zoom: camera.zoom,
        bounds: {
            minLat: southWest.lat,
            maxLat: northWest.lat,
            minLon: northWest.lon,
            maxLon: northWest.lon + (360 * size.width) / getWorldSize(camera.zoom),
        },
    };
}

export function getTapToleranceM(coordinate: Coordinate, zoom: number): number {
    return FINGERTIP_RADIUS * getMetersPerPoint(coordinate.lat, zoom);
}
