import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { JournalCounts } from '../../domain/backup/types';
import { getIntegerQuantity, type Quantity } from '../../domain/format';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon, type IconName } from '../Common/Icon';
import { Stat, StatRow } from '../Common/Stat';
import { useStyles } from './style';

interface SummaryStat {
    label: string;
    quantity: Quantity;
}

interface SummaryCardProps {
    icon: IconName;
    title: string;
    subtitle: string;
    stats: SummaryStat[];
}

export function buildCountStat(
    count: number,
    singular: string,
    plural = `${singular}s`,
): SummaryStat {
    return { label: count === 1 ? singular : plural, quantity: getIntegerQuantity(count, '') };
}

export function buildJournalStats(counts: JournalCounts): SummaryStat[] {
    return [
        buildCountStat(counts.hikeCount, 'Hike'),
        buildCountStat(counts.placeCount, 'Place'),
        buildCountStat(counts.mediaCount, 'Photo or video', 'Photos, videos'),
    ];
}

/** What a backup or an export holds. */
export function SummaryCard({ icon, title, subtitle, stats }: SummaryCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Card style={styles.summaryCard}>
            <View style={styles.summaryHeader}>
                <View style={styles.summaryIcon}>
                    <Icon name={icon} size={26} color="slate" />
                </View>
                <View style={styles.flexibleText}>
                    <AppText role="heading" variant="heading" color="onSlate">
                        {title}
                    </AppText>
                    <AppText variant="caption" color="onSlateSecondary">
                        {subtitle}
                    </AppText>
                </View>
            </View>
            <StatRow>
                {stats.map((stat) => (
                    <Stat key={stat.label} isOnSlate variant="title" {...stat} />
                ))}
            </StatRow>
        </Card>
    );
}
