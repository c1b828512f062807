import type { Hike, HikeCursor, JournalTotals } from '../domain/hike';
import type { PlaceVisit } from '../domain/place';
import { getSearchTerms } from '../domain/text';
import type { SqlExecutor, SqlValue } from '../ports/database';
import { convertHikeRow, HIKE_COLUMNS } from './hike.repository';
import type { StoredRow } from './sql';

/** `instr` has no wildcard, so every character of a term is plain text. */
const TERM_CONDITION = `(instr(foldedTitle, ?) OR instr(foldedNotes, ?) OR id IN (
    SELECT hikeId FROM hikePlaces
    WHERE placeId IN (SELECT id FROM places WHERE instr(foldedName, ?))))`;

/** Returns the hikes after `cursor`, newest first, that contain every word of `searchText`. */
export async function listHikes(
    sql: SqlExecutor,
    searchText: string,
    cursor: HikeCursor | null,
    maxCount: number,
): Promise<Hike[]> {
    const conditions = ['TRUE'];
    const parameters: SqlValue[] = [];
    if (cursor) {
        conditions.push('(startAt, id) < (?, ?)');
        parameters.push(cursor.startAt, cursor.id);
    }
    for (const term of getSearchTerms(searchText)) {
        conditions.push(TERM_CONDITION);
        parameters.push(term, term, term);
    }
    const rows = await sql.getAll<StoredRow<Hike>>(
        `SELECT ${HIKE_COLUMNS} FROM hikes INDEXED BY hikesByStart WHERE ${conditions.join(' AND ')}
         ORDER BY startAt DESC, id DESC LIMIT ?`,
        [...parameters, maxCount],
    );
    return rows.map(convertHikeRow);
}

export async function sumJournalTotals(sql: SqlExecutor): Promise<JournalTotals> {
    const [totals] = await sql.getAll<JournalTotals>(
        'SELECT count(*) AS hikeCount, sum(distanceM) AS distanceM FROM hikes',
    );
    return totals;
}

/** Returns the hikes linked to a place, newest first. */
export async function listPlaceVisits(sql: SqlExecutor, placeId: string): Promise<PlaceVisit[]> {
    const rows = await sql.getAll<StoredRow<PlaceVisit>>(
        `SELECT hikeId, title, startAt, distanceM, reached FROM hikePlaces JOIN hikes ON id = hikeId
         WHERE placeId = ? ORDER BY startAt DESC`,
        [placeId],
    );
    return rows.map((row) => ({ ...row, reached: row.reached === 1 }));
}
