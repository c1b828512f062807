import type { ReactElement } from 'react';

import { AppText } from '../Common/AppText';
import { Notice } from '../Common/MessageCard';

/** A file or track that cannot be imported, with the cause. */
export function ProblemCard({ title, message }: { title: string; message: string }): ReactElement {
    return (
        <Notice accessible icon="file-alert-outline" iconColor="danger">
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="label" color="textSecondary">
                {message}
            </AppText>
        </Notice>
    );
}
