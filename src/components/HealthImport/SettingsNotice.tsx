import type { ReactElement } from 'react';

import { AppText } from '../Common/AppText';
import { Notice } from '../Common/MessageCard';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';
import { useOpenHealthSettings } from './useOpenHealthSettings';

/** Names data that a permission withholds, and opens the settings that grant it. */
export function SettingsNotice({ message }: { message: string }): ReactElement {
    const styles = useStyles();
    const openSettings = useOpenHealthSettings();
    return (
        <Notice icon="information-outline" iconColor="tint">
            <AppText variant="label">{message}</AppText>
            <Touchable onPress={openSettings} style={styles.noticeAction}>
                <AppText variant="labelBold" color="tint">
                    Open Settings
                </AppText>
            </Touchable>
        </Notice>
    );
}
