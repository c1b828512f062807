import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getSearchableWords } from '../../src/domain/placeName';
import type { SqlExecutor } from '../../src/ports/database';
import type { GazetteerInfo } from '../../src/ports/placeIndex';
import {
    encodeKindAndAltitude,
    GAZETTEER_SCHEMA,
    getStripe,
    NAME_SEPARATOR,
    UNITS_PER_DEGREE,
} from '../../src/storage/gazetteer/format';
import { getWordToken } from '../../src/storage/gazetteer/wordIndex';
import { selectLandmarks } from './landmarks';
import type { PlaceRecord } from './record';

const BLOCK_ROW_COUNT = 64;
const FREQUENT_WORD_COUNT = 150;
const BATCH_ROW_COUNT = 2000;

function convertToUnits(degrees: number): number {
    return Math.round(degrees * UNITS_PER_DEGREE);
}

async function insertRows(
    sql: SqlExecutor,
    target: string,
    rows: (string | number | null)[][],
): Promise<void> {
    for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
        const placeholders = `(${batch[0].map(() => '?').join()})`;
        const values = batch.map(() => placeholders).join();
        await sql.run(`INSERT INTO ${target} VALUES ${values}`, batch.flat());
    }
}

function selectFrequentWords(places: PlaceRecord[]): Set<string> {
    const counts = new Map<string, number>();
    for (const word of places.flatMap(({ names }) => getSearchableWords(names[0]))) {
        counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    const entries = sortBy([...counts], ([, count]) => -count).slice(0, FREQUENT_WORD_COUNT);
    return new Set(entries.map(([word]) => word));
}

/** The rowid of a place is its index in `places` plus 1. */
async function insertPlaces(
    sql: SqlExecutor,
    table: string,
    places: PlaceRecord[],
    frequentWords: Set<string>,
): Promise<void> {
    const placeRows = places.map(({ lat, lon, kind, altM, names }) => [
        convertToUnits(lat),
        convertToUnits(lon),
        encodeKindAndAltitude(kind, altM),
        names.join(NAME_SEPARATOR),
    ]);
    await insertRows(sql, table, placeRows);
    const wordRows = places.map(({ names }, index) => [
        index + 1,
        names
            .flatMap(getSearchableWords)
            .map((word) => getWordToken(word, frequentWords))
            .join(' '),
    ]);
    await insertRows(sql, `${table}Words (rowid, words)`, wordRows);
    await sql.execute(`INSERT INTO ${table}Words (${table}Words) VALUES ('optimize')`);
}

function splitIntoBlocks(places: PlaceRecord[]): PlaceRecord[][] {
    const stripes = Object.values(groupBy(places, ({ lat }) => getStripe(lat)));
    return sortBy(stripes, ([{ lat }]) => lat).flatMap((stripe) =>
        chunk(sortBy(stripe, 'lon'), BLOCK_ROW_COUNT),
    );
}

function insertBlocks(sql: SqlExecutor, blocks: PlaceRecord[][]): Promise<void> {
    let lastId = 0;
    const rows = blocks.map((block) => {
        const firstId = lastId + 1;
        lastId += block.length;
        const lonRange = [block[0].lon, block[block.length - 1].lon].map(convertToUnits);
        return [getStripe(block[0].lat), firstId, lastId, ...lonRange];
    });
    return insertRows(sql, 'blocks', rows);
}

/** Fills an empty database. */
export async function writeGazetteer(
    sql: SqlExecutor,
    places: PlaceRecord[],
    { isSeedOnly, attributions }: Omit<GazetteerInfo, 'placeCount'>,
): Promise<void> {
    const blocks = splitIntoBlocks(places);
    const frequentWords = selectFrequentWords(places);
    await sql.execute(
        `PRAGMA page_size = 8192; PRAGMA journal_mode = OFF; BEGIN; ${GAZETTEER_SCHEMA}`,
    );
    await insertRows(
        sql,
        'frequentWords',
        [...frequentWords].map((word) => [word]),
    );
    await insertPlaces(sql, 'places', blocks.flat(), frequentWords);
    await insertBlocks(sql, blocks);
    await insertPlaces(sql, 'landmarks', selectLandmarks(places), frequentWords);
    await insertRows(sql, 'info', [
        [places.length, Number(isSeedOnly), JSON.stringify(attributions)],
    ]);
    await sql.execute('COMMIT; VACUUM');
}
