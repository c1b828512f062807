import type { Hike } from '../hike';
import type { Spot } from '../place';
import type { HikeMatch, RouteFigures } from '../recordedHike';
import type { PreparedRoute } from '../route/types';

/** A track that can be imported. */
export interface GpxHike {
    /** Identifies the track while it is under review. */
    key: string;
    title: string;
    notes: string;
    /** As they will be stored: the device's totals where the file has them, else the route's. */
    figures: RouteFigures & Partial<Pick<Hike, 'energyKcal'>>;
    route: PreparedRoute;
    invalidPointCount: number;
    journalMatch: HikeMatch | null;
    /** True when an earlier track of the same review is the same hike. */
    isRepeat: boolean;
}

/** A track outside the limits of a hike. `message` names the limit. */
export interface GpxRefusedTrack {
    title: string;
    message: string;
}

/** The lists are empty when `errorMessage` says why the whole file is refused. */
export interface GpxFileReview {
    fileName: string;
    errorMessage: string | null;
    hikes: GpxHike[];
    refusedTracks: GpxRefusedTrack[];
    waypoints: Spot[];
}

export type HikeTiming = Pick<Hike, 'startAt' | 'durationSec'>;

export interface GpxSelection {
    hikes: { hike: GpxHike; timing: HikeTiming }[];
    waypoints: Spot[];
}

export interface GpxImportResult {
    hikeIdsByKey: Record<string, string>;
    errorMessagesByKey: Record<string, string>;
    placeCount: number;
    placesErrorMessage: string | null;
}

/** Returns null for a track without usable times, whose timing the hiker must enter. */
export function getRecordedTiming({ route }: GpxHike): HikeTiming | null {
    const { startAt, durationSec } = route.summary;
    return startAt && durationSec ? { startAt, durationSec } : null;
}
