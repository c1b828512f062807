import { formatInteger } from '../format';
import type { UnitSystem } from '../settings';
import { ALTITUDE_UNITS, DISTANCE_UNITS } from '../units';

export interface ScaleBar {
    width: number;
    label: string;
}

const MAX_WIDTH = 100;

/** Returns the longest bar of 1, 2 or 5 × 10ⁿ units that is at most `MAX_WIDTH` points wide. */
export function getScaleBar(metersPerPoint: number, units: UnitSystem): ScaleBar {
    const maxLengthM = MAX_WIDTH * metersPerPoint;
    const unit =
        maxLengthM >= DISTANCE_UNITS[units].meters ? DISTANCE_UNITS[units] : ALTITUDE_UNITS[units];
    const maxLength = maxLengthM / unit.meters;
    const magnitude = 10 ** Math.floor(Math.log10(maxLength));
    const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
    return {
        width: (length * unit.meters) / metersPerPoint,
        label: `${formatInteger(length)} ${unit.symbol}`,
    };
}
