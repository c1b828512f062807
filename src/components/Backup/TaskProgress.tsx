import { useState, type ReactElement } from 'react';

import type { Progress } from '../../domain/progress';
import { AppText } from '../Common/AppText';
import { ProgressCard } from '../Common/ProgressCard';
import { useStyles } from './style';

interface TaskProgressProps {
    title: string;
    task: { progress: Progress | null; cancel: () => void };
}

/** A native copy cannot be interrupted, so a cancellation is acknowledged before it takes effect. */
export function TaskProgress({ title, task }: TaskProgressProps): ReactElement {
    const styles = useStyles();
    const [isCancelling, setIsCancelling] = useState(false);

    function cancelTask(): void {
        setIsCancelling(true);
        task.cancel();
    }

    if (isCancelling) {
        return <ProgressCard title="Cancelling" detail="Finishing this step" progress={null} />;
    }
    return (
        <>
            <ProgressCard
                title={title}
                detail={task.progress?.label}
                progress={task.progress?.totalCount ? task.progress : null}
                onCancel={cancelTask}
            />
            <AppText variant="caption" color="textSecondary" style={styles.footnote}>
                Stay on this screen until it’s done.
            </AppText>
        </>
    );
}
