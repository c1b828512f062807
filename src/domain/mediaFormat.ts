import { formatCount } from './format';
import { formatDateTime } from './formatDate';
import type { Media, MediaImportSummary } from './media';

/** "0:42" */
export function formatVideoDuration(durationSec: number): string {
    const seconds = Math.round(durationSec);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "3 photos and 1 video" */
export function formatMediaCount(items: Pick<Media, 'type'>[]): string {
    const videoCount = items.filter(({ type }) => type === 'video').length;
    const photoCount = items.length - videoCount;
    const photos = formatCount(photoCount, 'photo');
    const videos = formatCount(videoCount, 'video');
    if (videoCount === 0) {
        return photos;
    }
    return photoCount === 0 ? videos : `${photos} and ${videos}`;
}

/** "Photo 2, Thursday, 1 May 2025 · 06:31", for screen readers. */
export function formatMediaLabel({ type, takenAt }: Media, index: number): string {
    const name = `${type === 'video' ? 'Video' : 'Photo'} ${index + 1}`;
    return takenAt ? `${name}, ${formatDateTime(takenAt)}` : name;
}

/** "Added 3 items. 1 was already here." */
export function formatImportCounts({ addedCount, duplicateCount }: MediaImportSummary): string {
    const added =
        addedCount > 0 ? `Added ${formatCount(addedCount, 'item')}.` : 'Nothing was added.';
    return duplicateCount > 0
        ? `${added} ${formatCount(duplicateCount, 'was', 'were')} already here.`
        : added;
}
