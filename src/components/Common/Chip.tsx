import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { useControlStyles } from './controls.style';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
    label: string;
    /** Omitted for a chip that runs an action. */
    isSelected?: boolean;
    isFilled?: boolean;
    onPress: () => void;
    icon?: IconName;
    /** Selects the fill that contrasts with a card instead of the background. */
    isOnCard?: boolean;
    isOnMap?: boolean;
    accessibilityLabel?: string;
}

export function Chip({
    label,
    isSelected,
    isFilled = isSelected,
    onPress,
    icon,
    isOnCard,
    isOnMap,
    accessibilityLabel = label,
}: ChipProps): ReactElement {
    const styles = useControlStyles();
    const contentColor = isFilled ? 'onAction' : 'text';
    return (
        <Touchable
            accessibilityLabel={accessibilityLabel}
            aria-selected={isSelected}
            onPress={() => onPress()}
            style={styles.chipTarget}
        >
            <View
                style={[
                    styles.chip,
                    isOnCard && styles.backgroundFill,
                    isOnMap && styles.chipOnMap,
                    isFilled && styles.actionFill,
                ]}
            >
                {icon && <Icon name={icon} size={17} color={contentColor} />}
                <AppText variant="label" color={contentColor} maxFontSizeMultiplier={1.6}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
    return <View style={useControlStyles().chipGroup}>{children}</View>;
}

/** Chips that scroll from edge to edge. Its parent must have the screen margin. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
    const styles = useControlStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipScroller}
            contentContainerStyle={styles.chipScrollerContent}
        >
            {children}
        </ScrollView>
    );
}
