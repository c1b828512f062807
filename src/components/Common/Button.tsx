import { Button as ElementsButton } from '@rneui/themed';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useColors } from '../../providers/ThemeProvider';
import type { ColorName } from '../../theme/colors';
import { AppText } from './AppText';
import { useControlStyles } from './controls.style';
import { Icon, type IconName } from './Icon';

/** `secondary` lies on the background, and `tonal` on a card or sheet. */
const VARIANTS = {
    primary: { fill: 'action', content: 'onAction' },
    secondary: { fill: 'surface', content: 'text' },
    tonal: { fill: 'background', content: 'text' },
    destructive: { fill: 'danger', content: 'onAction' },
    link: { fill: null, content: 'link' },
    destructiveLink: { fill: null, content: 'danger' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isLoading?: boolean;
    isDisabled?: boolean;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    isLoading,
    isDisabled,
    accessibilityLabel = label,
    style,
}: ButtonProps): ReactElement {
    const styles = useControlStyles();
    const colors = useColors();
    const { fill, content } = VARIANTS[variant];
    const fillStyle = { backgroundColor: fill ? colors[fill] : 'transparent' };
    return (
        <ElementsButton
            accessibilityLabel={accessibilityLabel}
            onPress={() => onPress()}
            loading={isLoading}
            loadingProps={{ color: colors[content] }}
            disabled={isDisabled}
            containerStyle={style}
            buttonStyle={[styles.button, fillStyle]}
            disabledStyle={[styles.disabled, fillStyle]}
        >
            {icon && <Icon name={icon} size={20} color={content} />}
            <AppText
                variant="bodyBold"
                color={content}
                maxFontSizeMultiplier={1.6}
                style={styles.buttonLabel}
            >
                {label}
            </AppText>
        </ElementsButton>
    );
}
