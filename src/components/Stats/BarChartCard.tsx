import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatChange, formatMetric } from '../../domain/stats/metrics';
import type { Metric, PeriodStats } from '../../domain/stats/types';
import { useAdapters } from '../../providers/AdaptersContext';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Chip, ChipGroup } from '../Common/Chip';
import { BarChart } from './BarChart';
import { SelectedHikes } from './SelectedHikes';
import { useStyles } from './style';

const METRIC_OPTIONS: { value: Metric; label: string }[] = [
    { value: 'distanceM', label: 'Distance' },
    { value: 'ascentM', label: 'Gain' },
    { value: 'durationSec', label: 'Time' },
    { value: 'hikeCount', label: 'Hikes' },
];

interface BarChartCardProps {
    stats: PeriodStats;
    metric: Metric;
    onMetricChange: (metric: Metric) => void;
}

export function BarChartCard({ stats, metric, onMetricChange }: BarChartCardProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const { haptics } = useAdapters();
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const selectedBucket = selectedIndex === null ? undefined : stats.buckets[selectedIndex];
    const summaryParts = [
        formatMetric(metric, stats.totals[metric], units),
        formatChange(stats, metric),
    ];

    function handleBarPress(index: number): void {
        haptics.playSelection();
        setSelectedIndex(index === selectedIndex ? null : index);
    }

    return (
        <Card isFlush>
            <View style={styles.chartBody}>
                <ChipGroup>
                    {METRIC_OPTIONS.map(({ value, label }) => (
                        <Chip
                            key={value}
                            isOnCard
                            label={label}
                            accessibilityLabel={`Chart ${label.toLowerCase()}`}
                            isSelected={value === metric}
                            onPress={() => onMetricChange(value)}
                        />
                    ))}
                </ChipGroup>
                <AppText variant="caption" color="textSecondary">
                    {compact(summaryParts).join(' · ')}
                </AppText>
                <BarChart
                    buckets={stats.buckets}
                    metric={metric}
                    selectedIndex={selectedIndex}
                    onBarPress={handleBarPress}
                />
            </View>
            {selectedBucket && (
                <SelectedHikes
                    title={selectedBucket.label}
                    total={formatMetric(metric, selectedBucket.totals[metric], units)}
                    hikes={selectedBucket.hikes}
                    metric={metric}
                />
            )}
        </Card>
    );
}
