import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { formatDayOfMonth } from '../../domain/formatDate';
import { listWeekdayInitials } from '../../domain/stats/calendar';
import type { CalendarDay, CalendarMonth, Weekday } from '../../domain/stats/types';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
    day: CalendarDay | null;
    selectedDay: number | null;
    onDayPress: (dayOfMonth: number) => void;
}

function DayCell({ day, selectedDay, onDayPress }: DayCellProps): ReactElement {
    const styles = useStyles();
    if (!day?.hikes.length) {
        return (
            <View aria-hidden style={styles.dayCell}>
                <AppText
                    variant="label"
                    color="textSecondary"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {day?.dayOfMonth}
                </AppText>
            </View>
        );
    }
    const isSelected = day.dayOfMonth === selectedDay;
    return (
        <Touchable
            accessibilityLabel={`${formatDayOfMonth(day.hikes[0].startAt)}: ${formatCount(day.hikes.length, 'hike')}`}
            aria-selected={isSelected}
            onPress={() => onDayPress(day.dayOfMonth)}
            style={styles.dayCell}
        >
            <View style={[styles.hikingDay, isSelected && styles.selectedDay]}>
                <AppText variant="labelBold" color="surface" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {day.dayOfMonth}
                </AppText>
            </View>
        </Touchable>
    );
}

interface MonthCalendarProps extends Omit<DayCellProps, 'day'> {
    month: CalendarMonth;
    firstWeekday: Weekday;
}

export function MonthCalendar({
    month,
    firstWeekday,
    ...cellProps
}: MonthCalendarProps): ReactElement {
    const styles = useStyles();
    return (
        <>
            <View aria-hidden style={styles.week}>
                {listWeekdayInitials(firstWeekday).map((initial, index) => (
                    <AppText
                        key={index}
                        variant="labelBold"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={styles.weekday}
                    >
                        {initial}
                    </AppText>
                ))}
            </View>
            {month.weeks.map((week, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {week.map((day, index) => (
                        <DayCell key={index} day={day} {...cellProps} />
                    ))}
                </View>
            ))}
        </>
    );
}
