import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');

export interface PhoneBundle {
    platform: string;
    bytecodeSizeBytes: number;
    /** Relative to the project directory, with forward slashes. */
    modulePaths: string[];
}

interface ExportMetadata {
    fileMetadata: Record<string, { bundle: string }>;
}

export function readJsonFile<Content>(...segments: string[]): Content {
    return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}

/** Reads the output of `npm run export:phone`. */
export function readPhoneBundles(): PhoneBundle[] {
    const { fileMetadata } = readJsonFile<ExportMetadata>(EXPORT_DIRECTORY, 'metadata.json');
    return ['ios', 'android'].map((platform) => {
        const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
        const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
        return {
            platform,
            bytecodeSizeBytes: statSync(bundlePath).size,
            modulePaths: sources.map((source) => source.replace(/^\//, '')),
        };
    });
}

/** Returns the directory of each npm package that has a module in `bundle`. */
export function listPackageDirectories({ modulePaths }: PhoneBundle): string[] {
    const directories = modulePaths.flatMap(
        (modulePath) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(modulePath) ?? [],
    );
    return [...new Set(directories)];
}

export function getPackageName(packageDirectory: string): string {
    return packageDirectory.replace(/^.*node_modules\//, '');
}
