import { UserFacingError } from '../domain/errors';
import type { SqlExecutor } from '../ports/database';
import { SCHEMA_VERSION_1 } from './schema/version1';
import { getFirst, runTransaction } from './sql';

/** Entry N upgrades `schemaVersion` N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1];

export const SCHEMA_VERSION = MIGRATIONS.length;

class NewerJournalError extends UserFacingError {
    constructor() {
        super(
            'This journal was saved by a newer version of Ridgebook. Update the app to open it. Nothing has been changed.',
        );
    }
}

/** Applies each missing migration in its own transaction. `schemaVersion` is `user_version`. */
export async function migrateDatabase(sql: SqlExecutor, migrations = MIGRATIONS): Promise<void> {
    const row = await getFirst<{ user_version: number }>(sql, 'PRAGMA user_version');
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) {
        throw new NewerJournalError();
    }
    for (let version = storedVersion; version < migrations.length; version++) {
        await runTransaction(sql, async () => {
            await sql.execute(migrations[version]);
            await sql.execute(`PRAGMA user_version = ${version + 1}`);
        });
    }
}
