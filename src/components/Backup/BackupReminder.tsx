import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLastBackup, isReminderDue } from '../../domain/backup/status';
import { useGetBackupStatusQuery } from '../../store/backup.store';
import { useUpdateSettingsMutation } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { useToast } from '../Common/Toast';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

export function BackupReminder(): ReactElement | null {
    const styles = useStyles();
    const navigation = useNavigation();
    const toast = useToast();
    const { data: status } = useGetBackupStatusQuery();
    const [updateSettings] = useUpdateSettingsMutation();
    const now = new Date();
    if (!status || !isReminderDue(status, now)) {
        return null;
    }

    function dismissReminder(): void {
        updateSettings({ backupReminderDismissedAt: new Date().toISOString() })
            .unwrap()
            .catch(toast.showError);
    }

    return (
        <Card isFlush style={styles.reminder}>
            <Touchable style={styles.reminderBody} onPress={() => navigation.navigate('Backup')}>
                <Icon name="archive-clock-outline" color="tint" />
                <View style={styles.flexibleText}>
                    <AppText variant="labelBold" color="link">
                        Back up your journal
                    </AppText>
                    <AppText variant="caption" color="textSecondary">
                        {formatLastBackup(status, now)}
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                variant="plain"
                icon="close"
                accessibilityLabel="Dismiss the backup reminder"
                onPress={dismissReminder}
            />
        </Card>
    );
}
