import { EMPTY_DURATION_INPUT, parseDurationInput, type DurationInput } from '../input/duration';
import type { HikeTiming } from './review';

/** What the hiker enters for a track without times. It starts empty: nothing is invented. */
export interface TimingInput {
    startAt: string | null;
    duration: DurationInput;
}

export type TimingErrors = Partial<Record<keyof TimingInput, string>>;

export const EMPTY_TIMING_INPUT: TimingInput = { startAt: null, duration: EMPTY_DURATION_INPUT };

/** `timing` is null when `errors` has a message. */
export function parseTimingInput({ startAt, duration }: TimingInput): {
    timing: HikeTiming | null;
    errors: TimingErrors;
} {
    const result = parseDurationInput(duration);
    return {
        timing:
            startAt && result.errorMessage === undefined
                ? { startAt, durationSec: result.value }
                : null,
        errors: {
            startAt: startAt ? undefined : 'Choose when the hike started.',
            duration: result.errorMessage,
        },
    };
}
