import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { useStyles } from './style';

const PROMISES = ['No account', 'No ads', 'No tracking'];

export function PrivacyStatement(): ReactElement {
    const styles = useStyles();
    return (
        <Card style={styles.statement}>
            <Icon name="shield-check-outline" size={40} color="mint" />
            <AppText role="heading" variant="title" color="onSlate">
                Your journal stays on&nbsp;this&nbsp;phone
            </AppText>
            <AppText color="onSlateSecondary">
                Ridgebook has no server and collects nothing about you. Your hikes, photos and
                health data leave this phone only when you back up, export or share them.
            </AppText>
            <View style={styles.promises}>
                {PROMISES.map((promise) => (
                    <View key={promise} style={styles.promise}>
                        <Icon name="check-circle" size={16} color="mint" />
                        <AppText variant="label" color="onSlate">
                            {promise}
                        </AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}
