import type { ReactElement } from 'react';

import { Button } from '../Common/Button';
import { MessageCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { useToast } from '../Common/Toast';
import { RestoreReview } from './RestoreReview';
import { TaskProgress } from './TaskProgress';
import { useRestoreFlow } from './useRestoreFlow';

interface RestorePanelProps {
    /** Renders the state before a file is chosen. */
    renderOffer: (chooseArchive: () => void) => ReactElement;
    onRestored: () => void;
}

/** The whole restore, as the children of a `ScrollContent`. It needs no navigator and no journal. */
export function RestorePanel({ renderOffer, onRestored }: RestorePanelProps): ReactElement {
    const toast = useToast();
    const { stageTask, isCommitting, outcome, chooseArchive, commitBackup, discardBackup } =
        useRestoreFlow(() => {
            toast.showSuccess('Journal restored');
            onRestored();
        });

    if (stageTask.isRunning) {
        return <TaskProgress title="Checking the backup" task={stageTask} />;
    }
    if (isCommitting) {
        return <ProgressCard title="Restoring" detail="Switching journals" progress={null} />;
    }
    if (outcome?.status === 'succeeded') {
        return (
            <RestoreReview
                preview={outcome.result}
                onConfirm={commitBackup}
                onCancel={discardBackup}
            />
        );
    }
    if (outcome?.status === 'failed') {
        return (
            <MessageCard
                icon="archive-alert-outline"
                title="Nothing was restored"
                message={`${outcome.message} Your journal hasn’t been changed.`}
            >
                <Button label="Choose a backup" onPress={chooseArchive} />
                <Button label="Cancel" variant="tonal" onPress={discardBackup} />
            </MessageCard>
        );
    }
    return renderOffer(chooseArchive);
}
