import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useControlStyles } from './controls.style';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    accessibilityLabel: string;
    onPress: () => void;
    /** `slate` is the square button over photos and maps. `plain` has no fill. */
    variant?: 'slate' | 'plain';
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function IconButton({
    icon,
    accessibilityLabel,
    onPress,
    variant = 'slate',
    isDisabled,
    style,
}: IconButtonProps): ReactElement {
    const styles = useControlStyles();
    const isSlate = variant === 'slate';
    return (
        <Touchable
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPress()}
            disabled={isDisabled}
            style={[styles.iconButton, isSlate && styles.slateFill, style]}
        >
            <Icon name={icon} color={isSlate ? 'onSlate' : 'textSecondary'} />
        </Touchable>
    );
}
