import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { useColors } from '../../providers/ThemeProvider';
import { FONTS } from '../../theme/typography';

const LABEL_FONT_SIZE = 11;
/** SVG text does not follow the system's text size by itself, and has little room to grow. */
const MAX_LABEL_FONT_SCALE = 1.25;

export type LabelStyle = { fontFamily: string; fontSize: number; fill: string; padding: number };

export function useLabelStyle(): LabelStyle {
    const { fontScale } = useWindowDimensions();
    return {
        fontFamily: FONTS.regular,
        fontSize: LABEL_FONT_SIZE * Math.min(fontScale, MAX_LABEL_FONT_SCALE),
        fill: useColors().textSecondary,
        padding: 6,
    };
}

export const HIDDEN_STROKE = { stroke: 'none' };

/** Victory needs a width in points. It is 0 until the view that receives the handler is laid out. */
export function useLayoutWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
    const [width, setWidth] = useState(0);
    return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
