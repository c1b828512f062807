import deburr from 'lodash/deburr';

/** Removes case and accents, so that "Großglockner" and "grossglockner" compare equal. */
export function foldText(text: string): string {
    return (
        deburr(text.normalize('NFKD'))
            .toLowerCase()
            // A phone's keyboard types curly quotes, and Greek has a word-final sigma.
            .replace(/[‘’]/g, "'")
            .replace(/[“”]/g, '"')
            .replace(/ς/g, 'σ')
    );
}

/** Returns the folded words of a search text. A record matches when it contains all of them. */
export function getSearchTerms(searchText: string): string[] {
    return foldText(searchText).split(/\s+/).filter(Boolean);
}
