import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useControlStyles } from './controls.style';

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. Its role defaults to button. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
    const styles = useControlStyles();
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                pressableProps.disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
}
