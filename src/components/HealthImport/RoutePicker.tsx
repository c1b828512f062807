import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAttachWorkoutRouteTask } from '../../store/health.store';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { MessageCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { useToast } from '../Common/Toast';
import { LoadingStatus } from './LoadingStatus';
import { SettingsNotice } from './SettingsNotice';
import { useStoreWording } from './useStoreWording';
import { useWorkoutHistory } from './useWorkoutHistory';
import { WorkoutList } from './WorkoutList';

/** Lets the hiker choose the one workout whose route the hike `hikeId` gets. */
export function RoutePicker({ title, hikeId }: { title: string; hikeId: string }): ReactElement {
    const navigation = useNavigation();
    const toast = useToast();
    const { storeName, missingWorkoutsHelp, missingDataHelp } = useStoreWording();
    const { isRunning, start, cancel } = useAttachWorkoutRouteTask();
    const { candidates, isComplete, error, retry } = useWorkoutHistory({
        hikeId,
        isPaused: isRunning,
    });
    const [pressedId, setPressedId] = useState<string | null>(null);
    const [failureMessages, setFailureMessages] = useState<Record<string, string>>({});
    const header = <StackHeader title={title} />;

    if (candidates.length === 0) {
        return (
            <Screen header={header}>
                <ScrollContent>
                    {isComplete ? (
                        <>
                            <MessageCard
                                title="No matching workout"
                                message={`${storeName} shows no hike or walk during this hike. Check the hike’s start time and duration.`}
                            />
                            <SettingsNotice message={missingWorkoutsHelp} />
                        </>
                    ) : (
                        <LoadingStatus error={error} retry={retry} />
                    )}
                </ScrollContent>
            </Screen>
        );
    }

    const workoutId = pressedId ?? candidates[0].id;
    async function addRoute(): Promise<void> {
        const outcome = await start({ hikeId, workoutId });
        if (outcome.status === 'failed') {
            setFailureMessages({ ...failureMessages, [workoutId]: outcome.message });
        } else if (outcome.status === 'succeeded') {
            toast.showSuccess('Route added');
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        }
    }

    return (
        <Screen
            header={header}
            footer={
                isRunning ? (
                    <ProgressCard title="Reading the route" progress={null} onCancel={cancel} />
                ) : (
                    <Button label="Add route" onPress={addRoute} />
                )
            }
        >
            <WorkoutList
                workouts={candidates}
                selectedIds={new Set([workoutId])}
                failureMessagesByWorkoutId={failureMessages}
                isDisabled={isRunning}
                onPressWorkout={setPressedId}
                header={
                    <AppText color="textSecondary">
                        Choose the workout that you recorded on this hike. The hike keeps the
                        figures it already has.
                    </AppText>
                }
                footer={
                    workoutId in failureMessages && <SettingsNotice message={missingDataHelp} />
                }
            />
        </Screen>
    );
}
