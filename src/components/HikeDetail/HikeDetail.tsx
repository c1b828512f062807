import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HikeOverview } from '../../domain/hike';
import { Card } from '../Common/Card';
import { MessageCard } from '../Common/MessageCard';
import { RouteThumbnail } from '../HikeList/RouteThumbnail';
import { CoverButton } from '../Media/CoverButton';
import { MediaSection } from '../Media/MediaSection';
import { CoverPage } from './CoverPage';
import { HikeActions } from './HikeActions';
import { HikeNotes } from './HikeNotes';
import { HikePlaces } from './HikePlaces';
import { HikeSummaryCard } from './HikeSummaryCard';

export function HikeDetail({ overview }: { overview: HikeOverview }): ReactElement {
    const { hike, outline, places } = overview;
    return (
        <CoverPage
            title={hike.title}
            cover={<CoverButton overview={overview} />}
            actions={<HikeActions overview={overview} />}
        >
            <HikeSummaryCard hike={hike} />
            <MediaSection hikeId={hike.id} />
            <HikeNotes hike={hike} />
            {outline ? (
                <Card>
                    <View>
                        <RouteThumbnail outline={outline} width={256} height={180} />
                    </View>
                </Card>
            ) : (
                <MessageCard
                    icon="map-marker-path"
                    title="No route recorded"
                    message="This hike has no track."
                />
            )}
            <HikePlaces hikeId={hike.id} places={places} />
        </CoverPage>
    );
}
