import sortedUniqBy from 'lodash/sortedUniqBy';

import { buildBuckets } from '../domain/stats/buckets';
import { buildCalendar } from '../domain/stats/calendar';
import {
    ALL_TIME,
    getComparison,
    getPeriodAt,
    getPeriodRange,
    type Period,
} from '../domain/stats/period';
import type { AllTimeStats, PeriodStats, Weekday } from '../domain/stats/types';
import {
    countReachedSummits,
    getJournalSpan,
    getTotals,
    listReachedSummits,
    listRecords,
    listStartTimestamps,
    listStatsHikes,
} from '../storage/stats.repository';
import type { ServiceContext } from './context';

export interface PeriodStatsRequest {
    period: Period;
    firstWeekday: Weekday;
    /** Any instant of the current day, as an ISO timestamp. */
    todayAt: string;
}

export function getPeriodStats(
    { journal }: ServiceContext,
    { period, firstWeekday, todayAt }: PeriodStatsRequest,
): Promise<PeriodStats> {
    const range = getPeriodRange(period);
    const comparison = getComparison(period, new Date(todayAt));
    return journal.read(async (sql) => {
        const calendar = buildCalendar(period, await listStatsHikes(sql, range), firstWeekday);
        return {
            period,
            totals: await getTotals(sql, range),
            comparison,
            comparisonTotals: await getTotals(sql, comparison.range),
            buckets: buildBuckets(period.unit, calendar),
            calendar,
            records: await listRecords(sql, range),
            summits: await listReachedSummits(sql, range),
        };
    });
}

export function getAllTimeStats({ journal }: ServiceContext): Promise<AllTimeStats> {
    return journal.read(async (sql) => ({
        totals: await getTotals(sql, ALL_TIME),
        summitCount: await countReachedSummits(sql, ALL_TIME),
        records: await listRecords(sql, ALL_TIME),
        ...(await getJournalSpan(sql)),
    }));
}

/** Returns the months that have a hike, oldest first. */
export async function listHikingMonths({ journal }: ServiceContext): Promise<Period[]> {
    const timestamps = await journal.read(listStartTimestamps);
    const months = timestamps.map((timestamp) => getPeriodAt('month', timestamp));
    return sortedUniqBy(months, ({ year, monthIndex }) => year * 12 + monthIndex);
}
