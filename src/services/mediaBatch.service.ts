import { throwIfCancelled } from '../domain/errors';
import type { Hike } from '../domain/hike';
import type { MediaImportSummary, StagedMedia } from '../domain/media';
import { listBatchFiles, type HikeMediaGroup, type MediaBatch } from '../domain/mediaBatch';
import { getCandidatePeriod, matchHikeByTime } from '../domain/mediaMatch';
import type { TaskOptions } from '../domain/progress';
import type { SqlExecutor } from '../ports/database';
import type { MediaPicker } from '../ports/mediaPicker';
import { listHikeCandidates, listHikeIdsByContent } from '../storage/media.repository';
import type { ServiceContext } from './context';
import { discardStagedMedia, stageMediaFile, storeStagedMedia } from './mediaFile.service';
import { importSelection, pickMediaFiles, processSelection } from './mediaImport.service';

async function findMatchingHike(
    sql: SqlExecutor,
    { captureTime, coordinate }: StagedMedia,
): Promise<Hike | null> {
    if (!captureTime) {
        return null;
    }
    const candidates = await listHikeCandidates(sql, getCandidatePeriod(captureTime));
    return matchHikeByTime(captureTime, coordinate, candidates);
}

async function addFileToBatch(
    sql: SqlExecutor,
    batch: MediaBatch,
    file: StagedMedia,
): Promise<void> {
    const isDuplicate =
        listBatchFiles(batch).some(({ contentHash }) => contentHash === file.contentHash) ||
        (await listHikeIdsByContent(sql, file.contentHash)).length > 0;
    if (isDuplicate) {
        batch.duplicateFiles.push(file);
        return;
    }
    const hike = await findMatchingHike(sql, file);
    const group = batch.groups.find((candidate) => candidate.hike.id === hike?.id);
    if (group) {
        group.files.push(file);
    } else if (hike) {
        batch.groups.push({ hike, files: [file] });
    } else {
        batch.unmatchedFiles.push(file);
    }
}

/** Deletes the temporary files of every item that was not stored. */
export async function discardMediaBatch(context: ServiceContext, batch: MediaBatch): Promise<void> {
    for (const file of listBatchFiles(batch)) {
        await discardStagedMedia(context, file);
    }
}

/**
 * Sorts a selection onto hikes and stores nothing. Returns null when the hiker selects nothing.
 * The caller ends every batch with `discardMediaBatch`, also after `storeMediaGroups`.
 */
export async function prepareMediaBatch(
    context: ServiceContext,
    mediaPicker: MediaPicker,
    options: TaskOptions = {},
): Promise<MediaBatch | null> {
    const selection = await pickMediaFiles(context, mediaPicker);
    if (selection.files.length + selection.unsupportedNames.length === 0) {
        return null;
    }
    const batch: MediaBatch = { groups: [], unmatchedFiles: [], duplicateFiles: [], failures: [] };
    batch.failures = await processSelection(
        context,
        selection,
        async (file) => {
            const stagedFile = await stageMediaFile(context, file);
            await context.journal.read((sql) => addFileToBatch(sql, batch, stagedFile));
        },
        options,
    );
    if (options.signal?.aborted) {
        await discardMediaBatch(context, batch);
        throwIfCancelled(options.signal);
    }
    batch.groups.sort((left, right) => right.hike.startAt.localeCompare(left.hike.startAt));
    return batch;
}

export function storeMediaGroups(
    context: ServiceContext,
    groups: HikeMediaGroup[],
    options: TaskOptions = {},
): Promise<MediaImportSummary> {
    const files = groups.flatMap((group) =>
        group.files.map((file) => ({ ...file, hikeId: group.hike.id })),
    );
    return importSelection(
        context,
        { files, unsupportedNames: [] },
        (file) => storeStagedMedia(context, file.hikeId, file),
        options,
    );
}
