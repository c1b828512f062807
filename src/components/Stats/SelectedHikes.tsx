import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UNKNOWN_QUANTITY } from '../../domain/format';
import { formatDayOfMonth } from '../../domain/formatDate';
import { formatMetric } from '../../domain/stats/metrics';
import type { Metric, StatsHike } from '../../domain/stats/types';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Divider } from '../Common/Card';
import { ListRow } from '../Common/ListRow';
import { useTruncatedList } from '../Common/useTruncatedList';
import { useStyles } from './style';

interface SelectedHikesProps {
    title: string;
    total: string;
    hikes: StatsHike[];
    /** Each row shows this figure, or its distance for `hikeCount`. */
    metric: Metric;
}

/** The hikes of a selected bar or day, at the bottom of its card. */
export function SelectedHikes({ title, total, hikes, metric }: SelectedHikesProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const navigation = useNavigation();
    const { visibleItems, toggleButton } = useTruncatedList(hikes, 5, 'hikes');
    const figure = metric === 'hikeCount' ? 'distanceM' : metric;
    return (
        <>
            <Divider />
            <View accessible aria-live="polite" style={styles.selectionHeading}>
                <AppText variant="bodyBold">{title}</AppText>
                <AppText variant="bodyBold" color="tint">
                    {total}
                </AppText>
            </View>
            {hikes.length === 0 && (
                <AppText variant="caption" color="textSecondary" style={styles.emptySelection}>
                    No hikes
                </AppText>
            )}
            {visibleItems.map(({ id, title: hikeTitle, startAt, [figure]: value }) => (
                <ListRow
                    key={id}
                    title={hikeTitle}
                    subtitle={`${formatDayOfMonth(startAt)} · ${value === null ? UNKNOWN_QUANTITY.value : formatMetric(figure, value, units)}`}
                    onPress={() => navigation.navigate('HikeDetail', { hikeId: id })}
                />
            ))}
            {toggleButton}
        </>
    );
}
