import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Confirmation } from '../../ports/dialogs';
import { useAdapters } from '../../providers/AdaptersContext';

export const DISCARD_CONFIRMATION: Confirmation = {
    title: 'Discard changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/**
 * Asks before the screen closes with unsaved changes, by button or by gesture. Returns a function
 * that turns the guard off, to call after a save.
 */
export function useDiscardGuard(
    hasChanges: boolean,
    confirmation = DISCARD_CONFIRMATION,
): () => void {
    const navigation = useNavigation();
    const { dialogs } = useAdapters();
    const isReleasedRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isReleasedRef.current || (await dialogs.requestConfirmation(confirmation))) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isReleasedRef.current = true;
    };
}
