import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';
import { useOpenHealthSettings } from './useOpenHealthSettings';

/** Names data that a permission withholds, and opens the settings that grant it. */
export function SettingsNotice({ message }: { message: string }): ReactElement {
    const styles = useStyles();
    const openSettings = useOpenHealthSettings();
    return (
        <Card isFlush style={styles.notice}>
            <Icon name="information-outline" color="tint" />
            <View style={styles.fill}>
                <AppText variant="label">{message}</AppText>
                <Touchable onPress={openSettings} style={styles.noticeAction}>
                    <AppText variant="labelBold" color="tint">
                        Open Settings
                    </AppText>
                </Touchable>
            </View>
        </Card>
    );
}
