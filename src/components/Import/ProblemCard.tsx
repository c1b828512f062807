import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { useStyles } from './style';

/** A file or track that cannot be imported, with the cause. */
export function ProblemCard({ title, message }: { title: string; message: string }): ReactElement {
    const styles = useStyles();
    return (
        <Card isFlush accessible style={styles.problem}>
            <Icon name="file-alert-outline" color="danger" />
            <View style={styles.fill}>
                <AppText variant="bodyBold">{title}</AppText>
                <AppText variant="label" color="textSecondary">
                    {message}
                </AppText>
            </View>
        </Card>
    );
}
