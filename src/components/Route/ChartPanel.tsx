import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { buildCharts, CHART_LABELS, type ChartKind } from '../../domain/insights/chart';
import { GRADE_BAND_LABELS, GRADE_BANDS } from '../../domain/insights/grade';
import type { RouteInsights } from '../../domain/insights/routeInsights';
import { useColors } from '../../providers/ThemeProvider';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Chip, ChipGroup } from '../Common/Chip';
import { useChartStyles } from './chart.style';
import { GRADE_COLORS } from './gradeColors';
import { Readout } from './Readout';
import { RouteChart } from './RouteChart';
import type { RouteCursor } from './routeCursor';

function LegendText({ children }: { children: string }): ReactElement {
    return (
        <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={useChartStyles().smallText}
        >
            {children}
        </AppText>
    );
}

function GradeLegend(): ReactElement[] {
    const styles = useChartStyles();
    const colors = useColors();
    return GRADE_BANDS.map((band) => (
        <View key={band} style={styles.legendItem}>
            <View style={[styles.legendSwatch, { backgroundColor: colors[GRADE_COLORS[band]] }]} />
            <LegendText>{GRADE_BAND_LABELS[band]}</LegendText>
        </View>
    ));
}

/** The chart switch, the readout and the chart. A route without series gets an explanation. */
export function ChartPanel({
    insights,
    cursor,
}: {
    insights: RouteInsights;
    cursor: RouteCursor;
}): ReactElement {
    const styles = useChartStyles();
    const units = useUnits();
    const [selectedKind, setSelectedKind] = useState<ChartKind>('altM');
    const charts = useMemo(() => buildCharts(insights.profile, units), [insights.profile, units]);
    if (charts.length === 0) {
        return (
            <AppText variant="caption" color="textSecondary" style={styles.noCharts}>
                Charts need a route with altitudes, times or heart rate.
            </AppText>
        );
    }
    const chart = charts.find(({ kind }) => kind === selectedKind) ?? charts[0];
    return (
        <View style={styles.panel}>
            <ChipGroup>
                {charts.map(({ kind }) => (
                    <Chip
                        key={kind}
                        isOnCard
                        label={CHART_LABELS[kind]}
                        accessibilityLabel={`Show ${CHART_LABELS[kind].toLowerCase()} chart`}
                        isSelected={kind === chart.kind}
                        onPress={() => setSelectedKind(kind)}
                    />
                ))}
            </ChipGroup>
            <Readout insights={insights} cursor={cursor} units={units} />
            <RouteChart insights={insights} chart={chart} cursor={cursor} units={units} />
            <View aria-hidden style={styles.legend}>
                {chart.kind === 'altM' ? (
                    <GradeLegend />
                ) : (
                    <LegendText>Drag along the chart to follow the route</LegendText>
                )}
            </View>
        </View>
    );
}
