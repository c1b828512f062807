import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { RowGroup } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { ListRow } from '../Common/ListRow';
import { MessageCard } from '../Common/MessageCard';
import { ScrollContent } from '../Common/Screen';
import { useStyles } from './style';

export function EmptyJournal(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <ScrollContent>
            <MessageCard
                title="No hikes yet"
                message="Bring in the hikes you’ve recorded, or write down your first one."
            >
                <Button
                    label="Import from Health"
                    icon="heart-pulse"
                    onPress={() => navigation.navigate('HealthImport', {})}
                />
                <Button
                    label="New hike"
                    icon="plus"
                    variant="tonal"
                    onPress={() => navigation.navigate('HikeEditor', {})}
                />
                <Button
                    label="Import GPX files"
                    variant="link"
                    onPress={() => navigation.navigate('GpxImport', {})}
                />
            </MessageCard>
            <RowGroup>
                <ListRow
                    icon="backup-restore"
                    title="Restore a backup"
                    subtitle="New phone? Bring your journal with you"
                    onPress={() => navigation.navigate('Restore')}
                />
            </RowGroup>
            <View style={styles.privacyNote}>
                <Icon name="lock-outline" size={16} color="textSecondary" />
                <AppText variant="caption" color="textSecondary" style={styles.shrinkingText}>
                    No account. Your journal stays on this phone.
                </AppText>
            </View>
        </ScrollContent>
    );
}
