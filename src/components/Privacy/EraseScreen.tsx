import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersContext';
import { useEraseTask } from '../../store/privacy.store';
import { useSettings } from '../../store/settings.store';
import { BackupRow } from '../Backup/BackupRow';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card, RowGroup } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { GroupHeading } from '../Common/Heading';
import { ErrorNotice } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { Screen, ScrollContent } from '../Common/Screen';
import { TextField } from '../Common/TextField';
import { useToast } from '../Common/Toast';
import { StoredData } from './StoredData';

const CONFIRMATION_WORD = 'ERASE';

export function EraseScreen({ navigation }: RootScreenProps<'Erase'>): ReactElement {
    const toast = useToast();
    const { platform } = useAdapters();
    const { onlineMapEnabled } = useSettings();
    const eraseTask = useEraseTask();
    const [typedText, setTypedText] = useState('');
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [isErased, setIsErased] = useState(false);

    usePreventRemove(eraseTask.isRunning, () => undefined);
    // An effect, because the screen can close only after a render without the guard above.
    useEffect(() => {
        if (isErased) {
            navigation.reset({ routes: [{ name: 'Tabs' }] });
        }
    }, [isErased, navigation]);

    async function eraseData(): Promise<void> {
        Keyboard.dismiss();
        const outcome = await eraseTask.start();
        if (outcome.status === 'succeeded') {
            toast.showSuccess('All data erased');
            setIsErased(true);
        } else if (outcome.status === 'failed') {
            setErrorMessage(outcome.message);
        }
    }

    const header = <StackHeader title="Erase all data" />;
    if (eraseTask.isRunning || isErased) {
        return (
            <Screen header={header}>
                <ScrollContent>
                    <ProgressCard title="Erasing" detail="This can’t be stopped." progress={null} />
                </ScrollContent>
            </Screen>
        );
    }
    return (
        <Screen
            header={header}
            footer={
                <>
                    <TextField
                        label={`Type ${CONFIRMATION_WORD} to confirm`}
                        autoCapitalize="characters"
                        autoComplete="off"
                        autoCorrect={false}
                        value={typedText}
                        onChangeText={setTypedText}
                    />
                    <Button
                        variant="destructive"
                        label="Erase everything"
                        isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
                        onPress={eraseData}
                    />
                </>
            }
        >
            <ScrollContent>
                {errorMessage && <ErrorNotice message={errorMessage} />}
                <Card>
                    <AppText role="heading" variant="heading" color="danger">
                        This can’t be undone
                    </AppText>
                    <AppText variant="label" color="textSecondary">
                        Your journal is removed from this phone and your settings are reset. Your
                        photo library, health app and saved backups stay as they are.
                        {platform === 'ios' &&
                            onlineMapEnabled === false &&
                            ' The online base map turns back on.'}
                    </AppText>
                </Card>
                <RowGroup>
                    <BackupRow />
                </RowGroup>
                <GroupHeading title="What will be erased" />
                <StoredData />
            </ScrollContent>
        </Screen>
    );
}
