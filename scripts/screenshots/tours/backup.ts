import path from 'node:path';
import type { Page } from 'playwright-core';

import { saveToDownload } from '../../../test/support/backup/downloads';
import {
    chooseFiles,
    getField,
    getText,
    openTab,
    pressButton,
} from '../../../test/support/browser';
import type { ScreenshotTour } from '../screenshot';

const FIXTURE_ARCHIVE_PATH = path.resolve('test/fixtures/version1/backup.zip');

async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
    await openTab(page, 'Settings');
    await pressButton(page, name);
}

function chooseBackup(page: Page, filePath: string, buttonName = 'Choose a backup'): Promise<void> {
    return chooseFiles(page, [filePath], () => pressButton(page, buttonName));
}

/** Captures the backup and export screens as they open. */
function createStateTour(name: string, scenario: string): ScreenshotTour {
    return {
        name,
        scenario,
        async visitStates(page, capture) {
            await openSettingsRow(page, /^Backup now/);
            await capture('backup');
            await pressButton(page, 'Back');
            await pressButton(page, 'Export as GPX');
            await capture('export');
        },
    };
}

export const TOURS: ScreenshotTour[] = [
    {
        name: 'backup-flow',
        scenario: 'backup-overdue',
        async visitStates(page, capture) {
            await getText(page, 'Back up your journal').waitFor();
            await capture('reminder');
            await openTab(page, 'Settings');
            await capture('settings');
            await pressButton(page, /^Backup now/);
            await capture('form');
            const archivePath = await saveToDownload(page);
            await capture('saved');
            await pressButton(page, 'Back');
            await pressButton(page, 'Restore from archive');
            await capture('restore');
            await chooseBackup(page, path.resolve('package.json'));
            await getText(page, 'Nothing was restored').waitFor();
            await capture('restore-refused');
            await chooseBackup(page, archivePath);
            await getText(page, 'It replaces your journal').waitFor();
            await capture('restore-review');
            await pressButton(page, 'Replace journal');
            await capture('restore-confirmation');
        },
    },
    {
        name: 'backup-export',
        scenario: 'long-titles',
        async visitStates(page, capture) {
            await openSettingsRow(page, 'Export CSV summary');
            await capture('csv');
            await pressButton(page, 'Back');
            await pressButton(page, 'Export as GPX');
            await capture('gpx-all');
            await page.getByRole('radio', { name: 'One hike' }).click();
            await capture('gpx-list');
            await getField(page, 'Search your routes').fill('kilimanjaro');
            await capture('gpx-no-match');
            await pressButton(page, 'Clear search');
            await page.getByRole('button', { name: / km$/ }).first().click();
            await saveToDownload(page);
            await capture('gpx-saved');
        },
    },
    {
        name: 'backup-new-phone',
        scenario: 'empty',
        async visitStates(page, capture) {
            await capture('offer');
            await pressButton(page, /^Restore a backup/);
            await chooseBackup(page, FIXTURE_ARCHIVE_PATH);
            await getText(page, 'Nothing will be lost').waitFor();
            await capture('review');
            await pressButton(page, 'Restore journal');
            await getText(page, 'Lake walk').waitFor();
            await capture('restored');
        },
    },
    {
        name: 'backup-unreadable',
        scenario: 'journal-unreadable',
        async visitStates(page, capture) {
            await capture('offer');
            await chooseBackup(page, FIXTURE_ARCHIVE_PATH, 'Restore a backup');
            await getText(page, 'It replaces your journal').waitFor();
            await capture('review');
        },
    },
    {
        name: 'backup-progress',
        scenario: 'backup-stalled',
        async visitStates(page, capture) {
            await openSettingsRow(page, /^Backup now/);
            await pressButton(page, 'Save to a folder');
            await getText(page, 'Packing photos and videos').waitFor();
            await capture('backup');
            await pressButton(page, 'Cancel');
            await capture('cancelling');
        },
    },
    {
        name: 'backup-progress',
        scenario: 'backup-stalled',
        async visitStates(page, capture) {
            await openSettingsRow(page, 'Restore from archive');
            await chooseBackup(page, FIXTURE_ARCHIVE_PATH);
            await getText(page, 'Unpacking hikes and places').waitFor();
            await capture('restore');
        },
    },
    {
        name: 'backup-no-space',
        scenario: 'backup-no-space',
        async visitStates(page, capture) {
            await openSettingsRow(page, /^Backup now/);
            await pressButton(page, 'Save to a folder');
            await getText(page, /^Not enough storage/).waitFor();
            await capture('error');
        },
    },
    createStateTour('backup-empty', 'empty'),
    createStateTour('backup-loading', 'backup-loading'),
    createStateTour('backup-read-error', 'backup-read-error'),
];
