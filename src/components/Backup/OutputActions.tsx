import { useRef, useState, type ReactElement } from 'react';

import { getUserMessage } from '../../domain/errors';
import type { DeliveredFile } from '../../domain/export/types';
import { formatByteCount } from '../../domain/format';
import type { FileDestination } from '../../ports/fileDestination';
import { useAdapters } from '../../providers/AdaptersContext';
import type { Task, TaskOutcome } from '../../store/useTask';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ErrorNotice } from '../Common/MessageCard';
import { useToast } from '../Common/Toast';
import { NoteCard } from './NoteCard';
import { useStyles } from './style';
import { TaskProgress } from './TaskProgress';

interface OutputActionsProps<Result> {
    task: Task<FileDestination, Result>;
    progressTitle: string;
    /** Tells the hiker what someone who gets the file would learn from it. */
    privacyMessage: string;
    shareFootnote?: string;
    formatSuccess: (result: Result) => string;
}

/** The privacy notice, and below it the buttons that save or share a backup or an export. */
export function OutputActions<Result extends DeliveredFile>({
    task,
    progressTitle,
    privacyMessage,
    shareFootnote,
    formatSuccess,
}: OutputActionsProps<Result>): ReactElement {
    const styles = useStyles();
    const toast = useToast();
    const { directoryPicker, fileSharer, platform } = useAdapters();
    const isPickingRef = useRef(false);
    const [outcome, setOutcome] = useState<TaskOutcome<Result> | null>(null);

    async function saveFile(): Promise<void> {
        if (isPickingRef.current) {
            return;
        }
        isPickingRef.current = true;
        const directory = await directoryPicker.pickDirectory().catch((error: unknown) => {
            const message = getUserMessage(error, 'That folder can’t be used. Choose another one.');
            setOutcome({ status: 'failed', message });
        });
        isPickingRef.current = false;
        if (directory) {
            const saveOutcome = await task.start({ type: 'directory', directory });
            setOutcome(saveOutcome);
            if (saveOutcome.status === 'succeeded') {
                toast.showSuccess(formatSuccess(saveOutcome.result));
            }
        }
    }

    async function shareFile(): Promise<void> {
        const isReadAfterClosing = platform === 'android';
        const shareOutcome = await task.start({
            type: 'shareSheet',
            fileSharer,
            isReadAfterClosing,
        });
        // The share sheet reports a cancellation as a success, so no success is shown.
        setOutcome(shareOutcome.status === 'failed' ? shareOutcome : null);
    }

    if (task.isRunning) {
        return <TaskProgress title={progressTitle} task={task} />;
    }
    return (
        <>
            {outcome?.status === 'succeeded' && (
                <NoteCard
                    icon="file-check-outline"
                    title="Saved in your folder"
                    message={`${outcome.result.fileName} · ${formatByteCount(outcome.result.sizeBytes)}`}
                />
            )}
            <NoteCard
                icon="lock-open-variant-outline"
                title="The file is not encrypted"
                message={privacyMessage}
            />
            {outcome?.status === 'failed' && <ErrorNotice message={outcome.message} />}
            <Button label="Save to a folder" icon="folder-download-outline" onPress={saveFile} />
            <Button label="Share" icon="export-variant" variant="secondary" onPress={shareFile} />
            {shareFootnote && (
                <AppText variant="caption" color="textSecondary" style={styles.footnote}>
                    {shareFootnote}
                </AppText>
            )}
        </>
    );
}
