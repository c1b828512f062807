import { getUserMessage, UserFacingError } from '../domain/errors';
import type { Media, MediaFailure, MediaImportSummary, PickedMedia } from '../domain/media';
import type { TaskOptions } from '../domain/progress';
import type { MediaPicker, MediaSelection } from '../ports/mediaPicker';
import type { ServiceContext } from './context';
import { assertFreeSpace, storeMediaFile } from './mediaFile.service';
import { tryDeleteEntry } from './temporaryFiles';

export interface MediaImportRequest {
    hikeId: string;
    mediaPicker: MediaPicker;
}

const PICKER_FAILURE_MESSAGE =
    'Your phone couldn’t prepare this selection, so nothing was added. One of the items may be ' +
    'damaged or not downloaded yet, or storage may be low. Try again with fewer items.';

/** Checks the free space first, because the picker copies the whole selection before it returns. */
export async function pickMediaFiles(
    context: ServiceContext,
    mediaPicker: MediaPicker,
): Promise<MediaSelection> {
    await assertFreeSpace(context);
    return mediaPicker.pickMedia().catch((cause) => {
        throw new UserFacingError(PICKER_FAILURE_MESSAGE, { cause });
    });
}

/**
 * Runs `processFile` on each file in turn until `signal` fires, and returns the failures. It
 * deletes the picker's copy of each file that fails or is not reached.
 */
export async function processSelection<File extends PickedMedia>(
    context: ServiceContext,
    { files, unsupportedNames }: MediaSelection<File>,
    processFile: (file: File) => Promise<void>,
    { signal, onProgress }: TaskOptions,
): Promise<MediaFailure[]> {
    const failures = unsupportedNames.map((name) => ({
        name,
        reason: 'This is not a photo or a video.',
    }));
    for (const [index, file] of files.entries()) {
        if (signal?.aborted) {
            await tryDeleteEntry(context, file.uri);
            continue;
        }
        onProgress?.({ completedCount: index, totalCount: files.length, label: file.name });
        try {
            await processFile(file);
        } catch (error) {
            failures.push({ name: file.name, reason: getUserMessage(error) });
            await tryDeleteEntry(context, file.uri);
        }
    }
    return failures;
}

/** Stores each file of the selection. A cancellation keeps, and reports, those already stored. */
export async function importSelection<File extends PickedMedia>(
    context: ServiceContext,
    selection: MediaSelection<File>,
    storeFile: (file: File) => Promise<Media | null>,
    options: TaskOptions,
): Promise<MediaImportSummary> {
    const counts = { addedCount: 0, duplicateCount: 0 };
    const failures = await processSelection(
        context,
        selection,
        async (file) => {
            const media = await storeFile(file);
            counts[media ? 'addedCount' : 'duplicateCount']++;
        },
        options,
    );
    return { ...counts, failures };
}

export async function addMediaToHike(
    context: ServiceContext,
    { hikeId, mediaPicker }: MediaImportRequest,
    options: TaskOptions = {},
): Promise<MediaImportSummary> {
    const selection = await pickMediaFiles(context, mediaPicker);
    const storeFile = (file: PickedMedia): Promise<Media | null> =>
        storeMediaFile(context, hikeId, file);
    return importSelection(context, selection, storeFile, options);
}
