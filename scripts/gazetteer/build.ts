import {
    chmodSync,
    existsSync,
    mkdirSync,
    mkdtempSync,
    renameSync,
    rmSync,
    statSync,
} from 'node:fs';
import path from 'node:path';
import uniq from 'lodash/uniq';

import { formatByteCount, formatCount } from '../../src/domain/format';
import type { SqlExecutor } from '../../src/ports/database';
import { openNodeDatabase } from '../../test/support/nodeDatabase';
import { createPlaceMerger } from './merge';
import { ASSET_PATH, SEED_PATH } from './paths';
import type { PlaceRecord } from './record';
import { listSources, type Source } from './sources';
import { writeGazetteer } from './write';

export type ProgressReporter = (message: string) => void;

const PROGRESS_RECORD_COUNT = 200_000;

async function readPlaces(
    sources: Source[],
    reportProgress?: ProgressReporter,
): Promise<PlaceRecord[]> {
    const merger = createPlaceMerger();
    let recordCount = 0;
    for (const [index, { filePath, precedence, readRecords }] of sources.entries()) {
        reportProgress?.(`Reading ${filePath} (${index + 1} of ${sources.length})`);
        try {
            for await (const record of readRecords()) {
                merger.addRecord(record, precedence);
                recordCount += 1;
                if (recordCount % PROGRESS_RECORD_COUNT === 0) {
                    reportProgress?.(`  ${formatCount(recordCount, 'record')} read`);
                }
            }
        } catch (error) {
            throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
        }
    }
    if (recordCount === 0) {
        throw new Error('the input files contain no place');
    }
    return merger.listPlaces();
}

export async function fillGazetteer(
    sql: SqlExecutor,
    inputPaths: string[],
    reportProgress?: ProgressReporter,
): Promise<void> {
    const sources = listSources(inputPaths);
    const places = await readPlaces(sources, reportProgress);
    reportProgress?.(`Indexing ${formatCount(places.length, 'place')}`);
    await writeGazetteer(sql, places, {
        isSeedOnly: sources.every(({ filePath }) => path.resolve(filePath) === SEED_PATH),
        attributions: uniq(sources.map(({ attribution }) => attribution)),
    });
}

/** Replaces `outputPath` only when the build succeeds. */
export async function buildGazetteer(
    inputPaths: string[],
    outputPath: string,
    reportProgress?: ProgressReporter,
): Promise<void> {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    const stagingDirectory = mkdtempSync(`${outputPath}.partial-`);
    const stagingPath = path.join(stagingDirectory, 'gazetteer');
    const database = openNodeDatabase(stagingPath);
    try {
        await fillGazetteer(database, inputPaths, reportProgress);
        await database.close();
        chmodSync(stagingPath, 0o644);
        renameSync(stagingPath, outputPath);
        reportProgress?.(`Wrote ${outputPath} (${formatByteCount(statSync(outputPath).size)})`);
    } finally {
        await database.close();
        rmSync(stagingDirectory, { recursive: true });
    }
}

/** Builds the asset from the seed places when it is missing. */
export async function ensureGazetteer(assetPath = ASSET_PATH): Promise<void> {
    if (!existsSync(assetPath)) {
        await buildGazetteer([SEED_PATH], assetPath);
    }
}
