import { cpSync, readdirSync, readFileSync } from 'node:fs';

import {
    createBackupBytes,
    getSavedFilePath,
    restoreBackupBytes,
} from '../../../test/support/backup/archives';
import { dumpJournal } from '../../../test/support/backup/journalDump';
import { addMediaBytes, seedSampleJournal } from '../../../test/support/backup/sampleJournal';
import { addHike } from '../../../test/support/builders';
import { createNodeAdapters } from '../../../test/support/nodeAdapters';
import { createSandbox } from '../../../test/support/sandbox';
import { createTemporaryDirectory, createTestContext } from '../../../test/support/testContext';
import { STAGING_DIRECTORY } from '../../storage/paths';
import { readBackupStatus } from '../backup.service';
import { getSettings, updateSettings } from '../settings.service';
import { startJournal } from '../startup.service';

/** A failure rejects one call. After a kill no call has any effect, so no clean-up runs. */
const FAULTS = [
    ['failure', (callIndex, faultIndex) => callIndex === faultIndex],
    ['kill', (callIndex, faultIndex) => callIndex >= faultIndex],
];

/** Wraps every port that touches the disk, each SQL statement included. */
function createFaultyContext(sandbox, shouldFail) {
    const counter = { callCount: 0 };
    const wrapPort = (port) =>
        Object.fromEntries(
            Object.entries(port).map(([name, member]) => [
                name,
                typeof member !== 'function'
                    ? member
                    : async (...parameters) => {
                          if (shouldFail(counter.callCount++)) {
                              throw new Error(`Injected fault in ${name}`);
                          }
                          const result = await member(...parameters);
                          return name === 'openDatabase' ? wrapPort(result) : result;
                      },
            ]),
        );
    const adapters = createNodeAdapters(sandbox);
    const portNames = ['archiver', 'databaseDriver', 'fileStore', 'keyValueStore', 'systemBackup'];
    const overrides = Object.fromEntries(portNames.map((name) => [name, wrapPort(adapters[name])]));
    return { context: createTestContext(overrides, sandbox), counter };
}

/** Runs `operation` on a copy of `template` once per port call, with a fault at that call. */
async function injectEachFault(template, isFaulty, operation, checkRestartedApp) {
    await template.journal.runWhileClosed(async () => undefined);
    for (let faultIndex = 0; ; faultIndex++) {
        const rootDirectory = createTemporaryDirectory();
        cpSync(template.sandbox.rootDirectory, rootDirectory, { recursive: true });
        const sandbox = createSandbox(rootDirectory);
        const { context, counter } = createFaultyContext(sandbox, (callIndex) =>
            isFaulty(callIndex, faultIndex),
        );
        const hasSucceeded = await operation(context).then(
            () => true,
            () => false,
        );
        const isLastRun = counter.callCount <= faultIndex;
        // A screen queries the journal before the restart, which must not create an empty one.
        await getSettings(context).catch(() => undefined);

        const restarted = createTestContext({}, sandbox);
        await startJournal(restarted);
        await checkRestartedApp(restarted, hasSucceeded);
        await restarted.journal.runWhileClosed(async () => undefined);
        if (isLastRun) {
            expect(hasSucceeded).toBe(true);
            return faultIndex;
        }
    }
}

test.each(FAULTS)('a %s at any step of a restore leaves one whole journal', async (_, isFaulty) => {
    const source = createTestContext();
    await seedSampleJournal(source);
    await updateSettings(source, { units: 'imperial' });
    const archive = await createBackupBytes(source);
    const newDump = await dumpJournal(source);
    const template = createTestContext();
    await addMediaBytes(template, await addHike(template), Buffer.from('old photo'));
    const oldDump = await dumpJournal(template);

    const stepCount = await injectEachFault(
        template,
        isFaulty,
        (context) => restoreBackupBytes(context, archive),
        async (restarted, hasSucceeded) => {
            const { fileStore } = restarted;
            expect(await dumpJournal(restarted)).toEqual(hasSucceeded ? newDump : oldDump);
            expect(
                await fileStore.hasDirectory(fileStore.documentDirectoryUri + STAGING_DIRECTORY),
            ).toBe(false);
        },
    );

    expect(stepCount).toBeGreaterThan(50);
});

test.each(FAULTS)('a %s at any step of a backup records no bad backup', async (_, isFaulty) => {
    const template = createTestContext();
    await seedSampleJournal(template);
    const expectedDump = await dumpJournal(template);
    const otherPhone = createTestContext();

    const stepCount = await injectEachFault(
        template,
        isFaulty,
        createBackupBytes,
        async (restarted, hasSucceeded) => {
            expect(await dumpJournal(restarted)).toEqual(expectedDump);
            const { lastBackupAt } = await readBackupStatus(restarted);
            expect(lastBackupAt !== null).toBe(hasSucceeded);
            if (hasSucceeded) {
                const [fileName] = readdirSync(getSavedFilePath(restarted, ''));
                const archive = readFileSync(getSavedFilePath(restarted, fileName));
                await restoreBackupBytes(otherPhone, archive);
                expect(await dumpJournal(otherPhone)).toEqual(expectedDump);
            }
        },
    );

    expect(stepCount).toBeGreaterThan(30);
});
