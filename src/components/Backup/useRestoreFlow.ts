import { useEffect, useRef, useState } from 'react';

import type { RestorePreview } from '../../domain/backup/types';
import { getUserMessage } from '../../domain/errors';
import type { PickedFile } from '../../ports/filePicker';
import { useAdapters } from '../../providers/AdaptersContext';
import {
    useCommitRestoreTask,
    useDiscardStagedRestoreMutation,
    useStageRestoreTask,
} from '../../store/backup.store';
import type { Task, TaskOutcome } from '../../store/useTask';

interface RestoreFlow {
    stageTask: Task<PickedFile, RestorePreview>;
    isCommitting: boolean;
    /** A success means that a backup is staged and waits for the hiker's confirmation. */
    outcome: TaskOutcome<RestorePreview> | null;
    chooseArchive: () => Promise<void>;
    commitBackup: () => Promise<void>;
    discardBackup: () => void;
}

export function useRestoreFlow(onRestored: () => void): RestoreFlow {
    const { filePicker } = useAdapters();
    const stageTask = useStageRestoreTask();
    const commitTask = useCommitRestoreTask();
    const [discardStagedRestore] = useDiscardStagedRestoreMutation();
    const isPickingRef = useRef(false);
    const [outcome, setOutcome] = useState<TaskOutcome<RestorePreview> | null>(null);

    // The media lock runs this after a staging or a commit that is still under way.
    useEffect(() => () => void discardStagedRestore(), [discardStagedRestore]);

    async function chooseArchive(): Promise<void> {
        if (isPickingRef.current) {
            return;
        }
        isPickingRef.current = true;
        try {
            const [file] = await filePicker.pickFiles({ allowsMultiple: false });
            if (file) {
                setOutcome(await stageTask.start(file));
            }
        } catch (error) {
            const message = getUserMessage(error, 'That file couldn’t be opened.');
            setOutcome({ status: 'failed', message });
        }
        isPickingRef.current = false;
    }

    async function commitBackup(): Promise<void> {
        const commitOutcome = await commitTask.start();
        if (commitOutcome.status === 'succeeded') {
            setOutcome(null);
            onRestored();
        } else if (commitOutcome.status === 'failed') {
            setOutcome(commitOutcome);
        }
    }

    function discardBackup(): void {
        setOutcome(null);
        void discardStagedRestore();
    }

    const isCommitting = commitTask.isRunning;
    return { stageTask, isCommitting, outcome, chooseArchive, commitBackup, discardBackup };
}
