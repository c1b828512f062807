import simplify from 'simplify-js';

import { getBounds, METERS_PER_DEGREE, RADIANS_PER_DEGREE, unwrapLongitude } from '../geo';
import { splitSegments } from './segments';
import type { RouteLine, RouteOutline } from './types';

const MIN_TOLERANCE_M = 3;
/** The tolerance grows with the route's length, which keeps an outline to a few hundred points. */
const TOLERANCE_PER_METER = 1 / 2000;

/** Simplifies a line that has at least one point. */
export function buildOutline(
    { points, distancesM }: RouteLine,
    toleranceM = Math.max(MIN_TOLERANCE_M, distancesM[points.length - 1] * TOLERANCE_PER_METER),
): RouteOutline {
    const origin = points[0];
    const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
    const segments = splitSegments(points).map((segmentPoints) => {
        const planePoints = segmentPoints.map(({ lat, lon }) => ({
            x: unwrapLongitude(lon, origin.lon) * lonScale,
            y: lat,
            lon,
        }));
        const keptPoints = simplify(planePoints, toleranceM / METERS_PER_DEGREE);
        return (keptPoints as typeof planePoints).map(({ y, lon }) => ({ lat: y, lon }));
    });
    return { bounds: getBounds(points), segments };
}
