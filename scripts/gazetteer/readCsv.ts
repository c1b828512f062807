import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

import { parseRecord, type PlaceRecord } from './record';

const REQUIRED_COLUMNS = ['name', 'kind', 'lat', 'lon'];

/** Reads a `.csv` or `.csv.gz` file. The columns `alt_m` and `alternate_names` are optional. */
export function* readCsvRecords(filePath: string): Generator<PlaceRecord> {
    const bytes = readFileSync(filePath);
    const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
    const { data, errors, meta } = Papa.parse<Record<string, string>>(text, {
        header: true,
        delimiter: ',',
        skipEmptyLines: true,
    });
    const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
    if (missingColumns.length > 0) {
        throw new Error(`the header lacks the columns ${missingColumns.join(', ')}`);
    }
    if (errors.length > 0) {
        throw new Error(`row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
    }
    for (const [index, row] of data.entries()) {
        const { name, kind, lat, lon } = row;
        const alternateNames = row.alternate_names?.split('|') ?? [];
        const fields = { name, kind, lat, lon, altM: row.alt_m, alternateNames };
        const record = parseRecord(fields, `row ${index + 1}`);
        if (record) {
            yield record;
        }
    }
}
