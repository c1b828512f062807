import { toByteArray } from 'base64-js';

import { DamagedBackupError } from '../domain/backup/errors';
import { RECORD_LABELS, type BackupRecord, type SectionName } from '../domain/backup/records';
import { isValidCoordinate } from '../domain/geo';
import { analyzePositionsInStages } from '../domain/route/analyzeRoute';
import { buildOutline } from '../domain/route/outline';
import { runStagesSync } from '../domain/stages';
import type { SqlExecutor } from '../ports/database';
import { insertHike } from './hike.repository';
import { insertMedia } from './media.repository';
import { MEDIA_DIRECTORY } from './paths';
import { insertPlace } from './place.repository';
import { saveRoute } from './route.repository';
import { buildPoints, decodeColumns, type RouteColumns } from './routeCodec';
import { getFirst, insertRow } from './sql';

type RecordInserters = {
    [Section in SectionName]: (sql: SqlExecutor, record: BackupRecord<Section>) => Promise<void>;
};

/** Returns null when the record's `points` are damaged. */
export function decodeRouteRecord(route: BackupRecord<'routes'>): RouteColumns | null {
    try {
        const columns = decodeColumns(toByteArray(route.points));
        const { lats, lons } = columns;
        const isInRange = lats.every((lat, index) => isValidCoordinate({ lat, lon: lons[index] }));
        return isInRange && lats.length === route.pointCount ? columns : null;
    } catch {
        return null;
    }
}

function insertRoute(sql: SqlExecutor, route: BackupRecord<'routes'>): Promise<void> {
    const columns = decodeRouteRecord(route);
    if (!columns) {
        throw new DamagedBackupError('the points of a route cannot be read');
    }
    return saveRoute(sql, route.hikeId, {
        pointCount: route.pointCount,
        encodedPoints: toByteArray(route.points),
        outline: buildOutline(runStagesSync(analyzePositionsInStages(buildPoints(columns)))),
    });
}

/** Search columns and route outlines are not in a backup; the repositories derive them again. */
const RECORD_INSERTERS: RecordInserters = {
    places: insertPlace,
    hikes: insertHike,
    routes: insertRoute,
    media: (sql, { fileName, archivedSizeBytes: _archivedSizeBytes, ...media }) =>
        insertMedia(sql, { ...media, fileUri: MEDIA_DIRECTORY + fileName }),
    hikePlaces: (sql, link) => insertRow(sql, 'hikePlaces', link),
    dismissedSuggestions: (sql, suggestion) => insertRow(sql, 'dismissedSuggestions', suggestion),
};

/** Lets the records of the current transaction arrive in any order. */
export function deferReferenceChecks(sql: SqlExecutor): Promise<void> {
    return sql.execute('PRAGMA defer_foreign_keys = ON');
}

export async function insertBackupRecord<Section extends SectionName>(
    sql: SqlExecutor,
    section: Section,
    record: BackupRecord<Section>,
): Promise<void> {
    try {
        await RECORD_INSERTERS[section](sql, record);
    } catch (error) {
        throw /UNIQUE constraint/.test(String(error))
            ? new DamagedBackupError(`a ${RECORD_LABELS[section]} is listed twice`, {
                  cause: error,
              })
            : error;
    }
}

export async function rejectDanglingRecords(sql: SqlExecutor): Promise<void> {
    const violation = await getFirst<{ table: SectionName; parent: SectionName }>(
        sql,
        'SELECT "table", parent FROM pragma_foreign_key_check LIMIT 1',
    );
    if (violation) {
        throw new DamagedBackupError(
            `a ${RECORD_LABELS[violation.table]} refers to a ${RECORD_LABELS[violation.parent]} that is not in it`,
        );
    }
    const hike = await getFirst<{ title: string }>(
        sql,
        'SELECT title FROM hikes JOIN media ON media.id = coverMediaId WHERE hikeId <> hikes.id LIMIT 1',
    );
    if (hike) {
        throw new DamagedBackupError(`the cover of “${hike.title}” belongs to another hike`);
    }
}
