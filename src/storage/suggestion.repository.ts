import type { NamedCoordinate } from '../domain/samePlace';
import type { HikeSuggestions } from '../domain/suggestion';
import type { SqlExecutor } from '../ports/database';

/** Returns the newest first. */
export function listHikesWithRoute(sql: SqlExecutor): Promise<HikeSuggestions['hike'][]> {
    return sql.getAll(
        `SELECT id, title, startAt FROM hikes JOIN routeOutlines ON hikeId = id
         ORDER BY startAt DESC, id DESC`,
    );
}

export function listDismissals(sql: SqlExecutor, hikeId: string): Promise<NamedCoordinate[]> {
    return sql.getAll('SELECT name, lat, lon FROM dismissedSuggestions WHERE hikeId = ?', [hikeId]);
}

export function insertDismissal(
    sql: SqlExecutor,
    hikeId: string,
    { name, lat, lon }: NamedCoordinate,
): Promise<void> {
    return sql.run(
        `INSERT INTO dismissedSuggestions (hikeId, name, lat, lon) VALUES (?, ?, ?, ?)
         ON CONFLICT DO NOTHING`,
        [hikeId, name, lat, lon],
    );
}
