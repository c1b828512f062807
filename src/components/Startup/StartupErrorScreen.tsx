import type { ReactElement } from 'react';

import { TabHeader } from '../Common/Header';
import { ErrorCard } from '../Common/MessageCard';
import { Screen, ScrollContent } from '../Common/Screen';

interface StartupErrorScreenProps {
    error: { message?: string };
    onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
    return (
        <Screen header={<TabHeader title="Ridgebook" />}>
            <ScrollContent>
                <ErrorCard title="Your journal can’t be opened" error={error} onRetry={onRetry} />
            </ScrollContent>
        </Screen>
    );
}
