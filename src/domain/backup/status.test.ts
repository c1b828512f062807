import { formatLastBackup, isReminderDue } from './status';

const NOW = new Date('2025-06-30T12:00:00.000Z');
const getDaysAgo = (dayCount) => new Date(NOW.getTime() - dayCount * 86_400_000).toISOString();

const OVERDUE_STATUS = {
    lastBackupAt: getDaysAgo(30),
    lastBackupSizeBytes: 1.8e9,
    changeCount: 1,
    firstEntryAt: getDaysAgo(400),
    reminderDismissedAt: null,
};

test.each([
    ['changes and no backup for 30 days', {}, true],
    ['a backup 29 days ago', { lastBackupAt: getDaysAgo(29) }, false],
    ['no changes', { changeCount: 0 }, false],
    ['an empty journal', { firstEntryAt: null }, false],
    ['an old journal that has no backup', { lastBackupAt: null }, true],
    [
        'a new journal that has no backup',
        { lastBackupAt: null, firstEntryAt: getDaysAgo(2) },
        false,
    ],
    ['a dismissal 29 days ago', { reminderDismissedAt: getDaysAgo(29) }, false],
    ['a dismissal 30 days ago', { reminderDismissedAt: getDaysAgo(30) }, true],
])('isReminderDue with %s', (_name, fields, isDue) => {
    expect(isReminderDue({ ...OVERDUE_STATUS, ...fields }, NOW)).toBe(isDue);
});

test.each([
    [null, 'No backup yet'],
    [getDaysAgo(0), 'Last backup today · 1.8 GB'],
    [getDaysAgo(1), 'Last backup yesterday · 1.8 GB'],
    [getDaysAgo(3), 'Last backup 3 days ago · 1.8 GB'],
    [new Date(2025, 0, 5, 12).toISOString(), 'Last backup 5 Jan 2025 · 1.8 GB'],
])('formatLastBackup describes %s as "%s"', (lastBackupAt, expectedText) => {
    expect(formatLastBackup({ ...OVERDUE_STATUS, lastBackupAt }, NOW)).toBe(expectedText);
});
