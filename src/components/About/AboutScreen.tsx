import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { packages } from '../../../assets/licenses.json';
import { version } from '../../../package.json';
import { formatCount } from '../../domain/format';
import type { RootScreenProps } from '../../navigation/types';
import { AppText } from '../Common/AppText';
import { Card, RowGroup } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { GroupHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { Screen, ScrollContent } from '../Common/Screen';
import { DataCredits } from './DataCredits';
import { useStyles } from './style';

const APP_ICON: number = require('../../../assets/images/icon.png');

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
    const styles = useStyles();
    return (
        <Screen header={<StackHeader title="About" />}>
            <ScrollContent>
                <Card style={styles.identity}>
                    <Image accessible={false} alt="" source={APP_ICON} style={styles.appIcon} />
                    <AppText role="heading" variant="title">
                        Ridgebook
                    </AppText>
                    <AppText color="textSecondary" style={styles.centeredText}>
                        Your private hiking journal
                    </AppText>
                    <AppText selectable variant="caption" color="textSecondary">
                        Version {version}
                    </AppText>
                </Card>
                <RowGroup>
                    <ListRow
                        icon="shield-check-outline"
                        title="Privacy"
                        subtitle="Your journal stays on this phone"
                        onPress={() => navigation.navigate('Privacy')}
                    />
                    <ListRow
                        icon="code-tags"
                        title="Open-source licences"
                        subtitle={formatCount(packages.length, 'library', 'libraries')}
                        onPress={() => navigation.navigate('Licenses')}
                    />
                </RowGroup>
                <GroupHeading title="Credits" />
                <DataCredits />
            </ScrollContent>
        </Screen>
    );
}
