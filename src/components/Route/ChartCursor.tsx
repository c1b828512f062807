import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { formatQuantity } from '../../domain/format';
import { getChartQuantity, type ChartKind } from '../../domain/insights/chart';
import type { UnitSystem } from '../../domain/settings';
import { useColors } from '../../providers/ThemeProvider';
import { FONTS } from '../../theme/typography';
import { CHART_HEIGHT, useChartStyles } from './chart.style';
import type { ChartFrame } from './chartFrame';
import { useCursorSample, type RouteCursor } from './routeCursor';

const LABEL_HALF_WIDTH = 44;

interface ChartCursorProps {
    cursor: RouteCursor;
    kind: ChartKind;
    frame: ChartFrame;
    units: UnitSystem;
}

export function ChartCursor({ cursor, kind, frame, units }: ChartCursorProps): ReactElement | null {
    const styles = useChartStyles();
    const colors = useColors();
    const sample = useCursorSample(cursor);
    if (!sample) {
        return null;
    }
    const value = sample[kind];
    const x = frame.getX(sample.distanceM);
    // The readout has no column for pace, so the cursor carries it.
    const hasLabel = kind === 'paceSecPerKm';
    return (
        <View testID="chart-cursor" style={styles.overlay}>
            <Svg width={frame.width} height={CHART_HEIGHT}>
                <Line
                    x1={x}
                    x2={x}
                    y1={hasLabel ? frame.padding.top : 4}
                    y2={CHART_HEIGHT - frame.padding.bottom}
                    stroke={colors.danger}
                    strokeWidth={1.5}
                />
                {value !== null && (
                    <Circle
                        cx={x}
                        cy={frame.getY(value)}
                        r={5}
                        fill={colors.surface}
                        stroke={colors.danger}
                        strokeWidth={3}
                    />
                )}
                {hasLabel && (
                    <Text
                        x={clamp(x, LABEL_HALF_WIDTH, frame.width - LABEL_HALF_WIDTH)}
                        y={14}
                        textAnchor="middle"
                        fontFamily={FONTS.bold}
                        fontSize={12}
                        fill={colors.danger}
                    >
                        {formatQuantity(getChartQuantity(kind, value, units))}
                    </Text>
                )}
            </Svg>
        </View>
    );
}
