export interface Progress {
    completedCount: number;
    totalCount: number;
    /** Names the current step for the hiker. */
    label?: string;
}

/** The last parameter of every service that can run for more than a second. */
export interface TaskOptions {
    signal?: AbortSignal;
    onProgress?: (progress: Progress) => void;
}
