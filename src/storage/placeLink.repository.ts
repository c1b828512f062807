import type { LinkedPlace, PlaceLink } from '../domain/hike';
import type { SqlExecutor } from '../ports/database';
import { PLACE_COLUMNS } from './place.repository';
import { IN_JSON_LIST, type StoredRow } from './sql';

/** Returns each hike's places: the reached ones first, then by altitude. */
export async function listLinkedPlaces(
    sql: SqlExecutor,
    hikeIds: string[],
): Promise<Map<string, LinkedPlace[]>> {
    const rows = await sql.getAll<StoredRow<LinkedPlace> & { hikeId: string }>(
        `SELECT hikeId, reached, ${PLACE_COLUMNS} FROM hikePlaces JOIN places ON id = placeId
         WHERE hikeId ${IN_JSON_LIST} ORDER BY reached DESC, altM DESC, foldedName`,
        [JSON.stringify(hikeIds)],
    );
    const placesByHikeId = new Map<string, LinkedPlace[]>(hikeIds.map((hikeId) => [hikeId, []]));
    for (const { hikeId, ...row } of rows) {
        placesByHikeId.get(hikeId)?.push({ ...row, reached: row.reached === 1 });
    }
    return placesByHikeId;
}

/** Creates the link, or updates `reached` when it exists. */
export function savePlaceLink(sql: SqlExecutor, hikeId: string, link: PlaceLink): Promise<void> {
    return sql.run(
        `INSERT INTO hikePlaces (hikeId, placeId, reached) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET reached = excluded.reached`,
        [hikeId, link.placeId, Number(link.reached)],
    );
}

export async function replacePlaceLinks(
    sql: SqlExecutor,
    hikeId: string,
    links: PlaceLink[],
): Promise<void> {
    await sql.run('DELETE FROM hikePlaces WHERE hikeId = ?', [hikeId]);
    for (const link of links) {
        await savePlaceLink(sql, hikeId, link);
    }
}
