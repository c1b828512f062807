import type { Coordinate } from '../domain/geo';
import type { PlaceKind, Spot } from '../domain/place';

export interface NearbyOptions {
    kinds?: readonly PlaceKind[];
    /** When more places match, the most prominent ones are returned. */
    maxCount?: number;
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
}
