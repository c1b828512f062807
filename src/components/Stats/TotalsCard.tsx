import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getIntegerQuantity, type Quantity } from '../../domain/format';
import { formatChange, getTotalQuantity, METRIC_LABELS } from '../../domain/stats/metrics';
import type { Metric, PeriodStats } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Stat } from '../Common/Stat';
import { useTextRelativeWidth } from '../Common/useTextRelativeWidth';
import { useStyles } from './style';

/** In a narrower window, at the default text size, the four totals take two lines. */
const MIN_SINGLE_LINE_WIDTH = 385;

export function TotalsCard({ stats }: { stats: PeriodStats }): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const totalStyle =
        useTextRelativeWidth() < MIN_SINGLE_LINE_WIDTH ? styles.halfWidthTotal : styles.total;
    const { totals, summits } = stats;
    const change = totals.hikeCount > 0 ? formatChange(stats, 'distanceM') : null;
    const buildStat = (metric: Metric): { label: string; quantity: Quantity } => ({
        label: METRIC_LABELS[metric],
        quantity: getTotalQuantity(metric, totals, units),
    });
    // The time is last, because "8 h 30" would run into a count that follows it.
    const secondaryStats = [
        buildStat('hikeCount'),
        buildStat('ascentM'),
        { label: 'Summits reached', quantity: getIntegerQuantity(summits.length, '') },
        buildStat('durationSec'),
    ];
    return (
        <Card testID="period-totals" style={styles.totalsCard}>
            <View style={styles.headline}>
                <Stat isOnSlate variant="display" {...buildStat('distanceM')} />
                {change && (
                    <View style={styles.change}>
                        <AppText variant="label" color="slate" maxFontSizeMultiplier={1.5}>
                            {change}
                        </AppText>
                    </View>
                )}
            </View>
            <View style={styles.totals}>
                {secondaryStats.map((stat) => (
                    <Stat key={stat.label} isOnSlate style={totalStyle} {...stat} />
                ))}
            </View>
        </Card>
    );
}
