import type { Coordinate } from '../geo';
import type { RoutePoint } from '../route/types';

/** The totals of a Garmin `TrackStatsExtension`, by element name. */
export type TrackStatistics = Partial<
    Record<'Distance' | 'Ascent' | 'Descent' | 'Calories', number | null>
>;

/** A `trk` or `rte` element. Absent text is an empty string. */
export interface GpxTrack {
    name: string;
    description: string;
    points: RoutePoint[];
    /** The points that are left out because `lat` or `lon` is missing or out of range. */
    invalidPointCount: number;
    statistics: TrackStatistics;
}

export interface GpxWaypoint extends Coordinate {
    name: string;
    /** The `type` and `sym` texts, joined. */
    category: string;
    altM: number | null;
}

export interface GpxDocument {
    name: string;
    /** The non-empty tracks or, when there is none, the non-empty routes. */
    tracks: GpxTrack[];
    waypoints: GpxWaypoint[];
}

/** Takes a file in pieces. Both methods throw a `UserFacingError` that names the cause. */
export interface ChunkConsumer<Chunk, Result> {
    write(chunk: Chunk): void;
    end(): Result;
}
