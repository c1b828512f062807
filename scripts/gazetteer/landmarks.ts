import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getProminence } from '../../src/domain/placeSearch';
import type { PlaceRecord } from './record';

const LANDMARK_COUNT = 25_000;
const REGION_SIZE_DEGREES = 2;
const REGIONAL_RANK_WEIGHT = 1;

/**
 * Returns the most prominent places in descending order. Each place loses points by its rank among
 * those of its kind in its region, or the list would hold little but the Himalaya and the Andes.
 */
export function selectLandmarks(places: PlaceRecord[]): PlaceRecord[] {
    const regions = groupBy(places, ({ kind, lat, lon }) =>
        [kind, Math.floor(lat / REGION_SIZE_DEGREES), Math.floor(lon / REGION_SIZE_DEGREES)].join(),
    );
    const getScore = ({ altM, names }: PlaceRecord): number =>
        getProminence(altM, names.length - 1);
    const scoredPlaces = Object.values(regions).flatMap((regionPlaces) =>
        sortBy(regionPlaces, (place) => -getScore(place)).map((place, rank) => ({
            place,
            // The best of a thousand places is more notable than the only one of its region.
            score:
                getScore(place) +
                REGIONAL_RANK_WEIGHT * Math.log10(regionPlaces.length / (rank + 1) ** 1.5),
        })),
    );
    return sortBy(scoredPlaces, ({ score }) => -score)
        .slice(0, LANDMARK_COUNT)
        .map(({ place }) => place);
}
