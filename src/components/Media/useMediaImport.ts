import { useState } from 'react';

import type { MediaImportSummary } from '../../domain/media';
import { formatImportCounts } from '../../domain/mediaFormat';
import type { Progress } from '../../domain/progress';
import { useAdapters } from '../../providers/AdaptersContext';
import { useAddMediaTask } from '../../store/media.store';
import { useToast } from '../Common/Toast';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { STOP_ADDING_CONFIRMATION } from './confirmations';

type MediaImportState =
    | { status: 'idle' }
    | { status: 'running'; progress: Progress | null }
    | { status: 'failed'; message: string }
    | { status: 'incomplete'; summary: MediaImportSummary };

export interface MediaImport {
    state: MediaImportState;
    start: () => Promise<void>;
    cancel: () => void;
    dismiss: () => void;
}

const IDLE_STATE: MediaImportState = { status: 'idle' };

/** Picks photos and videos and adds them to the hike. `MediaImportStatus` shows its state. */
export function useMediaImport(hikeId: string): MediaImport {
    const { mediaPicker } = useAdapters();
    const toast = useToast();
    const task = useAddMediaTask();
    const [settledState, setSettledState] = useState(IDLE_STATE);
    useDiscardGuard(task.isRunning, STOP_ADDING_CONFIRMATION);

    async function start(): Promise<void> {
        setSettledState(IDLE_STATE);
        const outcome = await task.start({ hikeId, mediaPicker });
        if (outcome.status === 'failed') {
            setSettledState(outcome);
        } else if (outcome.status === 'succeeded') {
            const summary = outcome.result;
            if (summary.failures.length > 0) {
                setSettledState({ status: 'incomplete', summary });
            } else if (summary.addedCount + summary.duplicateCount > 0) {
                toast.showSuccess(formatImportCounts(summary));
            }
        }
    }

    return {
        state: task.isRunning ? { status: 'running', progress: task.progress } : settledState,
        start,
        cancel: task.cancel,
        dismiss: () => setSettledState(IDLE_STATE),
    };
}
