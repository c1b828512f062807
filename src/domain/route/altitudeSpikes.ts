import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../limits';
import type { Segment } from './positions';

/** A change of more than this, plus `MAX_GRADE` of the distance covered, is a jump. */
const MIN_JUMP_M = 8;
const MAX_GRADE = 0.7;
const MAX_SPIKE_SAMPLE_COUNT = 5;
/** No terrain explains a jump above these limits, so more samples beyond it are a spike. */
const MIN_IMPOSSIBLE_JUMP_M = 100;
const MIN_IMPOSSIBLE_GRADE = 2;
const MAX_IMPOSSIBLE_SAMPLE_COUNT = 100;
/** Values such as -9999 and 65535 stand for "unknown". */
const MIN_MEASURED_ALTITUDE_M = -999;
const MAX_MEASURED_ALTITUDE_M = 20_000;

export interface AltitudeSample {
    distanceM: number;
    altM: number;
}

function isJump(from: AltitudeSample, to: AltitudeSample): boolean {
    return Math.abs(to.altM - from.altM) > MIN_JUMP_M + MAX_GRADE * (to.distanceM - from.distanceM);
}

function isImpossibleJump(from: AltitudeSample, to: AltitudeSample): boolean {
    const stepM = to.distanceM - from.distanceM;
    return Math.abs(to.altM - from.altM) > MIN_IMPOSSIBLE_JUMP_M + MIN_IMPOSSIBLE_GRADE * stepM;
}

function isSuspect({ altM }: AltitudeSample): boolean {
    return altM === 0 || altM < MIN_ALTITUDE_M || altM > MAX_ALTITUDE_M;
}

/** Drops each run of zeros or out-of-range values, of any length, that starts or ends in a jump. */
function removePlaceholders(samples: AltitudeSample[]): AltitudeSample[] {
    if (samples.every(({ altM }) => altM === 0)) {
        return [];
    }
    const isPlaceholder = new Uint8Array(samples.length);
    const hasJumpBefore = (index: number): boolean =>
        index > 0 && index < samples.length && isJump(samples[index - 1], samples[index]);
    for (let startIndex = 0; startIndex < samples.length; startIndex++) {
        let endIndex = startIndex;
        while (endIndex < samples.length && isSuspect(samples[endIndex])) {
            endIndex++;
        }
        if (endIndex > startIndex && (hasJumpBefore(startIndex) || hasJumpBefore(endIndex))) {
            isPlaceholder.fill(1, startIndex, endIndex);
        }
        startIndex = endIndex;
    }
    return isPlaceholder.includes(1)
        ? samples.filter((_sample, index) => !isPlaceholder[index])
        : samples;
}

/** Returns how many samples the jump to `index` can separate from the rest as a spike. */
function getMaxSpikeLength(samples: AltitudeSample[], index: number): number {
    // A jump that follows another may be the return from a spike to the true altitude.
    const followsJump = index > 1 && isJump(samples[index - 2], samples[index - 1]);
    const maxCount =
        !followsJump && isImpossibleJump(samples[index - 1], samples[index])
            ? MAX_IMPOSSIBLE_SAMPLE_COUNT
            : MAX_SPIKE_SAMPLE_COUNT;
    return Math.min(maxCount, samples.length / 4);
}

/** Returns the index at which the altitude is back from a jump at `startIndex`, or -1. */
function findSpikeEnd(samples: AltitudeSample[], startIndex: number): number {
    const before = samples[startIndex - 1];
    const jumpM = Math.abs(samples[startIndex].altM - before.altM);
    const maxCount = Math.max(MAX_SPIKE_SAMPLE_COUNT, getMaxSpikeLength(samples, startIndex));
    const lastIndex = Math.min(startIndex + maxCount, samples.length - 1);
    for (let index = startIndex + 1; index <= lastIndex; index++) {
        const isBack = Math.abs(samples[index].altM - before.altM) < jumpM / 3;
        const isShort = index - startIndex <= MAX_SPIKE_SAMPLE_COUNT;
        if (isBack && (isShort || isImpossibleJump(samples[index - 1], samples[index]))) {
            return index;
        }
    }
    return -1;
}

/** Drops the few samples that a jump separates from the rest. A jump that lasts is kept. */
function removeSpikes(samples: AltitudeSample[]): AltitudeSample[] {
    let keptSamples = samples.slice(0, 1);
    for (let index = 1; index < samples.length; index++) {
        if (isJump(samples[index - 1], samples[index])) {
            const endIndex = findSpikeEnd(samples, index);
            const maxEndCount = getMaxSpikeLength(samples, index);
            if (endIndex !== -1) {
                index = endIndex;
            } else if (index <= maxEndCount) {
                keptSamples = [];
            } else if (samples.length - index <= maxEndCount) {
                break;
            }
        }
        keptSamples.push(samples[index]);
    }
    return keptSamples;
}

/** Returns the segment's recorded altitudes without placeholders and spikes. */
export function getAltitudeSamples({ points, distancesM }: Segment): AltitudeSample[] {
    const samples: AltitudeSample[] = [];
    for (let index = 0; index < points.length; index++) {
        const { altM } = points[index];
        if (altM !== null && altM > MIN_MEASURED_ALTITUDE_M && altM < MAX_MEASURED_ALTITUDE_M) {
            samples.push({ distanceM: distancesM[index], altM });
        }
    }
    return removeSpikes(removePlaceholders(samples));
}
