import { buildHike, type Hike, type NewHike } from '../../src/domain/hike';
import { buildPlace, type Place, type Spot } from '../../src/domain/place';
import type { ServiceContext } from '../../src/services/context';
import { insertHike } from '../../src/storage/hike.repository';
import { insertPlace } from '../../src/storage/place.repository';
import { savePlaceLink } from '../../src/storage/placeLink.repository';

export async function addHike(
    context: ServiceContext,
    fields: Partial<NewHike> = {},
): Promise<Hike> {
    const hike = buildHike(context.generateId(), {
        title: 'Ridge loop',
        startAt: '2025-05-14T08:00:00.000Z',
        durationSec: 11_400,
        distanceM: 12_400,
        ascentM: 800,
        source: 'manual',
        ...fields,
    });
    await context.journal.write((sql) => insertHike(sql, hike));
    return hike;
}

export async function addPlace(
    context: ServiceContext,
    fields: Partial<Spot> = {},
): Promise<Place> {
    const place = buildPlace(context.generateId(), {
        name: 'North Peak',
        kind: 'summit',
        lat: 47.5,
        lon: 11,
        altM: 2410,
        providerId: null,
        ...fields,
    });
    await context.journal.write((sql) => insertPlace(sql, place));
    return place;
}

export function linkPlace(
    context: ServiceContext,
    hike: Hike,
    place: Place,
    reached = true,
): Promise<void> {
    return context.journal.write((sql) =>
        savePlaceLink(sql, hike.id, { placeId: place.id, reached }),
    );
}
