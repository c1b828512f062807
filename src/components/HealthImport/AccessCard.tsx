import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HealthAccess } from '../../domain/health/workout';
import { useRequestHealthPermissionMutation } from '../../store/health.store';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { PermissionExplanation } from './PermissionExplanation';
import { useOpenHealthSettings } from './useOpenHealthSettings';
import { useStoreWording } from './useStoreWording';

interface AccessCardProps {
    status: Exclude<HealthAccess['status'], 'granted'>;
    hikeId: string | undefined;
}

/** Says why the workouts cannot be listed yet, and what to do about it. */
export function AccessCard({ status, hikeId }: AccessCardProps): ReactElement {
    const navigation = useNavigation();
    const openSettings = useOpenHealthSettings();
    const { storeName, accessHelp } = useStoreWording();
    const [requestPermission] = useRequestHealthPermissionMutation();
    const gpxButton = (
        <Button
            label={hikeId ? 'Use a GPX file' : 'Import GPX files'}
            variant={status === 'unsupported' ? 'primary' : 'link'}
            onPress={() => navigation.dispatch(StackActions.replace('GpxImport', { hikeId }))}
        />
    );

    switch (status) {
        case 'undetermined':
            return <PermissionExplanation />;
        case 'denied':
            return (
                <MessageCard
                    title="Health access is off"
                    message={`Ridgebook needs your permission to read your hiking workouts. ${accessHelp}`}
                >
                    <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
                    {/* Opening the privacy policy closes Android's dialog, which counts as a denial. */}
                    <Button label="Ask again" variant="tonal" onPress={requestPermission} />
                    {gpxButton}
                </MessageCard>
            );
        case 'installRequired':
            return (
                <MessageCard
                    title="Health Connect is needed"
                    message="Android keeps your workouts in Health Connect, which is missing or out of date on this phone. Install or update it, then come back."
                >
                    <Button label="Get Health Connect" icon="download" onPress={openSettings} />
                    {gpxButton}
                </MessageCard>
            );
        case 'unsupported':
            return (
                <MessageCard
                    title="No health app here"
                    message={`${storeName} isn’t available on this device. Most watches and hiking apps can export a GPX file instead.`}
                >
                    {gpxButton}
                </MessageCard>
            );
    }
}
