import type { StagedBackup } from '../../domain/backup/types';
import type { TaskOptions } from '../../domain/progress';
import type { SqlExecutor } from '../../ports/database';
import type { PickedFile } from '../../ports/filePicker';
import {
    getBackupStatus,
    getJournalCounts,
    recordBackup,
    setPendingUnits,
} from '../../storage/backupState.repository';
import { openJournalDatabase } from '../../storage/journal';
import {
    ATTACHMENT_DIRECTORY,
    JOURNAL_DIRECTORY,
    MEDIA_DIRECTORY,
    STAGING_DIRECTORY,
} from '../../storage/paths';
import { updateStoredSettings } from '../../storage/settings.repository';
import { runTransaction } from '../../storage/sql';
import type { ServiceContext } from '../context';
import { loadRecords } from './loadRecords';
import { startStep } from './steps';
import { unpackArchive } from './unpackArchive';

export async function writeStagedDatabase<Result>(
    context: ServiceContext,
    operation: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
    const stagingUri = context.fileStore.documentDirectoryUri + STAGING_DIRECTORY;
    const database = await openJournalDatabase(context, stagingUri + JOURNAL_DIRECTORY);
    try {
        return await runTransaction(database, () => operation(database));
    } finally {
        await database.close();
    }
}

/** Builds a complete journal from the archive in the empty staging directory. */
export async function stageJournal(
    context: ServiceContext,
    file: PickedFile,
    options: TaskOptions,
): Promise<StagedBackup> {
    const { fileStore } = context;
    const stagingUri = fileStore.documentDirectoryUri + STAGING_DIRECTORY;
    const unpacked = await unpackArchive(context, file, stagingUri, options);

    const mediaDirectoryUri = stagingUri + MEDIA_DIRECTORY;
    if (unpacked.mediaDirectoryUri) {
        await fileStore.createDirectory(stagingUri + ATTACHMENT_DIRECTORY);
        await fileStore.moveEntry(unpacked.mediaDirectoryUri, mediaDirectoryUri);
    }

    return writeStagedDatabase(context, async (sql) => {
        const { header, lostMediaCount } = await loadRecords(
            context,
            sql,
            { dataUri: unpacked.dataUri, mediaDirectoryUri },
            startStep('Checking every hike', options),
        );
        await updateStoredSettings(sql, { maxHeartRateBpm: header.settings.maxHeartRateBpm });
        await setPendingUnits(sql, header.settings.units);

        // The restored journal equals this archive, so the archive is its last backup.
        const backup = { createdAt: header.createdAt, sizeBytes: unpacked.archiveSizeBytes };
        const { changeCount } = await getBackupStatus(sql);
        await recordBackup(sql, { ...backup, changeCount });
        return { ...backup, ...(await getJournalCounts(sql)), lostMediaCount };
    });
}
