import { getPaceSecPerKm } from '../hike';
import { getChange, type Track } from './track';

export interface Split {
    /** The unit's length, except in the last split. */
    lengthM: number;
    /** From moving time, so a break does not slow its split. */
    paceSecPerKm: number | null;
    /** The net altitude change. */
    riseM: number | null;
}

/** A shorter remainder has no meaningful pace, and joins the split before it. */
const MIN_SPLIT_FRACTION = 0.05;

/** Returns no splits for a route that has neither times nor altitudes. */
export function buildSplits(track: Track, unitM: number): Split[] {
    if (!track.movingTimesSec && !track.risesM) {
        return [];
    }
    const splitCount = Math.ceil(track.lengthM / unitM - MIN_SPLIT_FRACTION);
    return Array.from({ length: splitCount }, (_, index) => {
        const fromM = index * unitM;
        const toM = index === splitCount - 1 ? track.lengthM : fromM + unitM;
        const movingTimeSec = getChange(track, track.movingTimesSec, fromM, toM);
        return {
            lengthM: toM - fromM,
            paceSecPerKm: getPaceSecPerKm(movingTimeSec, toM - fromM),
            riseM: getChange(track, track.risesM, fromM, toM),
        };
    });
}

/** Returns the split's number from 1, or its length in units when it is partial: "0.4". */
export function formatSplitNumber({ lengthM }: Split, index: number, unitM: number): string {
    const length = lengthM / unitM;
    return length < 1 - MIN_SPLIT_FRACTION ? length.toFixed(1) : String(index + 1);
}
