import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RouteOutline } from '../../domain/route/types';
import { useColors } from '../../providers/ThemeProvider';
import { RouteThumbnail } from './RouteThumbnail';
import { useStyles } from './style';

const GRID_SIZE = 1400;
const GRID_PATH = range(28, GRID_SIZE, 56)
    .map((offset) => `M${offset},0V${GRID_SIZE}M0,${offset}H${GRID_SIZE}`)
    .join('');

/** The route on a map grid, for a hike without a photo. */
export function RouteCover({ outline }: { outline: RouteOutline }): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View testID="route-cover" style={styles.routeCover}>
            <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Path d={GRID_PATH} stroke={colors.text} strokeOpacity={0.06} />
            </Svg>
            <View>
                <RouteThumbnail outline={outline} width={240} height={128} />
            </View>
        </View>
    );
}
