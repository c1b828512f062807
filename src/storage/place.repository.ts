import { getCircleBounds } from '../domain/circleBounds';
import { getDistanceM, type Coordinate } from '../domain/geo';
import type { Place, PlaceSummary } from '../domain/place';
import { foldText } from '../domain/text';
import type { SqlExecutor } from '../ports/database';
import { getFirst, insertRow, updateRow, type StoredRow } from './sql';

export const PLACE_COLUMNS = 'id, name, kind, lat, lon, altM, providerId, notes, createdAt';

export function findPlace(sql: SqlExecutor, placeId: string): Promise<Place | null> {
    return getFirst<Place>(sql, `SELECT ${PLACE_COLUMNS} FROM places WHERE id = ?`, [placeId]);
}

export async function listPlacesNear(
    sql: SqlExecutor,
    center: Coordinate,
    radiusM: number,
): Promise<Place[]> {
    const { minLat, maxLat, minLon, maxLon } = getCircleBounds(center, radiusM);
    const places = await sql.getAll<Place>(
        `SELECT ${PLACE_COLUMNS} FROM places
         WHERE lat BETWEEN ?1 AND ?2 AND (lon BETWEEN ?3 AND ?4 OR lon <= ?4 - 360)`,
        [minLat, maxLat, minLon, maxLon],
    );
    return places.filter((place) => getDistanceM(center, place) <= radiusM);
}

/** Returns every saved place, highest first. */
export async function listPlaceSummaries(sql: SqlExecutor): Promise<PlaceSummary[]> {
    const rows = await sql.getAll<StoredRow<PlaceSummary>>(
        `SELECT ${PLACE_COLUMNS}, count(hikeId) AS visitCount, coalesce(max(reached), 0) AS reached
         FROM places LEFT JOIN hikePlaces ON placeId = id
         GROUP BY id ORDER BY altM DESC, foldedName`,
    );
    return rows.map((row) => ({ ...row, reached: row.reached === 1 }));
}

export function insertPlace(sql: SqlExecutor, place: Place): Promise<void> {
    return insertRow(sql, 'places', { ...place, foldedName: foldText(place.name) });
}

export function updatePlace(
    sql: SqlExecutor,
    placeId: string,
    changes: Partial<Omit<Place, 'id'>>,
): Promise<void> {
    return updateRow(sql, 'places', placeId, {
        ...changes,
        foldedName: changes.name && foldText(changes.name),
    });
}

/** Also unlinks the place from its hikes. */
export function deletePlaceRow(sql: SqlExecutor, placeId: string): Promise<void> {
    return sql.run('DELETE FROM places WHERE id = ?', [placeId]);
}
