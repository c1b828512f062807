import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getMarkerDiameter } from '../../../domain/map/markerLayout';
import type { MarkerAppearance } from '../../../domain/map/types';
import { useColors } from '../../../providers/ThemeProvider';
import { lightColors } from '../../../theme/colors';
import { Icon } from '../../Common/Icon';
import { PLACE_KIND_ICONS } from '../../Common/PlaceBadge';
import { LabelledSymbol } from './LabelledSymbol';
import { useStyles } from './style';

interface MarkerSymbolProps {
    appearance: MarkerAppearance;
    onImageDisplay?: () => void;
}

function formatMarkerCount(count: number): string {
    return count < 1000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** A marker as both maps draw it. Its centre is its coordinate. */
export function MarkerSymbol({ appearance, onImageDisplay }: MarkerSymbolProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const diameter = getMarkerDiameter(appearance);
    const square = { width: diameter, height: diameter };
    const disc = [styles.disc, square];

    switch (appearance.type) {
        case 'start':
        case 'end':
        case 'userLocation':
            return <View style={[disc, styles[appearance.type]]} />;
        case 'droppedPin':
            return (
                <View style={[styles.halo, square]}>
                    <View style={[styles.disc, styles.droppedPin]}>
                        <Icon name="plus" size={16} color="onSlate" />
                    </View>
                </View>
            );
        case 'hike':
            return (
                <View style={[disc, styles.slate]}>
                    <Icon name="hiking" size={18} color="mint" />
                </View>
            );
        case 'distance':
            return (
                <View style={[disc, styles.distance]}>
                    <Text
                        allowFontScaling={false}
                        style={[
                            styles.distanceText,
                            appearance.label.length > 2 && styles.longDistanceText,
                        ]}
                    >
                        {appearance.label}
                    </Text>
                </View>
            );
        case 'cluster':
            return (
                <View style={[disc, styles.slate]}>
                    <Text allowFontScaling={false} style={styles.clusterText}>
                        {formatMarkerCount(appearance.count)}
                    </Text>
                </View>
            );
        case 'photo':
            return (
                <View style={[disc, styles.photo]}>
                    {appearance.thumbnailUri ? (
                        <Image
                            source={{ uri: appearance.thumbnailUri }}
                            cachePolicy="memory"
                            style={styles.photoImage}
                            onDisplay={onImageDisplay}
                        />
                    ) : (
                        <Icon name="image-outline" size={20} color="onSlate" />
                    )}
                    {appearance.count > 1 && (
                        <View style={styles.photoCount}>
                            <Text allowFontScaling={false} style={styles.photoCountText}>
                                {formatMarkerCount(appearance.count)}
                            </Text>
                        </View>
                    )}
                </View>
            );
        case 'place': {
            const { kind, isSaved, isSelected, label, isLabelAbove } = appearance;
            // The dark theme's lighter kind colours would not carry a white icon.
            const backgroundColor = isSaved ? lightColors.placeKinds[kind] : colors.unsavedSpot;
            const pin = (
                <View style={[disc, { backgroundColor }]}>
                    <Icon name={PLACE_KIND_ICONS[kind]} size={diameter * 0.6} color="onSlate" />
                </View>
            );
            return label ? (
                <LabelledSymbol
                    label={label}
                    isStrong={isSaved || isSelected}
                    isLabelAbove={isLabelAbove}
                >
                    {pin}
                </LabelledSymbol>
            ) : (
                pin
            );
        }
    }
}

/** The position on the route that the chart's cursor points at. */
export function CursorSymbol(): ReactElement {
    const styles = useStyles();
    return (
        <View testID="map-cursor" style={[styles.halo, styles.cursorHalo]}>
            <View style={styles.cursor} />
        </View>
    );
}
