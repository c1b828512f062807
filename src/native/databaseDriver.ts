import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../ports/database';

export const databaseDriver: DatabaseDriver = {
    async openDatabase(directoryUri, fileName) {
        const database = await openDatabaseAsync(
            fileName,
            // Finalizing on close also finalizes FTS5's internal statements, which crashes.
            { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
            directoryUri,
        );
        return {
            execute: (statements) => database.execAsync(statements),
            async run(statement, parameters = []) {
                await database.runAsync(statement, parameters);
            },
            getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
            close: () => database.closeAsync(),
        };
    },
};
