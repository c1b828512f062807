import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { darkColors } from '../../theme/colors';
import { useStyles } from './style';

/** Darkens the top of a cover, so that the light status bar is legible on any photo. */
export function StatusBarScrim({ height }: { height: number }): ReactElement {
    return (
        <View aria-hidden style={useStyles().statusBarScrim}>
            <Svg width="100%" height={height}>
                <Defs>
                    <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={darkColors.background} stopOpacity={0.45} />
                        <Stop offset="1" stopColor={darkColors.background} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
            </Svg>
        </View>
    );
}
