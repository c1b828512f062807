import type { ComponentProps, ReactElement } from 'react';

import { StackHeader } from './Header';
import { MessageCard } from './MessageCard';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen, ScrollContent } from './Screen';

interface RecordPlaceholderScreenProps {
    /** A query whose data is null when the record does not exist. */
    query: ComponentProps<typeof QueryPlaceholder>['query'] & { currentData?: unknown };
    noun: 'hike' | 'place';
}

/** Stands in for the screen of one record while it loads, fails to load, or has been deleted. */
export function RecordPlaceholderScreen({
    query,
    noun,
}: RecordPlaceholderScreenProps): ReactElement {
    return (
        <Screen header={<StackHeader title="" />}>
            <ScrollContent>
                {query.currentData === null ? (
                    <MessageCard
                        icon="trash-can-outline"
                        title={`This ${noun} was deleted`}
                        message="It’s no longer in your journal."
                    />
                ) : (
                    <QueryPlaceholder
                        query={query}
                        errorTitle={`This ${noun} couldn’t be loaded`}
                        skeletonHeights={[200, 240, 160]}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}
