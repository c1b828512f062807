import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Workout, WorkoutActivity } from '../../domain/health/workout';
import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { useOpenHealthSettings } from './useOpenHealthSettings';
import { useStoreWording } from './useStoreWording';

interface NoWorkoutsCardProps {
    activity: WorkoutActivity;
    /** Every workout in the store, imported or not. */
    storedWorkouts: Workout[];
    onChangeActivity: (activity: WorkoutActivity) => void;
}

export function NoWorkoutsCard({
    activity,
    storedWorkouts,
    onChangeActivity,
}: NoWorkoutsCardProps): ReactElement {
    const navigation = useNavigation();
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
            >
                <Button label="Back to your hikes" onPress={navigation.goBack} />
            </MessageCard>
        );
    }
    return activity === 'hiking' ? (
        <MessageCard title={title} message="Many apps record a hike as a walk.">
            <Button label="Show walks" icon="walk" onPress={() => onChangeActivity('walking')} />
        </MessageCard>
    ) : (
        <MessageCard title={title} message={`${storeName} has hikes, but no walks.`}>
            <Button label="Show hikes" icon="hiking" onPress={() => onChangeActivity('hiking')} />
        </MessageCard>
    );
}
