import { foldText } from '../text';

const MAX_SLUG_LENGTH = 48;

/** Reduces a title to letters and digits joined by hyphens, which every file system accepts. */
export function createSlug(title: string): string {
    const words = foldText(title)
        .normalize('NFC')
        .match(/[\p{L}\p{N}]+/gu) ?? ['hike'];
    return [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
}

/** Numbers the name when it is taken. Some file systems ignore case and Unicode normalisation. */
export function createUniqueFileName(
    baseName: string,
    extension: string,
    existingNames: string[],
): string {
    const foldedNames = new Set(existingNames.map(foldText));
    let fileName = `${baseName}.${extension}`;
    for (let copyNumber = 2; foldedNames.has(foldText(fileName)); copyNumber++) {
        fileName = `${baseName}-${copyNumber}.${extension}`;
    }
    return fileName;
}
