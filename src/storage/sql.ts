import type { SqlExecutor, SqlValue } from '../ports/database';

type ColumnValue = SqlValue | boolean | undefined;

/** An object whose keys are column names. The keys come from code, never from input. */
type Columns<Row> = { [Column in keyof Row]: ColumnValue };

/** A row as SQLite returns it, with each boolean as 0 or 1. */
export type StoredRow<Entity> = {
    [Column in keyof Entity]: boolean extends Entity[Column]
        ? Exclude<Entity[Column], boolean> | number
        : Entity[Column];
};

/** Matches a column against a list of any length, bound as one `JSON.stringify(list)` parameter. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

/** With the `u` flag, the surrogate range matches only a surrogate without its pair. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** A NUL would end the text, and a lone surrogate would come back as up to three characters. */
function convertColumnValue(value: ColumnValue): SqlValue {
    if (typeof value === 'string') {
        return value.replace(UNSTORABLE_CHARACTERS, '\ufffd');
    }
    return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function splitColumns<Row extends Columns<Row>>(row: Row): { names: string[]; values: SqlValue[] } {
    const entries = Object.entries<ColumnValue>(row).filter(([, value]) => value !== undefined);
    return {
        names: entries.map(([name]) => name),
        values: entries.map(([, value]) => convertColumnValue(value)),
    };
}

export async function getFirst<Row>(
    sql: SqlExecutor,
    statement: string,
    parameters?: SqlValue[],
): Promise<Row | null> {
    const rows = await sql.getAll<Row>(statement, parameters);
    return rows[0] ?? null;
}

export function insertRow<Row extends Columns<Row>>(
    sql: SqlExecutor,
    table: string,
    row: Row,
): Promise<void> {
    const { names, values } = splitColumns(row);
    const placeholders = names.map(() => '?').join(', ');
    return sql.run(`INSERT INTO ${table} (${names.join(', ')}) VALUES (${placeholders})`, values);
}

/** Sets the columns of `changes` that are not undefined. */
export async function updateRow<Row extends Columns<Row>>(
    sql: SqlExecutor,
    table: string,
    id: string | number,
    changes: Row,
): Promise<void> {
    const { names, values } = splitColumns(changes);
    if (names.length > 0) {
        const assignments = names.map((name) => `${name} = ?`).join(', ');
        await sql.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...values, id]);
    }
}

export async function runTransaction<Result>(
    sql: SqlExecutor,
    operation: () => Promise<Result>,
): Promise<Result> {
    await sql.execute('BEGIN IMMEDIATE');
    try {
        const result = await operation();
        await sql.execute('COMMIT');
        return result;
    } catch (error) {
        // After some errors, such as SQLITE_FULL, SQLite has rolled back and ROLLBACK fails.
        await sql.execute('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
