import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatByteCount, formatCount } from '../format';
import { formatShortDate } from '../formatDate';
import type { BackupStatus, JournalCounts } from './types';

const REMINDER_INTERVAL_DAYS = 30;
const MS_PER_DAY = 24 * 3600 * 1000;

export function isJournalEmpty({ hikeCount, placeCount }: JournalCounts): boolean {
    return hikeCount + placeCount === 0;
}

/** "12 hikes, 5 places and 40 photos or videos" */
export function formatJournalCounts({ hikeCount, placeCount, mediaCount }: JournalCounts): string {
    const mediaText = formatCount(mediaCount, 'photo or video', 'photos or videos');
    return `${formatCount(hikeCount, 'hike')}, ${formatCount(placeCount, 'place')} and ${mediaText}`;
}

/** A journal that has never been backed up counts from its first entry. */
export function isReminderDue(status: BackupStatus, now: Date): boolean {
    if (status.changeCount === 0 || status.firstEntryAt === null) {
        return false;
    }
    return [status.lastBackupAt ?? status.firstEntryAt, status.reminderDismissedAt].every(
        (timestamp) =>
            timestamp === null ||
            now.getTime() - Date.parse(timestamp) >= REMINDER_INTERVAL_DAYS * MS_PER_DAY,
    );
}

/** "today", "yesterday", "3 days ago", and the date after 60 days. */
function formatBackupAge(backupAt: string, now: Date): string {
    const dayCount = differenceInCalendarDays(now, backupAt);
    if (dayCount < 0 || dayCount > 60) {
        return formatShortDate(backupAt);
    }
    return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
}

/** "Last backup 3 days ago · 1.8 GB" */
export function formatLastBackup(status: BackupStatus, now: Date): string {
    if (status.lastBackupAt === null) {
        return 'No backup yet';
    }
    const description = `Last backup ${formatBackupAge(status.lastBackupAt, now)}`;
    return status.lastBackupSizeBytes === null
        ? description
        : `${description} · ${formatByteCount(status.lastBackupSizeBytes)}`;
}
