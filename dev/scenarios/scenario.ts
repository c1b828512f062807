import type { Adapters } from '../../src/ports/adapters';
import type { SqlExecutor } from '../../src/ports/database';
import type { SeedName } from '../server/seeds';

/** A state of the phone that the preview opens with `?scenario=NAME`. */
export interface Scenario {
    seed: SeedName;
    overrideAdapters?: (adapters: Adapters) => Partial<Adapters>;
}

/** Awaits `onStatement` before each SQL statement that matches, to make it fail or hang. */
export function interceptStatements(
    pattern: RegExp,
    onStatement: () => Promise<void>,
): (adapters: Pick<Adapters, 'databaseDriver'>) => Pick<Adapters, 'databaseDriver'> {
    async function checkStatement(statement: string): Promise<void> {
        if (pattern.test(statement)) {
            await onStatement();
        }
    }
    return ({ databaseDriver }) => ({
        databaseDriver: {
            async openDatabase(directoryUri, fileName) {
                const database = await databaseDriver.openDatabase(directoryUri, fileName);
                const executor: SqlExecutor = {
                    execute: (statements) =>
                        checkStatement(statements).then(() => database.execute(statements)),
                    run: (statement, parameters) =>
                        checkStatement(statement).then(() => database.run(statement, parameters)),
                    getAll: (statement, parameters) =>
                        checkStatement(statement).then(() =>
                            database.getAll(statement, parameters),
                        ),
                };
                return { ...database, ...executor };
            },
        },
    });
}

export function waitForever(): Promise<never> {
    return new Promise(() => undefined);
}

export function failWithDiskFull(): Promise<never> {
    return Promise.reject(new Error('database or disk is full'));
}

export function failWithIoError(): Promise<never> {
    return Promise.reject(new Error('disk I/O error'));
}
