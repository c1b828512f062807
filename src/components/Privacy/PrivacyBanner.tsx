import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

export function PrivacyBanner(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Touchable style={styles.banner} onPress={() => navigation.navigate('Privacy')}>
            <Icon name="shield-check-outline" size={36} color="mint" />
            <View style={styles.fill}>
                <AppText variant="bodyBold" color="onSlate">
                    Private by design
                </AppText>
                <AppText variant="caption" color="onSlateSecondary">
                    No account, no ads, no tracking.
                </AppText>
            </View>
            <Icon name="chevron-right" color="onSlateSecondary" />
        </Touchable>
    );
}
