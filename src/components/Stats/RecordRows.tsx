import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatAltitude, formatDistance } from '../../domain/format';
import type { HikeRecord, RecordFigure } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { RowGroup } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { useTextRelativeWidth } from '../Common/useTextRelativeWidth';
import { useStyles } from './style';

/** Below this text-relative width, a record's value goes under the hike's title. */
const MIN_SIDE_BY_SIDE_WIDTH = 240;

const RECORDS: Record<
    RecordFigure,
    { label: string; icon: IconName; formatValue: typeof formatDistance }
> = {
    distanceM: { label: 'Longest hike', icon: 'trophy-outline', formatValue: formatDistance },
    ascentM: { label: 'Biggest climb', icon: 'trending-up', formatValue: formatAltitude },
    maxAltM: { label: 'Highest point', icon: 'flag-variant-outline', formatValue: formatAltitude },
};

export function RecordRows({ records }: { records: HikeRecord[] }): ReactElement | null {
    const styles = useStyles();
    const isStacked = useTextRelativeWidth() < MIN_SIDE_BY_SIDE_WIDTH;
    const units = useUnits();
    const navigation = useNavigation();
    if (records.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {records.map(({ figure, value, hikeId, title }) => (
                <ListRow
                    key={figure}
                    icon={RECORDS[figure].icon}
                    title={RECORDS[figure].label}
                    subtitle={title}
                    trailing={
                        <AppText variant="bodyBold" style={isStacked && styles.stackedValue}>
                            {RECORDS[figure].formatValue(value, units)}
                        </AppText>
                    }
                    onPress={() => navigation.navigate('HikeDetail', { hikeId })}
                />
            ))}
        </RowGroup>
    );
}
