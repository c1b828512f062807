import type { Settings } from '../domain/settings';
import type { SqlExecutor } from '../ports/database';
import { updateRow, type StoredRow } from './sql';

export type StoredSettings = Omit<Settings, 'units'>;

const SETTINGS_ROW_ID = 1;

export async function getStoredSettings(sql: SqlExecutor): Promise<StoredSettings> {
    const [row] = await sql.getAll<StoredRow<StoredSettings>>(
        `SELECT lastBackupAt, maxHeartRateBpm, onlineMapEnabled, healthPermissionAsked,
            backupReminderDismissedAt FROM settings`,
    );
    return {
        ...row,
        onlineMapEnabled: row.onlineMapEnabled === null ? null : row.onlineMapEnabled === 1,
        healthPermissionAsked: row.healthPermissionAsked === 1,
    };
}

export function updateStoredSettings(
    sql: SqlExecutor,
    changes: Partial<StoredSettings>,
): Promise<void> {
    return updateRow(sql, 'settings', SETTINGS_ROW_ID, changes);
}
