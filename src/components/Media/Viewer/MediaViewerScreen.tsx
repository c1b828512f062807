import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { useListMediaQuery } from '../../../store/media.store';
import { StackHeader } from '../../Common/Header';
import { QueryPlaceholder } from '../../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../../Common/Screen';
import { MediaPager } from './MediaPager';

export function MediaViewerScreen({
    route,
    navigation,
}: RootScreenProps<'MediaViewer'>): ReactElement | null {
    const { hikeId, mediaId } = route.params;
    const query = useListMediaQuery(hikeId);
    const mediaItems = query.currentData;
    const isEmpty = mediaItems?.length === 0;

    useEffect(() => {
        if (isEmpty) {
            navigation.goBack();
        }
    }, [isEmpty, navigation]);

    if (!mediaItems) {
        return (
            <Screen header={<StackHeader title="Gallery" />}>
                <ScrollContent>
                    <QueryPlaceholder
                        query={query}
                        errorTitle="Your photos couldn’t be loaded"
                        skeletonHeights={[360]}
                    />
                </ScrollContent>
            </Screen>
        );
    }
    return isEmpty ? null : (
        <>
            <StatusBar style="light" />
            <MediaPager
                mediaItems={mediaItems}
                initialMediaId={mediaId}
                onClose={() => navigation.goBack()}
            />
        </>
    );
}
