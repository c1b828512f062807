import type { PropsWithChildren, ReactElement } from 'react';

import { useFindRouteInsightsQuery } from '../../store/routeInsights.store';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { AltitudeCard } from './AltitudeCard';
import { ClimbsCard } from './ClimbsCard';
import { HeartRateZonesCard } from './HeartRateZonesCard';
import { NoRouteCard } from './NoRouteCard';
import { RankCard } from './RankCard';
import { RouteCard } from './RouteCard';
import { SplitsCard } from './SplitsCard';
import { TimeCard } from './TimeCard';

const SKELETON_HEIGHTS = [520];

/** The route of a hike and its insights. Its children go below the map, in every state. */
export function RouteSection({
    hikeId,
    children,
}: PropsWithChildren<{ hikeId: string }>): ReactElement {
    const query = useFindRouteInsightsQuery(hikeId);
    const insights = query.error ? undefined : query.currentData;
    return (
        <>
            {insights === undefined && (
                <QueryPlaceholder
                    query={query}
                    errorTitle="The route couldn’t be loaded"
                    skeletonHeights={SKELETON_HEIGHTS}
                />
            )}
            {insights === null && <NoRouteCard hikeId={hikeId} />}
            {insights && <RouteCard insights={insights} />}
            {children}
            {insights && (
                <>
                    <SplitsCard insights={insights} />
                    <TimeCard insights={insights} />
                    <ClimbsCard insights={insights} />
                    <AltitudeCard insights={insights} />
                    <HeartRateZonesCard insights={insights} />
                </>
            )}
            <RankCard hikeId={hikeId} />
        </>
    );
}
