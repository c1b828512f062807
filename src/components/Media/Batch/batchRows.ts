import { formatShortDate } from '../../../domain/formatDate';
import type { StagedMedia } from '../../../domain/media';
import type { HikeMediaGroup, MediaBatch } from '../../../domain/mediaBatch';

export interface SkippedItem {
    name: string;
    reason: string;
    /** Absent for an item that could not be read. */
    file?: StagedMedia;
}

export type BatchRow =
    | { type: 'group'; group: HikeMediaGroup }
    | { type: 'heading'; title: string }
    | { type: 'skipped'; item: SkippedItem; isFirst: boolean; isLast: boolean };

function describeUnmatchedFile(file: StagedMedia): SkippedItem {
    const reason = file.captureTime
        ? `No hike at that time on ${formatShortDate(file.captureTime.localTime)}.`
        : 'This file doesn’t say when it was taken.';
    return { name: file.name, reason, file };
}

function buildSkippedRows(title: string, items: SkippedItem[]): BatchRow[] {
    const rows = items.map((item, index): BatchRow => ({
        type: 'skipped',
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
    }));
    return items.length > 0
        ? [{ type: 'heading', title: `${title} · ${items.length}` }, ...rows]
        : [];
}

export function buildBatchRows({
    groups,
    unmatchedFiles,
    duplicateFiles,
    failures,
}: MediaBatch): BatchRow[] {
    const duplicates = duplicateFiles.map((file) => ({
        name: file.name,
        reason: 'It won’t be added twice.',
        file,
    }));
    return [
        ...groups.map((group): BatchRow => ({ type: 'group', group })),
        ...buildSkippedRows('No matching hike', unmatchedFiles.map(describeUnmatchedFile)),
        ...buildSkippedRows('Duplicates', duplicates),
        ...buildSkippedRows('Can’t be added', failures),
    ];
}
