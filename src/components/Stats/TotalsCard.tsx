import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getIntegerQuantity } from '../../domain/format';
import { formatChange, getMetricQuantity, METRIC_LABELS } from '../../domain/stats/metrics';
import type { PeriodStats } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Stat } from '../Common/Stat';
import { useStyles } from './style';

/** In a narrower window, at the default text size, the four totals take two lines. */
const MIN_SINGLE_LINE_WIDTH = 385;

export function TotalsCard({ stats }: { stats: PeriodStats }): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const { width } = useSafeAreaFrame();
    const { fontScale } = useWindowDimensions();
    const totalStyle =
        width / fontScale < MIN_SINGLE_LINE_WIDTH ? styles.halfWidthTotal : styles.total;
    const { totals, summits } = stats;
    const change = totals.hikeCount > 0 ? formatChange(stats, 'distanceM') : null;
    return (
        <Card testID="period-totals" style={styles.totalsCard}>
            <View style={styles.headline}>
                <Stat
                    isOnSlate
                    variant="display"
                    label={METRIC_LABELS.distanceM}
                    quantity={getMetricQuantity('distanceM', totals.distanceM, units)}
                />
                {change && (
                    <View style={styles.change}>
                        <AppText variant="label" color="slate" maxFontSizeMultiplier={1.5}>
                            {change}
                        </AppText>
                    </View>
                )}
            </View>
            <View style={styles.totals}>
                {(['hikeCount', 'ascentM', 'durationSec'] as const).map((metric) => (
                    <Stat
                        key={metric}
                        isOnSlate
                        label={METRIC_LABELS[metric]}
                        quantity={getMetricQuantity(metric, totals[metric], units)}
                        style={totalStyle}
                    />
                ))}
                <Stat
                    isOnSlate
                    label="Summits reached"
                    quantity={getIntegerQuantity(summits.length, '')}
                    style={totalStyle}
                />
            </View>
        </Card>
    );
}
