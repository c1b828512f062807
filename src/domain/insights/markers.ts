import { tickStep } from 'd3-array';

import { formatQuantity } from '../format';
import type { MapMarker } from '../map/types';
import type { UnitSystem } from '../settings';
import { DISTANCE_UNITS } from '../units';
import type { RouteInsights } from './routeInsights';
import { getCoordinateAt, type Track } from './track';

const DISTANCE_MARKER_COUNT = 8;
/** A marker within this fraction of a step from the end would cover the end marker. */
const END_CLEARANCE_FRACTION = 0.2;

function buildDistanceMarkers(track: Track, units: UnitSystem): MapMarker[] {
    const { meters, symbol } = DISTANCE_UNITS[units];
    const length = track.lengthM / meters;
    const step = length > DISTANCE_MARKER_COUNT ? tickStep(0, length, DISTANCE_MARKER_COUNT) : 1;
    const markerCount = Math.floor(length / step - END_CLEARANCE_FRACTION);
    return Array.from({ length: markerCount }, (_, index) => {
        const distance = (index + 1) * step;
        return {
            id: `distance-${distance}`,
            coordinate: getCoordinateAt(track, distance * meters),
            appearance: { type: 'distance', label: String(distance) },
            accessibilityLabel: formatQuantity({ value: String(distance), unit: symbol }),
        };
    });
}

function buildEndpointMarkers(track: Track): MapMarker[] {
    const start: MapMarker = {
        id: 'start',
        coordinate: getCoordinateAt(track, 0),
        appearance: { type: 'start' },
        accessibilityLabel: 'Start',
    };
    const end: MapMarker = {
        id: 'end',
        coordinate: getCoordinateAt(track, Infinity),
        appearance: { type: 'end' },
        accessibilityLabel: 'End',
    };
    return track.lats.length > 1 ? [end, start] : [start];
}

/** Returns the distance, end, start and place markers. A place's marker has the place's `id`. */
export function buildRouteMarkers(
    { track, places }: RouteInsights,
    units: UnitSystem,
): MapMarker[] {
    const placeMarkers = places.map(({ place: { id, name, kind, lat, lon } }): MapMarker => ({
        id,
        coordinate: { lat, lon },
        appearance: { type: 'place', kind, isSaved: true, label: name },
        accessibilityLabel: name,
    }));
    return [...buildDistanceMarkers(track, units), ...buildEndpointMarkers(track), ...placeMarkers];
}
