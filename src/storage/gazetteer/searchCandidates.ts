import type { Coordinate } from '../../domain/geo';
import { PLACE_KINDS } from '../../domain/place';
import { getSearchableWords } from '../../domain/placeName';
import { findKindByWord, hasEveryPrefix, listSpellings } from '../../domain/placeSearch';
import type { SqlExecutor } from '../../ports/database';
import type { GazetteerRow } from './format';
import { listMatches, listMatchesInCircle, listPlacesInArea, readFrequentWords } from './queries';
import { buildPrefixExpression, buildWordExpression } from './wordIndex';

const LANDMARK_COUNT = 30;
const PREFIX_MATCH_COUNT = 100;
const WORD_MATCH_COUNT = 20;
const LOCAL_MATCH = { radiusM: 40_000, maxCount: 20 };
const KIND_MATCH = { radiusM: 75_000, maxCount: 20 };
const SHORT_TEXT_SCAN = { radiusM: 20_000, maxCount: 300 };
const MAX_SHORT_TEXT_LENGTH = 2;

/** One or two letters start so many words that reading the nearest places beats the word index. */
async function listLocalMatches(
    sql: SqlExecutor,
    terms: string[],
    prefixExpression: string,
    center: Coordinate,
): Promise<GazetteerRow[]> {
    if (terms.join('').length > MAX_SHORT_TEXT_LENGTH) {
        const { radiusM, maxCount } = LOCAL_MATCH;
        return listMatchesInCircle(sql, { ...center, radiusM }, prefixExpression, maxCount);
    }
    const { radiusM, maxCount } = SHORT_TEXT_SCAN;
    const query = { circle: { ...center, radiusM }, kinds: PLACE_KINDS, maxCount };
    const rows = await listPlacesInArea(sql, query, 'nearest');
    return rows.filter(({ names }) => hasEveryPrefix(getSearchableWords(names), terms));
}

/** Returns every match when there are few, and otherwise the famous, the exact and the near ones. */
async function listNameMatches(
    sql: SqlExecutor,
    terms: string[],
    center?: Coordinate,
): Promise<GazetteerRow[]> {
    const frequentWords = await readFrequentWords(sql);
    const prefixes = buildPrefixExpression(terms, frequentWords);
    const landmarks = await listMatches(sql, 'landmarks', prefixes, LANDMARK_COUNT);
    const isCommon = landmarks.length === LANDMARK_COUNT;
    const matches = isCommon ? [] : await listMatches(sql, 'places', prefixes, PREFIX_MATCH_COUNT);
    if (!isCommon && matches.length < PREFIX_MATCH_COUNT) {
        return matches;
    }
    const words = buildWordExpression(terms, frequentWords);
    return [
        ...landmarks,
        ...matches,
        ...(await listMatches(sql, 'places', words, WORD_MATCH_COUNT)),
        ...(center ? await listLocalMatches(sql, terms, prefixes, center) : []),
    ];
}

/** Returns the rows that are worth ranking. A place can appear more than once. */
export async function listSearchCandidates(
    sql: SqlExecutor,
    terms: string[],
    center?: Coordinate,
): Promise<GazetteerRow[]> {
    const nameMatches: GazetteerRow[] = [];
    for (const spelling of listSpellings(terms)) {
        nameMatches.push(...(await listNameMatches(sql, spelling, center)));
    }
    const kind = findKindByWord(terms);
    if (!kind || !center) {
        return nameMatches;
    }
    const { radiusM, maxCount } = KIND_MATCH;
    const query = { circle: { ...center, radiusM }, kinds: [kind], maxCount };
    return [...nameMatches, ...(await listPlacesInArea(sql, query, 'nearest'))];
}
