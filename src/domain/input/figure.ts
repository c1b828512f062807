import { formatInteger } from '../format';
import { parseNumberInput } from './number';
import type { ParseResult } from './parseResult';

/** A numeric field that is typed in a display unit and stored in a metric one. */
export interface FigureFormat {
    symbol: string;
    /** Multiplies the display unit to give the stored unit. */
    factor: number;
    /** The number of decimals shown for a stored value. */
    decimalCount: number;
    /** The limits, in the stored unit. */
    min: number;
    max: number;
    isInteger?: boolean;
}

export function formatFigureInput(
    value: number | null,
    { factor, decimalCount }: FigureFormat,
): string {
    return value === null ? '' : String(Number((value / factor).toFixed(decimalCount)));
}

/** Returns the value in the stored unit. A blank text gives null. */
export function parseFigureInput(
    text: string,
    { symbol, factor, decimalCount, min, max, isInteger }: FigureFormat,
): ParseResult<number | null> {
    const result = parseNumberInput(text, { isUsuallyWhole: decimalCount === 0, unit: symbol });
    if (result.errorMessage !== undefined || result.value === null) {
        return result;
    }
    // Six decimals remove binary noise, as in 16.1 * 1000.
    const value = Number((result.value * factor).toFixed(isInteger ? 0 : 6));
    if (value < min || value > max) {
        const minText = formatInteger(Math.ceil(min / factor));
        const maxText = formatInteger(Math.floor(max / factor));
        return { errorMessage: `Enter a value from ${minText} to ${maxText} ${symbol}.` };
    }
    return { value };
}
