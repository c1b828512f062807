import { CancellationError, UserFacingError } from '../../domain/errors';
import { createUniqueFileName } from '../../domain/export/fileName';
import type { DeliveredFile } from '../../domain/export/types';
import type { TaskOptions } from '../../domain/progress';
import type { PickedDirectory } from '../../ports/directoryPicker';
import type { FileDestination } from '../../ports/fileDestination';
import { TEMPORARY_DIRECTORY } from '../../storage/paths';
import type { ServiceContext } from '../context';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { startUnmeasuredStep } from './steps';

/** Holds the last shared file until the next backup, export or start of the app. */
const SHARED_FILE_DIRECTORY = `${TEMPORARY_DIRECTORY}shared/`;

const MIME_TYPES = { zip: 'application/zip', gpx: 'application/gpx+xml', csv: 'text/csv' };

interface OutputFile<Details> {
    baseName: string;
    extension: keyof typeof MIME_TYPES;
    writeContent: (fileUri: string) => Promise<Details>;
}

async function saveVerifiedCopy(
    directory: PickedDirectory,
    fileUri: string,
    sizeBytes: number,
    options: TaskOptions,
): Promise<void> {
    const copy = await directory.saveFile(fileUri).catch((error: unknown) => {
        throw new UserFacingError(
            'The file could not be saved in that folder. Check that it has enough room, or choose another one.',
            { cause: error },
        );
    });
    if (copy.sizeBytes !== sizeBytes) {
        await copy.deleteFile();
        throw new UserFacingError(
            'The copy in that folder was incomplete, so it was removed. Check that the folder has enough room, or choose another one.',
        );
    }
    if (options.signal?.aborted) {
        await copy.deleteFile();
        throw new CancellationError('The operation was cancelled during the copy.');
    }
}

/** Writes a file in the app's temporary directory, then saves a verified copy or shares it. */
export async function deliverOutputFile<Details extends object>(
    context: ServiceContext,
    destination: FileDestination,
    { baseName, extension, writeContent }: OutputFile<Details>,
    options: TaskOptions,
): Promise<Details & DeliveredFile> {
    const { fileStore } = context;
    const sharedDirectoryUri = fileStore.cacheDirectoryUri + SHARED_FILE_DIRECTORY;
    await fileStore.deleteEntry(sharedDirectoryUri);

    const existingNames =
        destination.type === 'directory' ? destination.directory.existingNames : [];
    const fileName = createUniqueFileName(baseName, extension, existingNames);
    return runInTemporaryDirectory(context, async (directoryUri) => {
        let fileUri = directoryUri + encodeURIComponent(fileName);
        const details = await writeContent(fileUri);
        const sizeBytes = await fileStore.getFileSize(fileUri);
        if (sizeBytes === null) {
            throw new Error(`writeContent did not create ${fileUri}.`);
        }
        if (destination.type === 'directory') {
            startUnmeasuredStep('Saving to your folder', options);
            await saveVerifiedCopy(destination.directory, fileUri, sizeBytes, options);
        } else {
            startUnmeasuredStep('Opening the share sheet', options);
            if (destination.isReadAfterClosing) {
                await fileStore.moveEntry(directoryUri, sharedDirectoryUri);
                fileUri = sharedDirectoryUri + encodeURIComponent(fileName);
            }
            await destination.fileSharer.shareFile(fileUri, MIME_TYPES[extension]);
        }
        return { ...details, fileName, sizeBytes };
    });
}
