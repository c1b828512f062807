import type { SqlExecutor } from '../ports/database';

export async function listHealthWorkoutIds(sql: SqlExecutor): Promise<string[]> {
    const rows = await sql.getAll<{ healthWorkoutId: string }>(
        'SELECT healthWorkoutId FROM hikes WHERE healthWorkoutId IS NOT NULL',
    );
    return rows.map((row) => row.healthWorkoutId);
}
