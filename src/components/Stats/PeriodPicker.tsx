import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
    comparePeriods,
    formatPeriod,
    formatShortPeriod,
    listMonths,
    type Period,
} from '../../domain/stats/period';
import { hasHikes, listPickerYears } from '../../domain/stats/selection';
import { useListHikingMonthsQuery } from '../../store/stats.store';
import { AppText } from '../Common/AppText';
import { Chip, ChipScroller } from '../Common/Chip';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

interface PeriodPickerProps {
    period: Period;
    lastPeriod: Period;
    onSelect: (period: Period) => void;
}

export function PeriodPicker({ period, lastPeriod, onSelect }: PeriodPickerProps): ReactElement {
    const styles = useStyles();
    const [shownYear, setShownYear] = useState(period.year);
    const query = useListHikingMonthsQuery();
    const hikingMonths = query.data;
    if (!hikingMonths) {
        return (
            <QueryPlaceholder
                query={query}
                errorTitle="Your hikes couldn’t be loaded"
                skeletonHeights={[150]}
            />
        );
    }

    const years = listPickerYears(hikingMonths, period, lastPeriod);
    const getLabel = (option: Period): string =>
        `${formatPeriod(option)}, ${hasHikes(option, hikingMonths) ? 'has hikes' : 'no hikes'}`;

    return (
        <>
            {period.unit === 'month' && (
                <ChipScroller>
                    {years.map((option) => (
                        <Chip
                            key={option.year}
                            isOnCard
                            label={formatPeriod(option)}
                            accessibilityLabel={getLabel(option)}
                            icon={hasHikes(option, hikingMonths) ? 'circle-medium' : undefined}
                            isSelected={option.year === shownYear}
                            onPress={() => setShownYear(option.year)}
                        />
                    ))}
                </ChipScroller>
            )}
            <View style={styles.pickerGrid}>
                {(period.unit === 'month' ? listMonths(shownYear) : years).map((option) => {
                    const isSelected = comparePeriods(option, period) === 0;
                    const markerStyle = isSelected ? styles.selectedMarker : styles.hikingMarker;
                    return (
                        <View key={formatPeriod(option)} style={styles.pickerCell}>
                            <Touchable
                                accessibilityLabel={getLabel(option)}
                                aria-selected={isSelected}
                                disabled={comparePeriods(option, lastPeriod) > 0}
                                onPress={() => onSelect(option)}
                                style={[styles.pickerOption, isSelected && styles.selectedOption]}
                            >
                                <AppText
                                    variant="bodyMedium"
                                    color={isSelected ? 'onAction' : 'text'}
                                    maxFontSizeMultiplier={1.4}
                                >
                                    {formatShortPeriod(option)}
                                </AppText>
                                <View
                                    style={[
                                        styles.marker,
                                        hasHikes(option, hikingMonths) && markerStyle,
                                    ]}
                                />
                            </Touchable>
                        </View>
                    );
                })}
            </View>
            <View aria-hidden style={styles.legend}>
                <View style={[styles.marker, styles.hikingMarker]} />
                <AppText variant="caption" color="textSecondary">
                    Has hikes
                </AppText>
            </View>
        </>
    );
}
