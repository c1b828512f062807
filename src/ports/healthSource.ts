import type {
    HealthAvailability,
    HealthPermission,
    Workout,
    WorkoutDetails,
    WorkoutRoute,
} from '../domain/health/workout';

export interface WorkoutPage {
    /** Newest first. A page may be empty although more pages follow. */
    workouts: Workout[];
    nextPageToken: string | null;
}

/** Read-only access to the hiking and walking workouts in the phone's health store. */
export interface HealthSource {
    /** The other methods that read need `available`. */
    getAvailability(): Promise<HealthAvailability>;
    /** Never shows a dialog. */
    getPermission(): Promise<HealthPermission>;
    /** Resolves when the hiker has closed the system's dialog, whatever the answer. */
    requestPermission(): Promise<void>;
    /** Returns one page, the first for a null `pageToken`. It queries no routes and no totals. */
    listWorkouts(pageToken: string | null): Promise<WorkoutPage>;
    /** The one total that a list row shows, at a fraction of the cost of `getWorkoutDetails`. */
    getWorkoutDistanceM(workout: Workout): Promise<number | null>;
    getWorkoutDetails(workoutId: string): Promise<WorkoutDetails>;
    /** Returns the route split at pauses, with heart rates. Android may ask the hiker for consent. */
    getRoute(workoutId: string): Promise<WorkoutRoute>;
    /** Opens the system screen where the hiker grants access, or installs the store. */
    openSettings(): Promise<void>;
}
