import { getDistanceM, type Coordinate } from './geo';
import type { Spot } from './place';
import { getNameWords } from './placeName';

/** Sources and hikers put the same place this far apart. */
export const SAME_PLACE_DISTANCE_M = 500;

/** A place added by hand this near to a gazetteer place of its kind is that place, by any name. */
const SAME_POSITION_DISTANCE_M = 50;

export interface NamedCoordinate extends Coordinate {
    name: string;
}

/** A search result can carry an alternate name in parentheses: "Matterhorn (Cervino)". */
function isSameName(left: string, right: string): boolean {
    const getKey = (name: string): string => getNameWords(name).join('');
    const getShortKey = (name: string): string => getKey(name.replace(/ \([^(]*\)$/, ''));
    return (
        getKey(left) === getKey(right) ||
        getShortKey(left) === getKey(right) ||
        getKey(left) === getShortKey(right)
    );
}

export function hasSameNameNearby(left: NamedCoordinate, right: NamedCoordinate): boolean {
    return getDistanceM(left, right) <= SAME_PLACE_DISTANCE_M && isSameName(left.name, right.name);
}

/**
 * A `providerId` can change with a new gazetteer, and a place added by hand has none, so name and
 * distance count as well. A hut that is named after the summit beside it is a different place.
 */
export function isSamePlace(left: Spot, right: Spot): boolean {
    if (left.providerId !== null && left.providerId === right.providerId) {
        return true;
    }
    const isOneAddedByHand = (left.providerId === null) !== (right.providerId === null);
    if (
        isOneAddedByHand &&
        left.kind === right.kind &&
        getDistanceM(left, right) <= SAME_POSITION_DISTANCE_M
    ) {
        return true;
    }
    const isKindCompatible =
        left.kind === right.kind || left.kind === 'other' || right.kind === 'other';
    return isKindCompatible && hasSameNameNearby(left, right);
}
