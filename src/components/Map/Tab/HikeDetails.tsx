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
    const hike = useGetHikeOverviewQuery(hikeId).currentData?.hike;
    const { title, startAt } = hike ?? route;
    return (
        <>
            <SheetHeader title={title} subtitle={formatDateTime(startAt)} onClose={onClose} />
            <StatRow>
                <Stat
                    label="Distance"
                    quantity={getDistanceQuantity(hike?.distanceM ?? null, units)}
                />
                <Stat
                    label="Elevation gain"
                    quantity={getAltitudeQuantity(hike?.ascentM ?? null, units)}
                />
                <Stat label="Duration" quantity={getDurationQuantity(hike?.durationSec ?? null)} />
            </StatRow>
            <Button
                icon="hiking"
                label="Open hike"
                onPress={() => navigation.navigate('HikeDetail', { hikeId })}
            />
        </>
    );
}
