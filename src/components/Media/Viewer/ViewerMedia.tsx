import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Media } from '../../../domain/media';
import { useAdapters } from '../../../providers/AdaptersContext';
import { useThumbnailUri } from '../../../store/media.store';
import { AppText } from '../../Common/AppText';
import { Icon } from '../../Common/Icon';
import { Touchable } from '../../Common/Touchable';
import { useStyles } from './style';

function UnavailableNotice({ type }: Pick<Media, 'type'>): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.unavailable}>
            <Icon
                name={type === 'video' ? 'video-off-outline' : 'image-off-outline'}
                size={48}
                color="onSlateSecondary"
            />
            <AppText variant="heading" color="onSlate" style={styles.centeredText}>
                This {type} can’t be shown
            </AppText>
            <AppText
                color="onSlateSecondary"
                maxFontSizeMultiplier={1.5}
                style={styles.centeredText}
            >
                Its file is missing or damaged. Delete it and add it again, or restore a backup.
            </AppText>
        </View>
    );
}

interface ViewerPhotoProps {
    media: Media;
    accessibilityLabel: string;
    isZoomed: boolean;
}

export function ViewerPhoto({
    media,
    accessibilityLabel,
    isZoomed,
}: ViewerPhotoProps): ReactElement {
    const styles = useStyles();
    const { fileStore } = useAdapters();
    const thumbnailUri = useThumbnailUri(media, 'small');
    const [hasFailed, setHasFailed] = useState(false);
    if (hasFailed) {
        return <UnavailableNotice type="photo" />;
    }
    const source = { uri: fileStore.documentDirectoryUri + media.fileUri };
    return (
        <View style={styles.fill}>
            <Image
                accessible
                accessibilityLabel={accessibilityLabel}
                source={source}
                placeholder={thumbnailUri ? { uri: thumbnailUri } : null}
                contentFit="contain"
                placeholderContentFit="contain"
                cachePolicy="none"
                onError={() => setHasFailed(true)}
                style={styles.fill}
            />
            {isZoomed && (
                <Image
                    aria-hidden
                    source={source}
                    contentFit="contain"
                    cachePolicy="none"
                    style={styles.detailLayer}
                />
            )}
        </View>
    );
}

interface ViewerVideoProps {
    media: Media;
    isPlaying: boolean;
    onPlay: () => void;
}

/** The player is mounted only while `isPlaying`, so a video stops when its page is swiped away. */
export function ViewerVideo({ media, isPlaying, onPlay }: ViewerVideoProps): ReactElement {
    const styles = useStyles();
    const { fileStore, VideoPlayer } = useAdapters();
    const posterUri = useThumbnailUri(media, 'large');
    const [hasFailed, setHasFailed] = useState(false);
    if (hasFailed) {
        return <UnavailableNotice type="video" />;
    }
    if (isPlaying) {
        return (
            <VideoPlayer
                uri={fileStore.documentDirectoryUri + media.fileUri}
                onError={() => setHasFailed(true)}
            />
        );
    }
    return (
        <View style={styles.fill}>
            {posterUri ? (
                <Image
                    source={{ uri: posterUri }}
                    contentFit="contain"
                    cachePolicy="memory"
                    style={styles.fill}
                />
            ) : null}
            <View style={styles.overlay}>
                <Touchable
                    accessibilityLabel="Play video"
                    onPress={onPlay}
                    style={styles.playButton}
                >
                    <Icon name="play" size={44} color="onSlate" />
                </Touchable>
            </View>
        </View>
    );
}
