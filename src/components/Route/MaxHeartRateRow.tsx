import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DEFAULT_MAX_HEART_RATE_BPM } from '../../domain/insights/heartRateZones';
import { useSettings } from '../../store/settings.store';
import { ListRow } from '../Common/ListRow';

export function MaxHeartRateRow(): ReactElement {
    const navigation = useNavigation();
    const { maxHeartRateBpm } = useSettings();
    return (
        <ListRow
            icon="heart-pulse"
            title="Maximum heart rate"
            subtitle={
                maxHeartRateBpm
                    ? `${maxHeartRateBpm} bpm`
                    : `Not set · zones assume ${DEFAULT_MAX_HEART_RATE_BPM} bpm`
            }
            onPress={() => navigation.navigate('MaxHeartRate')}
        />
    );
}
