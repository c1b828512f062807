import sum from 'lodash/sum';

import { DATA_FILE_NAME, MEDIA_ENTRY_PATH } from '../../domain/backup/records';
import { UserFacingError } from '../../domain/errors';
import type { TaskOptions } from '../../domain/progress';
import type { MediaFileSizes } from '../../storage/backup.repository';
import { estimateBackupSize } from '../../storage/backupState.repository';
import { ATTACHMENT_DIRECTORY, MEDIA_DIRECTORY } from '../../storage/paths';
import type { ServiceContext } from '../context';
import { deleteAllOrphanedFiles } from '../mediaCleanup.service';
import { runInTemporaryDirectory } from '../temporaryFiles';
import {
    getWrittenFraction,
    requireFreeSpace,
    runNativeStep,
    startStep,
    startUnmeasuredStep,
} from './steps';
import { writeDataFile, type Snapshot } from './writeDataFile';

async function listMediaFileSizes({ fileStore }: ServiceContext): Promise<MediaFileSizes> {
    const directoryUri = fileStore.documentDirectoryUri + MEDIA_DIRECTORY;
    await fileStore.createDirectory(directoryUri);
    const entries = await fileStore.listDirectory(directoryUri);
    return new Map(
        entries.filter((entry) => !entry.isDirectory).map((file) => [file.name, file.sizeBytes]),
    );
}

/** On iOS the zip library ignores failed reads and writes, so its success proves nothing. */
async function isArchiveComplete(
    { archiver, fileStore }: ServiceContext,
    archiveUri: string,
    dataSizeBytes: number,
    fileSizes: MediaFileSizes,
): Promise<boolean> {
    const entries = await archiver.listEntries(archiveUri).catch(() => []);
    const intactEntries = entries.filter(({ path, sizeBytes }) =>
        path === DATA_FILE_NAME
            ? sizeBytes === dataSizeBytes
            : sizeBytes === fileSizes.get(path.replace(`${MEDIA_ENTRY_PATH}/`, '')),
    );
    const archiveSizeBytes = (await fileStore.getFileSize(archiveUri)) ?? 0;
    return (
        intactEntries.length === fileSizes.size + 1 &&
        archiveSizeBytes > sum(intactEntries.map((entry) => entry.sizeBytes))
    );
}

/** The caller holds the media lock, so the files cannot change after they are listed. */
export async function writeArchive(
    context: ServiceContext,
    archiveUri: string,
    options: TaskOptions,
): Promise<Snapshot> {
    const { archiver, fileStore, journal } = context;
    const reportProgress = startStep('Writing hikes and places', options);
    // The archive takes the whole directory, and must not carry a photo that was deleted.
    await deleteAllOrphanedFiles(context);
    const estimate = await journal.read(estimateBackupSize);
    const fileSizes = await listMediaFileSizes(context);
    const mediaSizeBytes = sum([...fileSizes.values()]);
    // data.json exists twice: as a file and in the archive.
    await requireFreeSpace(context, 2 * estimate.dataBytes + mediaSizeBytes);

    return runInTemporaryDirectory(context, async (directoryUri) => {
        const dataUri = directoryUri + DATA_FILE_NAME;
        const snapshot = await writeDataFile(context, dataUri, fileSizes, reportProgress);
        const dataSizeBytes = (await fileStore.getFileSize(dataUri)) ?? 0;

        const sourceUris = [dataUri, fileStore.documentDirectoryUri + ATTACHMENT_DIRECTORY];
        await runNativeStep(
            {
                label: 'Packing photos and videos',
                runOperation: () => archiver.createArchive(sourceUris, archiveUri),
                getFraction: () =>
                    getWrittenFraction(context, archiveUri, dataSizeBytes + mediaSizeBytes),
                cancelOperation: () => archiver.cancelOperation(),
            },
            options,
        );

        startUnmeasuredStep('Checking the backup', options);
        if (!(await isArchiveComplete(context, archiveUri, dataSizeBytes, fileSizes))) {
            throw new UserFacingError(
                'The backup came out incomplete, so it was not saved. Free up some storage and try again.',
            );
        }
        return snapshot;
    });
}
