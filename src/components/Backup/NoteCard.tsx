import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon, type IconName } from '../Common/Icon';
import { useStyles } from './style';

interface NoteCardProps {
    icon: IconName;
    iconColor?: ColorName;
    title: string;
    message: string;
}

export function NoteCard({
    icon,
    iconColor = 'tint',
    title,
    message,
}: NoteCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Card accessible style={styles.note}>
            <Icon name={icon} color={iconColor} />
            <View style={styles.noteText}>
                <AppText variant="bodyMedium">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {message}
                </AppText>
            </View>
        </Card>
    );
}
