import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';

export function NoRouteCard({ hikeId }: { hikeId: string }): ReactElement {
    const navigation = useNavigation();
    return (
        <MessageCard
            icon="map-marker-path"
            title="No route recorded"
            message="Add one to see the map, elevation profile and splits."
        >
            <Button
                variant="tonal"
                icon="file-import-outline"
                label="Add from a GPX file"
                onPress={() => navigation.navigate('GpxImport', { hikeId })}
            />
            <Button
                variant="tonal"
                icon="heart-pulse"
                label="Add from Health"
                onPress={() => navigation.navigate('HealthImport', { hikeId })}
            />
        </MessageCard>
    );
}
