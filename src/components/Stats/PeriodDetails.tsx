import { Fragment, useState, type ReactElement } from 'react';

import { formatPeriod, type Period } from '../../domain/stats/period';
import type { Metric, PeriodStats, Weekday } from '../../domain/stats/types';
import { BarChartCard } from './BarChartCard';
import { CalendarCard } from './CalendarCard';
import { RecordRows } from './RecordRows';
import { SummitRows } from './SummitRows';

interface PeriodDetailsProps {
    stats: PeriodStats;
    firstWeekday: Weekday;
    onMonthPress: (month: Period) => void;
}

/** The cards of a period that has hikes. A new period keeps the metric and clears the selections. */
export function PeriodDetails({
    stats,
    firstWeekday,
    onMonthPress,
}: PeriodDetailsProps): ReactElement {
    const [metric, setMetric] = useState<Metric>('distanceM');
    return (
        <Fragment key={formatPeriod(stats.period)}>
            <BarChartCard stats={stats} metric={metric} onMetricChange={setMetric} />
            <RecordRows records={stats.records} />
            <SummitRows summits={stats.summits} />
            <CalendarCard stats={stats} firstWeekday={firstWeekday} onMonthPress={onMonthPress} />
        </Fragment>
    );
}
