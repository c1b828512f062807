import { format } from 'date-fns/format';

/** Every function here formats in the device's time zone. */
type DateInput = string | number | Date;

/** "May 2025" */
export function formatMonth(date: DateInput): string {
    return format(date, 'MMMM yyyy');
}

/** "Thursday, 1 May" */
export function formatDayOfMonth(date: DateInput): string {
    return format(date, 'EEEE, d MMMM');
}

/** "1 May 2025" */
export function formatShortDate(date: DateInput): string {
    return format(date, 'd MMM yyyy');
}

/** "06:31" */
export function formatTime(date: DateInput): string {
    return format(date, 'HH:mm');
}

/** "Thursday, 1 May 2025 · 06:31" */
export function formatDateTime(date: DateInput): string {
    return `${format(date, 'EEEE, d MMMM yyyy')} · ${formatTime(date)}`;
}

/** "2025-05-01" */
export function formatIsoDate(date: DateInput): string {
    return format(date, 'yyyy-MM-dd');
}
