import type { ReactElement } from 'react';

import { formatCount, formatInteger } from '../../domain/format';
import type { Workout } from '../../domain/health/workout';
import { Button } from '../Common/Button';
import { ErrorNotice } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import type { WorkoutImport } from './useWorkoutImport';

interface ImportFooterProps {
    workoutImport: WorkoutImport;
    selectedWorkouts: Workout[];
}

export function ImportFooter({ workoutImport, selectedWorkouts }: ImportFooterProps): ReactElement {
    const { isRunning, progress, errorMessage, startImport, cancelImport } = workoutImport;
    if (isRunning) {
        const title = progress
            ? `Importing ${formatInteger(progress.completedCount + 1)} of ${formatInteger(progress.totalCount)}`
            : 'Importing';
        return <ProgressCard title={title} progress={progress} onCancel={cancelImport} />;
    }
    const selectedCount = selectedWorkouts.length;
    return (
        <>
            {errorMessage && <ErrorNotice message={errorMessage} />}
            <Button
                label={
                    selectedCount > 0 ? `Import ${formatCount(selectedCount, 'workout')}` : 'Import'
                }
                isDisabled={selectedCount === 0}
                onPress={() => startImport(selectedWorkouts)}
            />
        </>
    );
}
