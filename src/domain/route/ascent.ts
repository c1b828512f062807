/** 3 m, less a margin for floating-point error. */
const MIN_ALTITUDE_CHANGE_M = 3 - 1e-6;

export interface Ascent {
    /** Cumulative, one value per altitude. */
    ascentsM: Float64Array;
    descentM: number;
}

/** Counts a change once it is 3 m from the last accepted altitude. */
export function measureAscent(altitudesM: Float64Array): Ascent {
    const ascentsM = new Float64Array(altitudesM.length);
    let acceptedAltM = altitudesM[0];
    let ascentM = 0;
    let descentM = 0;
    for (let index = 1; index < altitudesM.length; index++) {
        const changeM = altitudesM[index] - acceptedAltM;
        if (changeM >= MIN_ALTITUDE_CHANGE_M) {
            ascentM += changeM;
            acceptedAltM = altitudesM[index];
        } else if (changeM <= -MIN_ALTITUDE_CHANGE_M) {
            descentM -= changeM;
            acceptedAltM = altitudesM[index];
        }
        ascentsM[index] = ascentM;
    }
    return { ascentsM, descentM };
}
