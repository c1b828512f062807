import type { Coordinate } from './geo';

export interface Media {
    id: string;
    hikeId: string;
    type: 'photo' | 'video';
    /** Relative to the document directory, whose absolute path changes on iOS. */
    fileUri: string;
    sizeBytes: number;
    contentHash: string;
    /** As displayed, after the EXIF orientation. */
    width: number;
    height: number;
    durationSec: number | null;
    takenAt: string | null;
    /** The `localTime` of a file that names no time zone. `takenAt` is derived from it. */
    takenAtLocal: string | null;
    lat: number | null;
    lon: number | null;
    addedAt: string;
}

export const MAX_VIDEO_DURATION_SEC = 600;
export const MIN_FREE_SPACE_BYTES = 200e6;

/** When a photo or video was taken, as its file states it. */
export interface CaptureTime {
    /** The camera's clock as `yyyy-MM-ddTHH:mm:ss`. */
    localTime: string;
    /** `+02:00` or `Z`. Null when the file does not name its time zone. */
    utcOffset: string | null;
}

/** A photo or video on its way into the journal. */
export interface PickedMedia {
    /** Names the item in messages. */
    name: string;
    /** A temporary copy in the cache directory, which the app moves or deletes. */
    uri: string;
    type: Media['type'];
    /** As displayed, after the EXIF orientation. */
    width: number;
    height: number;
    durationSec: number | null;
    captureTime: CaptureTime | null;
    coordinate: Coordinate | null;
}

/** A picked file that passed every check. It is not in the journal yet. */
export interface StagedMedia extends PickedMedia {
    id: string;
    /** Where the file will be stored. */
    fileUri: string;
    sizeBytes: number;
    contentHash: string;
    /** Null for a video without a poster frame. */
    thumbnailUri: string | null;
}

export interface MediaFailure {
    name: string;
    /** Written for the hiker. */
    reason: string;
}

export interface MediaImportSummary {
    addedCount: number;
    duplicateCount: number;
    failures: MediaFailure[];
}

export function getMediaCoordinate({ lat, lon }: Media): Coordinate | null {
    return lat === null || lon === null ? null : { lat, lon };
}
