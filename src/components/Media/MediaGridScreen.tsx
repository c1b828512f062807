import { useState, type ReactElement } from 'react';

import type { Media } from '../../domain/media';
import { formatMediaCount } from '../../domain/mediaFormat';
import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersContext';
import { useListMediaQuery } from '../../store/media.store';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { IconButton } from '../Common/IconButton';
import { Screen } from '../Common/Screen';
import { useBackButton } from '../Common/useBackButton';
import { MediaGrid } from './MediaGrid';
import { useMediaActions } from './useMediaActions';
import { useMediaImport } from './useMediaImport';

export function MediaGridScreen({ route, navigation }: RootScreenProps<'MediaGrid'>): ReactElement {
    const { hikeId } = route.params;
    const { haptics } = useAdapters();
    const { currentData: mediaItems = [] } = useListMediaQuery(hikeId);
    const mediaImport = useMediaImport(hikeId);
    const { deleteMedia } = useMediaActions(hikeId);
    /** Null outside selection mode. */
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
    const selectedItems = mediaItems.filter(({ id }) => selectedIds?.has(id));
    const isAllSelected = selectedItems.length === mediaItems.length;

    const endSelection = (): void => setSelectedIds(null);
    useBackButton(selectedIds && endSelection);

    function toggleSelection({ id }: Media): void {
        haptics.playSelection();
        const nextIds = new Set(selectedIds);
        if (!nextIds.delete(id)) {
            nextIds.add(id);
        }
        setSelectedIds(nextIds);
    }

    async function deleteSelection(): Promise<void> {
        if (await deleteMedia(selectedItems)) {
            endSelection();
        }
    }

    function openViewer({ id }: Media): void {
        navigation.navigate('MediaViewer', { hikeId, mediaId: id });
    }

    const header = selectedIds ? (
        <StackHeader title={`${selectedItems.length} selected`} isCancellable onBack={endSelection}>
            <IconButton
                icon={isAllSelected ? 'select-off' : 'select-all'}
                accessibilityLabel={isAllSelected ? 'Clear selection' : 'Select all'}
                onPress={() =>
                    setSelectedIds(new Set(isAllSelected ? [] : mediaItems.map(({ id }) => id)))
                }
            />
        </StackHeader>
    ) : (
        <StackHeader title="Gallery">
            {mediaItems.length > 0 && (
                <>
                    <IconButton
                        icon="check-circle-outline"
                        accessibilityLabel="Select"
                        onPress={() => setSelectedIds(new Set())}
                    />
                    <IconButton
                        icon="plus"
                        accessibilityLabel="Add photos or videos"
                        onPress={mediaImport.start}
                    />
                </>
            )}
        </StackHeader>
    );
    const footer = selectedIds && (
        <Button
            variant="destructive"
            icon="trash-can-outline"
            label={
                selectedItems.length > 0 ? `Delete ${formatMediaCount(selectedItems)}` : 'Delete'
            }
            isDisabled={selectedItems.length === 0}
            onPress={deleteSelection}
        />
    );

    return (
        <Screen header={header} footer={footer}>
            <MediaGrid
                hikeId={hikeId}
                mediaImport={mediaImport}
                selectedIds={selectedIds}
                onPress={selectedIds ? toggleSelection : openViewer}
                onLongPress={toggleSelection}
            />
        </Screen>
    );
}
