import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Common/AppText';
import { Button } from '../../Common/Button';
import { Card } from '../../Common/Card';
import { useStyles } from './style';

export const SEARCH_FAILURE_TITLE = 'Search unavailable offline';

interface FailureNoticeProps {
    title: string;
    error: { message?: string };
    onRetry: () => void;
}

/** A compact error that leaves the map in view. */
export function FailureNotice({ title, error, onRetry }: FailureNoticeProps): ReactElement {
    const styles = useStyles();
    return (
        <View role="alert" style={styles.failure}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
                {error.message}
            </AppText>
            <Button
                variant="tonal"
                label="Try again"
                onPress={onRetry}
                style={styles.failureButton}
            />
        </View>
    );
}

export function FailureCard(props: FailureNoticeProps): ReactElement {
    return (
        <Card isFlush style={useStyles().raised}>
            <FailureNotice {...props} />
        </Card>
    );
}
