import { useCallback, useEffect, useState, type ReactElement } from 'react';

import type { HikeSuggestions } from '../../domain/suggestion';
import type { RootScreenProps } from '../../navigation/types';
import { useScanHikesTask } from '../../store/suggestion.store';
import type { TaskOutcome } from '../../store/useTask';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { ErrorCard, MessageCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { ReviewList } from './ReviewList';

/** Leaving the screen cancels the scan. */
export function PlaceReviewScreen({
    navigation,
    route,
}: RootScreenProps<'PlaceReview'>): ReactElement {
    const { hikeIds = null } = route.params;
    const { start, isRunning, progress } = useScanHikesTask();
    const [outcome, setOutcome] = useState<TaskOutcome<HikeSuggestions[]> | null>(null);
    const startScan = useCallback(() => void start(hikeIds).then(setOutcome), [start, hikeIds]);
    useEffect(startScan, [startScan]);

    const header = <StackHeader title="Find places" />;
    if (outcome?.status === 'succeeded' && outcome.result.length > 0) {
        return <ReviewList header={header} results={outcome.result} />;
    }
    return (
        <Screen header={header}>
            <ScrollContent>
                {isRunning || !outcome ? (
                    <ProgressCard
                        title="Looking along your routes"
                        progress={progress}
                        onCancel={navigation.goBack}
                    />
                ) : outcome.status === 'failed' ? (
                    <ErrorCard
                        title="Your routes couldn’t be searched"
                        error={outcome}
                        onRetry={startScan}
                    />
                ) : (
                    <MessageCard
                        title="No new places found"
                        message="Import a hike with a route, and the summits, huts and lakes that it passes will show up here."
                    >
                        <Button label="Done" onPress={navigation.goBack} />
                    </MessageCard>
                )}
            </ScrollContent>
        </Screen>
    );
}
