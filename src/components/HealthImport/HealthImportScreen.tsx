import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { useGetHealthAccessQuery } from '../../store/health.store';
import { StackHeader } from '../Common/Header';
import { Screen, ScrollContent } from '../Common/Screen';
import { AccessCard } from './AccessCard';
import { LoadingStatus } from './LoadingStatus';
import { RoutePicker } from './RoutePicker';
import { useForegroundEffect } from './useForegroundEffect';
import { WorkoutPicker } from './WorkoutPicker';

/** Imports workouts as hikes or, with the `hikeId` parameter, gives that hike a route. */
export function HealthImportScreen({ route }: RootScreenProps<'HealthImport'>): ReactElement {
    const { hikeId } = route.params;
    const { data: access, error, isFetching, refetch } = useGetHealthAccessQuery();
    useForegroundEffect(refetch);
    const title = hikeId ? 'Add a route' : 'Import from Health';

    if (access?.status === 'granted') {
        return hikeId ? (
            <RoutePicker title={title} hikeId={hikeId} />
        ) : (
            <WorkoutPicker title={title} deniedMetrics={access.deniedMetrics} />
        );
    }
    return (
        <Screen header={<StackHeader title={title} />}>
            <ScrollContent>
                {access ? (
                    <AccessCard status={access.status} hikeId={hikeId} />
                ) : (
                    <LoadingStatus error={isFetching ? undefined : error} retry={refetch} />
                )}
            </ScrollContent>
        </Screen>
    );
}
