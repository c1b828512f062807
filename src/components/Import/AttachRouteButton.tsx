import type { ReactElement } from 'react';

import type { GpxHike } from '../../domain/gpx/review';
import { useAttachGpxRouteTask } from '../../store/gpx.store';
import { Button } from '../Common/Button';
import { useToast } from '../Common/Toast';

interface AttachRouteButtonProps {
    label: string;
    hikeId: string;
    hike: GpxHike;
    onAttached: () => void;
}

export function AttachRouteButton({
    label,
    hikeId,
    hike,
    onAttached,
}: AttachRouteButtonProps): ReactElement {
    const toast = useToast();
    const { isRunning, start } = useAttachGpxRouteTask();

    async function handlePress(): Promise<void> {
        const outcome = await start({ hikeId, hike });
        if (outcome.status === 'failed') {
            toast.showError(outcome);
        } else if (outcome.status === 'succeeded') {
            toast.showSuccess('Route added');
            onAttached();
        }
    }

    return (
        <Button label={label} icon="map-marker-path" isLoading={isRunning} onPress={handlePress} />
    );
}
