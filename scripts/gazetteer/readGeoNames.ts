import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { openPromise } from 'yauzl';

import type { PlaceKind } from '../../src/domain/place';
import { parseRecord, type PlaceRecord } from './record';

const COLUMN_COUNT = 19;
/** The `dem` column is not used: it comes from a terrain model, which flattens summits. */
const COLUMNS = { name: 1, alternateNames: 3, lat: 4, lon: 5, featureCode: 7, elevation: 15 };

const FEATURE_CODES: Record<PlaceKind, string[]> = {
    summit: ['PK', 'PKS', 'MT', 'HLL', 'VLC'],
    pass: ['PASS', 'GAP', 'SDL'],
    hut: ['HUT', 'HUTS'],
    lake: ['LK', 'LKS', 'LKC', 'LKN', 'LKO', 'LKI', 'RSV'],
    waterfall: ['FLLS', 'FLLSX'],
    viewpoint: ['OBPT'],
    other: ['MTS'],
};

const kindsByFeatureCode = new Map(
    Object.entries(FEATURE_CODES).flatMap(([kind, codes]) => codes.map((code) => [code, kind])),
);

/** A dump's archive holds one table and, for a single country, a readme.txt. */
async function openArchivedTable(filePath: string): Promise<Readable> {
    const archive = await openPromise(filePath);
    for await (const entry of archive.eachEntry()) {
        if (entry.fileName.endsWith('.txt') && entry.fileName !== 'readme.txt') {
            return archive.openReadStreamPromise(entry);
        }
    }
    throw new Error('the archive contains no GeoNames table');
}

/** Streams a GeoNames dump, zipped or as its tab-separated `.txt` table. */
export async function* readGeoNamesRecords(filePath: string): AsyncGenerator<PlaceRecord> {
    const input = filePath.endsWith('.zip')
        ? await openArchivedTable(filePath)
        : createReadStream(filePath);
    let lineNumber = 0;
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
        lineNumber += 1;
        const values = line.split('\t');
        if (line !== '' && values.length !== COLUMN_COUNT) {
            throw new Error(
                `line ${lineNumber} has ${values.length} columns, expected ${COLUMN_COUNT}`,
            );
        }
        const kind = kindsByFeatureCode.get(values[COLUMNS.featureCode]);
        if (!kind) {
            continue;
        }
        // A substring keeps its whole input chunk in memory, and a clone does not.
        const fields = structuredClone({
            name: values[COLUMNS.name],
            kind,
            lat: values[COLUMNS.lat],
            lon: values[COLUMNS.lon],
            altM: values[COLUMNS.elevation],
            alternateNames: values[COLUMNS.alternateNames].split(','),
        });
        const record = parseRecord(fields, `line ${lineNumber}`);
        if (record) {
            yield record;
        }
    }
}
