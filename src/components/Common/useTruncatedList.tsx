import { useState, type ReactElement } from 'react';

import { formatInteger } from '../../domain/format';
import { Button } from './Button';

interface TruncatedList<Item> {
    visibleItems: Item[];
    /** Null when the list is short enough to show whole. */
    toggleButton: ReactElement | null;
}

/** Shows the first `initialCount` items until the hiker asks for all. `noun` is plural. */
export function useTruncatedList<Item>(
    items: Item[],
    initialCount: number,
    noun: string,
): TruncatedList<Item> {
    const [isExpanded, setIsExpanded] = useState(false);
    // Hiding a single item saves no room, because the button takes as much.
    if (items.length <= initialCount + 1) {
        return { visibleItems: items, toggleButton: null };
    }
    const label = isExpanded
        ? `Show fewer ${noun}`
        : `Show all ${formatInteger(items.length)} ${noun}`;
    return {
        visibleItems: isExpanded ? items : items.slice(0, initialCount),
        toggleButton: (
            <Button variant="link" label={label} onPress={() => setIsExpanded(!isExpanded)} />
        ),
    };
}
