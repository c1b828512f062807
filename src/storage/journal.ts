import { UserFacingError } from '../domain/errors';
import type { ServiceAdapters } from '../ports/adapters';
import type { Database, SqlExecutor } from '../ports/database';
import { rollBackInterruptedSwitch } from './journalSwitch';
import { migrateDatabase } from './migrations';
import { JOURNAL_DIRECTORY, JOURNAL_FILE_NAME } from './paths';
import { createQueue } from './queue';
import { runTransaction } from './sql';

type StorageAdapters = Pick<ServiceAdapters, 'databaseDriver' | 'fileStore'>;

/**
 * The journal's single connection, opened on first use. Operations run one at a time, so a read
 * never sees an uncommitted write. An operation that calls the journal again deadlocks.
 */
export interface Journal {
    read<Result>(operation: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
    /** Runs `operation` in a transaction, which is rolled back if it rejects. */
    write<Result>(operation: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
    /** Closes the connection and lets `operation` replace or delete the journal's files. */
    runWhileClosed<Result>(operation: () => Promise<Result>): Promise<Result>;
}

const UNREADABLE_MESSAGE =
    'The journal on this phone could not be read. It has been left exactly as it is.';

/** Opens and migrates the journal database in `directoryUri`, and creates it if it is missing. */
export async function openJournalDatabase(
    adapters: StorageAdapters,
    directoryUri: string,
): Promise<Database> {
    await adapters.fileStore.createDirectory(directoryUri);
    const database = await adapters.databaseDriver.openDatabase(directoryUri, JOURNAL_FILE_NAME);
    try {
        // No exclusive locking mode: on Android, expo-sqlite leaves the connection open after a
        // JavaScript reload, and its lock would block the next one.
        await database.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        await migrateDatabase(database);
        await database.execute('PRAGMA journal_mode = WAL');
        return database;
    } catch (error) {
        await database.close();
        const isCorrupt = /not a database|malformed/i.test(String(error));
        throw isCorrupt ? new UserFacingError(UNREADABLE_MESSAGE, { cause: error }) : error;
    }
}

export function createJournal(adapters: StorageAdapters): Journal {
    let database: Database | null = null;
    const enqueueOperation = createQueue();

    async function getDatabase(): Promise<Database> {
        if (!database) {
            await rollBackInterruptedSwitch(adapters.fileStore);
            const directoryUri = adapters.fileStore.documentDirectoryUri + JOURNAL_DIRECTORY;
            database = await openJournalDatabase(adapters, directoryUri);
        }
        return database;
    }

    return {
        read: (operation) => enqueueOperation(async () => operation(await getDatabase())),
        write: (operation) =>
            enqueueOperation(async () => {
                const sql = await getDatabase();
                return runTransaction(sql, () => operation(sql));
            }),
        runWhileClosed: (operation) =>
            enqueueOperation(async () => {
                await database?.close();
                database = null;
                return operation();
            }),
    };
}
