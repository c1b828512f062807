import type { BackupStatus, JournalCounts } from '../domain/backup/types';
import type { UnitSystem } from '../domain/settings';
import type { SqlExecutor } from '../ports/database';
import { updateStoredSettings } from './settings.repository';

interface CompletedBackup {
    createdAt: string;
    sizeBytes: number;
    /** The `changeCount` that the backup includes. Later changes stay counted. */
    changeCount: number;
}

export async function getBackupStatus(sql: SqlExecutor): Promise<BackupStatus> {
    // The lowest rowid is the first row added, and finding it needs no scan.
    const [status] = await sql.getAll<BackupStatus>(
        `SELECT lastBackupAt, lastBackupSizeBytes, changeCount,
            backupReminderDismissedAt AS reminderDismissedAt,
            (SELECT min(createdAt) FROM (
                SELECT createdAt FROM hikes WHERE rowid = (SELECT min(rowid) FROM hikes)
                UNION ALL
                SELECT createdAt FROM places WHERE rowid = (SELECT min(rowid) FROM places)
            )) AS firstEntryAt
         FROM settings, backupState`,
    );
    return status;
}

export async function recordBackup(sql: SqlExecutor, backup: CompletedBackup): Promise<void> {
    await updateStoredSettings(sql, { lastBackupAt: backup.createdAt });
    await sql.run('UPDATE backupState SET changeCount = changeCount - ?, lastBackupSizeBytes = ?', [
        backup.changeCount,
        backup.sizeBytes,
    ]);
}

export async function getJournalCounts(sql: SqlExecutor): Promise<JournalCounts> {
    const [counts] = await sql.getAll<JournalCounts>(
        `SELECT (SELECT count(*) FROM hikes) AS hikeCount,
            (SELECT count(*) FROM places) AS placeCount,
            (SELECT count(*) FROM media) AS mediaCount`,
    );
    return counts;
}

/** Estimates data.json from the pages in use. Base64 writes 4 bytes for every 3 of a route. */
export async function estimateBackupSize(
    sql: SqlExecutor,
): Promise<{ dataBytes: number; mediaBytes: number }> {
    const [sizes] = await sql.getAll<{ dataBytes: number; mediaBytes: number }>(
        `SELECT (page_count - freelist_count) * page_size * 4 / 3 AS dataBytes,
            (SELECT total(sizeBytes) FROM media) AS mediaBytes
         FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    );
    return sizes;
}

/** The units of a restored backup, until they have been copied to the key-value store. */
export async function getPendingUnits(sql: SqlExecutor): Promise<UnitSystem | null> {
    const [row] = await sql.getAll<{ pendingUnits: UnitSystem | null }>(
        'SELECT pendingUnits FROM backupState',
    );
    return row.pendingUnits;
}

export function setPendingUnits(sql: SqlExecutor, units: UnitSystem | null): Promise<void> {
    return sql.run('UPDATE backupState SET pendingUnits = ?', [units]);
}
