import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDuration } from '../../domain/format';
import {
    DEFAULT_MAX_HEART_RATE_BPM,
    formatZoneRange,
    getHeartRateZones,
} from '../../domain/insights/heartRateZones';
import { useColors } from '../../providers/ThemeProvider';
import { useSettings } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { InsightCard, ProportionBar, type InsightsProps } from './InsightCard';
import { useStyles } from './style';

export function HeartRateZonesCard({
    insights: { heartRateHistogram },
}: InsightsProps): ReactElement | null {
    const styles = useStyles();
    const colors = useColors();
    const navigation = useNavigation();
    const { maxHeartRateBpm } = useSettings();
    const maxBpm = maxHeartRateBpm ?? DEFAULT_MAX_HEART_RATE_BPM;
    const zones = useMemo(
        () => heartRateHistogram && getHeartRateZones(heartRateHistogram, maxBpm),
        [heartRateHistogram, maxBpm],
    );
    if (!zones) {
        return null;
    }
    const totalSec = sumBy(zones, 'durationSec');
    const zoneColors = [
        colors.unsavedSpot,
        colors.placeKinds.lake,
        colors.gradeGentle,
        colors.gradeSteep,
        colors.gradeVerySteep,
    ];
    return (
        <InsightCard
            title="Heart-rate zones"
            caption={`${maxHeartRateBpm ? 'Max' : 'Assumed max'} ${maxBpm} bpm`}
        >
            {zones.map((zone, index) => (
                <View
                    key={zone.name}
                    accessible
                    accessibilityLabel={`${zone.name}, ${formatZoneRange(zone)}: ${formatDuration(zone.durationSec)}`}
                    style={styles.zone}
                >
                    <View style={styles.cardHeading}>
                        <AppText variant="label">
                            {zone.name}
                            <AppText
                                variant="caption"
                                color="textSecondary"
                            >{` · ${formatZoneRange(zone)}`}</AppText>
                        </AppText>
                        <AppText variant="labelBold">{formatDuration(zone.durationSec)}</AppText>
                    </View>
                    <View style={styles.filledTrack}>
                        <ProportionBar
                            fraction={zone.durationSec / totalSec}
                            color={zoneColors[index]}
                        />
                    </View>
                </View>
            ))}
            <Button
                variant="link"
                label={maxHeartRateBpm ? 'Change your maximum' : 'Set your maximum'}
                onPress={() => navigation.navigate('MaxHeartRate')}
                style={styles.footer}
            />
        </InsightCard>
    );
}
