/**
 * FTS5 answers a prefix by merging the row lists of all its words, and the list of a word such as
 * "lake" is very long. A frequent word is therefore indexed with a marker, which takes it out of
 * every prefix, and a query names it as a whole token, whose list FTS5 reads without merging.
 */
export function getWordToken(word: string, frequentWords: ReadonlySet<string>): string {
    return frequentWords.has(word) ? `_${word}` : word;
}

/** `terms` hold only letters and digits, and the quotes make "and", "or" and "near" plain words. */
export function buildWordExpression(terms: string[], frequentWords: ReadonlySet<string>): string {
    return terms.map((term) => `"${getWordToken(term, frequentWords)}"`).join(' AND ');
}

export function buildPrefixExpression(terms: string[], frequentWords: ReadonlySet<string>): string {
    return terms
        .map((term) => {
            const wholeTokens = [...frequentWords]
                .filter((word) => word.startsWith(term))
                .map((word) => buildWordExpression([word], frequentWords));
            return `(${[`"${term}"*`, ...wholeTokens].join(' OR ')})`;
        })
        .join(' AND ');
}
