import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash/sortBy';

import { SEED_PATH } from './paths';
import { readCsvRecords } from './readCsv';
import { readGeoNamesRecords } from './readGeoNames';
import type { PlaceRecord } from './record';

export interface Source {
    filePath: string;
    /** Files of one dataset share it. A lower value wins when two records are merged. */
    precedence: number;
    attribution: string;
    readRecords(): Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;
}

const CSV_EXTENSION = /\.csv(\.gz)?$/;
const DUMP_EXTENSION = /\.(zip|txt)$/;

/** The credit that each dataset's licence asks for, by CSV file name, in order of precedence. */
const ATTRIBUTIONS = new Map([
    [
        'openstreetmap',
        '© OpenStreetMap contributors, ODbL (https://www.openstreetmap.org/copyright)',
    ],
    ['usgs_gnis', 'U.S. Geological Survey, Geographic Names Information System'],
    ['canada_cgndb', 'Contains information licensed under the Open Government Licence – Canada.'],
    [
        'linz_nzgb',
        'Contains data sourced from Toitū Te Whenua Land Information New Zealand, CC BY 4.0, filtered and reformatted',
    ],
    ['nz_doc_huts', 'Hut data: Department of Conservation, New Zealand, CC BY 4.0, reformatted'],
    ['geonames', 'Contains data from GeoNames (geonames.org), CC BY 4.0, filtered and reformatted'],
    [
        path.basename(SEED_PATH, '.csv'),
        'Ridgebook’s starter list of well-known places. Positions are approximate.',
    ],
]);

function createSource(filePath: string): Source {
    const fileName = path.basename(filePath);
    const isCsv = CSV_EXTENSION.test(fileName);
    if (!isCsv && !DUMP_EXTENSION.test(fileName)) {
        throw new Error(`${filePath} is not a .csv, .csv.gz, .zip or .txt file`);
    }
    const dataset = isCsv ? fileName.replace(CSV_EXTENSION, '') : 'geonames';
    return {
        filePath,
        precedence: [...ATTRIBUTIONS.keys(), dataset].indexOf(dataset),
        attribution: ATTRIBUTIONS.get(dataset) ?? `Place names from ${dataset}`,
        readRecords: () => (isCsv ? readCsvRecords(filePath) : readGeoNamesRecords(filePath)),
    };
}

function listFiles(inputPath: string): string[] {
    if (!statSync(inputPath).isDirectory()) {
        return [inputPath];
    }
    const fileNames = readdirSync(inputPath).filter((name) => CSV_EXTENSION.test(name));
    if (fileNames.length === 0) {
        throw new Error(`directory ${inputPath} contains no .csv or .csv.gz file`);
    }
    return fileNames.map((fileName) => path.join(inputPath, fileName));
}

/** A directory stands for its CSV files. The order of `inputPaths` does not affect the result. */
export function listSources(inputPaths: string[]): Source[] {
    const sources = inputPaths.flatMap(listFiles).map(createSource);
    return sortBy(sources, 'precedence', ({ filePath }) => path.basename(filePath));
}
