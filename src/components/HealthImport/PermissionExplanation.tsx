import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRequestHealthPermissionMutation } from '../../store/health.store';
import { Button } from '../Common/Button';
import { ListRow } from '../Common/ListRow';
import { ErrorNotice, MessageCard } from '../Common/MessageCard';
import { useStyles } from './style';
import { useStoreWording } from './useStoreWording';

/** Shown before the system's permission dialog. */
export function PermissionExplanation(): ReactElement {
    const styles = useStyles();
    const { storeName, routeHelp } = useStoreWording();
    const [requestPermission, { isLoading, error }] = useRequestHealthPermissionMutation();
    return (
        <MessageCard
            title="Bring in your hikes"
            message={`Next, ${storeName} asks what Ridgebook may read.`}
        >
            <View style={styles.explanationRows}>
                <ListRow
                    icon="hiking"
                    title="Hikes and walks"
                    subtitle="With distance, elevation gain, energy and heart rate"
                />
                <ListRow icon="map-marker-path" title="Routes" subtitle={routeHelp} />
                <ListRow
                    icon="lock-outline"
                    title="Read only, on this phone"
                    subtitle="Nothing is saved until you tap Import"
                />
            </View>
            {error && <ErrorNotice message={error.message ?? ''} />}
            <Button label="Continue" isLoading={isLoading} onPress={requestPermission} />
        </MessageCard>
    );
}
