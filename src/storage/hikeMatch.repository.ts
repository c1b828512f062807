import type { Bounds } from '../domain/geo';
import type { Hike } from '../domain/hike';
import { MAX_DURATION_SEC } from '../domain/limits';
import type { HikeExtent } from '../domain/recordedHike';
import type { SqlExecutor } from '../ports/database';

type MatchCandidate = HikeExtent & Pick<Hike, 'id' | 'title' | 'importFingerprint'>;

type CandidateRow = Omit<MatchCandidate, 'bounds'> & (Bounds | Record<keyof Bounds, null>);

/** Returns the hikes that have `fingerprint`, or that start early enough to overlap `extent`. */
export async function listMatchCandidates(
    sql: SqlExecutor,
    fingerprint: string | null,
    extent: HikeExtent | null,
): Promise<MatchCandidate[]> {
    const getTimeAfterStart = (offsetSec: number): string | null =>
        extent && new Date(Date.parse(extent.startAt) + offsetSec * 1000).toISOString();
    const rows = await sql.getAll<CandidateRow>(
        `SELECT id, title, startAt, durationSec, importFingerprint, minLat, maxLat, minLon, maxLon
         FROM hikes LEFT JOIN routeOutlines ON hikeId = id
         WHERE importFingerprint = ? OR startAt BETWEEN ? AND ?`,
        [
            fingerprint,
            getTimeAfterStart(-MAX_DURATION_SEC),
            getTimeAfterStart(extent?.durationSec ?? 0),
        ],
    );
    return rows.map(({ id, title, startAt, durationSec, importFingerprint, ...bounds }) => ({
        id,
        title,
        startAt,
        durationSec,
        importFingerprint,
        bounds: bounds.minLat === null ? null : bounds,
    }));
}
