import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createBackupBytes, restoreBackupBytes } from '../../../test/support/backup/archives';
import { dumpJournal } from '../../../test/support/backup/journalDump';
import { createTestContext } from '../../../test/support/testContext';
import { listExportableHikes } from '../../storage/export.repository';
import { findHike } from '../../storage/hike.repository';
import { listHikeMedia } from '../../storage/media.repository';
import { JOURNAL_DIRECTORY, JOURNAL_FILE_NAME } from '../../storage/paths';
import { listPlaceSummaries } from '../../storage/place.repository';
import { findRoutePoints } from '../../storage/route.repository';
import { startJournal } from '../startup.service';

const FIXTURE_DIRECTORY = path.resolve('test/fixtures/version1');

async function openFixtureDatabase() {
    const context = createTestContext();
    const directory = context.sandbox.resolvePath(
        context.fileStore.documentDirectoryUri + JOURNAL_DIRECTORY,
    );
    mkdirSync(directory);
    copyFileSync(
        path.join(FIXTURE_DIRECTORY, 'journal.db'),
        path.join(directory, JOURNAL_FILE_NAME),
    );
    await startJournal(context);
    return context;
}

async function restoreFixtureArchive() {
    const context = createTestContext();
    await restoreBackupBytes(context, readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.zip')));
    return context;
}

describe.each([
    ['database', openFixtureDatabase],
    ['archive', restoreFixtureArchive],
])('the version 1 %s', (_name, openFixture) => {
    test('opens with its hikes, route, place and media', async () => {
        const { journal } = await openFixture();

        await journal.read(async (sql) => {
            const [{ id }, secondHike] = await listExportableHikes(sql);
            const media = await listHikeMedia(sql, id);
            const points = await findRoutePoints(sql, id);
            expect(await findHike(sql, id)).toMatchObject({
                title: 'Großer Zunderkopf ⛰️',
                distanceM: 12_400,
                edited: true,
            });
            expect(secondHike.title).toBe('Lake walk');
            expect(media).toHaveLength(2);
            expect(points).toHaveLength(40);
            expect(points[39]).toMatchObject({ lat: 47.5195, altM: 1512, heartRateBpm: 149 });
            expect(await listPlaceSummaries(sql)).toMatchObject([
                { name: 'North Peak', reached: true },
            ]);
        });
    });

    test('can be backed up and restored by this version', async () => {
        const context = await openFixture();
        const otherPhone = createTestContext();

        await restoreBackupBytes(otherPhone, await createBackupBytes(context));

        // A later version may simplify outlines differently, and a restore computes them again.
        const routeOutlines = expect.any(Array);
        expect(await dumpJournal(otherPhone)).toEqual({
            ...(await dumpJournal(context)),
            routeOutlines,
        });
    });
});
