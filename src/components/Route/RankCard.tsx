import type { ReactElement } from 'react';

import { formatAltitude, formatCount, formatDistance, formatDuration } from '../../domain/format';
import { formatRank, type RankedFigure } from '../../domain/insights/rank';
import { useListHikeRanksQuery } from '../../store/routeInsights.store';
import { useUnits } from '../../store/settings.store';
import type { IconName } from '../Common/Icon';
import { InsightCard, InsightRow } from './InsightCard';

const MAX_TROPHY_RANK = 3;

const FIGURES: Record<RankedFigure, { icon: IconName; formatValue: typeof formatDistance }> = {
    ascentM: { icon: 'trending-up', formatValue: formatAltitude },
    distanceM: { icon: 'map-marker-distance', formatValue: formatDistance },
    maxAltM: { icon: 'flag-variant-outline', formatValue: formatAltitude },
    durationSec: { icon: 'timer-outline', formatValue: formatDuration },
};

export function RankCard({ hikeId }: { hikeId: string }): ReactElement | null {
    const units = useUnits();
    const { currentData: ranks } = useListHikeRanksQuery(hikeId);
    if (!ranks?.length) {
        return null;
    }
    return (
        <InsightCard title="In your journal">
            {ranks.map(({ figure, value, rank, hikeCount }) => {
                const hasTrophy = rank <= MAX_TROPHY_RANK && rank < hikeCount;
                return (
                    <InsightRow
                        key={figure}
                        icon={hasTrophy ? 'trophy' : FIGURES[figure].icon}
                        iconColor={hasTrophy ? 'gradeSteep' : 'tint'}
                        title={formatRank({ figure, rank })}
                        subtitle={`Of ${formatCount(hikeCount, 'hike')}`}
                        value={FIGURES[figure].formatValue(value, units)}
                    />
                );
            })}
        </InsightCard>
    );
}
