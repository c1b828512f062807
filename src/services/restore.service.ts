import pick from 'lodash/pick';

import type { RestorePreview } from '../domain/backup/types';
import type { TaskOptions } from '../domain/progress';
import type { PickedFile } from '../ports/filePicker';
import {
    getJournalCounts,
    getPendingUnits,
    setPendingUnits,
} from '../storage/backupState.repository';
import { deleteStagingDirectory, switchToStagedJournal } from '../storage/journalSwitch';
import { STAGING_DIRECTORY, THUMBNAIL_DIRECTORY } from '../storage/paths';
import {
    getStoredSettings,
    updateStoredSettings,
    type StoredSettings,
} from '../storage/settings.repository';
import { stageJournal, writeStagedDatabase } from './backup/stageJournal';
import type { ServiceContext } from './context';
import { updateSettings } from './settings.service';

/** When the current choice cannot be read, the map is off: its default on iOS is on. */
function readDeviceSettings({ journal }: ServiceContext): Promise<Partial<StoredSettings>> {
    return journal.read(getStoredSettings).then(
        (settings) =>
            pick(
                settings,
                'onlineMapEnabled',
                'healthPermissionAsked',
                'backupReminderDismissedAt',
            ),
        () => ({ onlineMapEnabled: false }),
    );
}

/** Validates the whole archive by building its journal beside the current one, which is untouched. */
export function stageRestore(
    context: ServiceContext,
    file: PickedFile,
    options: TaskOptions = {},
): Promise<RestorePreview> {
    const { fileStore, journal } = context;
    return context.runWithMediaLock(async () => {
        const currentJournal = await journal.read(getJournalCounts).catch(() => null);
        await deleteStagingDirectory(fileStore);
        try {
            await fileStore.createDirectory(fileStore.documentDirectoryUri + STAGING_DIRECTORY);
            const backup = await stageJournal(context, file, options);
            return { backup, currentJournal };
        } catch (error) {
            // A failed deletion must not hide the cause; the next start deletes the directory.
            await deleteStagingDirectory(fileStore).catch(() => undefined);
            throw error;
        } finally {
            // The iOS picker leaves its own copy of the archive. The next start also deletes it.
            await context.documentInbox.deleteCopies().catch(() => undefined);
        }
    });
}

export function discardStagedRestore(context: ServiceContext): Promise<void> {
    return context.runWithMediaLock(() => deleteStagingDirectory(context.fileStore));
}

/**
 * Applies the parts of a restore that live outside the journal's directory, and deletes what the
 * restore left. It runs after the switch and at every start, so a failure here is only a delay.
 */
export async function finishRestore(context: ServiceContext): Promise<void> {
    const { fileStore, journal } = context;
    try {
        const units = await journal.read(getPendingUnits);
        if (units) {
            await updateSettings(context, { units });
            await context.systemBackup.excludeAppData();
            await fileStore.deleteEntry(fileStore.cacheDirectoryUri + THUMBNAIL_DIRECTORY);
            await journal.write((sql) => setPendingUnits(sql, null));
            await context.systemBackup.excludeAppData();
        }
        await deleteStagingDirectory(fileStore);
    } catch {
        // `pendingUnits` and the staging directory remain, so the next start tries again.
    }
}

/** Replaces the journal with the staged one. After a rejection, the journal is the previous one. */
export function commitRestore(context: ServiceContext): Promise<void> {
    return context.runWithMediaLock(async () => {
        const deviceSettings = await readDeviceSettings(context);
        await writeStagedDatabase(context, async (sql) => {
            // Staging sets `pendingUnits` in the transaction that inserts the records.
            if ((await getPendingUnits(sql)) === null) {
                throw new Error('commitRestore was called without a staged journal.');
            }
            await updateStoredSettings(sql, deviceSettings);
        });
        await context.journal.runWhileClosed(() => switchToStagedJournal(context.fileStore));
        await finishRestore(context);
    });
}
