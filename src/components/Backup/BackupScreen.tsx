import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatLastBackup, isJournalEmpty } from '../../domain/backup/status';
import type { BackupContents } from '../../domain/backup/types';
import { formatByteCount } from '../../domain/format';
import {
    useBackupTask,
    useGetBackupContentsQuery,
    useGetBackupStatusQuery,
} from '../../store/backup.store';
import { Button } from '../Common/Button';
import { StackHeader } from '../Common/Header';
import { MessageCard } from '../Common/MessageCard';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen, ScrollContent } from '../Common/Screen';
import { NoteCard } from './NoteCard';
import { OutputActions } from './OutputActions';
import { buildJournalStats, SummaryCard } from './SummaryCard';

function LastBackupNote(): ReactElement | null {
    const { data: status } = useGetBackupStatusQuery();
    if (!status) {
        return null;
    }
    const title = formatLastBackup(status, new Date());
    if (status.lastBackupAt !== null && status.changeCount === 0) {
        const message = 'Nothing has changed since. Keep a copy away from this phone.';
        return <NoteCard icon="check-circle-outline" title={title} message={message} />;
    }
    const message =
        status.lastBackupAt === null
            ? 'Your journal is in no cloud. If this phone is lost, a backup is the only way to get it back.'
            : 'Your journal has changed since. Those changes exist only on this phone.';
    return <NoteCard icon="history" title={title} message={message} />;
}

function BackupForm({ contents }: { contents: BackupContents }): ReactElement {
    const navigation = useNavigation();
    const task = useBackupTask();
    if (isJournalEmpty(contents)) {
        return (
            <MessageCard
                title="Nothing to back up yet"
                message="Once you’ve added a hike or a place, you can save your whole journal as one file."
            >
                <Button label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
            </MessageCard>
        );
    }
    return (
        <>
            <SummaryCard
                icon="archive-arrow-down-outline"
                title="Your whole journal"
                subtitle={`One zip file of about ${formatByteCount(contents.estimatedSizeBytes)}`}
                stats={buildJournalStats(contents)}
            />
            <LastBackupNote />
            <OutputActions
                task={task}
                progressTitle="Backing up"
                privacyMessage="It holds your locations, notes, heart rate and photos. Anyone who has it can read them, so keep it somewhere you trust."
                shareFootnote="A shared copy can’t be checked, so it doesn’t count as your last backup."
                formatSuccess={() => 'Backup saved'}
            />
        </>
    );
}

export function BackupScreen(): ReactElement {
    const query = useGetBackupContentsQuery();
    return (
        <Screen header={<StackHeader title="Backup" />}>
            <ScrollContent>
                {query.data ? (
                    <BackupForm contents={query.data} />
                ) : (
                    <QueryPlaceholder
                        query={query}
                        errorTitle="Your journal couldn’t be read"
                        skeletonHeights={[146, 92, 110, 48]}
                    />
                )}
            </ScrollContent>
        </Screen>
    );
}
