import { MAX_ALTITUDE_M, MAX_PLACE_NAME_LENGTH, MIN_ALTITUDE_M } from '../limits';
import type { PlaceKind, Spot } from '../place';
import { cleanName } from './names';
import type { GpxWaypoint } from './types';

/** The `type` and `sym` words of Garmin, OsmAnd and Ridgebook's own export. */
const KIND_PATTERNS: [PlaceKind, RegExp][] = [
    ['pass', /\b(pass|saddle|col)\b/],
    ['hut', /\b(hut|shelter|lodge|lodging|cabin|refuge)\b/],
    ['summit', /\b(summit|peak|mountain)\b/],
    ['waterfall', /\b(waterfall|falls)\b/],
    ['lake', /\b(lake|tarn|reservoir)\b/],
    ['viewpoint', /\b(viewpoint|overlook|scenic|lookout)\b/],
];

export function convertWaypoint(waypoint: GpxWaypoint, index: number): Spot {
    const { lat, lon, altM } = waypoint;
    const category = waypoint.category.toLowerCase().replace(/_/g, ' ');
    // Planners write 0 for an unknown altitude.
    const hasAltitude = altM && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M;
    return {
        name: cleanName(waypoint.name, MAX_PLACE_NAME_LENGTH) || `Waypoint ${index + 1}`,
        kind: KIND_PATTERNS.find(([, pattern]) => pattern.test(category))?.[0] ?? 'other',
        lat,
        lon,
        altM: hasAltitude ? Math.round(altM) + 0 : null,
        providerId: null,
    };
}
