import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createTheme, type CreateThemeOptions } from '@rneui/themed';

import type { Colors } from './colors';
import { CARD_RADIUS } from './metrics';
import { FONTS, textStyles } from './typography';

export function buildNavigationTheme(colors: Colors): Theme {
    const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: colors.tint,
            background: colors.background,
            card: colors.surface,
            text: colors.text,
            border: colors.divider,
        },
    };
}

export function buildElementsTheme(colors: Colors): CreateThemeOptions {
    return createTheme({
        mode: colors.isDark ? 'dark' : 'light',
        components: {
            Button: { radius: CARD_RADIUS },
            Input: {
                renderErrorMessage: false,
                placeholderTextColor: colors.textSecondary,
                selectionColor: colors.tint,
                keyboardAppearance: colors.isDark ? 'dark' : 'light',
                containerStyle: { paddingHorizontal: 0 },
                inputContainerStyle: {
                    minHeight: 48,
                    borderWidth: 1.5,
                    borderBottomWidth: 1.5,
                    borderColor: colors.surface,
                    borderRadius: CARD_RADIUS,
                    backgroundColor: colors.surface,
                },
                inputStyle: {
                    minWidth: 0,
                    minHeight: 45,
                    paddingHorizontal: 14,
                    fontFamily: FONTS.regular,
                    fontSize: textStyles.body.fontSize,
                    color: colors.text,
                },
                leftIconContainerStyle: {
                    height: 'auto',
                    marginVertical: 0,
                    paddingLeft: 14,
                    paddingRight: 0,
                },
                rightIconContainerStyle: { height: 'auto', marginVertical: 0, paddingRight: 0 },
            },
        },
    });
}
