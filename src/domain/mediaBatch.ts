import type { Hike } from './hike';
import type { MediaFailure, StagedMedia } from './media';

export interface HikeMediaGroup {
    hike: Hike;
    files: StagedMedia[];
}

/** A selection from the library, sorted onto hikes and waiting for confirmation. */
export interface MediaBatch {
    /** The newest hike first. */
    groups: HikeMediaGroup[];
    unmatchedFiles: StagedMedia[];
    duplicateFiles: StagedMedia[];
    failures: MediaFailure[];
}

export function listBatchFiles({
    groups,
    unmatchedFiles,
    duplicateFiles,
}: MediaBatch): StagedMedia[] {
    return [...groups.flatMap(({ files }) => files), ...unmatchedFiles, ...duplicateFiles];
}
