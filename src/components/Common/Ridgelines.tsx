import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../../providers/ThemeProvider';

const WIDTH = 360;
const HEIGHT = 230;
const STEP = 4;

/** Returns a closed silhouette. Folded sine waves give sharp summits and rounded valleys. */
function buildRidgePath(layerIndex: number, seed: number): string {
    const baseY = 112 + layerIndex * 29;
    const amplitude = 52 - layerIndex * 9;
    const phase = seed * 1.37 + layerIndex * 2.3;
    const vertices = [];
    for (let x = 0; x <= WIDTH; x += STEP) {
        const summits = 1 - Math.abs(Math.sin(x / (74 - layerIndex * 11) + phase + 0.8));
        const shoulders = 1 - Math.abs(Math.sin(x / 23 + phase * 1.9));
        const roughness = Math.sin(x / 6.1 + phase * 3.1) + Math.sin(x / 9.7 + phase);
        const y = baseY - amplitude * (summits + 0.26 * shoulders + 0.022 * roughness);
        vertices.push(`${x},${y.toFixed(1)}`);
    }
    return `M0,${HEIGHT} L${vertices.join(' ')} ${WIDTH},${HEIGHT} Z`;
}

/** The app's motif, filling its parent. Each `seed` gives another skyline. */
export const Ridgelines = memo(function Ridgelines({ seed = 0 }: { seed?: number }): ReactElement {
    const colors = useColors();
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
            viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            preserveAspectRatio="xMidYMid slice"
        >
            <Rect width={WIDTH} height={HEIGHT} fill={colors.sky} />
            <Circle cx={270 - ((seed * 53) % 90)} cy={62} r={22} fill={colors.sun} />
            {colors.ridges.map((ridgeColor, layerIndex) => (
                <Path key={ridgeColor} d={buildRidgePath(layerIndex, seed)} fill={ridgeColor} />
            ))}
        </Svg>
    );
});
