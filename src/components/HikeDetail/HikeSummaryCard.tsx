import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAltitudeQuantity, getIntegerQuantity, getPaceQuantity } from '../../domain/format';
import { formatDateTime } from '../../domain/formatDate';
import { getPaceSecPerKm, type Hike } from '../../domain/hike';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { MIN_EQUAL_THIRDS_WIDTH, Stat, StatRow } from '../Common/Stat';
import { useTextRelativeWidth } from '../Common/useTextRelativeWidth';
import { HeadlineStats } from '../HikeList/HeadlineStats';
import { useStyles } from './style';

const MAX_LARGE_TITLE_LENGTH = 48;
const SOURCE_LABELS = { health: 'Imported from Health', gpx: 'Imported from a GPX file' };

export function HikeSummaryCard({ hike }: { hike: Hike }): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const isNarrow = useTextRelativeWidth() < MIN_EQUAL_THIRDS_WIDTH;
    const stats = [
        {
            label: 'Pace',
            quantity: getPaceQuantity(getPaceSecPerKm(hike.durationSec, hike.distanceM), units),
        },
        { label: 'Elevation loss', quantity: getAltitudeQuantity(hike.descentM, units) },
        { label: 'Max altitude', quantity: getAltitudeQuantity(hike.maxAltM, units) },
        { label: 'Avg heart rate', quantity: getIntegerQuantity(hike.avgHr, 'bpm') },
        { label: 'Max heart rate', quantity: getIntegerQuantity(hike.maxHr, 'bpm') },
        { label: 'Energy', quantity: getIntegerQuantity(hike.energyKcal, 'kcal') },
    ];
    return (
        <Card>
            <View>
                <AppText variant="caption" color="textSecondary">
                    {formatDateTime(hike.startAt)}
                </AppText>
                <AppText
                    role="heading"
                    variant={hike.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                >
                    {hike.title}
                </AppText>
            </View>
            <HeadlineStats hike={hike} variant="title" />
            <View style={styles.statDivider} />
            <StatRow>
                {stats.map((stat) => (
                    <Stat
                        key={stat.label}
                        variant="bodyBold"
                        style={isNarrow && styles.halfWidthStat}
                        {...stat}
                    />
                ))}
            </StatRow>
            {hike.source !== 'manual' && hike.edited && (
                <AppText variant="caption" color="textSecondary">
                    {SOURCE_LABELS[hike.source]}, with figures edited by you
                </AppText>
            )}
        </Card>
    );
}
