import type { ReactElement } from 'react';

import type { HikeOverview } from '../../domain/hike';
import { SectionHeading } from '../Common/Heading';
import { CoverButton } from '../Media/CoverButton';
import { MediaSection } from '../Media/MediaSection';
import { RouteSection } from '../Route/RouteSection';
import { CoverPage } from './CoverPage';
import { HikeActions } from './HikeActions';
import { HikeNotes } from './HikeNotes';
import { HikePlaces } from './HikePlaces';
import { HikeSummaryCard } from './HikeSummaryCard';

export function HikeDetail({ overview }: { overview: HikeOverview }): ReactElement {
    const { hike, places } = overview;
    return (
        <CoverPage
            title={hike.title}
            cover={<CoverButton overview={overview} />}
            isPhotoCover={overview.cover !== null}
            actions={<HikeActions overview={overview} />}
        >
            <HikeSummaryCard hike={hike} />
            <MediaSection hikeId={hike.id} />
            <HikeNotes hike={hike} />
            <SectionHeading title="Route" />
            <RouteSection hikeId={hike.id}>
                <HikePlaces hikeId={hike.id} places={places} />
            </RouteSection>
        </CoverPage>
    );
}
