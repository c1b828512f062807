import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';

import type { Axis, Chart } from '../../domain/insights/chart';
import type { GradeRun } from '../../domain/insights/grade';
import { useColors } from '../../providers/ThemeProvider';
import { HIDDEN_STROKE, useLabelStyle } from '../Charts/chartTheme';
import { VictoryArea, VictoryAxis } from '../Charts/victory';
import { CHART_HEIGHT } from './chart.style';
import type { ChartFrame } from './chartFrame';
import { GRADE_COLORS } from './gradeColors';

interface ChartPlotProps {
    chart: Chart;
    frame: ChartFrame;
    gradeRuns: GradeRun[];
}

function getTickProps({ ticks }: Axis): { tickValues: number[]; tickFormat: string[] } {
    return {
        tickValues: ticks.map((tick) => tick.value),
        tickFormat: ticks.map((tick) => tick.label),
    };
}

/** The axes and the curve, which a drag never renders again. */
export function ChartPlot({ chart, frame, gradeRuns }: ChartPlotProps): ReactElement {
    const colors = useColors();
    const labelStyle = useLabelStyle();
    const gradientId = `grade${useId().replace(/\W/g, '')}`;
    const { kind, points, xAxis, yAxis } = chart;
    const lengthM = xAxis.domain[1];
    const color = kind === 'heartRateBpm' ? colors.gradeVerySteep : colors.tint;
    const axisStyle = { axis: HIDDEN_STROKE, ticks: { size: 0 }, tickLabels: labelStyle };
    const layout = {
        standalone: false,
        width: frame.width,
        height: CHART_HEIGHT,
        padding: frame.padding,
        domain: { x: xAxis.domain, y: yAxis.domain },
    };
    return (
        <Svg aria-hidden width={frame.width} height={CHART_HEIGHT}>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={frame.getX(0)}
                    x2={frame.getX(lengthM)}
                    y1={0}
                    y2={0}
                >
                    {gradeRuns.flatMap(({ band, fromM, toM }, index) =>
                        [fromM, toM].map((distanceM, edgeIndex) => (
                            <Stop
                                key={2 * index + edgeIndex}
                                offset={distanceM / lengthM}
                                stopColor={colors[GRADE_COLORS[band]]}
                            />
                        )),
                    )}
                </LinearGradient>
            </Defs>
            <VictoryAxis
                {...layout}
                {...getTickProps(yAxis)}
                dependentAxis
                crossAxis={false}
                style={{ ...axisStyle, grid: { stroke: colors.divider } }}
            />
            {/* Without an offset, victory draws this axis at the value 0 of the other one. */}
            <VictoryAxis
                {...layout}
                {...getTickProps(xAxis)}
                orientation="bottom"
                offsetY={frame.padding.bottom}
                crossAxis={false}
                style={axisStyle}
            />
            <VictoryArea
                {...layout}
                data={points}
                y0={() => yAxis.domain[0]}
                groupComponent={<G />}
                style={{
                    data: {
                        fill: color,
                        fillOpacity: 0.14,
                        stroke: kind === 'altM' ? `url(#${gradientId})` : color,
                        strokeWidth: kind === 'altM' ? 2.5 : 2,
                        strokeLinejoin: 'round',
                    },
                }}
            />
        </Svg>
    );
}
