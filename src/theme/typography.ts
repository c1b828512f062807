import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { DMSans_400Regular, DMSans_500Medium, DMSans_700Bold };

export const FONTS = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
};

export const textStyles = StyleSheet.create({
    display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48 },
    screenTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
    title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
    heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
    labelBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof textStyles;

/** Large text grows less than body text, as the platforms' own titles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    display: 1.2,
    screenTitle: 1.2,
    title: 1.3,
    heading: 1.5,
};
