import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import chunk from 'lodash/chunk';

import { getPeriodRange, getPeriodStart, isInRange, listMonths, type Period } from './period';
import type { CalendarDay, CalendarMonth, StatsHike, Weekday } from './types';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DAYS_PER_WEEK = 7;

export function listWeekdayInitials(firstWeekday: Weekday): string[] {
    return [...WEEKDAY_INITIALS.slice(firstWeekday), ...WEEKDAY_INITIALS.slice(0, firstWeekday)];
}

function buildMonth(period: Period, hikes: StatsHike[], firstWeekday: Weekday): CalendarMonth {
    const start = getPeriodStart(period);
    const range = getPeriodRange(period);
    const days = Array.from({ length: getDaysInMonth(start) }, (_, index): CalendarDay => ({
        dayOfMonth: index + 1,
        hikes: [],
    }));
    for (const hike of hikes.filter(({ startAt }) => isInRange(startAt, range))) {
        days[new Date(hike.startAt).getDate() - 1].hikes.push(hike);
    }
    const leadingCount = (start.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    const cellCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    const cells = Array.from(
        { length: cellCount },
        (_, index) => days[index - leadingCount] ?? null,
    );
    return {
        period,
        weeks: chunk(cells, DAYS_PER_WEEK),
        hikingDayCount: days.filter((day) => day.hikes.length > 0).length,
    };
}

/** Returns the 1 or 12 months of `period`, with each hike on the local day of its `startAt`. */
export function buildCalendar(
    period: Period,
    hikes: StatsHike[],
    firstWeekday: Weekday,
): CalendarMonth[] {
    const months = period.unit === 'year' ? listMonths(period.year) : [period];
    return months.map((month) => buildMonth(month, hikes, firstWeekday));
}
