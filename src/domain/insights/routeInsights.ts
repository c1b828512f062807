import { maxIndex, minIndex } from 'd3-array';
import mapValues from 'lodash/mapValues';

import { getPaceSecPerKm, type Hike, type LinkedPlace } from '../hike';
import type { Media } from '../media';
import { positionMedia, type MediaPosition } from '../mediaPosition';
import { buildOutline } from '../route/outline';
import type { RouteAnalysis, RouteOutline } from '../route/types';
import type { UnitSystem } from '../settings';
import type { Stages } from '../stages';
import { DISTANCE_UNITS } from '../units';
import { findClimbs, getClimbRateMPerHour, selectMainClimbs, type Climb } from './climbs';
import { listGradeRuns, type GradeRun } from './grade';
import { buildHeartRateHistogram } from './heartRateZones';
import { findDistanceAlongTrack } from './projection';
import { buildProfile, getSampleAt, type RouteSample } from './sample';
import { buildSplits, type Split } from './splits';
import { buildTrack, type Track } from './track';

export interface RoutePlace {
    place: LinkedPlace;
    /** The route's nearest position. Null when the route does not pass the place. */
    sample: RouteSample | null;
}

interface AltitudeExtreme {
    altM: number;
    distanceM: number;
}

interface TimeInsights {
    movingTimeSec: number;
    breakTimeSec: number;
    movingPaceSecPerKm: number | null;
}

export interface RouteInsights {
    /** Its figures are the headline ones, which may be imported or edited. */
    hike: Hike;
    track: Track;
    line: RouteOutline;
    profile: RouteSample[];
    gradeRuns: GradeRun[];
    splits: Record<UnitSystem, Split[]>;
    time: TimeInsights | null;
    climbs: Climb[];
    climbRateMPerHour: number | null;
    altitudeRange: { lowest: AltitudeExtreme; highest: AltitudeExtreme } | null;
    heartRateHistogram: Float64Array | null;
    places: RoutePlace[];
    mediaPositions: MediaPosition[];
}

const MAX_PLACE_OFFSET_M = 200;
const MIN_LINE_TOLERANCE_M = 2;
/** Keeps the line of the longest route to a few thousand points. */
const LINE_TOLERANCE_PER_METER = 1 / 25_000;

/** Returns null when an edit has made the duration shorter than the moving time. */
function getTimeInsights(hike: Hike, { summary }: RouteAnalysis): TimeInsights | null {
    const movingTimeSec = hike.movingTimeSec ?? summary.movingTimeSec;
    if (!movingTimeSec || movingTimeSec > hike.durationSec) {
        return null;
    }
    return {
        movingTimeSec,
        breakTimeSec: hike.durationSec - movingTimeSec,
        movingPaceSecPerKm: getPaceSecPerKm(movingTimeSec, hike.distanceM),
    };
}

function getAltitudeRange(
    hike: Hike,
    { altitudesM, distancesM }: Track,
): RouteInsights['altitudeRange'] {
    if (!altitudesM) {
        return null;
    }
    const lowestIndex = minIndex(altitudesM);
    const highestIndex = maxIndex(altitudesM);
    const maxAltM = hike.maxAltM ?? altitudesM[highestIndex];
    return {
        lowest: {
            altM: Math.min(altitudesM[lowestIndex], maxAltM),
            distanceM: distancesM[lowestIndex],
        },
        highest: { altM: maxAltM, distanceM: distancesM[highestIndex] },
    };
}

function positionPlace(track: Track, place: LinkedPlace): RoutePlace {
    const distanceM = findDistanceAlongTrack(track, place, MAX_PLACE_OFFSET_M);
    return { place, sample: distanceM === null ? null : getSampleAt(track, distanceM) };
}

/** `analysis` must have at least one point. */
export function* buildRouteInsightsInStages(
    hike: Hike,
    analysis: RouteAnalysis,
    places: LinkedPlace[],
    mediaItems: Media[],
): Stages<RouteInsights> {
    const track = buildTrack(analysis);
    yield;
    const profile = buildProfile(track);
    const climbs = findClimbs(track, analysis.ascentsM);
    yield;
    const toleranceM = Math.max(MIN_LINE_TOLERANCE_M, track.lengthM * LINE_TOLERANCE_PER_METER);
    const line = buildOutline(analysis, toleranceM);
    yield;
    const mediaPositions = positionMedia(analysis, mediaItems);
    const routePlaces: RoutePlace[] = [];
    for (const place of places) {
        yield;
        routePlaces.push(positionPlace(track, place));
    }
    yield;
    return {
        hike,
        track,
        line,
        profile,
        gradeRuns: listGradeRuns(profile),
        splits: mapValues(DISTANCE_UNITS, ({ meters }) => buildSplits(track, meters)),
        time: getTimeInsights(hike, analysis),
        climbs: selectMainClimbs(climbs),
        climbRateMPerHour: getClimbRateMPerHour(climbs),
        altitudeRange: getAltitudeRange(hike, track),
        heartRateHistogram: buildHeartRateHistogram(analysis.points),
        places: routePlaces,
        mediaPositions,
    };
}
