import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../limits';
import type { Segment } from './positions';

export function getAltitudesM({ points, distancesM }: Segment): Float64Array | null {
    const known = points.map(({ altM }) =>
        altM === null || altM < MIN_ALTITUDE_M || altM > MAX_ALTITUDE_M ? NaN : altM,
    );
    let lastM = known.find((altM) => !Number.isNaN(altM));
    if (lastM === undefined) {
        return null;
    }
    const filledM = known.map((altM) => (lastM = Number.isNaN(altM) ? (lastM ?? 0) : altM));
    let start = 0;
    let end = 0;
    let sumM = 0;
    return Float64Array.from(filledM, (_altM, index) => {
        while (end < points.length && distancesM[end] <= distancesM[index] + 30) {
            sumM += filledM[end++];
        }
        while (distancesM[start] < distancesM[index] - 30) {
            sumM -= filledM[start++];
        }
        return sumM / (end - start);
    });
}
