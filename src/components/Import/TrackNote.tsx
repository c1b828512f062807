import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Icon, type IconName } from '../Common/Icon';
import { useStyles } from './style';

interface TrackNoteProps {
    icon: IconName;
    text: string;
    isError?: boolean;
}

export function TrackNote({ icon, text, isError }: TrackNoteProps): ReactElement {
    const styles = useStyles();
    return (
        <View accessible role={isError ? 'alert' : undefined} style={styles.note}>
            <Icon name={icon} size={20} color={isError ? 'danger' : 'tint'} />
            <AppText variant="label" style={styles.fill}>
                {text}
            </AppText>
        </View>
    );
}
