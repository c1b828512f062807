import type { RoutePoint } from './types';

/** Returns the runs of consecutive points that have the same `segmentIndex`. */
export function splitSegments(points: readonly RoutePoint[]): RoutePoint[][] {
    const segments: RoutePoint[][] = [];
    let startIndex = 0;
    for (let index = 1; index <= points.length; index++) {
        if (points[index]?.segmentIndex !== points[startIndex].segmentIndex) {
            segments.push(points.slice(startIndex, index));
            startIndex = index;
        }
    }
    return segments;
}
