import type { ExportableHike } from '../domain/export/types';
import type { Place } from '../domain/place';
import type { SqlExecutor } from '../ports/database';
import { PLACE_COLUMNS } from './place.repository';
import { IN_JSON_LIST } from './sql';

/** Returns every hike, oldest first. */
export function listExportableHikes(sql: SqlExecutor): Promise<ExportableHike[]> {
    return sql.getAll<ExportableHike>(
        `SELECT id, title, startAt, durationSec, distanceM, ascentM,
            coalesce(pointCount, 0) AS pointCount
         FROM hikes LEFT JOIN routes ON hikeId = id ORDER BY startAt, id`,
    );
}

/** Returns each place that is linked to any of the hikes, once. */
export function listDistinctLinkedPlaces(sql: SqlExecutor, hikeIds: string[]): Promise<Place[]> {
    return sql.getAll<Place>(
        `SELECT ${PLACE_COLUMNS} FROM places
         WHERE id IN (SELECT placeId FROM hikePlaces WHERE hikeId ${IN_JSON_LIST})
         ORDER BY foldedName, id`,
        [JSON.stringify(hikeIds)],
    );
}
