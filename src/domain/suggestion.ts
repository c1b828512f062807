import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { getDistanceM } from './geo';
import type { Hike } from './hike';
import type { PlaceKind, Spot } from './place';
import { findNearestApproach, type Approach, type Stretch } from './route/stretches';
import { isSamePlace } from './samePlace';

export interface Suggestion {
    spot: Spot;
    /** False for a near miss. */
    reached: boolean;
    /** The shortest distance between the route and the place. */
    offsetM: number;
}

export interface HikeSuggestions {
    hike: Pick<Hike, 'id' | 'title' | 'startAt'>;
    suggestions: Suggestion[];
}

export type SuggestionChoice = 'reached' | 'notReached' | 'dismissed';

export interface SuggestionAnswer {
    hikeId: string;
    spot: Spot;
    choice: SuggestionChoice;
}

/** One stretch of the route passing one place. */
export interface Passage extends Approach {
    spot: Spot;
    stretchIndex: number;
}

/** A lake's position is its middle and a waterfall is seen from afar, so they get more room. */
const OFFSET_LIMITS_M: Partial<Record<PlaceKind, { reached: number; nearMiss: number }>> = {
    summit: { reached: 50, nearMiss: 200 },
    pass: { reached: 75, nearMiss: 150 },
    hut: { reached: 75, nearMiss: 150 },
    viewpoint: { reached: 50, nearMiss: 100 },
    waterfall: { reached: 100, nearMiss: 200 },
    lake: { reached: 250, nearMiss: 500 },
};

const SHOULDER_DISTANCE_M = 300;

export const MAX_OFFSET_M = Math.max(
    ...Object.values(OFFSET_LIMITS_M).map(({ nearMiss }) => nearMiss),
);

function isWithinLimit({ spot, offsetM }: Passage, limitName: 'reached' | 'nearMiss'): boolean {
    const limits = OFFSET_LIMITS_M[spot.kind];
    return limits !== undefined && offsetM <= limits[limitName];
}

export function listPassages(stretch: Stretch, stretchIndex: number, spots: Spot[]): Passage[] {
    return spots
        .map((spot) => ({ spot, stretchIndex, ...findNearestApproach(stretch, spot) }))
        .filter((passage) => isWithinLimit(passage, 'nearMiss'));
}

/** `passages` are of one place, in route order. A stretch can end just short of the nearest point. */
function selectFirstVisit(passages: Passage[]): Passage {
    const first = passages.find((passage) => isWithinLimit(passage, 'reached')) ?? passages[0];
    const adjacentPassages = passages.filter(
        ({ stretchIndex }) => Math.abs(stretchIndex - first.stretchIndex) <= 1,
    );
    const nearest = minBy(adjacentPassages, 'offsetM') ?? first;
    return { ...nearest, offsetM: Math.min(...passages.map(({ offsetM }) => offsetM)) };
}

/** Walking past a lower top right beside the summit that was reached is not worth a question. */
function isMissedShoulder({ spot, reached }: Suggestion, suggestions: Suggestion[]): boolean {
    const nearbySuggestions = suggestions.filter(
        (other) => getDistanceM(spot, other.spot) <= SHOULDER_DISTANCE_M,
    );
    const summitAltM = findHighestSummit(nearbySuggestions)?.altM ?? -Infinity;
    return !reached && spot.kind === 'summit' && summitAltM > (spot.altM ?? Infinity);
}

/**
 * Returns each place once, where the route first reached it or else first passed it. A place that
 * is in `savedPlaces` is given as saved, since the hiker may have renamed or corrected it.
 */
export function buildSuggestions(passages: Passage[], savedPlaces: Spot[]): Suggestion[] {
    const passagesByPlace: Passage[][] = [];
    for (const passage of sortBy(passages, 'stretchIndex', 'position')) {
        const group = passagesByPlace.find(([first]) => isSamePlace(first.spot, passage.spot));
        if (group) {
            group.push(passage);
        } else {
            passagesByPlace.push([passage]);
        }
    }
    const visits = passagesByPlace.map(selectFirstVisit);
    const suggestions = sortBy(visits, 'stretchIndex', 'position').map((visit) => ({
        spot: savedPlaces.find((place) => isSamePlace(place, visit.spot)) ?? visit.spot,
        reached: isWithinLimit(visit, 'reached'),
        offsetM: visit.offsetM,
    }));
    return suggestions.filter((suggestion) => !isMissedShoulder(suggestion, suggestions));
}

export function findHighestSummit(suggestions: Suggestion[]): Spot | undefined {
    const summits = suggestions.filter(({ spot, reached }) => reached && spot.kind === 'summit');
    return maxBy(summits, ({ spot }) => spot.altM ?? -Infinity)?.spot;
}
