import type { Hike } from '../hike';

export interface ExportableHike extends Pick<
    Hike,
    'id' | 'title' | 'startAt' | 'durationSec' | 'distanceM' | 'ascentM'
> {
    /** 0 for a hike without a route. */
    pointCount: number;
}

export interface DeliveredFile {
    fileName: string;
    sizeBytes: number;
}

export interface ExportResult extends DeliveredFile {
    exportedCount: number;
    /** The hikes that a GPX export left out because they have no route. */
    skippedCount: number;
}
