import sumBy from 'lodash/sumBy';

import { runStagesSync, type Stages } from '../stages';
import { getAltitudesM } from './altitudes';
import { measureAscent } from './ascent';
import { cleanHeartRates } from './heartRate';
import { getMovingTimesSec } from './movingTime';
import { cleanPositions, removeOriginPoints, type Segment } from './positions';
import { roundPoint } from './precision';
import { splitSegments } from './segments';
import { sortSegmentsByTime, splitMergedRecordings } from './timeOrder';
import { cleanTimestamps } from './timestamps';
import type { RouteAnalysis, RouteLine, RoutePoint } from './types';

/** Joins the segments' cumulative series, each continuing from the total of those before it. */
function joinCumulativeSeries(seriesBySegment: Float64Array[]): Float64Array {
    if (seriesBySegment.length === 1) {
        return seriesBySegment[0];
    }
    const joinedSeries = new Float64Array(sumBy(seriesBySegment, 'length'));
    let joinedIndex = 0;
    for (const series of seriesBySegment) {
        const offset = joinedSeries[joinedIndex - 1] ?? 0;
        for (let index = 0; index < series.length; index++) {
            joinedSeries[joinedIndex++] = offset + series[index];
        }
    }
    return joinedSeries;
}

/** Renumbers the segments from 0, in place. */
function joinPoints(segments: Segment[]): RoutePoint[] {
    const joinedPoints: RoutePoint[] = [];
    segments.forEach(({ points }, segmentIndex) => {
        for (const point of points) {
            point.segmentIndex = segmentIndex;
            joinedPoints.push(point);
        }
    });
    return joinedPoints;
}

/** A segment without altitudes stays level with the segment before it. */
function getAltitudesBySegment(segments: Segment[]): Float64Array[] | null {
    const altitudesBySegment = segments.map(getAltitudesM);
    const firstAltitudesM = altitudesBySegment.find((altitudesM) => altitudesM !== null);
    if (!firstAltitudesM) {
        return null;
    }
    let lastAltM = firstAltitudesM[0];
    return altitudesBySegment.map((knownAltitudesM, index) => {
        const altitudesM =
            knownAltitudesM ?? new Float64Array(segments[index].points.length).fill(lastAltM);
        lastAltM = altitudesM[altitudesM.length - 1];
        return altitudesM;
    });
}

function analyzeElevation(altitudesBySegment: Float64Array[]): {
    altitudesM: Float64Array;
    ascentsM: Float64Array;
    descentM: number;
    minAltM: number;
    maxAltM: number;
} {
    const altitudesM = new Float64Array(sumBy(altitudesBySegment, 'length'));
    let offset = 0;
    for (const segmentAltitudesM of altitudesBySegment) {
        altitudesM.set(segmentAltitudesM, offset);
        offset += segmentAltitudesM.length;
    }
    let minAltM = Infinity;
    let maxAltM = -Infinity;
    for (let index = 0; index < altitudesM.length; index++) {
        const altM = altitudesM[index];
        minAltM = altM < minAltM ? altM : minAltM;
        maxAltM = altM > maxAltM ? altM : maxAltM;
    }
    const ascents = altitudesBySegment.map(measureAscent);
    return {
        altitudesM,
        ascentsM: joinCumulativeSeries(ascents.map(({ ascentsM }) => ascentsM)),
        descentM: sumBy(ascents, 'descentM'),
        minAltM,
        maxAltM,
    };
}

/** The first part of the analysis, which is all that an outline needs. */
export function* analyzePositionsInStages(
    recordedPoints: readonly RoutePoint[],
): Stages<RouteLine & { segments: Segment[] }> {
    const roundedPoints = recordedPoints.map(roundPoint);
    yield;
    const pointsBySegment = splitSegments(removeOriginPoints(roundedPoints)).flatMap(
        splitMergedRecordings,
    );
    yield;
    const segments = sortSegmentsByTime(cleanPositions(pointsBySegment));
    yield;
    const distancesM = joinCumulativeSeries(segments.map((segment) => segment.distancesM));
    return { segments, points: joinPoints(segments), distancesM };
}

/** Computes every figure of a route, as docs/figures.md describes. It never changes its input. */
export function* analyzeRouteInStages(
    recordedPoints: readonly RoutePoint[],
): Stages<RouteAnalysis> {
    const { segments, points, distancesM } = yield* analyzePositionsInStages(recordedPoints);
    const distanceM = distancesM.at(-1) ?? 0;
    const timeRange = cleanTimestamps(points, distanceM);
    yield;
    const movingTimesSec = timeRange && joinCumulativeSeries(segments.map(getMovingTimesSec));
    yield;
    const altitudesBySegment = getAltitudesBySegment(segments);
    yield;
    const elevation = altitudesBySegment && analyzeElevation(altitudesBySegment);
    return {
        points,
        distancesM,
        altitudesM: elevation?.altitudesM ?? null,
        ascentsM: elevation?.ascentsM ?? null,
        movingTimesSec,
        summary: {
            startAt: timeRange && new Date(timeRange.startMs).toISOString(),
            durationSec: timeRange && Math.round((timeRange.endMs - timeRange.startMs) / 1000),
            movingTimeSec: movingTimesSec && Math.round(movingTimesSec[points.length - 1]),
            distanceM,
            ascentM: elevation?.ascentsM.at(-1) ?? null,
            descentM: elevation?.descentM ?? null,
            minAltM: elevation?.minAltM ?? null,
            maxAltM: elevation?.maxAltM ?? null,
            ...cleanHeartRates(points),
        },
    };
}

export function analyzeRoute(recordedPoints: readonly RoutePoint[]): RouteAnalysis {
    return runStagesSync(analyzeRouteInStages(recordedPoints));
}
