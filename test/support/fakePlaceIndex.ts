import sortBy from 'lodash/sortBy';

import { getDistanceM } from '../../src/domain/geo';
import { PLACE_KINDS, type PlaceKind, type Spot } from '../../src/domain/place';
import { getNameWords } from '../../src/domain/placeName';
import type { PlaceIndex } from '../../src/ports/placeIndex';

export function buildSpot(
    name: string,
    kind: PlaceKind,
    lat: number,
    lon: number,
    altM: number | null = null,
): Spot {
    return { name, kind, lat, lon, altM, providerId: `fake:${name}` };
}

/** Invented places within 3 km of 47.5° N, 11° E, and one on the other side of the world. */
export const FAKE_SPOTS: Spot[] = [
    buildSpot('Falcon Peak', 'summit', 47.505, 11.005, 2310),
    buildSpot('Little Falcon', 'summit', 47.51, 10.99, 1980),
    buildSpot('Larch Hut', 'hut', 47.495, 11.01, 1620),
    buildSpot('Mirror Lake', 'lake', 47.49, 10.985, 1240),
    buildSpot('Eagle Lookout', 'viewpoint', 47.515, 11.02, 1750),
    buildSpot('Windy Pass', 'pass', 47.507, 10.998, 1890),
    buildSpot('Silver Falls', 'waterfall', 47.485, 11.015),
    buildSpot('Mount Faraway', 'summit', -43.5, 170.1, 3100),
];

export function createFakePlaceIndex(spots = FAKE_SPOTS): PlaceIndex {
    return {
        async findNearbyPlaces(lat, lon, radiusM, { kinds = PLACE_KINDS, maxCount } = {}) {
            const getDistance = (spot: Spot) => getDistanceM({ lat, lon }, spot);
            const matches = spots.filter(
                (spot) => kinds.includes(spot.kind) && getDistance(spot) <= radiusM,
            );
            const highestMatches = sortBy(matches, (spot) => -(spot.altM ?? 0)).slice(0, maxCount);
            return sortBy(highestMatches, getDistance);
        },
        async searchPlaces(text) {
            const terms = getNameWords(text);
            const hasTerm = (spot: Spot, term: string) =>
                getNameWords(spot.name).some((word) => word.startsWith(term));
            return spots.filter(
                (spot) => terms.length > 0 && terms.every((term) => hasTerm(spot, term)),
            );
        },
        getInfo: async () => ({
            placeCount: spots.length,
            isSeedOnly: false,
            attributions: ['Invented places'],
        }),
    };
}

/** Rejects every call, as the real index does when its file cannot be copied or opened. */
export function createFailingPlaceIndex(error = new Error('unable to open database')): PlaceIndex {
    const rejectCall = () => Promise.reject(error);
    return { findNearbyPlaces: rejectCall, searchPlaces: rejectCall, getInfo: rejectCall };
}
