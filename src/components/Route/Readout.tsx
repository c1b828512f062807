import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { buildReadout, formatReadout } from '../../domain/insights/readout';
import type { RouteInsights } from '../../domain/insights/routeInsights';
import type { UnitSystem } from '../../domain/settings';
import { AppText } from '../Common/AppText';
import { useChartStyles } from './chart.style';
import { useCursorSample, type RouteCursor } from './routeCursor';

const MAX_FONT_SCALE = 1.5;
/** On a narrower screen, five columns fit one line only in the smaller font. */
const MIN_REGULAR_WIDTH = 360;

interface ReadoutProps {
    insights: RouteInsights;
    cursor: RouteCursor;
    units: UnitSystem;
}

/** The figures at the cursor, or at the start before the first touch. */
export function Readout({ insights, cursor, units }: ReadoutProps): ReactElement {
    const styles = useChartStyles();
    const isCompact = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
    const sample = useCursorSample(cursor) ?? insights.profile[0];
    const items = buildReadout(insights, sample, units);
    const valueProps = { variant: 'labelBold', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
    const valueStyle = isCompact && styles.smallText;
    return (
        <View
            testID="route-readout"
            accessible
            accessibilityLabel={formatReadout(items)}
            style={styles.readout}
        >
            {items.map(({ label, text, widestText }, index) => (
                <View key={index}>
                    <AppText {...valueProps} aria-hidden style={[valueStyle, styles.widthSpacer]}>
                        {widestText}
                    </AppText>
                    <AppText {...valueProps} style={valueStyle}>
                        {text}
                    </AppText>
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        style={styles.smallText}
                    >
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}
