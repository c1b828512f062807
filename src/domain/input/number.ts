import type { ParseResult } from './parseResult';

export interface NumberFormat {
    /** True for quantities that people write without decimals, such as an altitude. */
    isUsuallyWhole: boolean;
    /** The field's unit, which may follow the number. */
    unit?: string;
}

const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * "1,234" and "1.234" can each be a decimal or a thousands group. The text is accepted when the
 * app's own notation gives the likely reading for the field, and is ambiguous otherwise.
 */
function parseSingleGroup(
    text: string,
    separator: string,
    isUsuallyWhole: boolean,
): ParseResult<number> {
    const wholeValue = Number(text.replace(separator, ''));
    const decimalValue = Number(text.replace(separator, '.'));
    if (isUsuallyWhole && separator === ',') {
        return { value: wholeValue };
    }
    if (!isUsuallyWhole && separator === '.') {
        return { value: decimalValue };
    }
    const decimalText = Number(decimalValue.toFixed(2));
    return {
        errorMessage: `“${text}” could mean ${wholeValue} or about ${decimalText}. Type one of those instead.`,
    };
}

function parseMagnitude(text: string, isUsuallyWhole: boolean): ParseResult<number> {
    const singleGroup = SINGLE_GROUP_PATTERN.exec(text);
    if (singleGroup) {
        return parseSingleGroup(text, singleGroup[1], isUsuallyWhole);
    }
    if (PLAIN_PATTERN.test(text)) {
        return { value: Number(text.replace(',', '.')) };
    }
    const grouped = GROUPED_PATTERN.exec(text);
    if (grouped) {
        return { value: Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`) };
    }
    return { errorMessage: `Enter a number, such as ${isUsuallyWhole ? '850' : '12.4'}.` };
}

/** Parses a typed number in any common notation. A blank text gives null. */
export function parseNumberInput(
    input: string,
    { isUsuallyWhole, unit }: NumberFormat,
): ParseResult<number | null> {
    // NFKC maps no-break spaces and full-width digits to ASCII.
    const text = input.normalize('NFKC').trim().toLowerCase().replace(/’/g, "'");
    if (text === '') {
        return { value: null };
    }
    const numberText = unit && text.endsWith(unit) ? text.slice(0, -unit.length) : text;
    const isNegative = /^[-−–]/.test(numberText);
    const magnitude = parseMagnitude(numberText.replace(/^[-−–+]/, '').trim(), isUsuallyWhole);
    if (magnitude.errorMessage !== undefined || !isNegative) {
        return magnitude;
    }
    return { value: 0 - magnitude.value };
}
