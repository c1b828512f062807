import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getMetersPerPoint, unprojectPoint } from '../../../domain/map/mercator';
import { getScaleBar } from '../../../domain/map/scaleBar';
import type { Camera } from '../../../domain/map/types';
import { useUnits } from '../../../store/settings.store';
import { useStyles } from './style';

export function ScaleBar({ camera, bottom }: { camera: Camera; bottom: number }): ReactElement {
    const styles = useStyles();
    const metersPerPoint = getMetersPerPoint(unprojectPoint(camera).lat, camera.zoom);
    const { width, label } = getScaleBar(metersPerPoint, useUnits());
    return (
        <View testID="map-scale" aria-hidden style={[styles.scaleBar, { bottom }]}>
            <Text allowFontScaling={false} style={styles.scaleText}>
                {label}
            </Text>
            <View style={[styles.scaleLine, { width }]} />
        </View>
    );
}
