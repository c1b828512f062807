import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatDistance, formatQuantity, getPaceQuantity } from '../../domain/format';
import { formatRise } from '../../domain/insights/formatInsights';
import { formatSplitNumber, type Split } from '../../domain/insights/splits';
import { DISTANCE_UNITS } from '../../domain/units';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { useTruncatedList } from '../Common/useTruncatedList';
import { InsightCard, ProportionBar, type InsightsProps } from './InsightCard';
import { useStyles } from './style';

const INITIAL_SPLIT_COUNT = 6;
const MAX_FONT_SCALE = 1.4;
/** In points, at the default text size. */
const COLUMN_WIDTHS = { number: 28, pace: 52, rise: 66 };

export function SplitsCard({
    insights: { hike, track, splits: splitsByUnits },
}: InsightsProps): ReactElement | null {
    const styles = useStyles();
    const units = useUnits();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
    const splits = splitsByUnits[units];
    const { visibleItems, toggleButton } = useTruncatedList(splits, INITIAL_SPLIT_COUNT, 'splits');
    if (splits.length === 0) {
        return null;
    }

    const { symbol, meters } = DISTANCE_UNITS[units];
    const hasPace = track.movingTimesSec !== null;
    const getBarValue = (split: Split): number =>
        Math.abs((hasPace ? split.paceSecPerKm : split.riseM) ?? 0);
    const maxBarValue = Math.max(...splits.map(getBarValue)) || 1;
    const trackDistance = formatDistance(track.lengthM, units);

    return (
        <InsightCard
            title="Splits"
            caption={hasPace ? `Moving pace per ${symbol}` : `Elevation per ${symbol}`}
        >
            <View style={styles.rows}>
                {visibleItems.map((split, index) => {
                    const pace = getPaceQuantity(split.paceSecPerKm, units);
                    const rise = split.riseM === null ? null : formatRise(split.riseM, units);
                    const label = `Split ${index + 1}: ${compact([formatDistance(split.lengthM, units), hasPace && formatQuantity(pace), rise]).join(', ')}`;
                    return (
                        <View
                            key={index}
                            accessible
                            accessibilityLabel={label}
                            style={styles.splitRow}
                        >
                            <AppText
                                variant="label"
                                color="textSecondary"
                                maxFontSizeMultiplier={MAX_FONT_SCALE}
                                style={{ minWidth: COLUMN_WIDTHS.number * fontScale }}
                            >
                                {formatSplitNumber(split, index, meters)}
                            </AppText>
                            {hasPace && (
                                <AppText
                                    variant="labelBold"
                                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                                    style={{ minWidth: COLUMN_WIDTHS.pace * fontScale }}
                                >
                                    {pace.value}
                                </AppText>
                            )}
                            <View style={styles.barTrack}>
                                <ProportionBar fraction={getBarValue(split) / maxBarValue} />
                            </View>
                            {rise && (
                                <AppText
                                    variant="label"
                                    color="textSecondary"
                                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                                    style={[
                                        styles.rightAligned,
                                        { minWidth: COLUMN_WIDTHS.rise * fontScale },
                                    ]}
                                >
                                    {rise}
                                </AppText>
                            )}
                        </View>
                    );
                })}
            </View>
            {trackDistance !== formatDistance(hike.distanceM, units) && (
                <AppText variant="caption" color="textSecondary">
                    {`Charts and splits follow the recorded route, which measures ${trackDistance}.`}
                </AppText>
            )}
            {toggleButton && <View style={styles.footer}>{toggleButton}</View>}
        </InsightCard>
    );
}
