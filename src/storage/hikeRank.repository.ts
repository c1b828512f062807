import type { HikeRank, RankedFigure } from '../domain/insights/rank';
import type { SqlExecutor } from '../ports/database';

/** Ranks `value` among the hikes whose `figure` is known. */
export async function getHikeRank(
    sql: SqlExecutor,
    figure: RankedFigure,
    value: number,
): Promise<HikeRank> {
    const [row] = await sql.getAll<Pick<HikeRank, 'rank' | 'hikeCount'>>(
        `SELECT 1 + count(*) FILTER (WHERE ${figure} > ?) AS rank, count(${figure}) AS hikeCount
         FROM hikes`,
        [value],
    );
    return { figure, value, ...row };
}
