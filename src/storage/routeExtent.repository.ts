import type { Bounds } from '../domain/geo';
import type { RouteExtent } from '../domain/map/overviewRoutes';
import type { SqlExecutor } from '../ports/database';
import { getFirst } from './sql';

const BOUNDS_COLUMNS = 'minLat, maxLat, minLon, maxLon';

/** Returns the routes whose bounds intersect `area`, newest first. */
export async function listRouteExtents(sql: SqlExecutor, area: Bounds): Promise<RouteExtent[]> {
    // Either box may reach past 180°, so the longitudes are also compared a full turn apart.
    const rows = await sql.getAll<Omit<RouteExtent, 'bounds'> & Bounds>(
        `SELECT hikeId, title, startAt, ${BOUNDS_COLUMNS}
         FROM routeOutlines CROSS JOIN hikes ON id = hikeId
         WHERE maxLat >= ?1 AND minLat <= ?2
            AND (maxLon >= ?3 AND minLon <= ?4 OR maxLon - 360 >= ?3 OR minLon + 360 <= ?4)
         ORDER BY startAt DESC`,
        [area.minLat, area.maxLat, area.minLon, area.maxLon],
    );
    return rows.map(({ hikeId, title, startAt, ...bounds }) => ({
        hikeId,
        title,
        startAt,
        bounds,
    }));
}

/** Returns the bounds of the latest hike that has a route. */
export function findLatestRouteBounds(sql: SqlExecutor): Promise<Bounds | null> {
    return getFirst<Bounds>(
        sql,
        `SELECT ${BOUNDS_COLUMNS} FROM hikes CROSS JOIN routeOutlines ON hikeId = id
         ORDER BY startAt DESC LIMIT 1`,
    );
}
