import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatLastBackup } from '../../domain/backup/status';
import { useGetBackupStatusQuery } from '../../store/backup.store';
import { ListRow } from '../Common/ListRow';

export function BackupRow(): ReactElement {
    const navigation = useNavigation();
    const { data: status } = useGetBackupStatusQuery();
    return (
        <ListRow
            icon="archive-arrow-down-outline"
            title="Backup now"
            subtitle={status && formatLastBackup(status, new Date())}
            onPress={() => navigation.navigate('Backup')}
        />
    );
}
