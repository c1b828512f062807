export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
    units: UnitSystem;
    lastBackupAt: string | null;
    maxHeartRateBpm: number | null;
    /** Null until the hiker chooses. It belongs to the device and is never restored. */
    onlineMapEnabled: boolean | null;
    /** It belongs to the device and is never restored. */
    healthPermissionAsked: boolean;
    /** It belongs to the device and is never restored. */
    backupReminderDismissedAt: string | null;
}
