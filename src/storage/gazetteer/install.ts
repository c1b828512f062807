import type { ServiceAdapters } from '../../ports/adapters';
import type { Database } from '../../ports/database';
import { GAZETTEER_DIRECTORY } from '../paths';
import { GAZETTEER_FILE_NAME } from './format';

interface BundledGazetteer {
    /** Differs between two builds of the gazetteer, so an app update replaces the copy. */
    contentHash: string;
    getFileUri(): Promise<string>;
}

/**
 * Opens a copy of the bundled file in the cache directory, which no system backup includes. The
 * copy is made again when the system has purged it, and gets its name only when it is complete.
 */
export async function openBundledGazetteer(
    { databaseDriver, fileStore }: Pick<ServiceAdapters, 'databaseDriver' | 'fileStore'>,
    bundledGazetteer: BundledGazetteer,
): Promise<Database> {
    const directoryUri = fileStore.cacheDirectoryUri + GAZETTEER_DIRECTORY;
    const fileName = `${bundledGazetteer.contentHash}-${GAZETTEER_FILE_NAME}`;
    if ((await fileStore.getFileSize(directoryUri + fileName)) === null) {
        await fileStore.deleteEntry(directoryUri);
        await fileStore.createDirectory(directoryUri);
        const sourceUri = await bundledGazetteer.getFileUri();
        const partialUri = `${directoryUri}partial`;
        // Android extracts an asset into the cache directory, and a second copy would waste space.
        if (sourceUri.startsWith(fileStore.cacheDirectoryUri)) {
            await fileStore.moveEntry(sourceUri, partialUri);
        } else {
            await fileStore.copyFile(sourceUri, partialUri);
        }
        await fileStore.moveEntry(partialUri, directoryUri + fileName);
    }
    return databaseDriver.openDatabase(directoryUri, fileName);
}
