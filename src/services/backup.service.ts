import type { BackupContents, BackupStatus } from '../domain/backup/types';
import type { DeliveredFile } from '../domain/export/types';
import { formatIsoDate } from '../domain/formatDate';
import type { TaskOptions } from '../domain/progress';
import type { FileDestination } from '../ports/fileDestination';
import {
    estimateBackupSize,
    getBackupStatus,
    getJournalCounts,
    recordBackup,
} from '../storage/backupState.repository';
import { deliverOutputFile } from './backup/outputFile';
import { writeArchive } from './backup/writeArchive';
import type { ServiceContext } from './context';

export function readBackupStatus({ journal }: ServiceContext): Promise<BackupStatus> {
    return journal.read(getBackupStatus);
}

export function readBackupContents({ journal }: ServiceContext): Promise<BackupContents> {
    return journal.read(async (sql) => {
        const { dataBytes, mediaBytes } = await estimateBackupSize(sql);
        return { ...(await getJournalCounts(sql)), estimatedSizeBytes: dataBytes + mediaBytes };
    });
}

/** Only a verified copy sets `lastBackupAt`: the share sheet reports a cancellation as a success. */
export async function createBackup(
    context: ServiceContext,
    destination: FileDestination,
    options: TaskOptions = {},
): Promise<DeliveredFile> {
    const backup = await deliverOutputFile(
        context,
        destination,
        {
            baseName: `ridgebook-backup-${formatIsoDate(new Date())}`,
            extension: 'zip',
            writeContent: (archiveUri) =>
                context.runWithMediaLock(() => writeArchive(context, archiveUri, options)),
        },
        options,
    );
    if (destination.type === 'directory') {
        await context.journal.write((sql) => recordBackup(sql, backup));
    }
    return backup;
}
