import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../providers/AdaptersContext';
import { AppText } from './AppText';
import { useControlStyles } from './controls.style';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useControlStyles();
    const { haptics } = useAdapters();
    return (
        <View role="radiogroup" style={styles.segments}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        hitSlop={4}
                        style={[styles.segment, isSelected && styles.actionFill]}
                        onPress={() => {
                            haptics.playSelection();
                            onChange(option.value);
                        }}
                    >
                        <AppText
                            variant="bodyBold"
                            color={isSelected ? 'onAction' : 'textSecondary'}
                            maxFontSizeMultiplier={1.4}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
