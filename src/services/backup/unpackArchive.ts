import sumBy from 'lodash/sumBy';

import { findBackupRoot, rejectEscapingPaths } from '../../domain/backup/archiveLayout';
import { DamagedBackupError, ForeignArchiveError } from '../../domain/backup/errors';
import { DATA_FILE_NAME, MEDIA_ENTRY_PATH } from '../../domain/backup/records';
import { CancellationError, UserFacingError } from '../../domain/errors';
import type { TaskOptions } from '../../domain/progress';
import type { ArchiveEntry } from '../../ports/archiver';
import type { PickedFile } from '../../ports/filePicker';
import type { ServiceContext } from '../context';
import { checkSchemaVersion } from './readDataFile';
import { getWrittenFraction, requireFreeSpace, runNativeStep } from './steps';

/** "PK", the first bytes of every zip archive. */
const ZIP_SIGNATURE = [0x50, 0x4b];

interface UnpackedArchive {
    dataUri: string;
    /** Null when the archive has no media files. */
    mediaDirectoryUri: string | null;
    archiveSizeBytes: number;
}

/** The zip library cannot open the `content:` URI of a file that was picked on Android. */
async function copyPickedFile(
    context: ServiceContext,
    file: PickedFile,
    archiveUri: string,
    options: TaskOptions,
): Promise<void> {
    await requireFreeSpace(context, file.sizeBytes ?? 0);
    await runNativeStep(
        {
            label: 'Opening the archive',
            runOperation: () => context.fileStore.copyFile(file.uri, archiveUri),
            getFraction: () => getWrittenFraction(context, archiveUri, file.sizeBytes ?? Infinity),
        },
        options,
    );
}

async function listEntries(
    { archiver, fileStore }: ServiceContext,
    archiveUri: string,
): Promise<ArchiveEntry[]> {
    try {
        return await archiver.listEntries(archiveUri);
    } catch (error) {
        const signature = await fileStore.readBytes(archiveUri, 0, ZIP_SIGNATURE.length);
        throw ZIP_SIGNATURE.every((byte, index) => signature[index] === byte)
            ? new DamagedBackupError('the file is cut short, perhaps by an unfinished copy', {
                  cause: error,
              })
            : new ForeignArchiveError('the file is not a zip archive', { cause: error });
    }
}

/** Refuses an archive by its list of entries, before anything is extracted. */
async function inspectArchive(
    context: ServiceContext,
    archiveUri: string,
): Promise<{ root: string; hasMedia: boolean }> {
    const entries = await listEntries(context, archiveUri);
    rejectEscapingPaths(entries.map((entry) => entry.path));
    const files = entries.filter((entry) => !entry.isDirectory);
    const root = findBackupRoot(files.map((file) => file.path));
    if (files.some((file) => file.isEncrypted)) {
        throw new UserFacingError(
            'This archive has a password. Unzip it, zip it again without one, and try again.',
        );
    }
    const dataFiles = files.filter((file) => file.path === root + DATA_FILE_NAME);
    const mediaFiles = files.filter((file) => file.path.startsWith(`${root}${MEDIA_ENTRY_PATH}/`));
    // The records exist three times: as data.json, in the new database and in its WAL.
    await requireFreeSpace(
        context,
        3 * sumBy(dataFiles, 'sizeBytes') + sumBy(mediaFiles, 'sizeBytes'),
    );
    return { root, hasMedia: mediaFiles.length > 0 };
}

/** Extracts data.json and media/ under `directoryUri`, and ignores every other entry. */
export async function unpackArchive(
    context: ServiceContext,
    file: PickedFile,
    directoryUri: string,
    options: TaskOptions,
): Promise<UnpackedArchive> {
    const { archiver, fileStore } = context;
    const archiveUri = `${directoryUri}archive.zip`;
    const outputUri = `${directoryUri}unpacked/`;
    await fileStore.createDirectory(outputUri);
    await copyPickedFile(context, file, archiveUri, options);
    const { root, hasMedia } = await inspectArchive(context, archiveUri);

    async function extractEntry(entryPath: string, label: string): Promise<string> {
        await runNativeStep(
            {
                label,
                runOperation: () => archiver.extractEntries(archiveUri, entryPath, outputUri),
                getFraction: () => archiver.getExtractedFraction(),
                cancelOperation: () => archiver.cancelOperation(),
            },
            options,
        ).catch((error: unknown) => {
            throw error instanceof CancellationError
                ? error
                : new DamagedBackupError('a file inside it could not be unpacked', {
                      cause: error,
                  });
        });
        return outputUri + entryPath.split('/').map(encodeURIComponent).join('/');
    }

    const dataUri = await extractEntry(root + DATA_FILE_NAME, 'Unpacking hikes and places');
    await checkSchemaVersion(context, dataUri, options);
    const mediaDirectoryUri = hasMedia
        ? `${await extractEntry(root + MEDIA_ENTRY_PATH, 'Unpacking photos and videos')}/`
        : null;
    const archiveSizeBytes = (await fileStore.getFileSize(archiveUri)) ?? 0;
    await fileStore.deleteEntry(archiveUri);
    return { dataUri, mediaDirectoryUri, archiveSizeBytes };
}
