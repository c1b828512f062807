import type { ReactElement } from 'react';

import { formatAltitude } from '../../domain/format';
import { formatPosition } from '../../domain/insights/formatInsights';
import { useUnits } from '../../store/settings.store';
import { InsightCard, InsightRow, type InsightsProps } from './InsightCard';

export function AltitudeCard({ insights: { altitudeRange } }: InsightsProps): ReactElement | null {
    const units = useUnits();
    if (!altitudeRange) {
        return null;
    }
    const { highest, lowest } = altitudeRange;
    return (
        <InsightCard title="Altitude">
            <InsightRow
                icon="arrow-collapse-up"
                title="Highest point"
                subtitle={`At ${formatPosition(highest.distanceM, units)}`}
                value={formatAltitude(highest.altM, units)}
            />
            <InsightRow
                icon="arrow-collapse-down"
                title="Lowest point"
                subtitle={`At ${formatPosition(lowest.distanceM, units)}`}
                value={formatAltitude(lowest.altM, units)}
            />
        </InsightCard>
    );
}
