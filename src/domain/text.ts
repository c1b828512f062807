import deburr from 'lodash/deburr';

/** Removes case and accents, so that "Großglockner" and "grossglockner" compare equal. */
export function foldText(text: string): string {
    return deburr(text.normalize('NFKD')).toLowerCase();
}

/** Returns the folded words of a search text. A record matches when it contains all of them. */
export function getSearchTerms(searchText: string): string[] {
    return foldText(searchText).split(/\s+/).filter(Boolean);
}
