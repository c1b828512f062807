import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount, formatInteger } from '../../domain/format';
import {
    WORKOUT_ACTIVITIES,
    type HealthMetric,
    type WorkoutActivity,
} from '../../domain/health/workout';
import { useListImportedWorkoutIdsQuery } from '../../store/health.store';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { SectionHeading } from '../Common/Heading';
import { ErrorNotice } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { SegmentedControl } from '../Common/SegmentedControl';
import { LoadingStatus } from './LoadingStatus';
import { NoWorkoutsCard } from './NoWorkoutsCard';
import { SettingsNotice } from './SettingsNotice';
import { useStyles } from './style';
import { useStoreWording } from './useStoreWording';
import { useWorkoutHistory } from './useWorkoutHistory';
import { useWorkoutImport } from './useWorkoutImport';
import { useWorkoutSelection } from './useWorkoutSelection';
import { WorkoutList } from './WorkoutList';

const ACTIVITY_LABELS: Record<WorkoutActivity, string> = { hiking: 'Hiking', walking: 'Walking' };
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
    const { isRunning, progress, errorMessage } = workoutImport;
    const history = useWorkoutHistory({ isPaused: isRunning });
    const importedIdsQuery = useListImportedWorkoutIdsQuery();
    const importedIds = importedIdsQuery.data;

    const newWorkouts = useMemo(() => {
        const importedIdSet = new Set(importedIds);
        return importedIds ? history.candidates.filter(({ id }) => !importedIdSet.has(id)) : [];
    }, [history.candidates, importedIds]);
    const workoutsByActivity = useMemo(
        () => ({
            hiking: newWorkouts.filter((workout) => workout.activity === 'hiking'),
            walking: newWorkouts.filter((workout) => workout.activity === 'walking'),
        }),
        [newWorkouts],
    );
    const shownWorkouts = workoutsByActivity[activity];
    const selection = useWorkoutSelection(shownWorkouts);
    const selectedWorkouts = newWorkouts.filter(({ id }) => selection.selectedIds.has(id));
    const isLoaded = history.isComplete && !history.error && importedIds !== undefined;
    const status = importedIdsQuery.error
        ? { error: importedIdsQuery.error, retry: importedIdsQuery.refetch }
        : history;

    const footer = isRunning ? (
        <ProgressCard
            title={
                progress
                    ? `Importing ${formatInteger(progress.completedCount + 1)} of ${formatInteger(progress.totalCount)}`
                    : 'Importing'
            }
            progress={progress}
            onCancel={workoutImport.cancelImport}
        />
    ) : (
        <>
            {errorMessage && <ErrorNotice message={errorMessage} />}
            <Button
                label={
                    selectedWorkouts.length > 0
                        ? `Import ${formatCount(selectedWorkouts.length, 'workout')}`
                        : 'Import'
                }
                isDisabled={selectedWorkouts.length === 0}
                onPress={() => workoutImport.startImport(selectedWorkouts)}
            />
        </>
    );
    const selectAllLabel = selection.isAllSelected ? 'Deselect all' : 'Select all';

    return (
        <Screen
            header={<StackHeader title={title} />}
            footer={(shownWorkouts.length > 0 || selectedWorkouts.length > 0) && footer}
        >
            {history.candidates.length > 0 && (
                <View style={styles.toolbar}>
                    <SegmentedControl
                        options={WORKOUT_ACTIVITIES.map((value) => ({
                            value,
                            label: `${ACTIVITY_LABELS[value]} · ${formatInteger(workoutsByActivity[value].length)}`,
                        }))}
                        value={activity}
                        onChange={setActivity}
                    />
                </View>
            )}
            {shownWorkouts.length === 0 ? (
                <ScrollContent>
                    {isLoaded ? (
                        <NoWorkoutsCard activity={activity} storedWorkouts={history.candidates} />
                    ) : (
                        <LoadingStatus error={status.error} retry={status.retry} />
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
                    header={
                        <>
                            {deniedMetrics.length > 0 && (
                                <SettingsNotice message={formatDeniedMetrics(deniedMetrics)} />
                            )}
                            <SectionHeading
                                title="Not imported yet"
                                action={
                                    selection.canSelectAll && !isRunning
                                        ? {
                                              label: selectAllLabel,
                                              accessibilityLabel: selectAllLabel,
                                              onPress: selection.toggleAll,
                                          }
                                        : undefined
                                }
                            />
                        </>
                    }
                    footer={
                        isLoaded ? (
                            <SettingsNotice message={missingDataHelp} />
                        ) : (
                            <LoadingStatus hasWorkouts error={status.error} retry={status.retry} />
                        )
                    }
                />
            )}
        </Screen>
    );
}
