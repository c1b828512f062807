import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useColors } from '../../providers/ThemeProvider';
import type { ColorName } from '../../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSET = MaterialCommunityIcons.font;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** A colour that is not a single token, such as a place kind's. It overrides `color`. */
    colorValue?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'text', colorValue }: IconProps): ReactElement {
    const colors = useColors();
    return (
        <MaterialCommunityIcons
            aria-hidden
            name={name}
            size={size}
            color={colorValue ?? colors[color]}
        />
    );
}
