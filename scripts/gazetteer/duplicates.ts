import { distance as getEditDistance } from 'fastest-levenshtein';

import { getDistanceM, type Coordinate } from '../../src/domain/geo';
import type { PlaceKind } from '../../src/domain/place';
import { getNameWords } from '../../src/domain/placeName';
import type { PlaceRecord } from './record';

export interface ComparedRecord extends PlaceRecord {
    precedence: number;
    /** One `getNameKey` result for each distinct name. */
    nameKeys: string[];
}

/** How far apart two datasets may put one named place. */
export const MAX_DUPLICATE_DISTANCE_M = 2000;
/** Within one dataset, two precise records of one name are two places beyond this distance. */
const SAME_DATASET_DISTANCE_M = 200;
const SIMILAR_NAME_DISTANCE_M = 500;
const SAME_POSITION_DISTANCE_M = 60;
const MAX_ALTITUDE_DIFFERENCE_M = 150;
const MAX_EDIT_RATIO = 0.2;

/** Two records of these kinds at one position are one place, whatever their names. */
const POINT_KINDS: PlaceKind[] = ['summit', 'pass'];

/** Articles and words for a kind of place, which datasets add, omit and translate. */
const GENERIC_WORDS = new Set(
    `the of de del della dello di du des da do la le les el il los las
    mount mt mountain mountains mont monte montana peak pic pico pik piz pizzo cerro cima punta
    hill gora jabal jebel djebel gunung bukit kuh shan san yama dag dagi tepe tepesi khao doi nui
    lake lac lago laguna see pass passo col colle puerto hut refuge refugio rifugio falls`.split(
        /\s+/,
    ),
);

/** Gives "Coniston Old Man" and "The Old Man of Coniston" the same key. */
export function getNameKey(name: string): string {
    const words = getNameWords(name);
    const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
    return (specificWords.length > 0 ? specificWords : words).sort().join('');
}

/** Many GeoNames positions are rounded to whole arc minutes, and so are up to 1.3 km off. */
export function isPositionRounded({ lat, lon }: Coordinate): boolean {
    return [lat, lon].every((degrees) => Math.abs(degrees * 60 - Math.round(degrees * 60)) < 5e-4);
}

function hasSimilarName(left: ComparedRecord, right: ComparedRecord): boolean {
    return left.nameKeys.some((leftKey) =>
        right.nameKeys.some(
            (rightKey) =>
                getEditDistance(leftKey, rightKey) <=
                MAX_EDIT_RATIO * Math.max(leftKey.length, rightKey.length),
        ),
    );
}

/**
 * Returns null when the records are different places. Otherwise a lower cost is a surer match:
 * an equal name beats a similar name or position, and then the nearer record wins.
 */
export function getDuplicateCost(place: ComparedRecord, record: ComparedRecord): number | null {
    const distanceM = getDistanceM(place, record);
    if (distanceM > MAX_DUPLICATE_DISTANCE_M) {
        return null;
    }
    const hasEqualName = place.nameKeys.some((key) => record.nameKeys.includes(key));
    if (place.kind !== record.kind) {
        // A viewpoint or massif that is mapped on a summit and named after it is that summit.
        const kinds = [place.kind, record.kind];
        const isSummitAlias =
            kinds.includes('summit') && (kinds.includes('viewpoint') || kinds.includes('other'));
        const isDuplicate = isSummitAlias && hasEqualName && distanceM <= SAME_DATASET_DISTANCE_M;
        return isDuplicate ? MAX_DUPLICATE_DISTANCE_M + distanceM : null;
    }
    const isSameDataset = place.precedence === record.precedence;
    const isPrecise = !isPositionRounded(place) && !isPositionRounded(record);
    if (hasEqualName) {
        const altitudeDifferenceM = Math.abs((place.altM ?? NaN) - (record.altM ?? NaN));
        const isDistinct =
            (isSameDataset && isPrecise) || altitudeDifferenceM > MAX_ALTITUDE_DIFFERENCE_M;
        return isDistinct && distanceM > SAME_DATASET_DISTANCE_M ? null : distanceM;
    }
    const isSamePosition = isPrecise && distanceM <= SAME_POSITION_DISTANCE_M;
    const isDuplicate = isSameDataset
        ? isSamePosition && POINT_KINDS.includes(place.kind) && hasSimilarName(place, record)
        : (isSamePosition && POINT_KINDS.includes(place.kind)) ||
          (distanceM <= SIMILAR_NAME_DISTANCE_M && hasSimilarName(place, record));
    return isDuplicate ? MAX_DUPLICATE_DISTANCE_M + distanceM : null;
}
