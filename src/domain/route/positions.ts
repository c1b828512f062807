import { getDistanceM } from '../geo';
import { getMedian } from './median';
import type { RoutePoint } from './types';

const MAX_OUTLIER_POINT_COUNT = 10;
/** No ground vehicle makes a jump this long and this fast, so more points beyond it are outliers. */
const MIN_IMPOSSIBLE_JUMP_M = 5000;
const MIN_IMPOSSIBLE_SPEED_MPS = 100;
const MAX_IMPOSSIBLE_POINT_COUNT = 100;
/** A jump is this many times as long as the segment's median step. */
const JUMP_STEP_RATIO = 10;
/** A step of this length is a jump only when it is also too fast. */
const MIN_FAST_JUMP_M = 100;
const MIN_JUMP_SPEED_MPS = 7;
const MIN_JUMP_M = 1000;
/** An excursion returns to within this fraction of its jumps' length. */
const MAX_RETURN_RATIO = 0.25;
/** At an end of a segment, no return confirms an excursion, so its jump must be longer. */
const MIN_END_JUMP_M = 400;
const MAX_LONE_POINT_DISTANCE_M = 5000;
const MAX_ORIGIN_DISTANCE_M = 100_000;

/** Points that were recorded without a gap, with the distance from the first to each. */
export interface Segment {
    points: RoutePoint[];
    distancesM: Float64Array;
}

function measureSegment(points: RoutePoint[]): Segment {
    const distancesM = new Float64Array(points.length);
    for (let index = 1; index < points.length; index++) {
        distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
    }
    return { points, distancesM };
}

/** Returns 0 unless the time increases from `from` to `to`. */
function getSpeedMps(from: RoutePoint, to: RoutePoint): number {
    const stepMs = (to.timeMs ?? NaN) - (from.timeMs ?? NaN);
    return stepMs > 0 ? (getDistanceM(from, to) * 1000) / stepMs : 0;
}

function isImpossibleJump(from: RoutePoint, to: RoutePoint): boolean {
    return (
        getDistanceM(from, to) > MIN_IMPOSSIBLE_JUMP_M &&
        getSpeedMps(from, to) > MIN_IMPOSSIBLE_SPEED_MPS
    );
}

function getMedianStepM(distancesM: Float64Array): number {
    const stepsM = distancesM.subarray(1).map((distanceM, index) => distanceM - distancesM[index]);
    return getMedian(stepsM.filter((stepM) => stepM > 0));
}

/** Returns the index of each point that a jump arrives at. */
function findJumpIndexes({ points, distancesM }: Segment): number[] {
    const jumpIndexes: number[] = [];
    let medianStepM: number | undefined;
    for (let index = 1; index < points.length; index++) {
        const stepM = distancesM[index] - distancesM[index - 1];
        if (
            stepM > MIN_JUMP_M ||
            (stepM > MIN_FAST_JUMP_M &&
                getSpeedMps(points[index - 1], points[index]) > MIN_JUMP_SPEED_MPS)
        ) {
            medianStepM ??= getMedianStepM(distancesM);
            if (stepM > JUMP_STEP_RATIO * medianStepM) {
                jumpIndexes.push(index);
            }
        }
    }
    return jumpIndexes;
}

/** Tests the points from `startIndex` up to `endIndex`. Each is a jump or an end of the segment. */
function isExcursion(points: RoutePoint[], startIndex: number, endIndex: number): boolean {
    const pointCount = endIndex - startIndex;
    const isImpossible = [startIndex, endIndex]
        .filter((index) => index > 0 && index < points.length)
        .every((index) => isImpossibleJump(points[index - 1], points[index]));
    const maxPointCount = isImpossible ? MAX_IMPOSSIBLE_POINT_COUNT : MAX_OUTLIER_POINT_COUNT;
    if (pointCount > maxPointCount || pointCount > points.length / 3) {
        return false;
    }
    if (startIndex === 0 || endIndex === points.length) {
        const jumpIndex = startIndex || endIndex;
        return getDistanceM(points[jumpIndex - 1], points[jumpIndex]) > MIN_END_JUMP_M;
    }
    const before = points[startIndex - 1];
    const after = points[endIndex];
    const jumpM = Math.min(
        getDistanceM(before, points[startIndex]),
        getDistanceM(points[endIndex - 1], after),
    );
    return getDistanceM(before, after) < jumpM * MAX_RETURN_RATIO;
}

function removeExcursions(segment: Segment): Segment {
    const { points } = segment;
    const jumpIndexes = findJumpIndexes(segment);
    if (jumpIndexes.length === 0) {
        return segment;
    }
    const isOutlier = new Uint8Array(points.length);
    jumpIndexes.forEach((startIndex, jumpNumber) => {
        // The points of one excursion may be far from each other, so any later jump can end it.
        const endIndex = jumpIndexes
            .slice(jumpNumber + 1, jumpNumber + 1 + MAX_OUTLIER_POINT_COUNT)
            .find((index) => isExcursion(points, startIndex, index));
        if (endIndex !== undefined && !isOutlier[startIndex - 1]) {
            isOutlier.fill(1, startIndex, endIndex);
        }
    });
    const openJumpIndexes = jumpIndexes.filter(
        (index) => !isOutlier[index - 1] && !isOutlier[index],
    );
    for (const index of openJumpIndexes) {
        if (isExcursion(points, 0, index)) {
            isOutlier.fill(1, 0, index);
        } else if (isExcursion(points, index, points.length)) {
            isOutlier.fill(1, index);
        }
    }
    const keptPoints = points.filter((_point, index) => !isOutlier[index]);
    return keptPoints.length > 0 ? measureSegment(keptPoints) : segment;
}

function isDistantLonePoint({ points }: Segment, index: number, segments: Segment[]): boolean {
    const neighbors = [segments[index - 1]?.points.at(-1), segments[index + 1]?.points[0]];
    return (
        points.length === 1 &&
        neighbors.every(
            (neighbor) =>
                !neighbor || getDistanceM(points[0], neighbor) > MAX_LONE_POINT_DISTANCE_M,
        )
    );
}

/** Receivers without a fix write (0, 0). A route that really is near that point keeps it. */
export function removeOriginPoints(points: RoutePoint[]): RoutePoint[] {
    const otherPoints = points.filter((point) => point.lat !== 0 || point.lon !== 0);
    const isFarFromOrigin =
        otherPoints.length > 0 &&
        getDistanceM(otherPoints[0], { lat: 0, lon: 0 }) > MAX_ORIGIN_DISTANCE_M;
    return isFarFromOrigin ? otherPoints : points;
}

/** Measures each segment without the points that lie far off the track. */
export function cleanPositions(pointsBySegment: RoutePoint[][]): Segment[] {
    const segments = pointsBySegment.map((points) => removeExcursions(measureSegment(points)));
    return segments.some(({ points }) => points.length > 1)
        ? segments.filter((segment, index) => !isDistantLonePoint(segment, index, segments))
        : segments;
}
