import type { Bounds } from '../domain/geo';
import { analyzeRouteInStages } from '../domain/route/analyzeRoute';
import { buildOutline } from '../domain/route/outline';
import { splitSegments } from '../domain/route/segments';
import type { PreparedRoute, RouteOutline, RoutePoint } from '../domain/route/types';
import { runStagesSync, type Stages } from '../domain/stages';
import type { SqlExecutor } from '../ports/database';
import { decodePoints, encodePoints } from './routeCodec';
import { getFirst, IN_JSON_LIST, insertRow } from './sql';

/** Does the slow part of storing a route, so call it outside the transaction. */
export function* prepareRouteInStages(points: readonly RoutePoint[]): Stages<PreparedRoute> {
    if (points.length === 0) {
        throw new Error('points must not be empty');
    }
    const analysis = yield* analyzeRouteInStages(points);
    yield;
    const outline = buildOutline(analysis);
    yield;
    const { summary } = analysis;
    const { lat, lon } = analysis.points[0];
    return {
        pointCount: points.length,
        encodedPoints: encodePoints(points),
        outline,
        summary,
        fingerprint: [
            points.length,
            lat,
            lon,
            Math.round(summary.distanceM),
            summary.startAt,
        ].join(),
    };
}

export function prepareRoute(points: readonly RoutePoint[]): PreparedRoute {
    return runStagesSync(prepareRouteInStages(points));
}

function encodeOutline({ segments }: RouteOutline): Uint8Array {
    return encodePoints(
        segments.flatMap((coordinates, segmentIndex) =>
            coordinates.map(({ lat, lon }) => ({
                lat,
                lon,
                altM: null,
                timeMs: null,
                heartRateBpm: null,
                segmentIndex,
            })),
        ),
    );
}

/** Rejects when the hike already has a route. */
export async function saveRoute(
    sql: SqlExecutor,
    hikeId: string,
    {
        pointCount,
        encodedPoints,
        outline,
    }: Pick<PreparedRoute, 'pointCount' | 'encodedPoints' | 'outline'>,
): Promise<void> {
    await insertRow(sql, 'routes', { hikeId, pointCount, points: encodedPoints });
    await insertRow(sql, 'routeOutlines', {
        hikeId,
        ...outline.bounds,
        outline: encodeOutline(outline),
    });
}

export async function hasRoute(sql: SqlExecutor, hikeId: string): Promise<boolean> {
    return (await getFirst(sql, 'SELECT 1 FROM routes WHERE hikeId = ?', [hikeId])) !== null;
}

/** Returns every recorded point, outliers included, or null when the hike has no route. */
export async function findRoutePoints(
    sql: SqlExecutor,
    hikeId: string,
): Promise<RoutePoint[] | null> {
    const row = await getFirst<{ points: Uint8Array }>(
        sql,
        'SELECT points FROM routes WHERE hikeId = ?',
        [hikeId],
    );
    return row && decodePoints(row.points);
}

/** The map has no entry for a hike without a route. */
export async function listRouteOutlines(
    sql: SqlExecutor,
    hikeIds: string[],
): Promise<Map<string, RouteOutline>> {
    const rows = await sql.getAll<Bounds & { hikeId: string; outline: Uint8Array }>(
        `SELECT hikeId, minLat, maxLat, minLon, maxLon, outline FROM routeOutlines
         WHERE hikeId ${IN_JSON_LIST}`,
        [JSON.stringify(hikeIds)],
    );
    return new Map(
        rows.map(({ hikeId, outline, ...bounds }) => {
            const segments = splitSegments(decodePoints(outline)).map((points) =>
                points.map(({ lat, lon }) => ({ lat, lon })),
            );
            return [hikeId, { bounds, segments }];
        }),
    );
}
