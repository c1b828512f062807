import type { ReactElement } from 'react';

import { formatByteCount, formatCount } from '../../domain/format';
import { getTotalSizeBytes } from '../../domain/storageSummary';
import { useGetStorageSummaryQuery } from '../../store/privacy.store';
import { AppText } from '../Common/AppText';
import { RowGroup } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';

interface SizeRowProps {
    icon: IconName;
    title: string;
    sizeBytes: number;
}

function SizeRow({ icon, title, sizeBytes }: SizeRowProps): ReactElement {
    return (
        <ListRow
            icon={icon}
            title={title}
            trailing={<AppText color="textSecondary">{formatByteCount(sizeBytes)}</AppText>}
        />
    );
}

/** The count and size of everything in the journal. */
export function StoredData(): ReactElement {
    const query = useGetStorageSummaryQuery();
    if (!query.data) {
        return (
            <QueryPlaceholder
                query={query}
                errorTitle="Your data couldn’t be counted"
                skeletonHeights={[274]}
            />
        );
    }
    const { hikes, routes, photos, videos, placeCount } = query.data;
    return (
        <RowGroup>
            <SizeRow
                icon="hiking"
                title={`${formatCount(hikes.count, 'hike')}, ${formatCount(placeCount, 'place')}`}
                sizeBytes={hikes.sizeBytes}
            />
            <SizeRow
                icon="map-marker-path"
                title={formatCount(routes.count, 'route')}
                sizeBytes={routes.sizeBytes}
            />
            <SizeRow
                icon="image-outline"
                title={formatCount(photos.count, 'photo')}
                sizeBytes={photos.sizeBytes}
            />
            <SizeRow
                icon="video-outline"
                title={formatCount(videos.count, 'video')}
                sizeBytes={videos.sizeBytes}
            />
            <ListRow
                icon="cellphone"
                title="Whole journal"
                trailing={
                    <AppText variant="bodyBold">
                        {formatByteCount(getTotalSizeBytes(query.data))}
                    </AppText>
                }
            />
        </RowGroup>
    );
}
