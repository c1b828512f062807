import type { RoutePoint } from '../route/types';

export type WorkoutActivity = 'hiking' | 'walking';

/** A workout as a health store lists it, without any further query. */
export interface Workout {
    id: string;
    activity: WorkoutActivity;
    title: string | null;
    startAt: string;
    /** From start to end, pauses included. */
    durationSec: number;
    /** Null when the list omits it, as Health Connect's always does. */
    distanceM: number | null;
    /** The package name of the app that wrote a Health Connect record. Null in HealthKit. */
    dataOrigin: string | null;
}

/** Every figure is null when it was not recorded or may not be read. */
export interface WorkoutDetails {
    distanceM: number | null;
    ascentM: number | null;
    descentM: number | null;
    energyKcal: number | null;
    avgHr: number | null;
    maxHr: number | null;
}

export interface WorkoutRoute {
    /** Empty when no route was recorded, or when the hiker refused to share it. */
    points: RoutePoint[];
    isRefused: boolean;
}

export type HealthMetric = 'distance' | 'ascent' | 'energy' | 'heartRate';

export type HealthAvailability = 'available' | 'installRequired' | 'unsupported';

export interface HealthPermission {
    /**
     * The permission to read workouts. HealthKit conceals a denial: it reports `granted` and lists
     * nothing. Health Connect reports `denied` before the first request too.
     */
    status: 'undetermined' | 'denied' | 'granted';
    /** The figures known to be withheld while `status` is `granted`. */
    deniedMetrics: HealthMetric[];
}

/** Availability and permission together. Here `denied` means that the hiker has been asked. */
export interface HealthAccess {
    status: Exclude<HealthAvailability, 'available'> | HealthPermission['status'];
    deniedMetrics: HealthMetric[];
}

/** Both stores report some missing values as 0. */
export function convertZeroToNull(value: number | undefined): number | null {
    return value !== undefined && value > 0 ? value : null;
}
