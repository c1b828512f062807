import { unwrapLongitude, type Coordinate } from '../domain/geo';
import type { Hike } from '../domain/hike';
import { MAX_DURATION_SEC } from '../domain/limits';
import type { Media } from '../domain/media';
import type { HikeCandidate } from '../domain/mediaMatch';
import type { SqlExecutor } from '../ports/database';
import { convertHikeRow, HIKE_COLUMNS } from './hike.repository';
import { getFirst, IN_JSON_LIST, insertRow, updateRow, type StoredRow } from './sql';

/** Matches the index `mediaByHike`. Media without a capture time sorts by when it was added. */
const TIME_ORDER = 'coalesce(takenAt, addedAt), id';

export function insertMedia(sql: SqlExecutor, media: Media): Promise<void> {
    return insertRow(sql, 'media', media);
}

export function setTakenAt(sql: SqlExecutor, mediaId: string, takenAt: string): Promise<void> {
    return updateRow(sql, 'media', mediaId, { takenAt });
}

export function listHikeMedia(sql: SqlExecutor, hikeId: string): Promise<Media[]> {
    return sql.getAll<Media>(`SELECT * FROM media WHERE hikeId = ? ORDER BY ${TIME_ORDER}`, [
        hikeId,
    ]);
}

/** Returns each hike's chosen cover, else its earliest photo. A hike with neither has no entry. */
export async function listCoverMedia(
    sql: SqlExecutor,
    hikeIds: string[],
): Promise<Map<string, Media>> {
    const covers = await sql.getAll<Media>(
        `SELECT * FROM media WHERE id IN (
            SELECT coalesce(coverMediaId, (
                SELECT id FROM media WHERE hikeId = hikes.id AND type = 'photo'
                ORDER BY ${TIME_ORDER} LIMIT 1
            )) FROM hikes WHERE hikes.id ${IN_JSON_LIST}
        )`,
        [JSON.stringify(hikeIds)],
    );
    return new Map(covers.map((cover) => [cover.hikeId, cover]));
}

/** Returns the hikes that have an item with this content. */
export async function listHikeIdsByContent(
    sql: SqlExecutor,
    contentHash: string,
): Promise<string[]> {
    const rows = await sql.getAll<Pick<Media, 'hikeId'>>(
        'SELECT hikeId FROM media WHERE contentHash = ?',
        [contentHash],
    );
    return rows.map(({ hikeId }) => hikeId);
}

/** Returns those of `fileUris` that no media row refers to. */
export async function listUnreferencedFileUris(
    sql: SqlExecutor,
    fileUris: string[],
): Promise<string[]> {
    const rows = await sql.getAll<{ value: string }>(
        `SELECT value FROM json_each(?)
         WHERE NOT EXISTS (SELECT 1 FROM media WHERE fileUri = value)`,
        [JSON.stringify(fileUris)],
    );
    return rows.map(({ value }) => value);
}

export function deleteMediaRows(sql: SqlExecutor, mediaIds: string[]): Promise<void> {
    return sql.run(`DELETE FROM media WHERE id ${IN_JSON_LIST}`, [JSON.stringify(mediaIds)]);
}

/** Returns the centre of the hike's route, else the position of a linked place. */
export async function findHikeLocation(
    sql: SqlExecutor,
    hikeId: string,
): Promise<Coordinate | null> {
    const location = await getFirst<Coordinate>(
        sql,
        `SELECT 0 AS priority, (minLat + maxLat) / 2 AS lat, (minLon + maxLon) / 2 AS lon
         FROM routeOutlines WHERE hikeId = ?
         UNION ALL
         SELECT 1, lat, lon FROM hikePlaces JOIN places ON id = placeId WHERE hikeId = ?
         ORDER BY priority LIMIT 1`,
        [hikeId, hikeId],
    );
    return location && { lat: location.lat, lon: unwrapLongitude(location.lon, 0) };
}

/** Returns the hikes that overlap the period, the latest start first. */
export async function listHikeCandidates(
    sql: SqlExecutor,
    { fromMs, toMs }: { fromMs: number; toMs: number },
): Promise<HikeCandidate[]> {
    const rows = await sql.getAll<StoredRow<Hike>>(
        `SELECT ${HIKE_COLUMNS} FROM hikes
         WHERE startAt BETWEEN ? AND ? AND unixepoch(startAt) + durationSec >= ?
         ORDER BY startAt DESC`,
        [
            new Date(fromMs - MAX_DURATION_SEC * 1000).toISOString(),
            new Date(toMs).toISOString(),
            fromMs / 1000,
        ],
    );
    const candidates: HikeCandidate[] = [];
    for (const row of rows) {
        candidates.push({
            hike: convertHikeRow(row),
            location: await findHikeLocation(sql, row.id),
        });
    }
    return candidates;
}
