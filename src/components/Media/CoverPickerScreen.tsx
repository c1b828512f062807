import type { ReactElement } from 'react';

import type { Media } from '../../domain/media';
import type { RootScreenProps } from '../../navigation/types';
import { useListMediaQuery } from '../../store/media.store';
import { StackHeader } from '../Common/Header';
import { IconButton } from '../Common/IconButton';
import { Screen } from '../Common/Screen';
import { MediaGrid } from './MediaGrid';
import { useMediaActions } from './useMediaActions';
import { useMediaImport } from './useMediaImport';

export function CoverPickerScreen({
    route,
    navigation,
}: RootScreenProps<'CoverPicker'>): ReactElement {
    const { hikeId } = route.params;
    const { currentData: mediaItems = [] } = useListMediaQuery(hikeId);
    const mediaImport = useMediaImport(hikeId);
    const { setCover } = useMediaActions(hikeId);

    async function chooseCover(media: Media): Promise<void> {
        // A second tap resolves after the first has closed this screen.
        if ((await setCover(media)) && navigation.isFocused()) {
            navigation.goBack();
        }
    }

    const header = (
        <StackHeader title="Cover photo">
            {mediaItems.length > 0 && (
                <IconButton
                    icon="plus"
                    accessibilityLabel="Add photos or videos"
                    onPress={mediaImport.start}
                />
            )}
        </StackHeader>
    );
    return (
        <Screen header={header}>
            <MediaGrid
                hikeId={hikeId}
                mediaImport={mediaImport}
                caption="Tap a photo to make it the cover."
                onPress={chooseCover}
            />
        </Screen>
    );
}
