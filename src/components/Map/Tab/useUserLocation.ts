import { useState } from 'react';

import type { Coordinate } from '../../../domain/geo';
import type { Confirmation } from '../../../ports/dialogs';
import { useAdapters } from '../../../providers/AdaptersContext';
import { useToast } from '../../Common/Toast';

const PERMISSION_EXPLANATION: Confirmation = {
    title: 'Location is off for Ridgebook',
    message:
        'To see where you are on the map, allow location in Settings. Your position is never saved.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
};
const UNAVAILABLE_MESSAGE =
    'Your position couldn’t be found. Check that location is on, and try again under open sky.';

interface UserLocation {
    coordinate: Coordinate | null;
    isLocating: boolean;
    requestLocation: () => Promise<void>;
}

/** `onResult` gets the position, or null when the permission is denied. */
export function useUserLocation(onResult: (coordinate: Coordinate | null) => void): UserLocation {
    const { locationProvider, dialogs, openSystemSettings } = useAdapters();
    const toast = useToast();
    const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
    const [isLocating, setIsLocating] = useState(false);

    async function requestLocation(): Promise<void> {
        setIsLocating(true);
        const result = await locationProvider.requestLocation();
        setIsLocating(false);
        setCoordinate(result.status === 'found' ? result.coordinate : null);
        if (result.status === 'found') {
            onResult(result.coordinate);
        } else if (result.status === 'unavailable') {
            toast.showError({ message: UNAVAILABLE_MESSAGE });
        } else {
            onResult(null);
            if (await dialogs.requestConfirmation(PERMISSION_EXPLANATION)) {
                await openSystemSettings();
            }
        }
    }

    return { coordinate, isLocating, requestLocation };
}
