import range from 'lodash/range';

import { comparePeriods, getPeriodAt, type Period, type PeriodUnit } from './period';
import type { CalendarMonth } from './types';

const MIN_PICKER_YEAR_COUNT = 8;

/** Returns the year of the last hike, so that the tab does not open empty every January. */
export function getInitialPeriod(lastStartAt: string | null, today: Date): Period {
    const isPast = lastStartAt !== null && lastStartAt < today.toISOString();
    return getPeriodAt('year', isPast ? lastStartAt : today);
}

/** Returns the current period, or a later one when a hike is dated in the future. */
export function getLastPeriod(unit: PeriodUnit, lastStartAt: string | null, today: Date): Period {
    const isFuture = lastStartAt !== null && lastStartAt > today.toISOString();
    return getPeriodAt(unit, isFuture ? lastStartAt : today);
}

/** A year becomes its last month with a hike in `calendar`, or else its last month so far. */
export function changePeriodUnit(
    period: Period,
    unit: PeriodUnit,
    calendar: CalendarMonth[],
    today: Date,
): Period {
    if (unit === period.unit) {
        return period;
    }
    if (unit === 'year') {
        return { unit, year: period.year, monthIndex: 0 };
    }
    const hikingMonths = calendar.filter(
        (month) => month.period.year === period.year && month.hikingDayCount > 0,
    );
    const monthIndex = period.year === today.getFullYear() ? today.getMonth() : 11;
    return hikingMonths.at(-1)?.period ?? { unit, year: period.year, monthIndex };
}

/** Returns the picker's years, latest first, back to the first of `hikingMonths` at least. */
export function listPickerYears(hikingMonths: Period[], selected: Period, last: Period): Period[] {
    const firstYear = Math.min(
        hikingMonths[0]?.year ?? Infinity,
        selected.year,
        last.year - MIN_PICKER_YEAR_COUNT + 1,
    );
    return range(last.year, firstYear - 1, -1).map((year) => ({
        unit: 'year',
        year,
        monthIndex: 0,
    }));
}

export function hasHikes(period: Period, hikingMonths: Period[]): boolean {
    return hikingMonths.some((month) =>
        period.unit === 'year' ? month.year === period.year : comparePeriods(month, period) === 0,
    );
}
