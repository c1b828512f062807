import sortBy from 'lodash/sortBy';

import { getDistanceM, type Coordinate } from '../../domain/geo';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/limits';
import { PLACE_KINDS } from '../../domain/place';
import { getNameWords } from '../../domain/placeName';
import { findKindByWord, rankCandidates, type SearchCandidate } from '../../domain/placeSearch';
import type { Database, SqlExecutor } from '../../ports/database';
import type { PlaceIndex } from '../../ports/placeIndex';
import { NAME_SEPARATOR, STORED_KINDS, UNITS_PER_DEGREE, type GazetteerRow } from './format';
import {
    buildMatchExpression,
    listLandmarksInArea,
    listMatches,
    listMatchesInCircle,
    listPlacesInArea,
    readGazetteerInfo,
    type AreaQuery,
} from './queries';

const DEFAULT_NEARBY_COUNT = 1000;
const MAX_RESULT_COUNT = 20;
const MAX_LANDMARK_MATCH_COUNT = 30;
const MAX_WORLDWIDE_MATCH_COUNT = 100;
const LOCAL_SEARCH_RADIUS_M = 40_000;
const KIND_SEARCH_RADIUS_M = 75_000;
const MIN_LANDMARK_RADIUS_M = 100_000;

function convertRow({ lat, lon, kind, altM, names }: GazetteerRow): SearchCandidate {
    const [name, ...alternateNames] = names.split(NAME_SEPARATOR);
    const spot = {
        name,
        kind: STORED_KINDS[kind],
        lat: lat / UNITS_PER_DEGREE,
        lon: lon / UNITS_PER_DEGREE,
        altM,
        providerId: [lat, lon, kind, name].join(':'),
    };
    return { spot, alternateNames };
}

async function listNearbyRows(sql: SqlExecutor, query: AreaQuery): Promise<GazetteerRow[]> {
    const isWideArea = query.circle.radiusM >= MIN_LANDMARK_RADIUS_M;
    const landmarks = isWideArea ? await listLandmarksInArea(sql, query) : [];
    return landmarks.length === query.maxCount
        ? landmarks
        : listPlacesInArea(sql, query, 'highest');
}

/** A short prefix matches too many places to rank, so this takes the famous and the near ones. */
async function listCandidateRows(
    sql: SqlExecutor,
    terms: string[],
    center?: Coordinate,
): Promise<GazetteerRow[]> {
    const prefixes = buildMatchExpression(terms, 'prefix');
    const landmarks = await listMatches(sql, 'landmarks', prefixes, MAX_LANDMARK_MATCH_COUNT);
    const isCommon = landmarks.length === MAX_LANDMARK_MATCH_COUNT;
    const prefixMatches = isCommon
        ? []
        : await listMatches(sql, 'places', prefixes, MAX_WORLDWIDE_MATCH_COUNT);
    if (!isCommon && prefixMatches.length < MAX_WORLDWIDE_MATCH_COUNT) {
        return prefixMatches;
    }
    const words = buildMatchExpression(terms, 'word');
    const wordMatches = await listMatches(sql, 'places', words, MAX_RESULT_COUNT);
    const circle = center && { ...center, radiusM: LOCAL_SEARCH_RADIUS_M };
    const localMatches = circle
        ? await listMatchesInCircle(sql, circle, prefixes, MAX_RESULT_COUNT)
        : [];
    return [...landmarks, ...prefixMatches, ...wordMatches, ...localMatches];
}

async function listKindRows(
    sql: SqlExecutor,
    terms: string[],
    center?: Coordinate,
): Promise<GazetteerRow[]> {
    const kind = findKindByWord(terms);
    if (!kind || !center) {
        return [];
    }
    const circle = { ...center, radiusM: KIND_SEARCH_RADIUS_M };
    return listPlacesInArea(sql, { circle, kinds: [kind], maxCount: MAX_RESULT_COUNT }, 'nearest');
}

/** `openDatabase` is called by the first query, and again by the next one if it rejects. */
export function createSqlitePlaceIndex(openDatabase: () => Promise<Database>): PlaceIndex {
    let connection: Promise<Database> | null = null;

    async function openReadOnlyDatabase(): Promise<Database> {
        const database = await openDatabase();
        // The exclusive locking mode spares each query a file lock.
        await database.execute('PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE');
        return database;
    }

    function getConnection(): Promise<Database> {
        connection ??= openReadOnlyDatabase().catch((error) => {
            connection = null;
            throw error;
        });
        return connection;
    }

    return {
        async findNearbyPlaces(lat, lon, radiusM, options) {
            const circle = { lat, lon, radiusM };
            const rows = await listNearbyRows(await getConnection(), {
                circle,
                kinds: options?.kinds ?? PLACE_KINDS,
                maxCount: options?.maxCount ?? DEFAULT_NEARBY_COUNT,
            });
            const spots = rows.map((row) => convertRow(row).spot);
            return sortBy(spots, (spot) => getDistanceM(circle, spot));
        },
        async searchPlaces(text, center) {
            const terms = getNameWords(text.slice(0, MAX_PLACE_NAME_LENGTH));
            if (terms.length === 0) {
                return [];
            }
            const sql = await getConnection();
            const rows = [
                ...(await listCandidateRows(sql, terms, center)),
                ...(await listKindRows(sql, terms, center)),
            ];
            return rankCandidates(rows.map(convertRow), terms, center).slice(0, MAX_RESULT_COUNT);
        },
        getInfo: async () => readGazetteerInfo(await getConnection()),
    };
}
