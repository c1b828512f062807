import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Track } from './track';

export interface Climb {
    startM: number;
    lengthM: number;
    /** From the bottom to the top. */
    gainM: number;
    /** `gainM` divided by `lengthM`. */
    grade: number;
    movingTimeSec: number | null;
}

const MIN_GRADE = 0.03;
const MIN_GAIN_M = 40;
/** A climb survives a dip of this depth, or of this fraction of its height if that is more. */
const MAX_DIP_M = 25;
const MAX_DIP_FRACTION = 0.08;
const MAIN_CLIMB_COUNT = 5;

/**
 * Returns the bottom and top index of each rise. Heights are measured against a slope of
 * `MIN_GRADE`, so a level stretch counts as a dip and is trimmed from both ends of a climb.
 */
function findRises(distancesM: Float64Array, risesM: Float64Array): [number, number][] {
    const heightsM = risesM.map((riseM, index) => riseM - distancesM[index] * MIN_GRADE);
    const rises: [number, number][] = [];
    let bottomIndex = 0;
    let topIndex = 0;
    for (let index = 1; index <= heightsM.length; index++) {
        // The position past the last point ends the last rise.
        const heightM = heightsM[index] ?? -Infinity;
        const climbedM = heightsM[topIndex] - heightsM[bottomIndex];
        const maxDipM = Math.min(climbedM, Math.max(MAX_DIP_M, climbedM * MAX_DIP_FRACTION));
        if (heightM > heightsM[topIndex]) {
            topIndex = index;
        } else if (heightsM[topIndex] - heightM >= maxDipM) {
            if (topIndex > bottomIndex) {
                rises.push([bottomIndex, topIndex]);
            }
            bottomIndex = topIndex = index;
        }
    }
    return rises;
}

/** Returns the climbs in route order. `ascentsM` is the analysis's cumulative ascent. */
export function findClimbs(track: Track, ascentsM: Float64Array | null): Climb[] {
    const { distancesM, risesM, movingTimesSec } = track;
    if (!risesM || !ascentsM) {
        return [];
    }
    return findRises(distancesM, risesM)
        .map(([bottomIndex, topIndex]) => {
            const getDifference = (series: Float64Array): number =>
                series[topIndex] - series[bottomIndex];
            const lengthM = getDifference(distancesM);
            // The ascent ignores the last metres of a rise, and a climb must not exceed it.
            const gainM = Math.min(getDifference(risesM), getDifference(ascentsM));
            return {
                startM: distancesM[bottomIndex],
                lengthM,
                gainM,
                grade: gainM / lengthM,
                movingTimeSec: movingTimesSec && getDifference(movingTimesSec),
            };
        })
        .filter(({ gainM, lengthM }) => gainM >= MIN_GAIN_M && lengthM > 0);
}

/** Returns the climbs with the most gain, in route order. */
export function selectMainClimbs(climbs: Climb[]): Climb[] {
    return sortBy(sortBy(climbs, 'gainM').slice(-MAIN_CLIMB_COUNT), 'startM');
}

/** Returns the gain per hour of moving time on the climbs, or null when none of them was timed. */
export function getClimbRateMPerHour(climbs: Climb[]): number | null {
    const timedClimbs = climbs.filter((climb) => climb.movingTimeSec);
    if (timedClimbs.length === 0) {
        return null;
    }
    return sumBy(timedClimbs, 'gainM') / (sumBy(timedClimbs, 'movingTimeSec') / 3600);
}
