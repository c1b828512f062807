import type { StorageSummary, StoredItems } from '../domain/storageSummary';
import type { SqlExecutor } from '../ports/database';

export async function selectStorageSummary(sql: SqlExecutor): Promise<StorageSummary> {
    const countMedia = `SELECT count(*) AS count, total(sizeBytes) AS sizeBytes FROM media WHERE type = ?`;
    const [photos] = await sql.getAll<StoredItems>(countMedia, ['photo']);
    const [videos] = await sql.getAll<StoredItems>(countMedia, ['video']);
    const [routes] = await sql.getAll<StoredItems>(
        'SELECT count(*) AS count, total(length(points)) AS sizeBytes FROM routes',
    );
    const [{ hikeCount, placeCount, databaseBytes }] = await sql.getAll<
        Record<'hikeCount' | 'placeCount' | 'databaseBytes', number>
    >(
        `SELECT (SELECT count(*) FROM hikes) AS hikeCount, (SELECT count(*) FROM places) AS placeCount,
            page_count * page_size AS databaseBytes
         FROM pragma_page_count, pragma_page_size`,
    );
    const hikes = { count: hikeCount, sizeBytes: databaseBytes - routes.sizeBytes };
    return { hikes, routes, photos, videos, placeCount };
}
