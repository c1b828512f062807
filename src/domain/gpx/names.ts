/** The words that receivers and apps put around a date or a counter. */
const FILLER_WORDS = new Set(
    `active log current track trk route activity hike hiking walk export gpx day tag am pm utc t z
    mon tue wed thu fri sat sun jan feb mar apr may jun jul aug sep oct nov dec`.split(/\s+/),
);
const PLACEHOLDER_PATTERN =
    /^(active log.*|(current |new )?(track|route)|(untitled|unnamed)( \w+)?)$/i;
const MIN_DATE_DIGIT_COUNT = 4;

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
    return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Returns the text on one line, without control characters, and at most `maxLength` long. */
export function cleanName(text: string, maxLength: number): string {
    const line = text.replace(/[\s\x00-\x1f\x7f]+/g, ' ').trim();
    return line.length > maxLength ? `${truncateText(line, maxLength - 1)}…` : line;
}

/** False for a blank name, and for a generated one such as "2019-05-01 06:31:11" or "ACTIVE LOG". */
export function isGivenName(name: string): boolean {
    const words = name.toLowerCase().split(/[\s\d_.,:;/#()+-]+/);
    const hasOwnWord = words.some((word) => word && !FILLER_WORDS.has(word));
    const hasDate = name.replace(/\D/g, '').length >= MIN_DATE_DIGIT_COUNT;
    return name !== '' && !PLACEHOLDER_PATTERN.test(name) && (hasOwnWord || !hasDate);
}
