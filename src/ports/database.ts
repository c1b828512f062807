export type SqlValue = string | number | null | Uint8Array;

export interface SqlExecutor {
    /** Runs one or more statements that take no parameters. */
    execute(statements: string): Promise<void>;
    run(statement: string, parameters?: SqlValue[]): Promise<void>;
    getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
    close(): Promise<void>;
}

export interface DatabaseDriver {
    /** Opens a new connection, and creates the file if its directory exists. */
    openDatabase(directoryUri: string, fileName: string): Promise<Database>;
}
