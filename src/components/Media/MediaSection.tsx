import type { ReactElement } from 'react';

import { useCoverId, useListMediaQuery } from '../../store/media.store';
import { RowGroup } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { MediaImportStatus } from './MediaImportStatus';
import { MediaMosaic } from './MediaMosaic';
import { useMediaImport } from './useMediaImport';

/** The photos and videos on the hike detail screen. */
export function MediaSection({ hikeId }: { hikeId: string }): ReactElement {
    const query = useListMediaQuery(hikeId);
    const coverId = useCoverId(hikeId);
    const mediaImport = useMediaImport(hikeId);
    const mediaItems = query.currentData;
    const addAction = {
        label: 'Add',
        accessibilityLabel: 'Add photos or videos',
        onPress: mediaImport.start,
    };
    const canAddMore = Boolean(mediaItems?.length) && mediaImport.state.status !== 'running';
    return (
        <>
            <SectionHeading title="Photos and videos" action={canAddMore ? addAction : undefined} />
            <MediaImportStatus mediaImport={mediaImport} />
            {!mediaItems && (
                <QueryPlaceholder
                    query={query}
                    errorTitle="Your photos couldn’t be loaded"
                    skeletonHeights={[200]}
                />
            )}
            {mediaItems && mediaItems.length > 0 && (
                <MediaMosaic mediaItems={mediaItems} coverId={coverId} />
            )}
            {mediaItems?.length === 0 && mediaImport.state.status === 'idle' && (
                <RowGroup>
                    <ListRow
                        icon="image-plus"
                        title={addAction.accessibilityLabel}
                        subtitle="Your earliest photo becomes the cover"
                        accessibilityLabel={addAction.accessibilityLabel}
                        onPress={mediaImport.start}
                    />
                </RowGroup>
            )}
        </>
    );
}
