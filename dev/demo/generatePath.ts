import clamp from 'lodash/clamp';

import {
    getDistanceM,
    METERS_PER_DEGREE,
    RADIANS_PER_DEGREE,
    type Coordinate,
} from '../../src/domain/geo';
import { createRandom, interpolate } from './random';

export interface Position extends Coordinate {
    altM: number;
}

const NODE_SPACING_M = 4;
/** A slope steeper than this is climbed in switchbacks. */
const MAX_DIRECT_GRADE = 0.19;
const SWITCHBACK_WAVELENGTH_M = 170;

export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
    return {
        lat: origin.lat + northM / METERS_PER_DEGREE,
        lon: origin.lon + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
    };
}

function getTriangleWave(phase: number): number {
    return Math.asin(0.98 * Math.sin(2 * Math.PI * phase)) / (Math.PI / 2);
}

function generateUphillPath(from: Position, to: Position): Position[] {
    const random = createRandom(`${from.lat},${from.lon},${to.lat},${to.lon}`);
    const lengthM = getDistanceM(from, to);
    const north = ((to.lat - from.lat) * METERS_PER_DEGREE) / lengthM;
    const east = Math.sign(to.lon - from.lon) * Math.sqrt(Math.max(0, 1 - north * north));
    const climbM = to.altM - from.altM;
    const stepCount = Math.ceil(lengthM / NODE_SPACING_M);

    const steepnessWeights = Array.from({ length: stepCount + 1 }, (_, index) =>
        index === 0 ? 0 : 1 + 0.75 * random.getNoise((index * NODE_SPACING_M) / 900, 0),
    );
    const weightTotal = steepnessWeights.reduce((sum, weight) => sum + weight);

    let weightSum = 0;
    return steepnessWeights.map((weight, index) => {
        weightSum += weight;
        const fraction = index / stepCount;
        const alongM = fraction * lengthM;
        // Every deviation fades to 0 at both ends, so the path meets its waypoints.
        const fade = Math.sin(Math.PI * fraction) ** 0.7;
        const grade = (climbM * weight * stepCount) / weightTotal / lengthM;
        const switchbackM =
            clamp((grade - MAX_DIRECT_GRADE) * 330, 0, 70) *
            (1 + 0.7 * random.getNoise(alongM / 330, 5)) *
            Math.min(1, 3 * fade) *
            getTriangleWave(
                alongM / SWITCHBACK_WAVELENGTH_M + 1.3 * random.getNoise(alongM / 1100, 1),
            );
        const meanderM = Math.min(260, lengthM * 0.15) * fade;
        const sidewaysM = meanderM * random.getNoise(alongM / 1900, 2, 6) + switchbackM;
        const forwardM = meanderM * 0.55 * random.getNoise(alongM / 1300, 3, 3);
        const center = {
            lat: interpolate(from.lat, to.lat, fraction),
            lon: interpolate(from.lon, to.lon, fraction),
        };
        return {
            ...offsetCoordinate(
                center,
                forwardM * east + sidewaysM * north,
                forwardM * north - sidewaysM * east,
            ),
            altM:
                from.altM +
                (climbM * weightSum) / weightTotal +
                6 * fade * random.getNoise(alongM / 700, 4, 2),
        };
    });
}

/** Returns a winding path that includes both ends. The way back is the same path reversed. */
export function generatePath(from: Position, to: Position): Position[] {
    const isUphill = from.altM === to.altM ? from.lat < to.lat : from.altM < to.altM;
    return isUphill ? generateUphillPath(from, to) : generateUphillPath(to, from).reverse();
}
