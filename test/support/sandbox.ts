import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** A directory that stands in for the app's container on a phone. */
export interface Sandbox {
    rootDirectory: string;
    /** Ends with a slash. A `file:` URI in tests, and an `http:` URI in the preview. */
    rootUri: string;
    /** Converts a URI to a path, and throws when the URI is outside the sandbox. */
    resolvePath(uri: string): string;
}

export function createSandbox(
    rootDirectory: string,
    rootUri = `${pathToFileURL(rootDirectory).href}/`,
): Sandbox {
    for (const name of ['documents', 'cache', 'external']) {
        mkdirSync(path.join(rootDirectory, name), { recursive: true });
    }
    return {
        rootDirectory,
        rootUri,
        resolvePath(uri) {
            const filePath = path.join(
                rootDirectory,
                decodeURIComponent(uri.slice(rootUri.length)),
            );
            if (!uri.startsWith(rootUri) || !filePath.startsWith(rootDirectory + path.sep)) {
                throw new Error(`uri ${uri} is outside the sandbox ${rootUri}`);
            }
            return filePath;
        },
    };
}
