import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatCount } from '../../domain/format';
import { formatPeriod, formatShortPeriod, type Period } from '../../domain/stats/period';
import type { CalendarMonth } from '../../domain/stats/types';
import { useColors } from '../../providers/ThemeProvider';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

/** Returns a circle per day in a grid of 10-unit cells. One path spares a native view per day. */
function buildDayPath({ weeks }: CalendarMonth, hasHikes: boolean): string {
    return weeks
        .flatMap((week, row) =>
            week.map((day, column) =>
                day && day.hikes.length > 0 === hasHikes
                    ? `M${column * 10 + 1} ${row * 10 + 5}a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z`
                    : '',
            ),
        )
        .join('');
}

interface YearCalendarProps {
    months: CalendarMonth[];
    onMonthPress: (month: Period) => void;
}

export function YearCalendar({ months, onMonthPress }: YearCalendarProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View style={styles.yearGrid}>
            {months.map((month) => (
                <Touchable
                    key={month.period.monthIndex}
                    accessibilityLabel={`${formatPeriod(month.period)}: ${formatCount(month.hikingDayCount, 'hiking day')}`}
                    onPress={() => onMonthPress(month.period)}
                    style={styles.miniMonth}
                >
                    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
                        {formatShortPeriod(month.period)}
                    </AppText>
                    <View style={styles.miniMonthGrid}>
                        <Svg width="100%" height="100%" viewBox="0 0 70 60">
                            <Path d={buildDayPath(month, false)} fill={colors.divider} />
                            <Path d={buildDayPath(month, true)} fill={colors.tint} />
                        </Svg>
                    </View>
                </Touchable>
            ))}
        </View>
    );
}
