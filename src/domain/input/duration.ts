import { MAX_DURATION_SEC } from '../limits';
import { parseNumberInput } from './number';
import type { ParseResult } from './parseResult';

export interface DurationInput {
    hours: string;
    minutes: string;
}

export const EMPTY_DURATION_INPUT: DurationInput = { hours: '', minutes: '' };

export function formatDurationInput(durationSec: number): DurationInput {
    const minutes = Math.max(1, Math.round(durationSec / 60));
    return { hours: String(Math.floor(minutes / 60)), minutes: String(minutes % 60) };
}

/** Returns whole seconds. Hours may have decimals, and minutes may exceed 59. */
export function parseDurationInput(input: DurationInput): ParseResult<number> {
    const hours = parseNumberInput(input.hours, { isUsuallyWhole: false, unit: 'h' });
    const minutes = parseNumberInput(input.minutes, { isUsuallyWhole: true, unit: 'min' });
    if (hours.errorMessage !== undefined || minutes.errorMessage !== undefined) {
        return { errorMessage: 'Enter the hours and the minutes as numbers, such as 3 and 10.' };
    }
    const hoursSec = (hours.value ?? 0) * 3600;
    const minutesSec = (minutes.value ?? 0) * 60;
    const durationSec = Math.round(hoursSec + minutesSec);
    if (hoursSec < 0 || minutesSec < 0 || durationSec === 0) {
        return { errorMessage: 'Enter how long the hike took.' };
    }
    if (durationSec > MAX_DURATION_SEC) {
        return { errorMessage: 'A hike can last at most 30 days (720 hours).' };
    }
    return { value: durationSec };
}
