import {
    IMAGE_MANIPULATOR_DIRECTORY,
    IMAGE_PICKER_DIRECTORY,
    TEMPORARY_DIRECTORY,
    VIDEO_THUMBNAILS_DIRECTORY,
} from '../storage/paths';
import type { ServiceContext } from './context';

const TEMPORARY_DIRECTORIES = [
    TEMPORARY_DIRECTORY,
    IMAGE_PICKER_DIRECTORY,
    IMAGE_MANIPULATOR_DIRECTORY,
    VIDEO_THUMBNAILS_DIRECTORY,
];

/** Ignores a failure, so that it cannot replace a result. The next start deletes the entry. */
export async function tryDeleteEntry({ fileStore }: ServiceContext, uri: string): Promise<void> {
    await fileStore.deleteEntry(uri).catch(() => undefined);
}

/** Deletes the copies that a killed process left. No operation may be using one. */
export async function deleteTemporaryFiles(context: ServiceContext): Promise<void> {
    for (const directory of TEMPORARY_DIRECTORIES) {
        await tryDeleteEntry(context, context.fileStore.cacheDirectoryUri + directory);
    }
}

/** Gives `operation` a new empty directory, and deletes it afterwards whatever the outcome. */
export async function runInTemporaryDirectory<Result>(
    context: ServiceContext,
    operation: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
    const { fileStore, generateId } = context;
    const directoryUri = `${fileStore.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${generateId()}/`;
    await fileStore.createDirectory(directoryUri);
    try {
        return await operation(directoryUri);
    } finally {
        await tryDeleteEntry(context, directoryUri);
    }
}
