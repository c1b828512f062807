import { TEMPORARY_DIRECTORY } from '../storage/paths';
import type { ServiceContext } from './context';

/** Gives `operation` a new empty directory, and deletes it afterwards whatever the outcome. */
export async function runInTemporaryDirectory<Result>(
    { fileStore, generateId }: ServiceContext,
    operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
    const directoryUri = `${fileStore.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${generateId()}/`;
    await fileStore.createDirectory(directoryUri);
    try {
        return await operation(directoryUri);
    } finally {
        // A failed deletion must not replace the result; the next start deletes the directory.
        await fileStore.deleteEntry(directoryUri).catch(() => undefined);
    }
}
