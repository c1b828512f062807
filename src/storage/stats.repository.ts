import type { TimeRange } from '../domain/stats/period';
import {
    RECORD_FIGURES,
    type AllTimeStats,
    type HikeRecord,
    type ReachedSummit,
    type StatsHike,
    type Totals,
} from '../domain/stats/types';
import type { SqlExecutor } from '../ports/database';
import { getFirst } from './sql';

const STARTS_IN_RANGE = 'startAt >= ? AND startAt < ?';

// CROSS JOIN makes SQLite start from the index on startAt, so the cost follows the range's size.
const REACHED_SUMMITS = `hikes
    CROSS JOIN hikePlaces ON hikeId = hikes.id
    CROSS JOIN places ON places.id = placeId
    WHERE ${STARTS_IN_RANGE} AND reached = 1 AND kind = 'summit'`;

export async function getTotals(sql: SqlExecutor, range: TimeRange): Promise<Totals> {
    const [totals] = await sql.getAll<Totals>(
        `SELECT count(*) AS hikeCount, total(distanceM) AS distanceM, total(ascentM) AS ascentM,
            total(durationSec) AS durationSec FROM hikes WHERE ${STARTS_IN_RANGE}`,
        [range.startAt, range.endAt],
    );
    return totals;
}

/** Returns the hikes in the order of their start. */
export function listStatsHikes(sql: SqlExecutor, range: TimeRange): Promise<StatsHike[]> {
    return sql.getAll<StatsHike>(
        `SELECT id, title, startAt, durationSec, distanceM, ascentM FROM hikes
         WHERE ${STARTS_IN_RANGE} ORDER BY startAt, id`,
        [range.startAt, range.endAt],
    );
}

/** A figure that is unknown or 0 in every hike has no record. The earlier hike wins a tie. */
export async function listRecords(sql: SqlExecutor, range: TimeRange): Promise<HikeRecord[]> {
    const records: HikeRecord[] = [];
    for (const figure of RECORD_FIGURES) {
        const row = await getFirst<Omit<HikeRecord, 'figure'>>(
            sql,
            `SELECT id AS hikeId, title, ${figure} AS value FROM hikes
             WHERE ${STARTS_IN_RANGE} AND ${figure} <> 0 ORDER BY value DESC, startAt LIMIT 1`,
            [range.startAt, range.endAt],
        );
        if (row) {
            records.push({ figure, ...row });
        }
    }
    return records;
}

export function listReachedSummits(sql: SqlExecutor, range: TimeRange): Promise<ReachedSummit[]> {
    return sql.getAll<ReachedSummit>(
        `SELECT places.id, name, altM, count(*) AS reachedCount, max(startAt) AS lastReachedAt
         FROM ${REACHED_SUMMITS} GROUP BY places.id ORDER BY altM DESC, foldedName`,
        [range.startAt, range.endAt],
    );
}

export async function countReachedSummits(sql: SqlExecutor, range: TimeRange): Promise<number> {
    const [{ summitCount }] = await sql.getAll<{ summitCount: number }>(
        `SELECT count(DISTINCT placeId) AS summitCount FROM ${REACHED_SUMMITS}`,
        [range.startAt, range.endAt],
    );
    return summitCount;
}

type JournalSpan = Pick<AllTimeStats, 'firstStartAt' | 'lastStartAt'>;

export async function getJournalSpan(sql: SqlExecutor): Promise<JournalSpan> {
    const [span] = await sql.getAll<JournalSpan>(
        `SELECT (SELECT min(startAt) FROM hikes) AS firstStartAt,
            (SELECT max(startAt) FROM hikes) AS lastStartAt`,
    );
    return span;
}

export async function listStartTimestamps(sql: SqlExecutor): Promise<string[]> {
    const rows = await sql.getAll<{ startAt: string }>(
        'SELECT startAt FROM hikes ORDER BY startAt',
    );
    return rows.map((row) => row.startAt);
}
