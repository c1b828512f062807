import type { RoutePoint } from './types';

/** Returns the runs of consecutive points that have the same `segmentIndex`. */
export function splitSegments(points: readonly RoutePoint[]): RoutePoint[][] {
    const segments: RoutePoint[][] = [];
    const pointCount = points.length;
    for (let startIndex = 0, endIndex = 0; startIndex < pointCount; startIndex = endIndex) {
        const { segmentIndex } = points[startIndex];
        do {
            endIndex++;
        } while (endIndex < pointCount && points[endIndex].segmentIndex === segmentIndex);
        segments.push(points.slice(startIndex, endIndex));
    }
    return segments;
}
