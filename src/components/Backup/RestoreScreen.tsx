import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { MessageCard } from '../Common/MessageCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { NoteCard } from './NoteCard';
import { RestorePanel } from './RestorePanel';

function renderOffer(chooseArchive: () => void): ReactElement {
    return (
        <>
            <MessageCard
                title="Bring back your journal"
                message="Choose a Ridgebook backup from this phone or another one. It’s a zip file whose name starts with “ridgebook-backup”."
            >
                <Button
                    label="Choose a backup"
                    icon="folder-open-outline"
                    onPress={chooseArchive}
                />
            </MessageCard>
            <NoteCard
                icon="shield-check-outline"
                title="Nothing changes until you confirm"
                message="The backup is checked first. You’ll see what it holds and what it would replace."
            />
        </>
    );
}

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>): ReactElement {
    return (
        <Screen header={<StackHeader title="Restore" />}>
            <ScrollContent>
                <RestorePanel
                    renderOffer={renderOffer}
                    onRestored={() => navigation.popTo('Tabs', { screen: 'Hikes' })}
                />
            </ScrollContent>
        </Screen>
    );
}
