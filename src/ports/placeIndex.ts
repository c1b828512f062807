import type { Coordinate } from '../domain/geo';
import type { PlaceKind, Spot } from '../domain/place';

export interface NearbyOptions {
    kinds?: readonly PlaceKind[];
    /** When more places match, the most prominent ones are returned. The default is 1,000. */
    maxCount?: number;
}

export interface GazetteerInfo {
    placeCount: number;
    /** True for the small gazetteer that a development build creates when none was built. */
    isSeedOnly: boolean;
    /** One credit for each source, as its licence requires. */
    attributions: string[];
}

/** The bundled gazetteer. It never uses the network. */
export interface PlaceIndex {
    /** Returns the places within `radiusM`, nearest first. */
    findNearbyPlaces(
        lat: number,
        lon: number,
        radiusM: number,
        options?: NearbyOptions,
    ): Promise<Spot[]>;
    /** Returns the best matches first, preferring those near `center`. */
    searchPlaces(text: string, center?: Coordinate): Promise<Spot[]>;
    getInfo(): Promise<GazetteerInfo>;
}
