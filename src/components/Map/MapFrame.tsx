import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/map/types';
import { useStyles } from './style';

/** Fills its parent, and renders a map once its size is known. */
export function MapFrame({ renderMap }: { renderMap: (size: Size) => ReactNode }): ReactElement {
    const styles = useStyles();
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
        const { width, height } = nativeEvent.layout;
        // A hidden screen measures 0, and its map must keep its position.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
            setSize({ width, height });
        }
    }

    return (
        <View testID="map-frame" style={styles.frame} onLayout={handleLayout}>
            {size && renderMap(size)}
        </View>
    );
}
