import KDBush from 'kdbush';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import sortedIndex from 'lodash/sortedIndex';

import {
    getDistanceM,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Coordinate,
} from './geo';
import { getMediaCoordinate, type Media } from './media';
import type { RouteAnalysis, RoutePoint } from './route/types';

export interface MediaPosition {
    media: Media;
    /** An index into the `points` and the series of the `RouteAnalysis`. */
    pointIndex: number;
    /** Of that route point. */
    coordinate: Coordinate;
    /** Along the route. */
    distanceM: number;
}

/** A GPS position farther than this from every route point is not on the route. */
const MAX_ROUTE_OFFSET_M = 200;
/** Route points within this much of the nearest one are equally plausible, given GPS error. */
const GPS_ERROR_M = 30;
/** Passes of a route over one position are at least this far apart along the route. */
const MIN_PASS_SEPARATION_M = 2 * MAX_ROUTE_OFFSET_M;
/** A photo taken this long before the start or after the end is positioned at that end. */
const MAX_TIME_OVERRUN_MS = 15 * 60_000;

/** Returns a function that lists the indexes of the points near a coordinate. */
function createNearbySearch(points: RoutePoint[]): (coordinate: Coordinate) => number[] {
    const origin = points[0];
    const lonScale = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const getX = ({ lon }: Coordinate): number => unwrapLongitude(lon, origin.lon) * lonScale;
    const getY = ({ lat }: Coordinate): number => lat * METERS_PER_DEGREE;
    const index = new KDBush(points.length);
    for (const point of points) {
        index.add(getX(point), getY(point));
    }
    index.finish();
    return (coordinate) => index.within(getX(coordinate), getY(coordinate), MAX_ROUTE_OFFSET_M);
}

/** Returns a function that finds the index of the point recorded closest to a time. */
function createTimeSearch(points: RoutePoint[]): (timeMs: number) => number | undefined {
    const pointIndexes: number[] = [];
    const timesMs: number[] = [];
    points.forEach(({ timeMs }, pointIndex) => {
        if (timeMs !== null) {
            pointIndexes.push(pointIndex);
            timesMs.push(timeMs);
        }
    });
    return (timeMs) => {
        const isDuringRoute =
            timeMs >= timesMs[0] - MAX_TIME_OVERRUN_MS &&
            timeMs <= timesMs[timesMs.length - 1] + MAX_TIME_OVERRUN_MS;
        if (!isDuringRoute) {
            return undefined;
        }
        const next = Math.min(sortedIndex(timesMs, timeMs), timesMs.length - 1);
        const isPreviousCloser = next > 0 && timeMs - timesMs[next - 1] < timesMs[next] - timeMs;
        return pointIndexes[isPreviousCloser ? next - 1 : next];
    };
}

/** Where the route passes `coordinate` more than once, `timeMs` selects the pass. */
function selectNearestPoint(
    { points, distancesM }: RouteAnalysis,
    nearbyIndexes: number[],
    coordinate: Coordinate,
    timeMs: number,
): number | undefined {
    const candidates = nearbyIndexes.map((pointIndex) => ({
        pointIndex,
        offsetM: getDistanceM(coordinate, points[pointIndex]),
        timeGapMs: Math.abs((points[pointIndex].timeMs ?? NaN) - timeMs),
    }));
    const nearest = minBy(candidates, 'offsetM');
    if (!nearest) {
        return undefined;
    }
    const plausible = candidates.filter(({ offsetM }) => offsetM <= nearest.offsetM + GPS_ERROR_M);
    // minBy skips NaN, so it returns undefined when the media or the route has no time.
    const pass = minBy(plausible, 'timeGapMs') ?? nearest;
    const onPass = plausible.filter(
        ({ pointIndex }) =>
            Math.abs(distancesM[pointIndex] - distancesM[pass.pointIndex]) < MIN_PASS_SEPARATION_M,
    );
    return minBy(onPass, 'offsetM')?.pointIndex;
}

/**
 * Positions each item by its GPS coordinate when that is near the route, and otherwise by its
 * capture time. Items with neither are omitted. The result is in route order.
 */
export function positionMedia(analysis: RouteAnalysis, mediaItems: Media[]): MediaPosition[] {
    const { points, distancesM } = analysis;
    const getNearbySearch = once(() => createNearbySearch(points));
    const getTimeSearch = once(() => createTimeSearch(points));

    function findPointIndex(media: Media): number | undefined {
        const coordinate = getMediaCoordinate(media);
        const timeMs = media.takenAt ? Date.parse(media.takenAt) : NaN;
        const nearestIndex =
            coordinate &&
            selectNearestPoint(analysis, getNearbySearch()(coordinate), coordinate, timeMs);
        return nearestIndex ?? getTimeSearch()(timeMs);
    }

    return mediaItems
        .flatMap((media) => {
            const pointIndex = findPointIndex(media);
            if (pointIndex === undefined) {
                return [];
            }
            const { lat, lon } = points[pointIndex];
            const distanceM = distancesM[pointIndex];
            return [{ media, pointIndex, coordinate: { lat, lon }, distanceM }];
        })
        .sort((left, right) => left.pointIndex - right.pointIndex);
}
