import { clampToAxis, type Chart } from '../../domain/insights/chart';
import { CHART_HEIGHT } from './chart.style';

/** Converts between a chart's values and points, for all that is drawn over victory's plot. */
export interface ChartFrame {
    width: number;
    padding: { top: number; bottom: number; left: number; right: number };
    getX(distanceM: number): number;
    getY(value: number): number;
    getDistanceM(x: number): number;
}

/** A generous mean advance of a digit, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.56;
/** Fits "1,000" and "10:00", so that the plot stays in place when the chart is switched. */
const MIN_LABEL_LENGTH = 5;

export function buildChartFrame(
    { xAxis, yAxis }: Chart,
    width: number,
    fontSize: number,
): ChartFrame {
    const labelLength = Math.max(MIN_LABEL_LENGTH, ...yAxis.ticks.map((tick) => tick.label.length));
    const padding = {
        top: 20,
        bottom: fontSize + 11,
        left: labelLength * CHARACTER_WIDTH * fontSize + 6,
        right: 17,
    };
    const pointsPerMeter = (width - padding.left - padding.right) / xAxis.domain[1];
    const plotHeight = CHART_HEIGHT - padding.top - padding.bottom;
    const [bottomValue, topValue] = yAxis.domain;
    return {
        width,
        padding,
        getX: (distanceM) => padding.left + distanceM * pointsPerMeter,
        getY: (value) =>
            padding.top +
            (plotHeight * (topValue - clampToAxis(value, yAxis))) / (topValue - bottomValue),
        getDistanceM: (x) => (x - padding.left) / pointsPerMeter,
    };
}
