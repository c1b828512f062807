import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { TabParamList } from '../../../navigation/types';
import { useFindLatestHikeBoundsQuery } from '../../../store/map.store';
import { useListPlacesQuery } from '../../../store/place.store';
import { TabHeader } from '../../Common/Header';
import { QueryPlaceholder } from '../../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../../Common/Screen';
import { JournalOverview } from './JournalOverview';

export function MapScreen({ route }: { route: RouteProp<TabParamList, 'Map'> }): ReactElement {
    const placesQuery = useListPlacesQuery();
    const boundsQuery = useFindLatestHikeBoundsQuery();
    if (placesQuery.data && boundsQuery.data !== undefined) {
        return (
            <JournalOverview
                places={placesQuery.data}
                latestHikeBounds={boundsQuery.data}
                params={route.params}
            />
        );
    }
    return (
        <Screen header={<TabHeader title="Map" />}>
            <ScrollContent>
                <QueryPlaceholder
                    query={placesQuery.data ? boundsQuery : placesQuery}
                    errorTitle="The map couldn’t be loaded"
                    skeletonHeights={[48, 520]}
                />
            </ScrollContent>
        </Screen>
    );
}
