import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { formatDayOfMonth } from '../../domain/formatDate';
import type { Period } from '../../domain/stats/period';
import type { PeriodStats, Weekday } from '../../domain/stats/types';
import { Card } from '../Common/Card';
import { GroupHeading } from '../Common/Heading';
import { MonthCalendar } from './MonthCalendar';
import { SelectedHikes } from './SelectedHikes';
import { useStyles } from './style';
import { YearCalendar } from './YearCalendar';

interface CalendarCardProps {
    stats: PeriodStats;
    firstWeekday: Weekday;
    onMonthPress: (month: Period) => void;
}

export function CalendarCard({
    stats: { period, calendar },
    firstWeekday,
    onMonthPress,
}: CalendarCardProps): ReactElement {
    const styles = useStyles();
    const [selectedDay, setSelectedDay] = useState<number | null>(null);
    const hikes =
        calendar[0].weeks.flat().find((day) => day?.dayOfMonth === selectedDay)?.hikes ?? [];
    return (
        <>
            <GroupHeading title={formatCount(sumBy(calendar, 'hikingDayCount'), 'hiking day')} />
            <Card isFlush>
                <View style={styles.calendarBody}>
                    {period.unit === 'year' ? (
                        <YearCalendar months={calendar} onMonthPress={onMonthPress} />
                    ) : (
                        <MonthCalendar
                            month={calendar[0]}
                            firstWeekday={firstWeekday}
                            selectedDay={selectedDay}
                            onDayPress={(day) => setSelectedDay(day === selectedDay ? null : day)}
                        />
                    )}
                </View>
                {hikes.length > 0 && (
                    <SelectedHikes
                        title={formatDayOfMonth(hikes[0].startAt)}
                        total={formatCount(hikes.length, 'hike')}
                        hikes={hikes}
                        metric="distanceM"
                    />
                )}
            </Card>
        </>
    );
}
