import { useEffect } from 'react';

import { useAdapters } from '../../providers/AdaptersContext';

/** While `onPress` is not null, Android's back button calls it instead of leaving the screen. */
export function useBackButton(onPress: (() => void) | null): void {
    const { interceptBackButton } = useAdapters();
    useEffect(
        () => (onPress ? interceptBackButton(onPress) : undefined),
        [interceptBackButton, onPress],
    );
}
