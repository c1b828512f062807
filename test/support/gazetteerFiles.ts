import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './testContext';

/** Each row is `name,kind,lat,lon,alt_m,alternate_names`. Returns the path of the file. */
export function writeGazetteerCsv(dataset: string, rows: string[]): string {
    const filePath = path.join(createTemporaryDirectory(), `${dataset}.csv`);
    writeFileSync(filePath, ['name,kind,lat,lon,alt_m,alternate_names', ...rows].join('\n'));
    return filePath;
}
