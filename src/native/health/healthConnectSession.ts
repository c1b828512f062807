import { ExerciseSegmentType, ExerciseType } from 'react-native-health-connect';

import type { TimeInterval, WorkoutLocation } from '../../domain/health/buildWorkoutRoute';
import type { Workout, WorkoutActivity } from '../../domain/health/workout';

/** A route point as the Kotlin code writes it. The library types `altitude` as `{value, unit}`. */
export interface SessionLocation {
    time: string;
    latitude: number;
    longitude: number;
    altitude: { inMeters: number };
}

/** A session as the Kotlin code writes it. The library types `exerciseRoute.type` as a number. */
export interface Session {
    metadata: { id: string; dataOrigin: string };
    exerciseType: number;
    title: string | null;
    startTime: string;
    endTime: string;
    segments: { startTime: string; endTime: string; segmentType: number }[];
    exerciseRoute: { type: 'DATA' | 'NO_DATA' | 'CONSENT_REQUIRED'; route: SessionLocation[] };
}

const ACTIVITY_BY_EXERCISE_TYPE: Record<number, WorkoutActivity> = {
    [ExerciseType.HIKING]: 'hiking',
    [ExerciseType.WALKING]: 'walking',
};
const PAUSE_SEGMENT_TYPES: number[] = [ExerciseSegmentType.PAUSE, ExerciseSegmentType.REST];

/** Java's `Instant` prints up to nine decimals, and ECMAScript defines the parsing of three. */
export function parseInstantMs(instant: string): number {
    return Date.parse(instant.replace(/(\.\d{3})\d+/, '$1'));
}

export function parseInterval(record: { startTime: string; endTime: string }): TimeInterval {
    return { startMs: parseInstantMs(record.startTime), endMs: parseInstantMs(record.endTime) };
}

export function isHikeOrWalk(session: Session): boolean {
    return session.exerciseType in ACTIVITY_BY_EXERCISE_TYPE;
}

export function convertSession(session: Session): Workout {
    const { startMs, endMs } = parseInterval(session);
    return {
        id: session.metadata.id,
        activity: ACTIVITY_BY_EXERCISE_TYPE[session.exerciseType],
        title: session.title?.trim() || null,
        startAt: new Date(startMs).toISOString(),
        durationSec: Math.round((endMs - startMs) / 1000),
        distanceM: null,
        dataOrigin: session.metadata.dataOrigin,
    };
}

export function getPauses(session: Session): TimeInterval[] {
    return session.segments
        .filter((segment) => PAUSE_SEGMENT_TYPES.includes(segment.segmentType))
        .map(parseInterval);
}

export function convertLocation(location: SessionLocation): WorkoutLocation {
    const { inMeters } = location.altitude;
    return {
        lat: location.latitude,
        lon: location.longitude,
        // The library writes a missing altitude as exactly 0.
        altM: inMeters === 0 ? null : inMeters,
        timeMs: parseInstantMs(location.time),
    };
}
