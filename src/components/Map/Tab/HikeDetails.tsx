import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
    getAltitudeQuantity,
    getDistanceQuantity,
    getDurationQuantity,
} from '../../../domain/format';
import { formatDateTime } from '../../../domain/formatDate';
import type { RouteExtent } from '../../../domain/map/overviewRoutes';
import { useGetHikeOverviewQuery } from '../../../store/hike.store';
import { useUnits } from '../../../store/settings.store';
import { Button } from '../../Common/Button';
import { QueryPlaceholder } from '../../Common/QueryPlaceholder';
import { Stat, StatRow } from '../../Common/Stat';
import { SheetHeader } from './MapSheet';

export function HikeDetails({
    route,
    onClose,
}: {
    route: RouteExtent;
    onClose: () => void;
}): ReactElement {
    const { hikeId } = route;
    const navigation = useNavigation();
    const units = useUnits();
    const query = useGetHikeOverviewQuery(hikeId);
    const hike = query.currentData?.hike;
    const { title, startAt } = hike ?? route;
    return (
        <>
            <SheetHeader title={title} subtitle={formatDateTime(startAt)} onClose={onClose} />
            {hike ? (
                <StatRow>
                    <Stat label="Distance" quantity={getDistanceQuantity(hike.distanceM, units)} />
                    <Stat
                        label="Elevation gain"
                        quantity={getAltitudeQuantity(hike.ascentM, units)}
                    />
                    <Stat label="Duration" quantity={getDurationQuantity(hike.durationSec)} />
                </StatRow>
            ) : (
                <QueryPlaceholder
                    query={query}
                    errorTitle="This hike couldn’t be loaded"
                    skeletonHeights={[43]}
                />
            )}
            <Button
                icon="hiking"
                label="Open hike"
                onPress={() => navigation.navigate('HikeDetail', { hikeId })}
            />
        </>
    );
}
