import type { Coordinate } from '../../../domain/geo';
import type { Cluster, JournalItem } from '../../../domain/map/clusters';
import { findSavedPlace } from '../../../domain/map/spots';
import type { Place, Spot } from '../../../domain/place';

/** What the sheet shows. */
export type Selection =
    | JournalItem
    | { type: 'spot'; spot: Spot }
    | { type: 'pin'; coordinate: Coordinate }
    | { type: 'cluster'; cluster: Cluster };

/** Follows the journal: a spot that was saved becomes its place, and a deleted place is dropped. */
export function refreshSelection(selection: Selection | null, places: Place[]): Selection | null {
    if (selection?.type === 'spot') {
        const place = findSavedPlace(selection.spot, places);
        return place ? { type: 'place', place } : selection;
    }
    if (selection?.type === 'place') {
        const place = places.find(({ id }) => id === selection.place.id);
        return place ? { type: 'place', place } : null;
    }
    return selection;
}
