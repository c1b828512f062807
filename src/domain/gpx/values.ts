import { decode } from 'saxen';

const TIME_PATTERN =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;
const CHARACTER_REFERENCE_PATTERN = /&#(x[\da-f]+|\d+);/gi;

/** Accepts the decimal comma that an exporter writes when it follows the device's language. */
export function parseNumber(text: string | undefined): number | null {
    const value = Number(text);
    // `Number` gives 0 for blank text, so 0 takes the slow path as well.
    if (value && Number.isFinite(value)) {
        return value;
    }
    const decimalValue = text?.trim() ? Number(text.replace(',', '.')) : NaN;
    return Number.isFinite(decimalValue) ? decimalValue : null;
}

/** A time without an offset is UTC, as GPX specifies. `Date.parse` would take it as local. */
export function parseTimeMs(text: string): number | null {
    const isPlainUtc = text[10] === 'T' && (text[19] === 'Z' || text[23] === 'Z');
    const timeMs = isPlainUtc ? Date.parse(text) : NaN;
    if (!Number.isNaN(timeMs)) {
        return timeMs;
    }
    const match = TIME_PATTERN.exec(text.trim());
    if (!match) {
        return null;
    }
    const [, date, time, seconds = ':00', fraction = '', hours = '+00', minutes = '00'] = match;
    const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
    return Date.parse(`${date}T${time}${seconds}.${milliseconds}${hours}:${minutes}`) || null;
}

/** saxen cuts a character reference to 16 bits, so those of emoji are replaced first. */
export function decodeEntities(text: string): string {
    return decode(
        text.replace(CHARACTER_REFERENCE_PATTERN, (reference, digits: string) => {
            const codePoint = Number(`0${digits}`);
            const isAstral = codePoint > 0xffff && codePoint <= 0x10ffff;
            return isAstral ? String.fromCodePoint(codePoint) : reference;
        }),
    );
}
