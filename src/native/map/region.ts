import type { LatLng, Region } from 'react-native-maps';

import { unwrapLongitude, type Coordinate } from '../../domain/geo';
import { getBoundsCenter } from '../../domain/map/bounds';
import { getViewport } from '../../domain/map/camera';
import { projectCoordinate, TILE_SIZE } from '../../domain/map/mercator';
import type { Camera, Size } from '../../domain/map/types';

/** At a full turn, Android's west and east edges are the same longitude. */
const MAX_LONGITUDE_DELTA = 359;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
    return { latitude: lat, longitude: lon };
}

export function convertToCoordinate({ latitude, longitude }: LatLng): Coordinate {
    return { lat: latitude, lon: unwrapLongitude(longitude, 0) };
}

export function convertToRegion(camera: Camera, size: Size): Region {
    const { bounds } = getViewport(camera, size);
    return {
        ...convertToLatLng(getBoundsCenter(bounds)),
        latitudeDelta: bounds.maxLat - bounds.minLat,
        longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, bounds.maxLon - bounds.minLon),
    };
}

export function convertToCamera(region: Region, size: Size): Camera {
    const { latitude, longitude: lon, latitudeDelta } = region;
    // Android reports east minus west, which is negative across the 180° meridian.
    const longitudeDelta = region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360);
    const north = projectCoordinate({ lat: latitude + latitudeDelta / 2, lon });
    const south = projectCoordinate({ lat: latitude - latitudeDelta / 2, lon });
    return {
        x: north.x,
        y: (north.y + south.y) / 2,
        zoom: Math.log2((360 * size.width) / (longitudeDelta * TILE_SIZE)),
    };
}
