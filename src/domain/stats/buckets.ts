import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { formatPeriod, getPeriodStart, type PeriodUnit } from './period';
import type { Bucket, CalendarDay, CalendarMonth } from './types';

function buildBucket(shortLabel: string, label: string, days: CalendarDay[]): Bucket {
    const hikes = days.flatMap((day) => day.hikes);
    const totals = {
        hikeCount: hikes.length,
        distanceM: sumBy(hikes, (hike) => hike.distanceM ?? 0),
        ascentM: sumBy(hikes, (hike) => hike.ascentM ?? 0),
        durationSec: sumBy(hikes, (hike) => hike.durationSec),
    };
    return { shortLabel, label, totals, hikes };
}

function buildMonthBucket({ period, weeks }: CalendarMonth): Bucket {
    const label = formatPeriod(period);
    return buildBucket(label[0], label, compact(weeks.flat()));
}

function buildWeekBuckets({ period, weeks }: CalendarMonth): Bucket[] {
    const monthName = format(getPeriodStart(period), 'MMMM');
    return weeks.map((week) => {
        const days = compact(week);
        const firstDay = days[0].dayOfMonth;
        const dayRange =
            days.length > 1 ? `${firstDay}–${firstDay + days.length - 1}` : `${firstDay}`;
        return buildBucket(dayRange, `${dayRange} ${monthName}`, days);
    });
}

/** Returns a bucket per month of a year, or per calendar row of a month. Each day is in one. */
export function buildBuckets(unit: PeriodUnit, calendar: CalendarMonth[]): Bucket[] {
    return unit === 'year' ? calendar.map(buildMonthBucket) : calendar.flatMap(buildWeekBuckets);
}
