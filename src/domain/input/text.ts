import { formatInteger } from '../format';
import { MAX_NOTES_LENGTH } from '../limits';
import type { ParseResult } from './parseResult';

function checkLength(text: string, maxLength: number): ParseResult<string> {
    if (text.length > maxLength) {
        return {
            errorMessage: `Use at most ${formatInteger(maxLength)} characters. This has ${formatInteger(text.length)}.`,
        };
    }
    return { value: text };
}

/** SQLite ends a bound string at a NUL character. */
function removeNulCharacters(text: string): string {
    return text.replaceAll('\0', '');
}

/** Parses a required single-line text, such as a title. */
export function parseNameInput(
    input: string,
    maxLength: number,
    blankMessage: string,
): ParseResult<string> {
    const name = removeNulCharacters(input).replace(/\s+/g, ' ').trim();
    return name === '' ? { errorMessage: blankMessage } : checkLength(name, maxLength);
}

export function parseNotesInput(input: string): ParseResult<string> {
    return checkLength(removeNulCharacters(input).trim(), MAX_NOTES_LENGTH);
}
