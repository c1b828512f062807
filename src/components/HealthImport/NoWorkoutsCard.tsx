import type { ReactElement } from 'react';

import type { WorkoutActivity } from '../../domain/health/workout';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { useOpenHealthSettings } from './useOpenHealthSettings';
import { useStoreWording } from './useStoreWording';

interface NoWorkoutsCardProps {
    activity: WorkoutActivity;
    /** Every workout in the store, imported or not. */
    storedWorkouts: { activity: WorkoutActivity }[];
}

export function NoWorkoutsCard({ activity, storedWorkouts }: NoWorkoutsCardProps): ReactElement {
    const { storeName, missingWorkoutsHelp } = useStoreWording();
    const openSettings = useOpenHealthSettings();
    const title = `No ${activity} workouts found`;

    if (storedWorkouts.length === 0) {
        return (
            <MessageCard title={title} message={missingWorkoutsHelp}>
                <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
            </MessageCard>
        );
    }
    if (storedWorkouts.some((workout) => workout.activity === activity)) {
        return (
            <MessageCard
                title="You’re up to date"
                message={`Every ${activity} workout in ${storeName} is already in your journal.`}
            />
        );
    }
    const hint =
        activity === 'hiking'
            ? 'Many apps record a hike as a walk, so look under Walking.'
            : `${storeName} has only hikes.`;
    return <MessageCard title={title} message={hint} />;
}
