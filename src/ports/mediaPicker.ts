import type { PickedMedia } from '../domain/media';

export interface MediaSelection<File extends PickedMedia = PickedMedia> {
    files: File[];
    /** Selected items that are neither a photo nor a video. The picker makes no copy of them. */
    unsupportedNames: string[];
}

/** The system's photo picker. */
export interface MediaPicker {
    /**
     * Resolves after the whole selection is copied into the cache directory, and with an empty
     * selection when the hiker cancels. One unreadable item rejects the whole selection.
     */
    pickMedia(): Promise<MediaSelection>;
}
