import type { Media } from '../domain/media';
import type { SqlExecutor } from '../ports/database';
import { IN_JSON_LIST, insertRow } from './sql';

/** Matches the index `mediaByHike`. Media without a capture time sorts by when it was added. */
const TIME_ORDER = 'coalesce(takenAt, addedAt), id';

export function insertMedia(sql: SqlExecutor, media: Media): Promise<void> {
    return insertRow(sql, 'media', media);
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
