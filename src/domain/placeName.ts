import { foldText } from './text';

const APOSTROPHES = /['`‘’ʻʼ]/g;
const WORD_SEPARATORS = /[^\p{L}\p{N}\p{M}]+/u;

/** Returns the words of a place name or search text, without case, accents and punctuation. */
export function getNameWords(name: string): string[] {
    return foldText(name).replace(APOSTROPHES, '').split(WORD_SEPARATORS).filter(Boolean);
}

/** Adds the parts around an apostrophe, so that "aiguille" finds "Col de l'Aiguille". */
export function getSearchableWords(name: string): string[] {
    const spacedName = name.replace(APOSTROPHES, ' ');
    const parts = spacedName === name ? [] : getNameWords(spacedName);
    return [...getNameWords(name), ...parts.filter((part) => part.length > 1)];
}
