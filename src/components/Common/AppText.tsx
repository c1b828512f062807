import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '../../providers/ThemeProvider';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALES, textStyles, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
}

export function AppText({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[textStyles[variant], { color: colors[color] }, style]}
            {...textProps}
        />
    );
}
