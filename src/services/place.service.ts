import type { PlaceChanges } from '../domain/input/placeForm';
import { buildPlace, type PlaceDetail, type PlaceSummary } from '../domain/place';
import { listPlaceVisits } from '../storage/hikeList.repository';
import {
    deletePlaceRow,
    findPlace,
    insertPlace,
    listPlaceSummaries,
    updatePlace,
} from '../storage/place.repository';
import type { ServiceContext } from './context';

export function listPlaces({ journal }: ServiceContext): Promise<PlaceSummary[]> {
    return journal.read(listPlaceSummaries);
}

/** Returns null when the place no longer exists. */
export function getPlaceDetail(
    { journal }: ServiceContext,
    placeId: string,
): Promise<PlaceDetail | null> {
    return journal.read(async (sql) => {
        const place = await findPlace(sql, placeId);
        return place && { place, visits: await listPlaceVisits(sql, placeId) };
    });
}

/** Stores a place and returns its id. */
export async function createPlace(
    { journal, generateId }: ServiceContext,
    { name, kind, coordinate, altM = null, notes }: PlaceChanges,
): Promise<string> {
    if (!name || !kind || !coordinate) {
        throw new Error('createPlace requires name, kind and coordinate.');
    }
    const place = buildPlace(
        generateId(),
        { name, kind, ...coordinate, altM, providerId: null },
        notes,
    );
    await journal.write((sql) => insertPlace(sql, place));
    return place.id;
}

export function editPlace(
    { journal }: ServiceContext,
    { placeId, changes }: { placeId: string; changes: PlaceChanges },
): Promise<void> {
    const { coordinate, ...fields } = changes;
    return journal.write((sql) => updatePlace(sql, placeId, { ...fields, ...coordinate }));
}

/** Unlinks the place from its hikes, and keeps the hikes. */
export function deletePlace({ journal }: ServiceContext, placeId: string): Promise<void> {
    return journal.write((sql) => deletePlaceRow(sql, placeId));
}
