import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '../../../domain/media';
import { formatMediaLabel } from '../../../domain/mediaFormat';
import { DismissibleView } from './DismissibleView';
import { useStyles } from './style';
import { BAR_HEIGHT, ViewerBars } from './ViewerBars';
import { ViewerPhoto, ViewerVideo } from './ViewerMedia';
import { ZoomableView } from './ZoomableView';

interface MediaPagerProps {
    /** Not empty. */
    mediaItems: Media[];
    initialMediaId: string;
    onClose: () => void;
}

export function MediaPager({ mediaItems, initialMediaId, onClose }: MediaPagerProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { width, height } = useSafeAreaFrame();
    const listRef = useRef<FlatList<Media>>(null);
    const [initialIndex] = useState(() =>
        Math.max(
            0,
            mediaItems.findIndex(({ id }) => id === initialMediaId),
        ),
    );
    const [scrollIndex, setScrollIndex] = useState(initialIndex);
    const [playingId, setPlayingId] = useState<string | null>(initialMediaId);
    const [zoomedId, setZoomedId] = useState<string | null>(null);
    const [areBarsHidden, setAreBarsHidden] = useState(false);
    // Deleting the last item leaves `scrollIndex` past the end.
    const index = clamp(scrollIndex, 0, mediaItems.length - 1);
    const currentMedia = mediaItems[index];
    const isZoomed = zoomedId === currentMedia.id;

    useEffect(() => {
        if (scrollIndex >= mediaItems.length) {
            listRef.current?.scrollToIndex({ index: mediaItems.length - 1, animated: false });
        }
    }, [mediaItems.length, scrollIndex]);

    function changePage(nextIndex: number): void {
        if (nextIndex !== scrollIndex) {
            setScrollIndex(nextIndex);
            setPlayingId(null);
            setZoomedId(null);
        }
    }

    function stepToPage(nextIndex: number): void {
        changePage(nextIndex);
        listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
    }

    function renderContent(media: Media, mediaIndex: number): ReactElement {
        if (media.type === 'video') {
            // The bars must not cover the player's own controls.
            const padding = {
                paddingTop: insets.top + BAR_HEIGHT,
                paddingBottom: insets.bottom + BAR_HEIGHT,
            };
            return (
                <View style={[styles.fill, padding]}>
                    <ViewerVideo
                        media={media}
                        isPlaying={media.id === playingId}
                        onPlay={() => setPlayingId(media.id)}
                    />
                </View>
            );
        }
        return (
            <ZoomableView
                imageSize={media}
                pageSize={{ width, height }}
                isZoomed={media.id === zoomedId}
                onZoomChange={(isPageZoomed) => setZoomedId(isPageZoomed ? media.id : null)}
                onTap={() => setAreBarsHidden(!areBarsHidden)}
            >
                <ViewerPhoto
                    media={media}
                    accessibilityLabel={formatMediaLabel(media, mediaIndex)}
                    isZoomed={media.id === zoomedId}
                />
            </ZoomableView>
        );
    }

    return (
        <View style={styles.screen}>
            <FlatList
                ref={listRef}
                testID="media-pager"
                data={mediaItems}
                horizontal
                pagingEnabled
                scrollEnabled={!isZoomed}
                showsHorizontalScrollIndicator={false}
                initialScrollIndex={initialIndex}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(_, itemIndex) => ({
                    index: itemIndex,
                    length: width,
                    offset: width * itemIndex,
                })}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) =>
                    changePage(Math.round(nativeEvent.contentOffset.x / width))
                }
                renderItem={({ item, index: itemIndex }) => (
                    <View
                        aria-hidden={itemIndex !== index}
                        style={[styles.page, { width, height }]}
                    >
                        <DismissibleView isEnabled={!isZoomed} onDismiss={onClose}>
                            {renderContent(item, itemIndex)}
                        </DismissibleView>
                    </View>
                )}
            />
            {(!areBarsHidden || currentMedia.type === 'video') && (
                <ViewerBars
                    media={currentMedia}
                    index={index}
                    mediaCount={mediaItems.length}
                    onIndexChange={stepToPage}
                />
            )}
        </View>
    );
}
