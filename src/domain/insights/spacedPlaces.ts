import sortBy from 'lodash/sortBy';

import type { Place } from '../place';

/** Omits each item that overlaps one of higher priority. Summits come first, then higher places. */
export function selectSpacedPlaces<Item extends { place: Pick<Place, 'kind' | 'altM'> }>(
    items: Item[],
    isOverlapping: (first: Item, second: Item) => boolean,
): Item[] {
    const itemsByPriority = sortBy(
        items,
        ({ place }) => place.kind !== 'summit',
        ({ place }) => -(place.altM ?? 0),
    );
    const selectedItems: Item[] = [];
    for (const item of itemsByPriority) {
        if (!selectedItems.some((selectedItem) => isOverlapping(selectedItem, item))) {
            selectedItems.push(item);
        }
    }
    return selectedItems;
}
