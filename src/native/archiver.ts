import {
    cancel,
    listContents,
    NO_COMPRESSION,
    subscribe,
    unzip,
    zip,
} from 'react-native-zip-archive';

import type { Archiver } from '../ports/archiver';

/** The library strips `file://` but does not percent-decode. */
function convertUriToPath(uri: string): string {
    return decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
}

export function createArchiver(): Archiver {
    let extractedFraction = 0;
    return {
        async createArchive(sourceUris, archiveUri) {
            await zip(sourceUris.map(convertUriToPath), convertUriToPath(archiveUri), {
                compressionLevel: NO_COMPRESSION,
            });
        },
        async listEntries(archiveUri) {
            const entries = await listContents(convertUriToPath(archiveUri));
            return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
                path,
                sizeBytes: size,
                isDirectory,
                isEncrypted,
            }));
        },
        async extractEntries(archiveUri, entryPath, directoryUri) {
            extractedFraction = 0;
            const subscription = subscribe(({ progress }) => {
                extractedFraction = progress;
            });
            try {
                await unzip(convertUriToPath(archiveUri), convertUriToPath(directoryUri), {
                    entries: [entryPath],
                });
            } finally {
                subscription.remove();
            }
        },
        getExtractedFraction: async () => extractedFraction,
        // The library's `signal` option rejects while native code is still writing files.
        cancelOperation: cancel,
    };
}
