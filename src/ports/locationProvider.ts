import type { Coordinate } from '../domain/geo';

export type LocationResult =
    | { status: 'found'; coordinate: Coordinate }
    | { status: 'denied' }
    /** Location services are off, or no position was found in time. */
    | { status: 'unavailable' };

/** The device's position, in the foreground only. */
export interface LocationProvider {
    /** Asks for permission when needed, and reads one position. Never rejects. */
    requestLocation(): Promise<LocationResult>;
}
