import type { ReactElement } from 'react';

import { getIntegerQuantity } from '../../domain/format';
import { formatMonth } from '../../domain/formatDate';
import { getTotalQuantity, METRIC_LABELS } from '../../domain/stats/metrics';
import type { AllTimeStats } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { Card } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { Stat, StatRow } from '../Common/Stat';
import { RecordRows } from './RecordRows';
import { useStyles } from './style';

export function AllTimeSummary({ stats }: { stats: AllTimeStats }): ReactElement | null {
    const styles = useStyles();
    const units = useUnits();
    const { totals, summitCount, records, firstStartAt } = stats;
    if (!firstStartAt) {
        return null;
    }
    return (
        <>
            <SectionHeading title="All time" />
            <Card testID="all-time-totals">
                <Stat
                    variant="title"
                    label={`Hiked since ${formatMonth(firstStartAt)}`}
                    quantity={getTotalQuantity('distanceM', totals, units)}
                />
                <StatRow>
                    {(['hikeCount', 'ascentM', 'durationSec'] as const).map((metric) => (
                        <Stat
                            key={metric}
                            label={METRIC_LABELS[metric]}
                            quantity={getTotalQuantity(metric, totals, units)}
                            style={styles.halfWidthTotal}
                        />
                    ))}
                    <Stat
                        label="Different summits"
                        quantity={getIntegerQuantity(summitCount, '')}
                        style={styles.halfWidthTotal}
                    />
                </StatRow>
            </Card>
            <RecordRows records={records} />
        </>
    );
}
