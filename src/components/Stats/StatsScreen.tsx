import { useIsFocused } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { getPeriodAt, type Period, type PeriodUnit } from '../../domain/stats/period';
import { changePeriodUnit, getInitialPeriod } from '../../domain/stats/selection';
import { useAdapters } from '../../providers/AdaptersContext';
import { useGetAllTimeStatsQuery, useGetPeriodStatsQuery } from '../../store/stats.store';
import { TabHeader } from '../Common/Header';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';
import { SegmentedControl } from '../Common/SegmentedControl';
import { AllTimeSummary } from './AllTimeSummary';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { PeriodDetails } from './PeriodDetails';
import { PeriodNavigator } from './PeriodNavigator';
import { TotalsCard } from './TotalsCard';

const UNIT_OPTIONS: { value: PeriodUnit; label: string }[] = [
    { value: 'month', label: 'Month' },
    { value: 'year', label: 'Year' },
];
const SKELETON_HEIGHTS = [160, 228, 128];

export function StatsScreen(): ReactElement {
    // The tab stays mounted, so it reads the date and the time zone again whenever it gains focus.
    useIsFocused();
    const today = startOfDay(new Date());
    const firstWeekday = useAdapters().getFirstWeekday();
    const scrollRef = useRef<ScrollView>(null);
    const [chosenPeriod, setChosenPeriod] = useState<Period | null>(null);

    const allTimeQuery = useGetAllTimeStatsQuery();
    const allTime = allTimeQuery.data;
    const lastStartAt = allTime?.lastStartAt ?? null;
    const period = chosenPeriod ?? getInitialPeriod(lastStartAt, today);
    const periodQuery = useGetPeriodStatsQuery(
        { period, firstWeekday, todayAt: today.toISOString() },
        { skip: !allTime },
    );
    const stats = periodQuery.data;

    function openMonth(month: Period): void {
        setChosenPeriod(month);
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }

    return (
        <Screen header={<TabHeader title="Stats" />}>
            <ScrollContent ref={scrollRef}>
                <SegmentedControl
                    options={UNIT_OPTIONS}
                    value={period.unit}
                    onChange={(unit) =>
                        setChosenPeriod(
                            changePeriodUnit(period, unit, stats?.calendar ?? [], today),
                        )
                    }
                />
                <PeriodNavigator
                    period={period}
                    lastStartAt={lastStartAt}
                    today={today}
                    onChange={setChosenPeriod}
                />
                {allTime && stats && !allTimeQuery.error && !periodQuery.error ? (
                    <>
                        <TotalsCard stats={stats} />
                        {stats.totals.hikeCount > 0 ? (
                            <PeriodDetails
                                stats={stats}
                                firstWeekday={firstWeekday}
                                onMonthPress={openMonth}
                            />
                        ) : (
                            <EmptyPeriodCard
                                latestPeriod={
                                    lastStartAt ? getPeriodAt(period.unit, lastStartAt) : null
                                }
                                onChange={setChosenPeriod}
                            />
                        )}
                        <AllTimeSummary stats={allTime} />
                    </>
                ) : (
                    <QueryPlaceholder
                        query={allTimeQuery.error ? allTimeQuery : periodQuery}
                        errorTitle="Your stats couldn’t be loaded"
                        skeletonHeights={SKELETON_HEIGHTS}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}
