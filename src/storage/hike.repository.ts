import { UserFacingError } from '../domain/errors';
import type { Hike } from '../domain/hike';
import { foldText } from '../domain/text';
import type { SqlExecutor } from '../ports/database';
import { getFirst, insertRow, updateRow, type StoredRow } from './sql';

export const HIKE_COLUMNS = `id, title, startAt, durationSec, movingTimeSec, distanceM, ascentM,
    descentM, maxAltM, avgHr, maxHr, energyKcal, notes, source, healthWorkoutId,
    importFingerprint, edited, coverMediaId, createdAt, updatedAt`;

export function convertHikeRow(row: StoredRow<Hike>): Hike {
    return { ...row, edited: row.edited === 1 };
}

export async function findHike(sql: SqlExecutor, hikeId: string): Promise<Hike | null> {
    const row = await getFirst<StoredRow<Hike>>(
        sql,
        `SELECT ${HIKE_COLUMNS} FROM hikes WHERE id = ?`,
        [hikeId],
    );
    return row && convertHikeRow(row);
}

/** Like `findHike`, and rejects when the hike does not exist. */
export async function getHike(sql: SqlExecutor, hikeId: string): Promise<Hike> {
    const hike = await findHike(sql, hikeId);
    if (!hike) {
        throw new UserFacingError('This hike is no longer in your journal.');
    }
    return hike;
}

export function insertHike(sql: SqlExecutor, hike: Hike): Promise<void> {
    return insertRow(sql, 'hikes', {
        ...hike,
        foldedTitle: foldText(hike.title),
        foldedNotes: foldText(hike.notes),
    });
}

/** Sets the given fields and `updatedAt`. */
export function updateHike(
    sql: SqlExecutor,
    hikeId: string,
    changes: Partial<Omit<Hike, 'id'>>,
): Promise<void> {
    return updateRow(sql, 'hikes', hikeId, {
        updatedAt: new Date().toISOString(),
        ...changes,
        foldedTitle: changes.title && foldText(changes.title),
        foldedNotes: changes.notes && foldText(changes.notes),
    });
}

/** Also deletes the hike's route, media rows and place links. */
export function deleteHikeRow(sql: SqlExecutor, hikeId: string): Promise<void> {
    return sql.run('DELETE FROM hikes WHERE id = ?', [hikeId]);
}
