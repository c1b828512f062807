import { rmSync } from 'node:fs';
import path from 'node:path';
import { Database as WasmDatabase } from 'node-sqlite3-wasm';

import type { Database, DatabaseDriver, SqlValue } from '../../src/ports/database';
import type { Sandbox } from './sandbox';

export function openNodeDatabase(filePath: string, options?: { readOnly: boolean }): Database {
    const database = new WasmDatabase(filePath, options);
    return {
        execute: async (statements) => database.exec(statements),
        async run(statement, parameters) {
            database.run(statement, parameters);
        },
        getAll: async <Row>(statement: string, parameters?: SqlValue[]) =>
            database.all(statement, parameters) as Row[],
        async close() {
            if (database.isOpen) {
                database.close();
            }
        },
    };
}

const connectionsByPath = new Map<string, Database>();

/** Closes every connection that a driver opened under `directory`. */
export async function closeNodeDatabases(directory: string): Promise<void> {
    for (const [filePath, connection] of connectionsByPath) {
        if (filePath.startsWith(directory + path.sep)) {
            connectionsByPath.delete(filePath);
            await connection.close();
        }
    }
}

/** Opening a file again ends its earlier connection, as a restart of the app does. */
export function createNodeDatabaseDriver(sandbox: Sandbox): DatabaseDriver {
    return {
        async openDatabase(directoryUri, fileName) {
            const filePath = sandbox.resolvePath(directoryUri + fileName);
            await connectionsByPath.get(filePath)?.close();
            // node-sqlite3-wasm locks with a directory, which outlives a killed process.
            rmSync(`${filePath}.lock`, { recursive: true, force: true });
            const connection = openNodeDatabase(filePath);
            connectionsByPath.set(filePath, connection);
            // node-sqlite3-wasm has no shared memory, which WAL needs in the normal locking mode.
            await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
            return connection;
        },
    };
}
