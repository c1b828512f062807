import { getCircleBounds } from '../../domain/circleBounds';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinate } from '../../domain/geo';
import type { PlaceKind } from '../../domain/place';
import type { SqlExecutor } from '../../ports/database';
import type { GazetteerInfo } from '../../ports/placeIndex';
import { getStripe, STORED_KINDS, UNITS_PER_DEGREE, type GazetteerRow } from './format';

export interface Circle extends Coordinate {
    radiusM: number;
}

export interface AreaQuery {
    circle: Circle;
    kinds: readonly PlaceKind[];
    maxCount: number;
}

const COLUMNS = 'lat, lon, kind, altM, names';
const FULL_TURN = 360 * UNITS_PER_DEGREE;
const RADIANS_PER_UNIT = RADIANS_PER_DEGREE / UNITS_PER_DEGREE;

/** The fragments below use parameters ?1 to ?10, which `getCircleParameters` supplies. */
const DISTANCE_COSINE = `(?7 * sin(lat * ${RADIANS_PER_UNIT})
    + ?8 * cos(lat * ${RADIANS_PER_UNIT}) * cos(lon * ${RADIANS_PER_UNIT} - ?9))`;
export const IS_IN_CIRCLE = `(lon BETWEEN ?3 AND ?4 OR lon <= ?4 - ${FULL_TURN})
    AND lat BETWEEN ?1 AND ?2 AND ${DISTANCE_COSINE} >= ?10`;
const IS_BLOCK_NEAR_CIRCLE = `stripe BETWEEN ?5 AND ?6
    AND (maxLon >= ?3 AND minLon <= ?4 OR minLon <= ?4 - ${FULL_TURN})`;

export function getCircleParameters(circle: Circle): number[] {
    const { minLat, maxLat, minLon, maxLon } = getCircleBounds(circle, circle.radiusM);
    return [
        Math.floor(minLat * UNITS_PER_DEGREE),
        Math.ceil(maxLat * UNITS_PER_DEGREE),
        Math.floor(minLon * UNITS_PER_DEGREE),
        Math.ceil(maxLon * UNITS_PER_DEGREE),
        getStripe(minLat),
        getStripe(maxLat),
        Math.sin(circle.lat * RADIANS_PER_DEGREE),
        Math.cos(circle.lat * RADIANS_PER_DEGREE),
        circle.lon * RADIANS_PER_DEGREE,
        Math.cos(Math.min(Math.PI, circle.radiusM / EARTH_RADIUS_M)),
    ];
}

export function buildKindCondition(kinds: readonly PlaceKind[]): string {
    return `kind IN (${kinds.map((kind) => STORED_KINDS.indexOf(kind)).join(', ')})`;
}

export function listPlacesInArea(
    sql: SqlExecutor,
    { circle, kinds, maxCount }: AreaQuery,
    order: 'highest' | 'nearest',
): Promise<GazetteerRow[]> {
    return sql.getAll(
        `SELECT ${COLUMNS} FROM blocks CROSS JOIN places ON places.rowid BETWEEN firstId AND lastId
         WHERE ${IS_BLOCK_NEAR_CIRCLE} AND ${buildKindCondition(kinds)} AND ${IS_IN_CIRCLE}
         ORDER BY ${order === 'highest' ? 'altM' : DISTANCE_COSINE} DESC LIMIT ?11`,
        [...getCircleParameters(circle), maxCount],
    );
}

/** Returns the most prominent first. */
export function listLandmarksInArea(
    sql: SqlExecutor,
    { circle, kinds, maxCount }: AreaQuery,
): Promise<GazetteerRow[]> {
    return sql.getAll(
        `SELECT ${COLUMNS} FROM landmarks WHERE ${buildKindCondition(kinds)} AND ${IS_IN_CIRCLE}
         ORDER BY rowid LIMIT ?11`,
        [...getCircleParameters(circle), maxCount],
    );
}

/** Returns the first matches in the table's own order. */
export function listMatches(
    sql: SqlExecutor,
    table: 'places' | 'landmarks',
    matchExpression: string,
    maxCount: number,
): Promise<GazetteerRow[]> {
    return sql.getAll(
        `SELECT ${COLUMNS} FROM ${table}Words(?) AS hits CROSS JOIN ${table}
         ON ${table}.rowid = hits.rowid ORDER BY hits.rowid LIMIT ?`,
        [matchExpression, maxCount],
    );
}

/** Returns the nearest first. */
export function listMatchesInCircle(
    sql: SqlExecutor,
    circle: Circle,
    matchExpression: string,
    maxCount: number,
): Promise<GazetteerRow[]> {
    return sql.getAll(
        `SELECT ${COLUMNS} FROM placesWords(?11) AS hits CROSS JOIN places
         ON places.rowid = hits.rowid
         WHERE hits.rowid
            BETWEEN (SELECT coalesce(min(firstId), 0) FROM blocks WHERE ${IS_BLOCK_NEAR_CIRCLE})
            AND (SELECT coalesce(max(lastId), 0) FROM blocks WHERE ${IS_BLOCK_NEAR_CIRCLE})
         AND ${IS_IN_CIRCLE} ORDER BY ${DISTANCE_COSINE} DESC LIMIT ?12`,
        [...getCircleParameters(circle), matchExpression, maxCount],
    );
}

export async function readGazetteerInfo(sql: SqlExecutor): Promise<GazetteerInfo> {
    const [row] = await sql.getAll<{
        placeCount: number;
        isSeedOnly: number;
        attributions: string;
    }>('SELECT placeCount, isSeedOnly, attributions FROM info');
    return { ...row, isSeedOnly: row.isSeedOnly === 1, attributions: JSON.parse(row.attributions) };
}

export async function readFrequentWords(sql: SqlExecutor): Promise<Set<string>> {
    const rows = await sql.getAll<{ word: string }>('SELECT word FROM frequentWords');
    return new Set(rows.map(({ word }) => word));
}
