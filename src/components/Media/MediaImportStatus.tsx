import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { MediaFailure, MediaImportSummary } from '../../domain/media';
import { formatImportCounts } from '../../domain/mediaFormat';
import type { Progress } from '../../domain/progress';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { ErrorCard } from '../Common/MessageCard';
import { ProgressCard } from '../Common/ProgressCard';
import { useStyles } from './style';
import type { MediaImport } from './useMediaImport';

interface MediaProgressProps {
    verb: 'Adding' | 'Sorting';
    /** Null while the system picker copies the selection, which cannot be cancelled. */
    progress: Progress | null;
    onCancel: () => void;
}

export function MediaProgress({ verb, progress, onCancel }: MediaProgressProps): ReactElement {
    if (!progress) {
        return (
            <ProgressCard
                title="Preparing…"
                detail="Long videos and items in the cloud can take a while."
                progress={null}
            />
        );
    }
    const title = `${verb} ${progress.completedCount + 1} of ${progress.totalCount}`;
    return <ProgressCard title={title} progress={progress} onCancel={onCancel} />;
}

function FailureRow({ name, reason }: MediaFailure): ReactElement {
    const styles = useStyles();
    return (
        <View accessible style={styles.failure}>
            <Icon name="alert-circle-outline" color="danger" />
            <View style={styles.fill}>
                <AppText variant="bodyMedium">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {reason}
                </AppText>
            </View>
        </View>
    );
}

export function FailureSummary({
    summary,
    onDismiss,
}: {
    summary: MediaImportSummary;
    onDismiss: () => void;
}): ReactElement {
    return (
        <Card role="alert">
            <View>
                <AppText variant="heading">
                    {formatCount(summary.failures.length, 'item')} couldn’t be added
                </AppText>
                <AppText color="textSecondary">{formatImportCounts(summary)}</AppText>
            </View>
            {summary.failures.map((failure, index) => (
                <FailureRow key={index} {...failure} />
            ))}
            <Button label="OK" variant="tonal" onPress={onDismiss} />
        </Card>
    );
}

export function MediaImportStatus({
    mediaImport,
}: {
    mediaImport: MediaImport;
}): ReactElement | null {
    const { state, start, cancel, dismiss } = mediaImport;
    switch (state.status) {
        case 'idle':
            return null;
        case 'running':
            return <MediaProgress verb="Adding" progress={state.progress} onCancel={cancel} />;
        case 'incomplete':
            return <FailureSummary summary={state.summary} onDismiss={dismiss} />;
        case 'failed':
            return (
                <ErrorCard title="Your photos couldn’t be added" error={state} onRetry={start}>
                    <Button label="Not now" variant="tonal" onPress={dismiss} />
                </ErrorCard>
            );
    }
}
