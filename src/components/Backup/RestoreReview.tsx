import type { ReactElement } from 'react';

import { formatJournalCounts, isJournalEmpty } from '../../domain/backup/status';
import type { RestorePreview } from '../../domain/backup/types';
import { formatByteCount, formatCount } from '../../domain/format';
import { formatShortDate, formatTime } from '../../domain/formatDate';
import { useAdapters } from '../../providers/AdaptersContext';
import { Button } from '../Common/Button';
import { NoteCard } from './NoteCard';
import { buildJournalStats, SummaryCard } from './SummaryCard';

interface RestoreReviewProps {
    preview: RestorePreview;
    onConfirm: () => void;
    onCancel: () => void;
}

/** Shows what a validated backup holds and what it would replace. */
export function RestoreReview({
    preview: { backup, currentJournal },
    onConfirm,
    onCancel,
}: RestoreReviewProps): ReactElement {
    const { dialogs } = useAdapters();
    const backupDate = formatShortDate(backup.createdAt);
    const isReplacing = currentJournal === null || !isJournalEmpty(currentJournal);
    const replacedText = currentJournal
        ? `The ${formatJournalCounts(currentJournal)} on this phone`
        : 'The journal on this phone, which can’t be opened,';

    async function confirmReplacement(): Promise<void> {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Replace your journal?',
            message: `${replacedText} will be removed and replaced by the backup of ${backupDate}. This can’t be undone.`,
            confirmLabel: 'Replace',
            isDestructive: true,
        });
        if (isConfirmed) {
            onConfirm();
        }
    }

    return (
        <>
            <SummaryCard
                icon="archive-check-outline"
                title={`Backup of ${backupDate}`}
                subtitle={`Made at ${formatTime(backup.createdAt)} · ${formatByteCount(backup.sizeBytes)} · checked`}
                stats={buildJournalStats(backup)}
            />
            {backup.lostMediaCount > 0 && (
                <NoteCard
                    icon="image-off-outline"
                    title={`${formatCount(backup.lostMediaCount, 'photo or video', 'photos or videos')} without a file`}
                    message="Already missing when this backup was made. A placeholder is shown instead."
                />
            )}
            {isReplacing ? (
                <>
                    <NoteCard
                        icon="alert-outline"
                        iconColor="danger"
                        title="It replaces your journal"
                        message={`${replacedText} will be removed. Anything that isn’t in this backup will be lost.`}
                    />
                    <Button
                        label="Replace journal"
                        variant="destructive"
                        onPress={confirmReplacement}
                    />
                </>
            ) : (
                <>
                    <NoteCard
                        icon="check-circle-outline"
                        title="Nothing will be lost"
                        message="The journal on this phone is empty."
                    />
                    <Button label="Restore journal" onPress={onConfirm} />
                </>
            )}
            <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
    );
}
