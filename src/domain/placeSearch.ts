import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { getDistanceM, type Coordinate } from './geo';
import { MAX_PLACE_NAME_LENGTH } from './limits';
import type { PlaceKind, Spot } from './place';
import { getNameWords, getSearchableWords } from './placeName';

export interface SearchCandidate {
    spot: Spot;
    alternateNames: string[];
}

const MATCH_SCORES = { wholeName: 2.5, wholeWords: 2, nameStart: 1.5, wordStarts: 0.5, none: 0 };
const ALTERNATE_NAME_PENALTY = 0.25;
/** Keeps the many namesakes of one name from filling the list. */
const REPEATED_NAME_PENALTY = 1.5;
const ALTITUDE_SCORE_AT_1000_M = 1.7;
const FAME_SCORE_PER_DOUBLING = 0.7;
const KIND_WORD_SCORE = 6;
const PROXIMITY_SCORE_PER_DECADE = 2.5;
const MAX_PROXIMITY_DISTANCE_M = 500_000;

const KIND_WORDS: [PlaceKind, RegExp][] = [
    ['summit', /^(summit|peak|mountain|hill)s?$/],
    ['hut', /^(hut|refuge|shelter|cabin)s?$/],
    ['lake', /^(lake|tarn)s?$/],
    ['viewpoint', /^(viewpoint|view|lookout)s?$/],
    ['pass', /^(pass|passes|saddles?)$/],
    ['waterfall', /^(waterfalls?|falls)$/],
];

const ABBREVIATIONS = new Map([
    ['mt', 'mount'],
    ['mtn', 'mountain'],
    ['st', 'saint'],
]);

/** Returns `terms`, and for a text such as "mt whitney" also its written-out form. */
export function listSpellings(terms: string[]): string[][] {
    const hasAbbreviation = terms.length > 1 && terms.some((term) => ABBREVIATIONS.has(term));
    return hasAbbreviation
        ? [terms, terms.map((term) => ABBREVIATIONS.get(term) ?? term)]
        : [terms];
}

/** Returns the kind that the whole search text names, as "huts" does. */
export function findKindByWord(terms: string[]): PlaceKind | undefined {
    return KIND_WORDS.find(([, pattern]) => pattern.test(terms.join(' ')))?.[0];
}

/** A famous place has names in many languages, which is the only sign of fame in the sources. */
export function getProminence(altM: number | null, alternateNameCount: number): number {
    const altitudeScore = ALTITUDE_SCORE_AT_1000_M * Math.sqrt(Math.max(0, altM ?? 0) / 1000);
    return altitudeScore + FAME_SCORE_PER_DOUBLING * Math.log2(1 + alternateNameCount);
}

export function hasEveryPrefix(words: string[], terms: string[]): boolean {
    return terms.every((term) => words.some((word) => word.startsWith(term)));
}

function getMatchScore(name: string, terms: string[]): number {
    const words = getSearchableWords(name);
    if (!hasEveryPrefix(words, terms)) {
        return MATCH_SCORES.none;
    }
    if (terms.every((term) => words.includes(term))) {
        const isWholeName = getNameWords(name).length === terms.length;
        return isWholeName ? MATCH_SCORES.wholeName : MATCH_SCORES.wholeWords;
    }
    return words[0].startsWith(terms[0]) ? MATCH_SCORES.nameStart : MATCH_SCORES.wordStarts;
}

/** When only an alternate name matches, it is appended, so the hiker sees why the place is listed. */
function matchNames(
    { spot, alternateNames }: SearchCandidate,
    spellings: string[][],
): { name: string; score: number } {
    const getBestScore = (name: string): number =>
        Math.max(...spellings.map((terms) => getMatchScore(name, terms)));
    const score = getBestScore(spot.name);
    const alternate = maxBy(
        alternateNames.map((name) => ({
            name: `${spot.name} (${name})`,
            score: getBestScore(name) - ALTERNATE_NAME_PENALTY,
        })),
        'score',
    );
    if (!alternate || alternate.score <= score) {
        return { name: spot.name, score };
    }
    const isAppended =
        score === MATCH_SCORES.none && alternate.name.length <= MAX_PLACE_NAME_LENGTH;
    return { name: isAppended ? alternate.name : spot.name, score: alternate.score };
}

function getProximityScore(distanceM: number): number {
    const decadeCount = Math.log10(MAX_PROXIMITY_DISTANCE_M / (distanceM + 5000));
    return PROXIMITY_SCORE_PER_DECADE * Math.max(0, decadeCount);
}

/** Returns each candidate once, best first: by match, prominence and distance from `center`. */
export function rankCandidates(
    candidates: SearchCandidate[],
    terms: string[],
    center?: Coordinate,
): Spot[] {
    const searchedKind = findKindByWord(terms);
    const spellings = listSpellings(terms);
    const results = uniqBy(candidates, ({ spot }) => spot.providerId).map((candidate) => {
        const { spot, alternateNames } = candidate;
        const { name, score } = matchNames(candidate, spellings);
        const proximityScore = center ? getProximityScore(getDistanceM(center, spot)) : 0;
        const isNearbyOfKind = spot.kind === searchedKind && proximityScore > 0;
        const relevanceScore = isNearbyOfKind
            ? KIND_WORD_SCORE + 2 * proximityScore
            : score + getProminence(spot.altM, alternateNames.length);
        return { spot: { ...spot, name }, score: relevanceScore + proximityScore };
    });
    const bestOfEachName = new Set(
        uniqBy(
            sortBy(results, ({ score }) => -score),
            'spot.name',
        ),
    );
    return sortBy(
        results,
        (result) => (bestOfEachName.has(result) ? 0 : REPEATED_NAME_PENALTY) - result.score,
    ).map(({ spot }) => spot);
}
