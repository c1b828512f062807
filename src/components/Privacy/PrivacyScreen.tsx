import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersContext';
import { BackupRow } from '../Backup/BackupRow';
import { AppText } from '../Common/AppText';
import { RowGroup } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { GroupHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { Screen, ScrollContent } from '../Common/Screen';
import { OnlineMapRow } from '../Map/OnlineMapRow';
import { Permissions } from './Permissions';
import { PrivacyStatement } from './PrivacyStatement';
import { StoredData } from './StoredData';
import { useStyles } from './style';

const NETWORK_NOTES = {
    ios: 'This is the only part of Ridgebook that can use the network. While it’s on, Apple receives your IP address and the area you view. Place search and nearby spots are built in.',
    android:
        'This is the only part of Ridgebook that can use the network. While it’s on, Google receives your IP address, the area you view, details of this phone, an identifier and crash reports from the map. Place search and nearby spots are built in.',
    offline:
        'Ridgebook makes no network requests. Maps, place search and nearby spots are built in.',
};

const SYSTEM_BACKUP_NAMES = { ios: 'iCloud and computer backups', android: 'Google backups' };

function Footnote({ text }: { text: string }): ReactElement {
    return (
        <AppText variant="caption" color="textSecondary" style={useStyles().footnote}>
            {text}
        </AppText>
    );
}

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
    const { platform, OnlineMap } = useAdapters();
    return (
        <Screen header={<StackHeader title="Privacy" />}>
            <ScrollContent>
                <PrivacyStatement />
                <GroupHeading title="Stored on this phone" />
                <StoredData />
                <GroupHeading title="Network" />
                <RowGroup>
                    <OnlineMapRow />
                </RowGroup>
                <Footnote text={NETWORK_NOTES[OnlineMap ? platform : 'offline']} />
                <GroupHeading title="Backups" />
                <RowGroup>
                    <ListRow
                        icon="cloud-off-outline"
                        title="In no cloud backup"
                        subtitle={`Your journal is left out of ${SYSTEM_BACKUP_NAMES[platform]}. If you lose or replace this phone, only your own backup brings it back.`}
                    />
                    <BackupRow />
                </RowGroup>
                <Footnote text="Backups and exports aren’t encrypted, and can show where you’ve been. Keep them somewhere you trust." />
                <GroupHeading title="Permissions" />
                <Permissions />
                <Footnote text="Ridgebook asks only when you first use a feature. It has no access to your camera, microphone or contacts." />
                <RowGroup>
                    <ListRow
                        isDestructive
                        icon="delete-forever-outline"
                        title="Erase all data"
                        onPress={() => navigation.navigate('Erase')}
                    />
                </RowGroup>
            </ScrollContent>
        </Screen>
    );
}
