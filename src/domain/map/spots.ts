import sortBy from 'lodash/sortBy';

import { getDistanceM, type Coordinate } from '../geo';
import type { Place, Spot } from '../place';
import { isSamePlace } from '../samePlace';
import { foldText, getSearchTerms } from '../text';
import { containsCoordinate, getBoundsRadiusM } from './bounds';
import type { MapViewport } from './types';

export const MAX_NEARBY_SPOT_COUNT = 40;
const MAX_SAVED_MATCH_COUNT = 20;

export interface NearbyArea extends Coordinate {
    radiusM: number;
}

/** Returns the circle around the viewport, or null when its radius exceeds `maxRadiusM`. */
export function findNearbyArea(
    { center, bounds }: MapViewport,
    maxRadiusM: number,
): NearbyArea | null {
    const radiusM = getBoundsRadiusM(bounds);
    return radiusM <= maxRadiusM ? { ...center, radiusM } : null;
}

export function getSpotKey({ providerId, name, lat, lon }: Spot): string {
    return providerId ?? [name, lat, lon].join();
}

export function findSavedPlace(spot: Spot, savedPlaces: readonly Place[]): Place | undefined {
    return savedPlaces.find((place) => isSamePlace(place, spot));
}

/** Returns the highest spots in the viewport that are not saved, highest first. */
export function selectNearbySpots(
    spots: readonly Spot[],
    savedPlaces: readonly Place[],
    viewport: MapViewport,
): Spot[] {
    const newSpots = spots.filter(
        (spot) => containsCoordinate(viewport.bounds, spot) && !findSavedPlace(spot, savedPlaces),
    );
    return sortBy(newSpots, (spot) => -(spot.altM ?? 0)).slice(0, MAX_NEARBY_SPOT_COUNT);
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
    const matches = savedPlaces.filter(({ name, kind }) => {
        const searchableText = foldText(kind === 'other' ? name : `${name} ${kind}s`);
        return terms.every((term) => searchableText.includes(term));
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
