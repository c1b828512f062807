import minBy from 'lodash/minBy';

import { getDistanceM } from '../domain/geo';
import { buildPlace, type Place, type Spot } from '../domain/place';
import { isSamePlace, SAME_PLACE_DISTANCE_M } from '../domain/samePlace';
import type { SqlExecutor } from '../ports/database';
import { insertPlace, listPlacesNear, PLACE_COLUMNS } from './place.repository';

/** Returns the nearest saved place that `isSamePlace` accepts for `spot`. */
async function findSamePlace(sql: SqlExecutor, spot: Spot): Promise<Place | null> {
    const candidates = [
        ...(await sql.getAll<Place>(`SELECT ${PLACE_COLUMNS} FROM places WHERE providerId = ?`, [
            spot.providerId,
        ])),
        ...(await listPlacesNear(sql, spot, SAME_PLACE_DISTANCE_M)),
    ];
    const matches = candidates.filter((place) => isSamePlace(place, spot));
    return minBy(matches, (place) => getDistanceM(place, spot)) ?? null;
}

/** Returns the saved place for `spot`, and inserts it as `newPlaceId` when there is none. */
export async function findOrInsertPlace(
    sql: SqlExecutor,
    spot: Spot,
    newPlaceId: string,
): Promise<Place> {
    const savedPlace = await findSamePlace(sql, spot);
    if (savedPlace) {
        return savedPlace;
    }
    const place = buildPlace(newPlaceId, spot);
    await insertPlace(sql, place);
    return place;
}
