import compact from 'lodash/compact';
import type { ReactElement } from 'react';

import { formatAltitude, formatDistance, formatDuration } from '../../domain/format';
import { formatGrade, formatPosition, formatRise } from '../../domain/insights/formatInsights';
import { getGradeBand } from '../../domain/insights/grade';
import { useUnits } from '../../store/settings.store';
import { GRADE_COLORS } from './gradeColors';
import { InsightCard, InsightRow, type InsightsProps } from './InsightCard';

export function ClimbsCard({
    insights: { climbs, climbRateMPerHour },
}: InsightsProps): ReactElement | null {
    const units = useUnits();
    if (climbs.length === 0) {
        return null;
    }
    return (
        <InsightCard title={climbs.length > 1 ? 'Main climbs' : 'Main climb'}>
            {climbs.map(({ startM, lengthM, gainM, grade, movingTimeSec }) => (
                <InsightRow
                    key={startM}
                    icon="slope-uphill"
                    iconColor={GRADE_COLORS[getGradeBand(grade)]}
                    title={`${formatDistance(lengthM, units)} at ${formatGrade(grade)}`}
                    subtitle={compact([
                        `From ${formatPosition(startM, units)}`,
                        movingTimeSec && formatDuration(movingTimeSec),
                    ]).join(' · ')}
                    value={formatRise(gainM, units)}
                />
            ))}
            {climbRateMPerHour !== null && (
                <InsightRow
                    icon="speedometer"
                    title="Climb rate"
                    subtitle="While moving uphill"
                    value={`${formatAltitude(climbRateMPerHour, units)}/h`}
                />
            )}
        </InsightCard>
    );
}
