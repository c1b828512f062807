import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AboutRow } from '../About/AboutRow';
import { BackupRow } from '../Backup/BackupRow';
import { RowGroup } from '../Common/Card';
import { TabHeader } from '../Common/Header';
import { GroupHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { Screen, ScrollContent } from '../Common/Screen';
import { OnlineMapRow } from '../Map/OnlineMapRow';
import { MaxHeartRateRow } from '../Route/MaxHeartRateRow';
import { PrivacyBanner } from '../Privacy/PrivacyBanner';
import { UnitsRow } from './UnitsRow';

export function SettingsScreen(): ReactElement {
    const navigation = useNavigation();
    return (
        <Screen header={<TabHeader title="Settings" />}>
            <ScrollContent>
                <PrivacyBanner />
                <GroupHeading title="Display" />
                <RowGroup>
                    <UnitsRow />
                    <OnlineMapRow />
                    <MaxHeartRateRow />
                </RowGroup>
                <GroupHeading title="Your data" />
                <RowGroup>
                    <BackupRow />
                    <ListRow
                        icon="backup-restore"
                        title="Restore from archive"
                        onPress={() => navigation.navigate('Restore')}
                    />
                    <ListRow
                        icon="file-import-outline"
                        title="Import GPX files"
                        onPress={() => navigation.navigate('GpxImport', {})}
                    />
                    <ListRow
                        icon="image-multiple-outline"
                        title="Add photos to many hikes"
                        onPress={() => navigation.navigate('MediaBatch')}
                    />
                    <ListRow
                        icon="map-marker-path"
                        title="Export as GPX"
                        onPress={() => navigation.navigate('GpxExport', {})}
                    />
                    <ListRow
                        icon="table"
                        title="Export CSV summary"
                        onPress={() => navigation.navigate('CsvExport')}
                    />
                </RowGroup>
                <GroupHeading title="About" />
                <RowGroup>
                    <AboutRow />
                </RowGroup>
            </ScrollContent>
        </Screen>
    );
}
