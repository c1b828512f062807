import path from 'node:path';

const sampleDataDirectory = process.env.SAMPLE_DATA_DIRECTORY;

/** Third-party sample files are optional. A suite that needs them is skipped without them. */
export const hasSampleData = Boolean(sampleDataDirectory);

export function getSamplePath(...segments: string[]): string {
    if (!sampleDataDirectory) {
        throw new Error('SAMPLE_DATA_DIRECTORY is not set');
    }
    return path.resolve(sampleDataDirectory, ...segments);
}
