import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDurationQuantity, getPaceQuantity } from '../../domain/format';
import { useUnits } from '../../store/settings.store';
import { Stat, StatRow } from '../Common/Stat';
import { InsightCard, ProportionBar, type InsightsProps } from './InsightCard';
import { useStyles } from './style';

export function TimeCard({ insights: { hike, time } }: InsightsProps): ReactElement | null {
    const styles = useStyles();
    const units = useUnits();
    if (!time) {
        return null;
    }
    const movingFraction = time.movingTimeSec / hike.durationSec;
    return (
        <InsightCard title="Time" caption={`${Math.round(movingFraction * 100)} % on the move`}>
            <View style={styles.filledTrack}>
                <ProportionBar fraction={movingFraction} />
            </View>
            <StatRow>
                <Stat label="Moving time" quantity={getDurationQuantity(time.movingTimeSec)} />
                <Stat label="Breaks" quantity={getDurationQuantity(time.breakTimeSec)} />
                <Stat
                    label="Moving pace"
                    quantity={getPaceQuantity(time.movingPaceSecPerKm, units)}
                />
            </StatRow>
        </InsightCard>
    );
}
