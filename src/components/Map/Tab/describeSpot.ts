import { formatAltitude, formatDistance } from '../../../domain/format';
import { getDistanceM, type Bounds, type Coordinate } from '../../../domain/geo';
import { getBoundsCenter } from '../../../domain/map/bounds';
import { PLACE_KIND_LABELS, type Spot } from '../../../domain/place';
import type { UnitSystem } from '../../../domain/settings';

/** The point that distances are measured from, and the words that follow such a distance. */
export interface DistanceOrigin {
    coordinate: Coordinate;
    phrase: string;
}

/** Prefers the hiker's position, then the last hike, then the middle of `viewBounds`. */
export function getDistanceOrigin(
    userLocation: Coordinate | null,
    latestHikeBounds: Bounds | null,
    viewBounds: Bounds,
): DistanceOrigin {
    if (userLocation) {
        return { coordinate: userLocation, phrase: 'away' };
    }
    return latestHikeBounds
        ? { coordinate: getBoundsCenter(latestHikeBounds), phrase: 'from last hike' }
        : { coordinate: getBoundsCenter(viewBounds), phrase: 'from map centre' };
}

/** "Summit · 1,985 m · 2.4 km away" */
export function describeSpot(spot: Spot, origin: DistanceOrigin, units: UnitSystem): string {
    return [
        PLACE_KIND_LABELS[spot.kind].singular,
        spot.altM !== null && formatAltitude(spot.altM, units),
        `${formatDistance(getDistanceM(origin.coordinate, spot), units)} ${origin.phrase}`,
    ]
        .filter(Boolean)
        .join(' · ');
}
