import sortBy from 'lodash/sortBy';

import { getDistanceM, type Coordinate } from '../geo';
import type { Place, Spot } from '../place';
import { findKindByWord } from '../placeSearch';
import { isSamePlace, SAME_PLACE_DISTANCE_M } from '../samePlace';
import { foldText, getSearchTerms } from '../text';
import { containsCoordinate, getBoundsAround, getBoundsRadiusM } from './bounds';
import { getMetersPerPoint } from './mercator';
import type { MapViewport } from './types';

const MAX_NEARBY_SPOT_COUNT = 40;
/** In points. */
const NEARBY_SPOT_SPACING = 88;
const MAX_SAVED_MATCH_COUNT = 20;

export function findSavedPlace(spot: Spot, savedPlaces: readonly Place[]): Place | undefined {
    return savedPlaces.find((place) => isSamePlace(place, spot));
}

/** Returns the first spots that are in view, not saved, and far enough apart to carry a label. */
export function selectNearbySpots(
    spots: readonly Spot[],
    savedPlaces: readonly Place[],
    viewport: MapViewport,
): Spot[] {
    const spacingM = NEARBY_SPOT_SPACING * getMetersPerPoint(viewport.center.lat, viewport.zoom);
    const placeBounds = getBoundsAround(
        viewport.center,
        getBoundsRadiusM(viewport.bounds) + SAME_PLACE_DISTANCE_M,
    );
    const nearbyPlaces = savedPlaces.filter((place) => containsCoordinate(placeBounds, place));
    const selectedSpots: Spot[] = [];
    for (const spot of spots) {
        if (
            containsCoordinate(viewport.bounds, spot) &&
            selectedSpots.every((other) => getDistanceM(spot, other) >= spacingM) &&
            !findSavedPlace(spot, nearbyPlaces)
        ) {
            selectedSpots.push(spot);
        }
    }
    return selectedSpots.slice(0, MAX_NEARBY_SPOT_COUNT);
}

export interface SearchResults {
    places: Place[];
    spots: Spot[];
}

/**
 * Returns the saved places that match `text` by name or kind, nearest first, and the spots that are
 * not saved. A spot that is saved under another name is returned as its saved place.
 */
export function mergeSearchResults(
    text: string,
    center: Coordinate,
    savedPlaces: readonly Place[],
    foundSpots: readonly Spot[],
): SearchResults {
    const terms = getSearchTerms(text);
    const searchedKind = findKindByWord(terms);
    const matches = savedPlaces.filter(({ name, kind }) => {
        const foldedName = foldText(name);
        return kind === searchedKind || terms.every((term) => foldedName.includes(term));
    });
    const places = new Set(
        sortBy(matches, (place) => getDistanceM(center, place)).slice(0, MAX_SAVED_MATCH_COUNT),
    );
    const spots: Spot[] = [];
    for (const spot of foundSpots) {
        const savedPlace = findSavedPlace(spot, savedPlaces);
        if (savedPlace) {
            places.add(savedPlace);
        } else {
            spots.push(spot);
        }
    }
    return { places: [...places], spots };
}
