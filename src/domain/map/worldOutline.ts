import { decode } from '@googlemaps/polyline-codec';
import clamp from 'lodash/clamp';
import once from 'lodash/once';

import worldOutline from '../../../assets/maps/worldOutline.json';
import { projectCoordinate } from './mercator';
import { buildShape, type Shape } from './svgPath';

/** The coastline is accurate to about 5 km, which is 5 to 8 points at this zoom. */
const SEA_FADE_START_ZOOM = 7;
const SEA_FADE_END_ZOOM = 8;

function decodeShape(encodedLine: string): Shape {
    const coordinates = decode(encodedLine, worldOutline.decimalPlaceCount);
    return buildShape(coordinates.map(([lat, lon]) => projectCoordinate({ lat, lon })));
}

export const getWorldOutline = once(() => ({
    land: worldOutline.land.map(decodeShape),
    borders: worldOutline.borders.map(decodeShape),
}));

/** Returns 0 at the zooms where the coastline's error could put a coastal hike in the sea. */
export function getSeaOpacity(zoom: number): number {
    return clamp((SEA_FADE_END_ZOOM - zoom) / (SEA_FADE_END_ZOOM - SEA_FADE_START_ZOOM), 0, 1);
}
