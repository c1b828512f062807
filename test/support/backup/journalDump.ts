import mapValues from 'lodash/mapValues';

import type { SqlExecutor } from '../../../src/ports/database';
import type { ServiceContext } from '../../../src/services/context';
import { getSettings } from '../../../src/services/settings.service';
import { MEDIA_DIRECTORY } from '../../../src/storage/paths';

/** These hold the state of the device and of its backups, which a restore does not copy. */
export const DEVICE_TABLES = ['settings', 'backupState'];

function convertBlobToHex(value: unknown): unknown {
    return ArrayBuffer.isView(value) ? Buffer.from(value as Uint8Array).toString('hex') : value;
}

export async function listTableNames(sql: SqlExecutor): Promise<string[]> {
    const tables = await sql.getAll<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    );
    return tables.map((table) => table.name);
}

/** Returns all that a restore must bring back: every row of every table, file and setting. */
export async function dumpJournal(context: ServiceContext): Promise<Record<string, unknown>> {
    const { fileStore, journal } = context;
    const dump: Record<string, unknown> = {};
    await journal.read(async (sql) => {
        for (const table of await listTableNames(sql)) {
            if (!DEVICE_TABLES.includes(table)) {
                const rows = await sql.getAll<object>(`SELECT * FROM ${table} ORDER BY 1, 2`);
                dump[table] = rows.map((row) => mapValues(row, convertBlobToHex));
            }
        }
    });
    const directoryUri = fileStore.documentDirectoryUri + MEDIA_DIRECTORY;
    for (const { name, sizeBytes } of await fileStore.listDirectory(directoryUri)) {
        const bytes = await fileStore.readBytes(directoryUri + name, 0, sizeBytes);
        dump[`media/${name}`] = convertBlobToHex(bytes);
    }
    const { units, maxHeartRateBpm } = await getSettings(context);
    return { ...dump, units, maxHeartRateBpm };
}
