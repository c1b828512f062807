import { useNavigation } from '@react-navigation/native';
import clamp from 'lodash/clamp';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatMediaCluster } from '../../domain/insights/formatInsights';
import { clusterMediaOnProfile } from '../../domain/mediaCluster';
import type { MediaPosition } from '../../domain/mediaPosition';
import type { UnitSystem } from '../../domain/settings';
import { useThumbnailUris } from '../../store/media.store';
import { TOUCH_SIZE } from '../../theme/metrics';
import { AppText } from '../Common/AppText';
import { Touchable } from '../Common/Touchable';
import { Thumbnail } from '../Media/Thumbnail';
import { useChartStyles } from './chart.style';
import type { ChartFrame } from './chartFrame';

interface ChartPhotosProps {
    positions: MediaPosition[];
    frame: ChartFrame;
    units: UnitSystem;
}

/** Thumbnails along the distance axis. They lie below the plot, where they cannot catch a drag. */
export function ChartPhotos({ positions, frame, units }: ChartPhotosProps): ReactElement {
    const styles = useChartStyles();
    const navigation = useNavigation();
    const radiusM = frame.getDistanceM(frame.padding.left + TOUCH_SIZE);
    const clusters = useMemo(() => clusterMediaOnProfile(positions, radiusM), [positions, radiusM]);
    const thumbnailUris = useThumbnailUris(clusters.map((cluster) => cluster.media));
    return (
        <View testID="profile-photos" style={styles.photoStrip}>
            {clusters.map((cluster, index) => {
                const { media, mediaCount, distanceM } = cluster;
                const left = clamp(
                    frame.getX(distanceM) - TOUCH_SIZE / 2,
                    0,
                    frame.width - TOUCH_SIZE + 8,
                );
                return (
                    <Touchable
                        key={media.id}
                        accessibilityLabel={formatMediaCluster(cluster, units)}
                        onPress={() =>
                            navigation.navigate('MediaViewer', {
                                hikeId: media.hikeId,
                                mediaId: media.id,
                            })
                        }
                        style={[styles.photoTarget, { left }]}
                    >
                        <View style={styles.photo}>
                            <Thumbnail
                                testID="profile-thumbnail"
                                uri={thumbnailUris?.[index]}
                                type={media.type}
                            />
                        </View>
                        {mediaCount > 1 && (
                            <View style={styles.photoCount}>
                                <AppText
                                    variant="labelBold"
                                    color="onAction"
                                    maxFontSizeMultiplier={1}
                                    style={styles.photoCountText}
                                >
                                    {mediaCount}
                                </AppText>
                            </View>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}
