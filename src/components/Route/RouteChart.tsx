import type { ReactElement } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Chart } from '../../domain/insights/chart';
import { buildReadout, formatReadout } from '../../domain/insights/readout';
import type { RouteInsights } from '../../domain/insights/routeInsights';
import type { UnitSystem } from '../../domain/settings';
import { useLabelStyle, useLayoutWidth } from '../Charts/chartTheme';
import { useChartStyles } from './chart.style';
import { ChartCursor } from './ChartCursor';
import { buildChartFrame } from './chartFrame';
import { ChartPhotos } from './ChartPhotos';
import { ChartPlaces } from './ChartPlaces';
import { ChartPlot } from './ChartPlot';
import type { RouteCursor } from './routeCursor';

/** A touch that first moves this far sideways drags the cursor. One that moves up or down scrolls. */
const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 10;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RouteChartProps {
    insights: RouteInsights;
    chart: Chart;
    cursor: RouteCursor;
    units: UnitSystem;
}

export function RouteChart({ insights, chart, cursor, units }: RouteChartProps): ReactElement {
    const styles = useChartStyles();
    const [width, handleLayout] = useLayoutWidth();
    const frame = buildChartFrame(chart, width, useLabelStyle().fontSize);

    function moveCursor({ x }: { x: number }): void {
        cursor.moveTo(frame.getDistanceM(x));
    }

    const gesture = Gesture.Race(
        Gesture.Pan()
            .withTestId('chart-drag')
            .runOnJS(true)
            .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
            .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
            .onStart(moveCursor)
            .onUpdate(moveCursor),
        Gesture.Tap()
            .withTestId('chart-tap')
            .runOnJS(true)
            .maxDistance(SCROLL_THRESHOLD)
            .onStart(moveCursor),
    );

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        const stepM = insights.track.lengthM / ACCESSIBILITY_STEP_COUNT;
        const sample = cursor.moveTo((cursor.getSnapshot()?.distanceM ?? 0) + direction * stepM);
        AccessibilityInfo.announceForAccessibility(
            formatReadout(buildReadout(insights, sample, units)),
        );
    }

    return (
        <>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View
                    testID="route-chart"
                    accessible
                    accessibilityRole="adjustable"
                    accessibilityLabel={chart.summary}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    onLayout={handleLayout}
                    style={styles.chart}
                >
                    {width > 0 && (
                        <>
                            <ChartPlot chart={chart} frame={frame} gradeRuns={insights.gradeRuns} />
                            {chart.kind === 'altM' && (
                                <ChartPlaces places={insights.places} frame={frame} />
                            )}
                            <ChartCursor
                                cursor={cursor}
                                kind={chart.kind}
                                frame={frame}
                                units={units}
                            />
                        </>
                    )}
                </View>
            </GestureDetector>
            {width > 0 && insights.mediaPositions.length > 0 && (
                <ChartPhotos positions={insights.mediaPositions} frame={frame} units={units} />
            )}
        </>
    );
}
