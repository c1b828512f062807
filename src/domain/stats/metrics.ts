import { format } from 'date-fns/format';

import {
    formatCount,
    formatDuration,
    formatInteger,
    formatQuantity,
    getAltitudeQuantity,
    getDistanceQuantity,
    getDurationQuantity,
    getIntegerQuantity,
    UNKNOWN_QUANTITY,
    type Quantity,
} from '../format';
import type { UnitSystem } from '../settings';
import { getPeriodStart } from './period';
import type { Metric, PeriodStats, Totals } from './types';

export const METRIC_LABELS: Record<Metric, string> = {
    distanceM: 'Distance',
    ascentM: 'Elevation gain',
    durationSec: 'Time',
    hikeCount: 'Hikes',
};

/** From this total on, a numeral leaves the minutes out. */
const WHOLE_HOURS_THRESHOLD_SEC = 10 * 3600;

export function getMetricQuantity(metric: Metric, value: number, units: UnitSystem): Quantity {
    switch (metric) {
        case 'distanceM':
            return getDistanceQuantity(value, units);
        case 'ascentM':
            return getAltitudeQuantity(value, units);
        case 'durationSec':
            return value === 0 || value >= WHOLE_HOURS_THRESHOLD_SEC
                ? getIntegerQuantity(value / 3600, 'h')
                : getDurationQuantity(value);
        case 'hikeCount':
            return getIntegerQuantity(value, '');
    }
}

/** Unknown figures add 0 to a total, so a total of 0 over one or more hikes is unknown. */
export function getTotalQuantity(metric: Metric, totals: Totals, units: UnitSystem): Quantity {
    const isUnknown = totals.hikeCount > 0 && totals[metric] === 0;
    return isUnknown ? UNKNOWN_QUANTITY : getMetricQuantity(metric, totals[metric], units);
}

/** "12.4 km", "40 h 37" or "3 hikes" */
export function formatMetric(metric: Metric, value: number, units: UnitSystem): string {
    switch (metric) {
        case 'hikeCount':
            return formatCount(value, 'hike');
        case 'durationSec':
            return formatDuration(value);
        default:
            return formatQuantity(getMetricQuantity(metric, value, units));
    }
}

/** Returns "+18 % on 2024", or null when the earlier total is 0 and no percentage exists. */
export function formatChange(
    {
        totals,
        comparison,
        comparisonTotals,
    }: Pick<PeriodStats, 'totals' | 'comparison' | 'comparisonTotals'>,
    metric: Metric,
): string | null {
    if (comparisonTotals[metric] === 0) {
        return null;
    }
    const { period, isPartial } = comparison;
    const reference = isPartial
        ? `this time last ${period.unit}`
        : format(getPeriodStart(period), period.unit === 'month' ? 'MMMM' : 'yyyy');
    const percent = Math.round((totals[metric] / comparisonTotals[metric] - 1) * 100);
    if (percent === 0) {
        return `Same as ${reference}`;
    }
    return `${percent > 0 ? '+' : '−'}${formatInteger(Math.abs(percent))} % on ${reference}`;
}
