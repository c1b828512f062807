import sortBy from 'lodash/sortBy';

import { getDistanceM } from '../../domain/geo';
import { MAX_PLACE_NAME_LENGTH } from '../../domain/limits';
import { PLACE_KINDS } from '../../domain/place';
import { getNameWords } from '../../domain/placeName';
import { rankCandidates, type SearchCandidate } from '../../domain/placeSearch';
import type { Database, SqlExecutor } from '../../ports/database';
import type { PlaceIndex } from '../../ports/placeIndex';
import { NAME_SEPARATOR, STORED_KINDS, UNITS_PER_DEGREE, type GazetteerRow } from './format';
import {
    listLandmarksInArea,
    listPlacesInArea,
    readGazetteerInfo,
    type AreaQuery,
} from './queries';
import { listSearchCandidates } from './searchCandidates';

const DEFAULT_NEARBY_COUNT = 1000;
const MAX_RESULT_COUNT = 20;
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

/** `openDatabase` is called by the first query, and again by the next one if it rejects. */
export function createSqlitePlaceIndex(openDatabase: () => Promise<Database>): PlaceIndex {
    let connection: Promise<Database> | null = null;

    async function openReadOnlyDatabase(): Promise<Database> {
        const database = await openDatabase();
        // The exclusive locking mode spares each query a file lock. An automatic index would make
        // a query for one kind read every place.
        await database.execute(
            'PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA automatic_index = OFF',
        );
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
            const rows = await listSearchCandidates(await getConnection(), terms, center);
            return rankCandidates(rows.map(convertRow), terms, center).slice(0, MAX_RESULT_COUNT);
        },
        getInfo: async () => readGazetteerInfo(await getConnection()),
    };
}
