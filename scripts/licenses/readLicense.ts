import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPackageName, PROJECT_DIRECTORY, readJsonFile } from '../bundle/readBundles';

export interface PackageLicense {
    name: string;
    /** An SPDX expression. */
    license: string;
    /** The package's licence and notice files. Empty when it publishes none. */
    text: string;
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Joins hard-wrapped lines, so that the text fills a screen of any width. */
function unwrapParagraphs(text: string): string {
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');
}

/** `packageDirectory` is relative to the project directory. */
export function readLicense(packageDirectory: string): PackageLicense {
    const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
    const { license } = readJsonFile<{ license?: unknown }>(directory, 'package.json');
    if (typeof license !== 'string') {
        throw new Error(`${packageDirectory}/package.json has no "license" string`);
    }
    const text = readdirSync(directory, { withFileTypes: true })
        .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
        .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8'))
        .join('\n\n');
    return { name: getPackageName(packageDirectory), license, text: unwrapParagraphs(text) };
}
