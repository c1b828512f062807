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
/** Two different places of one name are at least this far apart. */
const NAMESAKE_DISTANCE_M = 200;
const SIMILAR_NAME_DISTANCE_M = 500;
const NEAR_POSITION_M = 300;
const SAME_POSITION_M = 100;
const MAX_ALTITUDE_ERROR_M = 150;
const SAME_ALTITUDE_M = 3;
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

export function isLatinName(name: string): boolean {
    return /[a-z]/i.test(name);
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

function getAltitudeDifferenceM(left: PlaceRecord, right: PlaceRecord): number {
    return left.altM === null || right.altM === null ? NaN : Math.abs(left.altM - right.altM);
}

function isPairPrecise(left: PlaceRecord, right: PlaceRecord): boolean {
    return !isPositionRounded(left) && !isPositionRounded(right);
}

function isDuplicateWithEqualName(
    place: ComparedRecord,
    record: ComparedRecord,
    distanceM: number,
): boolean {
    if (place.kind !== record.kind) {
        // A viewpoint or massif that is mapped on a summit and named after it is that summit.
        const kinds = [place.kind, record.kind];
        const hasAliasKind = kinds.includes('viewpoint') || kinds.includes('other');
        // GeoNames lists some passes as summits.
        const isMislabelledPass =
            place.kind === 'pass' &&
            place.precedence < record.precedence &&
            place.names[0] === record.names[0];
        const isAlias = kinds.includes('summit') && (hasAliasKind || isMislabelledPass);
        return isAlias && distanceM <= NAMESAKE_DISTANCE_M;
    }
    const mayBeNamesake =
        (place.precedence === record.precedence && isPairPrecise(place, record)) ||
        getAltitudeDifferenceM(place, record) > MAX_ALTITUDE_ERROR_M;
    return !mayBeNamesake || distanceM <= NAMESAKE_DISTANCE_M;
}

function isDuplicateWithOtherName(
    place: ComparedRecord,
    record: ComparedRecord,
    distanceM: number,
): boolean {
    if (place.kind !== record.kind || distanceM > SIMILAR_NAME_DISTANCE_M) {
        return false;
    }
    const isPrecisePoint = POINT_KINDS.includes(place.kind) && isPairPrecise(place, record);
    if (place.precedence === record.precedence) {
        return isPrecisePoint && distanceM <= SAME_POSITION_M / 2 && hasSimilarName(place, record);
    }
    // Names in two scripts cannot be compared, so their difference is no evidence.
    const isProbablySame =
        place.names.some(isLatinName) !== record.names.some(isLatinName) ||
        getAltitudeDifferenceM(place, record) <= SAME_ALTITUDE_M;
    const maxDistanceM = isProbablySame ? NEAR_POSITION_M : SAME_POSITION_M;
    return (isPrecisePoint && distanceM <= maxDistanceM) || hasSimilarName(place, record);
}

/**
 * Returns Infinity when the records are different places. Otherwise a lower cost is a surer match:
 * an equal name beats a similar name or position, and then the nearer record wins.
 */
export function getDuplicateCost(place: ComparedRecord, record: ComparedRecord): number {
    const distanceM = getDistanceM(place, record);
    if (distanceM > MAX_DUPLICATE_DISTANCE_M) {
        return Infinity;
    }
    if (place.nameKeys.some((key) => record.nameKeys.includes(key))) {
        return isDuplicateWithEqualName(place, record, distanceM) ? distanceM : Infinity;
    }
    return isDuplicateWithOtherName(place, record, distanceM)
        ? MAX_DUPLICATE_DISTANCE_M + distanceM
        : Infinity;
}
