import { maxIndex } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { formatMetric, getMetricQuantity } from '../../domain/stats/metrics';
import type { Bucket, Metric } from '../../domain/stats/types';
import { useColors } from '../../providers/ThemeProvider';
import { useUnits } from '../../store/settings.store';
import { applyOpacity } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { HIDDEN_STROKE, useLabelStyle, useLayoutWidth } from '../Charts/chartTheme';
import { VictoryAxis, VictoryBar } from '../Charts/victory';
import { Touchable } from '../Common/Touchable';
import { BAR_CHART_HEIGHT, BAR_CHART_INSET, useStyles } from './style';

const PADDING = { top: 24, bottom: 24, left: BAR_CHART_INSET, right: BAR_CHART_INSET };
const BAR_WIDTH_FRACTION = 0.74;
const MAX_BAR_WIDTH = 40;
/** An empty bucket keeps a sliver of this height, as a fraction of the tallest bar. */
const MIN_BAR_FRACTION = 0.03;

interface BarChartProps {
    buckets: Bucket[];
    metric: Metric;
    /** Without a selection the tallest bar is highlighted. */
    selectedIndex: number | null;
    onBarPress: (index: number) => void;
}

export function BarChart({
    buckets,
    metric,
    selectedIndex,
    onBarPress,
}: BarChartProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const units = useUnits();
    const labelStyle = useLabelStyle();
    const [width, handleLayout] = useLayoutWidth();

    const values = buckets.map((bucket) => bucket.totals[metric]);
    const maxValue = Math.max(...values) || 1;
    const highlightedIndex = selectedIndex ?? maxIndex(values);
    const bars = values.map((value, index) => {
        const filledColor = applyOpacity(colors.tint, index === highlightedIndex ? 1 : 0.45);
        return {
            x: index,
            y: Math.max(value / maxValue, MIN_BAR_FRACTION),
            fill: value > 0 ? filledColor : colors.divider,
            label:
                index === highlightedIndex
                    ? getMetricQuantity(metric, value, units).value
                    : undefined,
        };
    });
    const frame = {
        standalone: false,
        width,
        height: BAR_CHART_HEIGHT,
        padding: PADDING,
        domain: { x: [-0.5, bars.length - 0.5] as [number, number], y: [0, 1] as [number, number] },
    };
    const columnWidth = (width - PADDING.left - PADDING.right) / bars.length;

    return (
        <View testID="bar-chart" onLayout={handleLayout} style={styles.barChart}>
            {width > 0 && (
                <Svg aria-hidden width={width} height={BAR_CHART_HEIGHT}>
                    <VictoryAxis
                        {...frame}
                        tickValues={bars.map((bar) => bar.x)}
                        tickFormat={(index: number) => buckets[index].shortLabel}
                        style={{ axis: HIDDEN_STROKE, ticks: { size: 0 }, tickLabels: labelStyle }}
                    />
                    <VictoryBar
                        {...frame}
                        data={bars}
                        barWidth={Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH)}
                        cornerRadius={{ top: 5, bottom: 0 }}
                        style={{
                            data: { fill: ({ datum }) => datum.fill },
                            labels: {
                                ...labelStyle,
                                fontFamily: FONTS.bold,
                                fill: colors.text,
                                padding: 4,
                            },
                        }}
                    />
                </Svg>
            )}
            <View style={styles.barTargets}>
                {buckets.map(({ label }, index) => (
                    <Touchable
                        key={label}
                        accessibilityLabel={`${label}: ${formatMetric(metric, values[index], units)}`}
                        aria-selected={index === selectedIndex}
                        onPress={() => onBarPress(index)}
                        style={styles.barTarget}
                    />
                ))}
            </View>
        </View>
    );
}
