import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

import { formatMonth } from '../formatDate';

export type PeriodUnit = 'month' | 'year';

/** A calendar month or year in the device's time zone. */
export interface Period {
    unit: PeriodUnit;
    year: number;
    /** 0 is January. Always 0 for a year. */
    monthIndex: number;
}

/** ISO timestamps. `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeRange {
    startAt: string;
    endAt: string;
}

export interface Comparison {
    period: Period;
    range: TimeRange;
    /** True when `range` covers only as much of `period` as has passed of the current one. */
    isPartial: boolean;
}

export const ALL_TIME: TimeRange = {
    startAt: '0000-01-01T00:00:00.000Z',
    endAt: '9999-12-31T23:59:59.999Z',
};

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, year: 12 };

export function getPeriodAt(unit: PeriodUnit, date: Date | string): Period {
    const localDate = new Date(date);
    const monthIndex = unit === 'month' ? localDate.getMonth() : 0;
    return { unit, year: localDate.getFullYear(), monthIndex };
}

export function getPeriodStart({ year, monthIndex }: Period): Date {
    return new Date(year, monthIndex, 1);
}

export function shiftPeriod({ unit, year, monthIndex }: Period, offset: number): Period {
    return getPeriodAt(unit, new Date(year, monthIndex + offset * MONTH_COUNTS[unit], 1));
}

/** Returns a negative number, 0 or a positive number, as a sort comparator does. */
export function comparePeriods(left: Period, right: Period): number {
    return left.year - right.year || left.monthIndex - right.monthIndex;
}

export function listMonths(year: number): Period[] {
    return Array.from({ length: 12 }, (_, monthIndex) => ({ unit: 'month', year, monthIndex }));
}

function buildRange(start: Date, end: Date): TimeRange {
    return { startAt: start.toISOString(), endAt: end.toISOString() };
}

export function getPeriodRange(period: Period): TimeRange {
    return buildRange(getPeriodStart(period), getPeriodStart(shiftPeriod(period, 1)));
}

export function isInRange(timestamp: string, { startAt, endAt }: TimeRange): boolean {
    return timestamp >= startAt && timestamp < endAt;
}

/** Returns the previous period. While `period` contains `today`, it ends with the same day. */
export function getComparison(period: Period, today: Date): Comparison {
    const previousPeriod = shiftPeriod(period, -1);
    const fullRange = getPeriodRange(previousPeriod);
    if (!isInRange(today.toISOString(), getPeriodRange(period))) {
        return { period: previousPeriod, range: fullRange, isPartial: false };
    }
    const sameDay = addMonths(today, -MONTH_COUNTS[period.unit]);
    const range = buildRange(getPeriodStart(previousPeriod), startOfDay(addDays(sameDay, 1)));
    return { period: previousPeriod, range, isPartial: range.endAt < fullRange.endAt };
}

/** "May 2025" or "2025" */
export function formatPeriod(period: Period): string {
    return period.unit === 'month' ? formatMonth(getPeriodStart(period)) : String(period.year);
}

/** "Sep" or "2025" */
export function formatShortPeriod(period: Period): string {
    return format(getPeriodStart(period), period.unit === 'month' ? 'MMM' : 'yyyy');
}
