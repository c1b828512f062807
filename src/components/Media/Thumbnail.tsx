import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Media } from '../../domain/media';
import { Icon } from '../Common/Icon';
import { useStyles } from './style';

interface ThumbnailProps {
    /** Undefined while it loads, and null when there is none. */
    uri: string | null | undefined;
    /** Selects the icon: a play badge, or a photo's placeholder. Without it there is no icon. */
    type?: Media['type'];
    testID?: string;
}

/** Fills its parent. */
export function Thumbnail({ uri, type, testID = 'thumbnail' }: ThumbnailProps): ReactElement {
    const styles = useStyles();
    const [failedUri, setFailedUri] = useState<string | null>(null);
    const isUnavailable = uri === null || uri === failedUri;
    return (
        <View style={styles.thumbnail}>
            {uri && !isUnavailable ? (
                <Image
                    testID={testID}
                    source={{ uri }}
                    recyclingKey={uri}
                    // The default policy would keep a copy on disk after the photo is deleted.
                    cachePolicy="memory"
                    transition={120}
                    onError={() => setFailedUri(uri)}
                    style={styles.fill}
                />
            ) : null}
            {type === 'video' && (
                <View style={styles.overlay}>
                    <View style={styles.playBadge}>
                        <Icon name="play" color="onSlate" />
                    </View>
                </View>
            )}
            {type === 'photo' && isUnavailable && (
                <View testID="thumbnail-placeholder" style={styles.overlay}>
                    <Icon name="image-off-outline" size={28} color="textSecondary" />
                </View>
            )}
        </View>
    );
}
