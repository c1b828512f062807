import { MIN_ALTITUDE_M } from '../../domain/limits';
import type { PlaceKind } from '../../domain/place';

/** Change the version with the format, here and in the `require` of src/native/placeIndex.ts. */
export const GAZETTEER_FILE_NAME = 'gazetteer-v1.db';

/** Coordinates are stored as integers, which resolve about one metre. */
export const UNITS_PER_DEGREE = 100_000;

/** A kind is stored as its index here. SQLite stores 0 and 1 in no bytes, so those are the commonest. */
export const STORED_KINDS: readonly PlaceKind[] = [
    'summit',
    'lake',
    'pass',
    'hut',
    'waterfall',
    'viewpoint',
    'other',
];

export const NAME_SEPARATOR = '|';

export interface GazetteerRow {
    lat: number;
    lon: number;
    kind: number;
    altM: number | null;
    /** The name, then the alternate names, joined by `NAME_SEPARATOR`. */
    names: string;
}

/** Returns the index of the quarter-degree latitude stripe that contains `lat`. */
export function getStripe(lat: number): number {
    return Math.floor(lat * 4);
}

const KIND_BIT_COUNT = 3;
const ALTITUDE_OFFSET_M = 1 - MIN_ALTITUDE_M;

/** Every stored column costs a byte in each row, so these two share one. */
export function encodeKindAndAltitude(kind: PlaceKind, altM: number | null): number {
    const altitudeBits = altM === null ? 0 : altM + ALTITUDE_OFFSET_M;
    return (altitudeBits << KIND_BIT_COUNT) + STORED_KINDS.indexOf(kind);
}

const PLACE_COLUMNS = `lat INTEGER, lon INTEGER, kindAndAltitude INTEGER, names TEXT,
    kind AS (kindAndAltitude % ${2 ** KIND_BIT_COUNT}),
    altM AS (nullif(kindAndAltitude >> ${KIND_BIT_COUNT}, 0) - ${ALTITUDE_OFFSET_M})`;

/** The builder folds and splits the words, so the tokenizer only has to split at spaces. */
const WORD_INDEX = `words, content = '', detail = none, columnsize = 0,
    tokenize = "ascii tokenchars '_'"`;

/**
 * The rowids of `places` run by stripe and then by longitude, and `blocks` holds the extent of each
 * short run of them. That is the spatial index: the phone's SQLite has no R*Tree, and a B-tree
 * entry for each place would add a third to the file. `landmarks` repeats the most prominent places
 * in descending order, so a query that matches very many places can stop after the first rows.
 */
export const GAZETTEER_SCHEMA = `
CREATE TABLE info (placeCount INTEGER, isSeedOnly INTEGER, attributions TEXT);
CREATE TABLE frequentWords (word TEXT);
CREATE TABLE places (${PLACE_COLUMNS});
CREATE VIRTUAL TABLE placesWords USING fts5(${WORD_INDEX});
CREATE TABLE landmarks (${PLACE_COLUMNS});
CREATE VIRTUAL TABLE landmarksWords USING fts5(${WORD_INDEX});
CREATE TABLE blocks (
    stripe INTEGER,
    firstId INTEGER,
    lastId INTEGER,
    minLon INTEGER,
    maxLon INTEGER,
    PRIMARY KEY (stripe, firstId)
) WITHOUT ROWID;
`;
