import { getDistanceM, type Coordinate } from './geo';
import type { Spot } from './place';
import { foldText } from './text';

/** Sources and hikers put the same place this far apart. */
export const SAME_PLACE_DISTANCE_M = 500;

export interface NamedCoordinate extends Coordinate {
    name: string;
}

/** Returns the words of a place name, without case, accents and punctuation. */
export function getNameWords(name: string): string[] {
    return foldText(name)
        .replace(/['`‘’ʻʼ]/g, '')
        .split(/[^\p{L}\p{N}\p{M}]+/u)
        .filter(Boolean);
}

export function hasSameNameNearby(left: NamedCoordinate, right: NamedCoordinate): boolean {
    return (
        getDistanceM(left, right) <= SAME_PLACE_DISTANCE_M &&
        getNameWords(left.name).join('') === getNameWords(right.name).join('')
    );
}

/**
 * A `providerId` can change with a new gazetteer, and a place added by hand has none, so name and
 * distance count as well. A hut that is named after the summit beside it is a different place.
 */
export function isSamePlace(left: Spot, right: Spot): boolean {
    if (left.providerId !== null && left.providerId === right.providerId) {
        return true;
    }
    const isKindCompatible =
        left.kind === right.kind || left.kind === 'other' || right.kind === 'other';
    return isKindCompatible && hasSameNameNearby(left, right);
}
