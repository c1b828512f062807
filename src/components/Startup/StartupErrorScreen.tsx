import type { ReactElement } from 'react';

import { RestorePanel } from '../Backup/RestorePanel';
import { Button } from '../Common/Button';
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
                <RestorePanel
                    onRestored={onRetry}
                    renderOffer={(chooseArchive) => (
                        <ErrorCard
                            title="Your journal can’t be opened"
                            error={error}
                            onRetry={onRetry}
                        >
                            <Button
                                label="Restore a backup"
                                variant="tonal"
                                onPress={chooseArchive}
                            />
                        </ErrorCard>
                    )}
                />
            </ScrollContent>
        </Screen>
    );
}
