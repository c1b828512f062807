import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatQuantity, UNKNOWN_QUANTITY, type Quantity } from '../../domain/format';
import { AppText } from './AppText';
import { useLayoutStyles } from './layout.style';
import { useTextRelativeWidth } from './useTextRelativeWidth';

/** Below this text-relative width, a long caption does not fit a third of a card. */
export const MIN_EQUAL_THIRDS_WIDTH = 375;
/** At the default font scale. */
const STAT_GAP = 8;

interface StatProps {
    label: string;
    quantity: Quantity;
    variant?: 'display' | 'title' | 'heading' | 'bodyBold';
    isOnSlate?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A bold numeral with a small unit, and a caption below. */
export function Stat({
    label,
    quantity,
    variant = 'heading',
    isOnSlate,
    style,
}: StatProps): ReactElement {
    const styles = useLayoutStyles();
    const isNarrow = useTextRelativeWidth() < MIN_EQUAL_THIRDS_WIDTH;
    const paddingRight = STAT_GAP * useWindowDimensions().fontScale;
    const secondaryColor = isOnSlate ? 'onSlateSecondary' : 'textSecondary';
    const spokenValue =
        quantity.value === UNKNOWN_QUANTITY.value ? 'unknown' : formatQuantity(quantity);
    return (
        <View
            accessible
            accessibilityLabel={`${label}: ${spokenValue}`}
            style={[styles.stat, isNarrow && styles.narrowStat, { paddingRight }, style]}
        >
            <AppText variant={variant} color={isOnSlate ? 'onSlate' : 'text'}>
                {quantity.value}
                {quantity.unit ? (
                    <AppText
                        variant="caption"
                        color={secondaryColor}
                        style={styles.statUnit}
                    >{` ${quantity.unit}`}</AppText>
                ) : null}
            </AppText>
            <AppText variant="caption" color={secondaryColor}>
                {label}
            </AppText>
        </View>
    );
}

/** Three stats to a line, and fewer when the text is large. */
export function StatRow({ children }: PropsWithChildren): ReactElement {
    return <View style={useLayoutStyles().statRow}>{children}</View>;
}
