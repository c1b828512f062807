import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useState, type ReactElement } from 'react';

/**
 * Orders `elements` so that those of the previous render come first, in their previous order.
 * On Android, react-native-maps 1.27 overwrites its record of an existing child when a new child is
 * inserted before it, and later removes the wrong marker or line.
 */
export function useAppendOnlyOrder(elements: ReactElement[]): ReactElement[] {
    const elementsByKey = new Map(elements.map((element) => [element.key, element]));
    const keys = [...elementsByKey.keys()];
    const [previousKeys, setPreviousKeys] = useState(keys);
    const orderedKeys = union(intersection(previousKeys, keys), keys);
    if (!isEqual(orderedKeys, previousKeys)) {
        setPreviousKeys(orderedKeys);
    }
    return orderedKeys.flatMap((key) => elementsByKey.get(key) ?? []);
}
