import type { StorageSummary, StoredItems } from '../domain/storageSummary';
import type { SqlExecutor } from '../ports/database';

export async function readStorageSummary(sql: SqlExecutor): Promise<StorageSummary> {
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
    // A database without records still has pages, which would look like data that was left behind.
    const sizeBytes = hikeCount + placeCount > 0 ? databaseBytes - routes.sizeBytes : 0;
    const hikes = { count: hikeCount, sizeBytes };
    return { hikes, routes, photos, videos, placeCount };
}
