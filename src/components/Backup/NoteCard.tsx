import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { AppText } from '../Common/AppText';
import type { IconName } from '../Common/Icon';
import { Notice } from '../Common/MessageCard';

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
    return (
        <Notice accessible icon={icon} iconColor={iconColor}>
            <AppText variant="bodyMedium">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
                {message}
            </AppText>
        </Notice>
    );
}
