import type { Hike } from '../hike';
import type { Place } from '../place';
import type { Comparison, Period } from './period';

/** 0 is Sunday, as in `Date.getDay()`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type StatsHike = Pick<
    Hike,
    'id' | 'title' | 'startAt' | 'durationSec' | 'distanceM' | 'ascentM'
>;

/** A hike's unknown figure adds 0. */
export interface Totals {
    hikeCount: number;
    distanceM: number;
    ascentM: number;
    durationSec: number;
}

export type Metric = keyof Totals;

export const RECORD_FIGURES = ['distanceM', 'ascentM', 'maxAltM'] as const;
export type RecordFigure = (typeof RECORD_FIGURES)[number];

export interface HikeRecord {
    figure: RecordFigure;
    value: number;
    hikeId: string;
    title: string;
}

export interface ReachedSummit extends Pick<Place, 'id' | 'name' | 'altM'> {
    reachedCount: number;
    lastReachedAt: string;
}

/** One bar of the chart: a month of a year, or a week of a month. */
export interface Bucket {
    /** "J" or "5–11" */
    shortLabel: string;
    /** "July 2025" or "5–11 May" */
    label: string;
    totals: Totals;
    hikes: StatsHike[];
}

export interface CalendarDay {
    dayOfMonth: number;
    hikes: StatsHike[];
}

export interface CalendarMonth {
    period: Period;
    /** Rows of 7 cells. A cell outside the month is null. */
    weeks: (CalendarDay | null)[][];
    hikingDayCount: number;
}

export interface PeriodStats {
    period: Period;
    totals: Totals;
    comparison: Comparison;
    comparisonTotals: Totals;
    buckets: Bucket[];
    calendar: CalendarMonth[];
    records: HikeRecord[];
    /** Highest first. */
    summits: ReachedSummit[];
}

export interface AllTimeStats {
    totals: Totals;
    summitCount: number;
    records: HikeRecord[];
    /** Null in an empty journal, like `lastStartAt`. */
    firstStartAt: string | null;
    lastStartAt: string | null;
}
