import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Media } from '../../domain/media';
import { formatMediaCount, formatMediaLabel } from '../../domain/mediaFormat';
import { AppText } from '../Common/AppText';
import { MediaTile } from './MediaTile';
import { useStyles } from './style';

const TILE_COUNT = 3;

interface MediaMosaicProps {
    /** Not empty. */
    mediaItems: Media[];
    coverId: string | undefined;
}

/** Up to three tiles. With more items, the last tile opens the grid. */
export function MediaMosaic({ mediaItems, coverId }: MediaMosaicProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const hasMore = mediaItems.length > TILE_COUNT;
    // The cover is already at the top of the screen.
    const [first, second, third] = mediaItems.filter(({ id }) => !hasMore || id !== coverId);
    const { hikeId } = first;

    function getTileProps(media: Media): ComponentProps<typeof MediaTile> {
        return {
            media,
            accessibilityLabel: formatMediaLabel(media, mediaItems.indexOf(media)),
            onPress: () => navigation.navigate('MediaViewer', { hikeId, mediaId: media.id }),
            style: styles.fill,
        };
    }

    if (!third) {
        return (
            <View style={styles.mosaic}>
                {mediaItems.map((media) => (
                    <MediaTile key={media.id} {...getTileProps(media)} size="large" />
                ))}
            </View>
        );
    }
    return (
        <View style={styles.mosaic}>
            <MediaTile {...getTileProps(first)} size="large" style={styles.mosaicLead} />
            <View style={styles.mosaicColumn}>
                <MediaTile {...getTileProps(second)} />
                {hasMore ? (
                    <MediaTile
                        media={third}
                        isBackground
                        accessibilityLabel={`See all ${formatMediaCount(mediaItems)}`}
                        onPress={() => navigation.navigate('MediaGrid', { hikeId })}
                        style={styles.fill}
                    >
                        <View style={[styles.overlay, styles.dimmed]}>
                            <AppText variant="title" color="onSlate">
                                +{mediaItems.length - (TILE_COUNT - 1)}
                            </AppText>
                        </View>
                    </MediaTile>
                ) : (
                    <MediaTile {...getTileProps(third)} />
                )}
            </View>
        </View>
    );
}
