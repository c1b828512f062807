import { fromByteArray } from 'base64-js';

import { SECTION_NAMES, type SectionName } from '../domain/backup/records';
import type { SqlExecutor, SqlValue } from '../ports/database';
import { HIKE_COLUMNS } from './hike.repository';
import { MEDIA_DIRECTORY } from './paths';
import { PLACE_COLUMNS } from './place.repository';

type Row = Record<string, SqlValue>;

/** The size of each file in the media directory, by name. */
export type MediaFileSizes = ReadonlyMap<string, number>;

/** Each section of data.json comes from the table of the same name. */
interface SectionSource {
    columns: string;
    keyColumns: string[];
    pageSize: number;
    convertRow?: (row: Row, fileSizes: MediaFileSizes) => object;
}

const SECTION_SOURCES: Record<SectionName, SectionSource> = {
    places: { columns: PLACE_COLUMNS, keyColumns: ['id'], pageSize: 100 },
    hikes: {
        columns: HIKE_COLUMNS,
        keyColumns: ['startAt', 'id'],
        pageSize: 100,
        convertRow: (row) => ({ ...row, edited: row.edited === 1 }),
    },
    routes: {
        // The title names the route in an error message, and is not written.
        columns: '*, (SELECT title FROM hikes WHERE id = hikeId) AS title',
        keyColumns: ['hikeId'],
        pageSize: 2,
        convertRow: (row) => ({ ...row, points: fromByteArray(row.points as Uint8Array) }),
    },
    media: {
        columns: '*',
        keyColumns: ['id'],
        pageSize: 200,
        convertRow: ({ fileUri, ...row }, fileSizes) => {
            const fileName = String(fileUri).replace(MEDIA_DIRECTORY, '');
            return { ...row, fileName, archivedSizeBytes: fileSizes.get(fileName) ?? null };
        },
    },
    hikePlaces: {
        columns: '*',
        keyColumns: ['hikeId', 'placeId'],
        pageSize: 500,
        convertRow: (row) => ({ ...row, reached: row.reached === 1 }),
    },
    dismissedSuggestions: {
        columns: '*',
        keyColumns: ['hikeId', 'name', 'lat', 'lon'],
        pageSize: 500,
    },
};

export async function countBackupRecords(sql: SqlExecutor): Promise<number> {
    const counts = SECTION_NAMES.map((section) => `(SELECT count(*) FROM ${section})`);
    const [row] = await sql.getAll<{ recordCount: number }>(
        `SELECT ${counts.join(' + ')} AS recordCount`,
    );
    return row.recordCount;
}

/** Passes the records of a section to `onPage`, so that only one page is in memory at a time. */
export async function readSectionPages(
    sql: SqlExecutor,
    section: SectionName,
    fileSizes: MediaFileSizes,
    onPage: (records: object[]) => Promise<void>,
): Promise<void> {
    const { columns, keyColumns, pageSize, convertRow } = SECTION_SOURCES[section];
    const key = keyColumns.join(', ');
    const afterLastKey = `WHERE (${key}) > (${keyColumns.map(() => '?').join(', ')})`;
    let lastKey: SqlValue[] = [];
    for (;;) {
        const rows = await sql.getAll<Row>(
            `SELECT ${columns} FROM ${section} ${lastKey.length > 0 ? afterLastKey : ''}
             ORDER BY ${key} LIMIT ${pageSize}`,
            lastKey,
        );
        if (rows.length === 0) {
            return;
        }
        await onPage(convertRow ? rows.map((row) => convertRow(row, fileSizes)) : rows);
        lastKey = keyColumns.map((column) => rows[rows.length - 1][column]);
    }
}
