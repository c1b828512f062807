import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../Common/Button';
import { TabHeader } from '../Common/Header';
import { MessageCard } from '../Common/MessageCard';
import { Screen, ScrollContent } from '../Common/Screen';

/** Shown when a screen throws while rendering. Resetting mounts the navigator afresh. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
        <Screen header={<TabHeader title="Ridgebook" />}>
            <ScrollContent>
                <MessageCard
                    title="Something went wrong"
                    message="This screen couldn’t be shown. Everything you’ve saved is safe, and no report was sent."
                >
                    <Button label="Back to my hikes" onPress={resetErrorBoundary} />
                </MessageCard>
            </ScrollContent>
        </Screen>
    );
}
