import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';

import type { HikeMediaGroup, MediaBatch } from '../../../domain/mediaBatch';
import { formatImportCounts, formatMediaCount } from '../../../domain/mediaFormat';
import type { RootScreenProps } from '../../../navigation/types';
import { Button } from '../../Common/Button';
import { StackHeader } from '../../Common/Header';
import { ErrorCard, MessageCard } from '../../Common/MessageCard';
import { Screen, ScrollContent } from '../../Common/Screen';
import { useDiscardGuard } from '../../Common/useDiscardGuard';
import { DISCARD_BATCH_CONFIRMATION, STOP_ADDING_CONFIRMATION } from '../confirmations';
import { FailureSummary, MediaProgress } from '../MediaImportStatus';
import { BatchReview } from './BatchReview';
import { useMediaBatch } from './useMediaBatch';

const HEADER = <StackHeader title="Add photos" />;

interface ReviewScreenProps {
    batch: MediaBatch;
    onConfirm: (groups: HikeMediaGroup[]) => void;
    onPickAgain: () => void;
}

function ReviewScreen({ batch, onConfirm, onPickAgain }: ReviewScreenProps): ReactElement {
    const [excludedHikeIds, setExcludedHikeIds] = useState<string[]>([]);
    const groups = batch.groups.filter(({ hike }) => !excludedHikeIds.includes(hike.id));
    const files = groups.flatMap((group) => group.files);
    useDiscardGuard(files.length > 0, DISCARD_BATCH_CONFIRMATION);

    const footer =
        files.length > 0 ? (
            <Button label={`Add ${formatMediaCount(files)}`} onPress={() => onConfirm(groups)} />
        ) : (
            <Button label="Choose other photos" variant="secondary" onPress={onPickAgain} />
        );
    return (
        <Screen header={HEADER} footer={footer}>
            <BatchReview
                batch={batch}
                excludedHikeIds={excludedHikeIds}
                onToggleHike={(hikeId) => setExcludedHikeIds(xor(excludedHikeIds, [hikeId]))}
            />
        </Screen>
    );
}

export function MediaBatchScreen({ navigation }: RootScreenProps<'MediaBatch'>): ReactElement {
    const { state, pickBatch, storeGroups } = useMediaBatch();
    useDiscardGuard(state.status === 'running', STOP_ADDING_CONFIRMATION);

    if (state.status === 'reviewing') {
        return <ReviewScreen batch={state.batch} onConfirm={storeGroups} onPickAgain={pickBatch} />;
    }
    return (
        <Screen header={HEADER}>
            <ScrollContent>
                {state.status === 'idle' && (
                    <MessageCard
                        title="Add photos to many hikes"
                        message="Choose photos and videos from any of your hikes. Each is sorted onto its hike by when it was taken, and you check the result first."
                    >
                        <Button
                            icon="image-multiple-outline"
                            label="Choose photos"
                            onPress={pickBatch}
                        />
                    </MessageCard>
                )}
                {state.status === 'running' && <MediaProgress {...state} />}
                {state.status === 'failed' && (
                    <ErrorCard
                        title="Your photos couldn’t be added"
                        error={state}
                        onRetry={pickBatch}
                    />
                )}
                {state.status === 'finished' &&
                    (state.summary.failures.length > 0 ? (
                        <FailureSummary summary={state.summary} onDismiss={navigation.goBack} />
                    ) : (
                        <MessageCard
                            icon="check"
                            title="Finished"
                            message={formatImportCounts(state.summary)}
                        >
                            <Button label="Done" onPress={navigation.goBack} />
                            <Button
                                label="Choose more photos"
                                variant="tonal"
                                onPress={pickBatch}
                            />
                        </MessageCard>
                    ))}
            </ScrollContent>
        </Screen>
    );
}
