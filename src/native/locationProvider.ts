import {
    Accuracy,
    getCurrentPositionAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider, LocationResult } from '../ports/locationProvider';

/** The library has no timeout of its own. */
const POSITION_TIMEOUT_MS = 20_000;
const UNAVAILABLE: LocationResult = { status: 'unavailable' };

async function readPosition(): Promise<LocationResult> {
    // High accuracy uses satellites, which work without a network. The settings dialog would ask
    // the hiker to turn on Google's network location.
    const { coords } = await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        mayShowUserSettingsDialog: false,
    });
    return { status: 'found', coordinate: { lat: coords.latitude, lon: coords.longitude } };
}

export const locationProvider: LocationProvider = {
    async requestLocation() {
        let timer: ReturnType<typeof setTimeout> | undefined;
        try {
            if (!(await requestForegroundPermissionsAsync()).granted) {
                return { status: 'denied' };
            }
            const timeout = new Promise<LocationResult>((resolve) => {
                timer = setTimeout(() => resolve(UNAVAILABLE), POSITION_TIMEOUT_MS);
            });
            return await Promise.race([readPosition(), timeout]);
        } catch {
            return UNAVAILABLE;
        } finally {
            clearTimeout(timer);
        }
    },
};
