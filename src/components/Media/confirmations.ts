import type { Media } from '../../domain/media';
import { formatMediaCount } from '../../domain/mediaFormat';
import type { Confirmation } from '../../ports/dialogs';

export const STOP_ADDING_CONFIRMATION: Confirmation = {
    title: 'Stop adding?',
    message: 'What has been added so far stays in your journal. The rest won’t be added.',
    confirmLabel: 'Stop',
    cancelLabel: 'Keep adding',
    isDestructive: true,
};

export const DISCARD_BATCH_CONFIRMATION: Confirmation = {
    title: 'Leave without adding?',
    message: 'These photos haven’t been added to your hikes yet.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
};

export function buildDeleteConfirmation(mediaItems: Media[]): Confirmation {
    const subject =
        mediaItems.length === 1 ? `this ${mediaItems[0].type}` : formatMediaCount(mediaItems);
    return {
        title: `Delete ${subject}?`,
        message: 'Your journal’s copy is deleted for good. Your photo library isn’t changed.',
        confirmLabel: 'Delete',
        isDestructive: true,
    };
}

export function buildShareConfirmation({ type, lat }: Media): Confirmation {
    // The file can hold a location that the picker did not report, so no location is no promise.
    const verb = lat === null ? 'can hold' : 'holds';
    return {
        title: `Share this ${type}?`,
        message: `The original file ${verb} the location where it was taken. Anyone who receives it can see that location.`,
        confirmLabel: 'Share',
    };
}
