import { extent } from 'd3-array';

import { getAltitudeSamples, type AltitudeSample } from './altitudeSpikes';
import { createMovingMean } from './movingMean';
import type { Segment } from './positions';

/** Samples closer than this are averaged, so that a long stop weighs no more than a step. */
const BIN_LENGTH_M = 10;
/** Noise is the deviation from the mean over this radius. */
const NOISE_PROBE_RADIUS_M = 50;
/** Between sparser samples, noise cannot be told from terrain, so they count as clean. */
const MAX_DENSE_STEP_M = 45;
/** The noise level at a sample is taken from its surroundings. */
const NOISE_LEVEL_RADIUS_M = 500;
const RADIUS_PER_NOISE_METER = 65;
const MAX_SMOOTHING_RADIUS_M = 200;

/** The first and last samples stay alone, which keeps the whole range of a steady climb. */
function averageBins(samples: AltitudeSample[]): AltitudeSample[] {
    const bins = [samples[0]];
    for (let startIndex = 1, endIndex = 1; startIndex < samples.length; startIndex = endIndex) {
        const endDistanceM = samples[startIndex].distanceM + BIN_LENGTH_M;
        let distanceSumM = 0;
        let altSumM = 0;
        do {
            distanceSumM += samples[endIndex].distanceM;
            altSumM += samples[endIndex].altM;
            endIndex++;
        } while (endIndex < samples.length - 1 && samples[endIndex].distanceM < endDistanceM);
        const count = endIndex - startIndex;
        bins.push({ distanceM: distanceSumM / count, altM: altSumM / count });
    }
    return bins;
}

/** Smooths each stretch in proportion to its noise, so clean altitudes keep their summits. */
function smoothBins(bins: AltitudeSample[]): number[] {
    const distancesM = bins.map(({ distanceM }) => distanceM);
    const altitudesM = bins.map(({ altM }) => altM);
    const startM = distancesM[0];
    const endM = distancesM[bins.length - 1];
    const getMeanAltitudeM = createMovingMean(distancesM, altitudesM);
    const errorsM = bins.map(({ distanceM, altM }, index) => {
        // A window that is centred has no error on a constant slope.
        const radiusM = Math.min(NOISE_PROBE_RADIUS_M, distanceM - startM, endM - distanceM);
        const isSparse = distancesM[index + 1] - distancesM[index - 1] > 2 * MAX_DENSE_STEP_M;
        return isSparse ? 0 : Math.abs(altM - getMeanAltitudeM(index, radiusM));
    });
    const getNoiseM = createMovingMean(distancesM, errorsM);
    const radiiM = bins.map((_bin, index) =>
        Math.min(
            RADIUS_PER_NOISE_METER * getNoiseM(index, NOISE_LEVEL_RADIUS_M),
            MAX_SMOOTHING_RADIUS_M,
        ),
    );
    const meansM = radiiM.map((radiusM, index) => getMeanAltitudeM(index, radiusM));
    // A mean flattens summits and ends. Adding the mean of what it removed restores them.
    const getMeanResidualM = createMovingMean(
        distancesM,
        meansM.map((meanM, index) => altitudesM[index] - meanM),
    );
    const [minAltM = 0, maxAltM = 0] = extent(altitudesM);
    return meansM.map((meanM, index) =>
        Math.min(Math.max(meanM + getMeanResidualM(index, radiiM[index]), minAltM), maxAltM),
    );
}

/** Returns a cleaned altitude for every point, or null when the segment has none. */
export function getAltitudesM(segment: Segment): Float64Array | null {
    const samples = getAltitudeSamples(segment);
    if (samples.length === 0) {
        return null;
    }
    const bins = averageBins(samples);
    const binAltitudesM = smoothBins(bins);
    const { distancesM } = segment;
    const altitudesM = new Float64Array(distancesM.length).fill(binAltitudesM[bins.length - 1]);
    let index = 0;
    bins.forEach(({ distanceM: toM }, binIndex) => {
        const fromIndex = Math.max(0, binIndex - 1);
        const lengthM = toM - bins[fromIndex].distanceM;
        const toAltM = binAltitudesM[binIndex];
        const grade = lengthM > 0 ? (toAltM - binAltitudesM[fromIndex]) / lengthM : 0;
        for (; index < distancesM.length && distancesM[index] <= toM; index++) {
            altitudesM[index] = toAltM - grade * (toM - distancesM[index]);
        }
    });
    return altitudesM;
}
