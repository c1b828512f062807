import {
    getDistanceM,
    getNearestFraction,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapLongitude,
    type Coordinate,
} from '../geo';
import type { RoutePoint } from './types';

/** A short, unbroken part of a route. All its points are within `radiusM` of the first. */
export interface Stretch {
    points: Coordinate[];
    radiusM: number;
}

export interface Approach {
    offsetM: number;
    /** The index of the point before the nearest position, plus the fraction of the leg after it. */
    position: number;
}

const MIN_LEG_M = 5;
/** A straight line over a longer distance says nothing about where the hiker walked. */
const MAX_LEG_M = 2000;
const STRETCH_RADIUS_M = 1000;

export function splitIntoStretches(points: readonly RoutePoint[]): Stretch[] {
    const stretches: Stretch[] = [];
    let previous: RoutePoint | undefined;
    for (const point of points) {
        const legM =
            previous?.segmentIndex === point.segmentIndex
                ? getDistanceM(previous, point)
                : Infinity;
        if (legM < MIN_LEG_M) {
            continue;
        }
        previous = point;
        if (legM > MAX_LEG_M) {
            stretches.push({ points: [point], radiusM: 0 });
            continue;
        }
        const stretch = stretches[stretches.length - 1];
        stretch.points.push(point);
        stretch.radiusM = Math.max(stretch.radiusM, getDistanceM(stretch.points[0], point));
        if (stretch.radiusM >= STRETCH_RADIUS_M) {
            stretches.push({ points: [point], radiusM: 0 });
        }
    }
    return stretches;
}

/** Returns where the line of `stretch` comes nearest to `target`, on a plane around `target`. */
export function findNearestApproach({ points }: Stretch, target: Coordinate): Approach {
    const lonScale = Math.cos(target.lat * RADIANS_PER_DEGREE);
    const offsets = points.map(({ lat, lon }) => ({
        x: (unwrapLongitude(lon, target.lon) - target.lon) * lonScale * METERS_PER_DEGREE,
        y: (lat - target.lat) * METERS_PER_DEGREE,
    }));
    let nearest = { offsetM: Infinity, position: 0 };
    offsets.forEach((start, index) => {
        const end = offsets[index + 1] ?? start;
        const legX = end.x - start.x;
        const legY = end.y - start.y;
        const fraction = getNearestFraction(start.x, start.y, legX, legY);
        const offsetM = Math.hypot(start.x + fraction * legX, start.y + fraction * legY);
        if (offsetM < nearest.offsetM) {
            nearest = { offsetM, position: index + fraction };
        }
    });
    return nearest;
}
