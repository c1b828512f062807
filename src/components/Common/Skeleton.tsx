import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStateStyles } from './states.style';

/** Placeholder blocks with the heights of the cards that are loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
    const styles = useStateStyles();
    return (
        <View accessible aria-busy accessibilityLabel="Loading" style={styles.skeletons}>
            {heights.map((height, index) => (
                <View key={index} style={[styles.skeleton, { height }]} />
            ))}
        </View>
    );
}
