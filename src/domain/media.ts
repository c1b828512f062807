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
    lat: number | null;
    lon: number | null;
    addedAt: string;
}
