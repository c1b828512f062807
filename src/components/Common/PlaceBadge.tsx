import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlaceKind } from '../../domain/place';
import { useColors } from '../../providers/ThemeProvider';
import { applyOpacity } from '../../theme/colors';
import { Icon, type IconName } from './Icon';
import { useLayoutStyles } from './layout.style';

export const PLACE_KIND_ICONS: Record<PlaceKind, IconName> = {
    summit: 'image-filter-hdr',
    hut: 'home-variant',
    lake: 'waves',
    viewpoint: 'binoculars',
    pass: 'sign-direction',
    waterfall: 'waterfall',
    other: 'map-marker',
};

/** The icon of a place kind on a tinted square. */
export function PlaceBadge({ kind, size = 40 }: { kind: PlaceKind; size?: number }): ReactElement {
    const styles = useLayoutStyles();
    const kindColor = useColors().placeKinds[kind];
    return (
        <View
            style={[
                styles.placeBadge,
                { width: size, height: size, backgroundColor: applyOpacity(kindColor, 0.16) },
            ]}
        >
            <Icon name={PLACE_KIND_ICONS[kind]} size={size * 0.55} colorValue={kindColor} />
        </View>
    );
}
