import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { type HealthMetric, type WorkoutActivity } from '../../domain/health/workout';
import { StackHeader } from '../Common/Header';
import { SectionHeading } from '../Common/Heading';
import { Screen, ScrollContent } from '../Common/Screen';
import { SegmentedControl } from '../Common/SegmentedControl';
import { ImportFooter } from './ImportFooter';
import { LoadingStatus } from './LoadingStatus';
import { NoWorkoutsCard } from './NoWorkoutsCard';
import { SettingsNotice } from './SettingsNotice';
import { useStyles } from './style';
import { useNewWorkouts } from './useNewWorkouts';
import { useStoreWording } from './useStoreWording';
import { useWorkoutImport } from './useWorkoutImport';
import { useWorkoutSelection } from './useWorkoutSelection';
import { WorkoutList } from './WorkoutList';

const FILTER_OPTIONS = [
    { value: 'hiking', label: 'Hiking' },
    { value: 'walking', label: 'Walking' },
] as const;
const METRIC_LABELS: Record<HealthMetric, string> = {
    distance: 'distance',
    ascent: 'elevation gain',
    energy: 'energy',
    heartRate: 'heart rate',
};

function formatDeniedMetrics(deniedMetrics: HealthMetric[]): string {
    const labels = deniedMetrics.map((metric) => METRIC_LABELS[metric]).join(', ');
    return `Ridgebook isn’t allowed to read ${labels.replace(/, ([^,]+)$/, ' or $1')}, so imported hikes may be incomplete.`;
}

export function WorkoutPicker({
    title,
    deniedMetrics,
}: {
    title: string;
    deniedMetrics: HealthMetric[];
}): ReactElement {
    const styles = useStyles();
    const { missingDataHelp } = useStoreWording();
    const [activity, setActivity] = useState<WorkoutActivity>('hiking');
    const workoutImport = useWorkoutImport();
    const { isRunning } = workoutImport;
    const { candidates, newWorkouts, isComplete, error, retry } = useNewWorkouts({
        isPaused: isRunning,
    });
    const shownWorkouts = newWorkouts[activity];
    const selection = useWorkoutSelection(shownWorkouts);
    const selectedWorkouts = [...newWorkouts.hiking, ...newWorkouts.walking].filter(({ id }) =>
        selection.selectedIds.has(id),
    );

    const label = selection.isAllSelected ? 'Deselect all' : 'Select all';
    const selectAllAction = { label, accessibilityLabel: label, onPress: selection.toggleAll };
    const listHeader = (
        <>
            {deniedMetrics.length > 0 && (
                <SettingsNotice message={formatDeniedMetrics(deniedMetrics)} />
            )}
            <SectionHeading
                title={formatCount(
                    shownWorkouts.length,
                    activity === 'hiking' ? 'new hike' : 'new walk',
                )}
                action={selection.canSelectAll && !isRunning ? selectAllAction : undefined}
            />
        </>
    );
    const loadingStatus = (
        <LoadingStatus hasWorkouts={shownWorkouts.length > 0} error={error} retry={retry} />
    );
    const hasFooter = shownWorkouts.length > 0 || selectedWorkouts.length > 0;

    return (
        <Screen
            header={<StackHeader title={title} />}
            footer={
                hasFooter && (
                    <ImportFooter
                        workoutImport={workoutImport}
                        selectedWorkouts={selectedWorkouts}
                    />
                )
            }
        >
            {candidates.length > 0 && (
                <View style={styles.toolbar}>
                    <SegmentedControl
                        options={FILTER_OPTIONS}
                        value={activity}
                        onChange={setActivity}
                    />
                </View>
            )}
            {shownWorkouts.length === 0 ? (
                <ScrollContent>
                    {isComplete ? (
                        <NoWorkoutsCard
                            activity={activity}
                            storedWorkouts={candidates}
                            onChangeActivity={setActivity}
                        />
                    ) : (
                        loadingStatus
                    )}
                </ScrollContent>
            ) : (
                <WorkoutList
                    // A new list starts at the top, and reads distances with the new permissions.
                    key={[activity, ...deniedMetrics].join()}
                    workouts={shownWorkouts}
                    selectedIds={selection.selectedIds}
                    failureMessagesByWorkoutId={workoutImport.failureMessagesByWorkoutId}
                    isDisabled={isRunning}
                    onPressWorkout={selection.toggleWorkout}
                    header={listHeader}
                    footer={
                        isComplete ? <SettingsNotice message={missingDataHelp} /> : loadingStatus
                    }
                />
            )}
        </Screen>
    );
}
