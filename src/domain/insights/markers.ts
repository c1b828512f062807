import { tickStep } from 'd3-array';

import { formatQuantity } from '../format';
import { getDistanceM, unwrapLongitude, type Coordinate } from '../geo';
import { getBoundsCenter } from '../map/bounds';
import type { MapMarker } from '../map/types';
import type { UnitSystem } from '../settings';
import { DISTANCE_UNITS } from '../units';
import type { RouteInsights } from './routeInsights';
import { selectSpacedPlaces } from './spacedPlaces';
import { getCoordinateAt, type Track } from './track';

const DISTANCE_MARKER_COUNT = 8;
/** A marker within this fraction of a step from the end would cover the end marker. */
const END_MARGIN_FRACTION = 0.2;
/** The least distances, in points, between two markers' centres. */
const END_CLEARANCE = 11;
const PLACE_CLEARANCE = 24;
const PHOTO_CLEARANCE = 38;

function buildDistanceMarkers(track: Track, units: UnitSystem): MapMarker[] {
    const { meters, symbol } = DISTANCE_UNITS[units];
    const length = track.lengthM / meters;
    const step = length > DISTANCE_MARKER_COUNT ? tickStep(0, length, DISTANCE_MARKER_COUNT) : 1;
    const markerCount = Math.floor(length / step - END_MARGIN_FRACTION);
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

function buildEndpointMarker(type: 'start' | 'end', coordinate: Coordinate): MapMarker {
    return {
        id: type,
        coordinate,
        appearance: { type },
        accessibilityLabel: type === 'start' ? 'Start' : 'End',
    };
}

/** Moves a marker that overlaps an obstacle to `clearanceM` from it, in the direction of `center`. */
function avoidOverlap(
    marker: MapMarker,
    obstacles: MapMarker[],
    center: Coordinate,
    clearanceM: number,
): MapMarker {
    const origin = obstacles.find(
        ({ coordinate }) => getDistanceM(coordinate, marker.coordinate) < clearanceM,
    )?.coordinate;
    if (!origin) {
        return marker;
    }
    const fraction = clearanceM / (getDistanceM(origin, center) || 1);
    const lon = origin.lon + (unwrapLongitude(center.lon, origin.lon) - origin.lon) * fraction;
    const lat = origin.lat + (center.lat - origin.lat) * fraction;
    return { ...marker, coordinate: { lat, lon: unwrapLongitude(lon, 0) } };
}

/**
 * Returns the route's markers from bottom to top. A place's marker has the place's `id`. The end of
 * a loop and a photo taken at a place move aside, by a distance that depends on `metersPerPoint`.
 * Of places that would overlap, only one has a marker.
 */
export function buildRouteMarkers(
    { track, line, places }: RouteInsights,
    photoMarkers: MapMarker[],
    units: UnitSystem,
    metersPerPoint: number,
): MapMarker[] {
    const center = getBoundsCenter(line.bounds);
    const start = buildEndpointMarker('start', getCoordinateAt(track, 0));
    const end = buildEndpointMarker('end', getCoordinateAt(track, Infinity));
    const spacedPlaces = selectSpacedPlaces(
        places,
        (first, second) =>
            getDistanceM(first.place, second.place) < PLACE_CLEARANCE * metersPerPoint,
    );
    const pointMarkers = [
        ...(track.lats.length > 1
            ? [avoidOverlap(end, [start], center, END_CLEARANCE * metersPerPoint)]
            : []),
        start,
        ...spacedPlaces.map(({ place: { id, name, kind, lat, lon } }): MapMarker => ({
            id,
            coordinate: { lat, lon },
            appearance: { type: 'place', kind, isSaved: true, label: name },
            accessibilityLabel: name,
        })),
    ];
    return [
        ...buildDistanceMarkers(track, units),
        ...photoMarkers.map((marker) =>
            avoidOverlap(marker, pointMarkers, center, PHOTO_CLEARANCE * metersPerPoint),
        ),
        ...pointMarkers,
    ];
}
