import { useEffect, useState } from 'react';

import type { MediaImportSummary } from '../../../domain/media';
import type { HikeMediaGroup, MediaBatch } from '../../../domain/mediaBatch';
import type { Progress } from '../../../domain/progress';
import { useAdapters } from '../../../providers/AdaptersContext';
import {
    useDiscardMediaBatchMutation,
    usePrepareMediaBatchTask,
    useStoreMediaGroupsTask,
} from '../../../store/media.store';

type MediaBatchState =
    | { status: 'idle' }
    | {
          status: 'running';
          verb: 'Sorting' | 'Adding';
          progress: Progress | null;
          onCancel: () => void;
      }
    | { status: 'reviewing'; batch: MediaBatch }
    | { status: 'finished'; summary: MediaImportSummary }
    | { status: 'failed'; message: string };

interface MediaBatchFlow {
    state: MediaBatchState;
    pickBatch: () => Promise<void>;
    storeGroups: (groups: HikeMediaGroup[]) => Promise<void>;
}

export function useMediaBatch(): MediaBatchFlow {
    const { mediaPicker } = useAdapters();
    const prepareTask = usePrepareMediaBatchTask();
    const storeTask = useStoreMediaGroupsTask();
    const [discardMediaBatch] = useDiscardMediaBatchMutation();
    const [settledState, setSettledState] = useState<MediaBatchState>({ status: 'idle' });
    const batch = settledState.status === 'reviewing' ? settledState.batch : null;

    // Whatever ends the review, the files that were not stored are deleted.
    useEffect(
        () => () => {
            if (batch) {
                discardMediaBatch(batch);
            }
        },
        [batch, discardMediaBatch],
    );

    async function pickBatch(): Promise<void> {
        setSettledState({ status: 'idle' });
        const outcome = await prepareTask.start(mediaPicker);
        if (outcome.status === 'failed') {
            setSettledState(outcome);
        } else if (outcome.status === 'succeeded' && outcome.result) {
            setSettledState({ status: 'reviewing', batch: outcome.result });
        }
    }

    async function storeGroups(groups: HikeMediaGroup[]): Promise<void> {
        const outcome = await storeTask.start(groups);
        if (outcome.status === 'failed') {
            setSettledState(outcome);
        } else if (outcome.status === 'succeeded') {
            setSettledState({ status: 'finished', summary: outcome.result });
        }
    }

    const { isRunning, progress, cancel } = storeTask.isRunning ? storeTask : prepareTask;
    const verb = storeTask.isRunning ? 'Adding' : 'Sorting';
    const state: MediaBatchState = isRunning
        ? { status: 'running', verb, progress, onCancel: cancel }
        : settledState;
    return { state, pickBatch, storeGroups };
}
