import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '../../domain/media';
import { formatMediaCount, formatMediaLabel } from '../../domain/mediaFormat';
import { useCoverId, useListMediaQuery } from '../../store/media.store';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { MessageCard } from '../Common/MessageCard';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { ScrollContent } from '../Common/Screen';
import { MediaImportStatus } from './MediaImportStatus';
import { MediaTile, TileBadge } from './MediaTile';
import { useStyles } from './style';
import type { MediaImport } from './useMediaImport';

const COLUMN_COUNT = 3;

interface MediaGridProps {
    hikeId: string;
    mediaImport: MediaImport;
    /** Replaces the count above the grid. */
    caption?: string;
    /** While it is set, each tile is a checkbox. */
    selectedIds?: ReadonlySet<string> | null;
    onPress: (media: Media) => void;
    onLongPress?: (media: Media) => void;
}

interface GridCellProps extends ComponentProps<typeof MediaTile> {
    isCover: boolean;
    isSelected: boolean | undefined;
}

function GridCell({ isCover, isSelected, ...tileProps }: GridCellProps): ReactElement {
    const styles = useStyles();
    const isCheckbox = isSelected !== undefined;
    return (
        <View style={styles.gridCell}>
            <MediaTile
                {...tileProps}
                role={isCheckbox ? 'checkbox' : 'button'}
                aria-checked={isSelected}
                style={styles.gridTile}
            >
                {isSelected && <View style={[styles.overlay, styles.dimmed]} />}
                {isCover && !isCheckbox && <TileBadge text="Cover" style={styles.coverBadge} />}
                {isCheckbox && (
                    <View style={[styles.selectionMark, isSelected && styles.selectedMark]}>
                        {isSelected && <Icon name="check-bold" size={16} color="slate" />}
                    </View>
                )}
            </MediaTile>
        </View>
    );
}

/** All of a hike's media in time order, with its loading, error and empty states. */
export function MediaGrid({
    hikeId,
    mediaImport,
    caption,
    selectedIds,
    onPress,
    onLongPress,
}: MediaGridProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const query = useListMediaQuery(hikeId);
    const coverId = useCoverId(hikeId);
    const mediaItems = query.currentData;

    if (!mediaItems?.length) {
        return (
            <ScrollContent>
                <MediaImportStatus mediaImport={mediaImport} />
                {!mediaItems && (
                    <QueryPlaceholder
                        query={query}
                        errorTitle="Your photos couldn’t be loaded"
                        skeletonHeights={[116, 116, 116]}
                    />
                )}
                {mediaItems && mediaImport.state.status === 'idle' && (
                    <MessageCard
                        title="No photos yet"
                        message="Add a few from your library. The earliest becomes the cover."
                    >
                        <Button
                            icon="image-plus"
                            label="Add photos or videos"
                            onPress={mediaImport.start}
                        />
                    </MessageCard>
                )}
            </ScrollContent>
        );
    }
    return (
        <FlashList
            data={mediaItems}
            numColumns={COLUMN_COUNT}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
                ...styles.gridContent,
                paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
            }}
            ListHeaderComponent={
                <View style={styles.gridHeader}>
                    <MediaImportStatus mediaImport={mediaImport} />
                    <AppText variant="label" color="textSecondary">
                        {caption ?? formatMediaCount(mediaItems)}
                    </AppText>
                </View>
            }
            renderItem={({ item, index }) => (
                <GridCell
                    media={item}
                    isCover={item.id === coverId}
                    isSelected={selectedIds?.has(item.id)}
                    accessibilityLabel={
                        formatMediaLabel(item, index) + (item.id === coverId ? ', cover' : '')
                    }
                    onPress={() => onPress(item)}
                    onLongPress={onLongPress && (() => onLongPress(item))}
                />
            )}
        />
    );
}
