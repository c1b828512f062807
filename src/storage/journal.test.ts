import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addHike } from '../../test/support/builders';
import { openNodeDatabase } from '../../test/support/nodeDatabase';
import { createTestContext } from '../../test/support/testContext';
import { findHike, updateHike } from './hike.repository';
import { migrateDatabase, SCHEMA_VERSION } from './migrations';
import { JOURNAL_DIRECTORY, JOURNAL_FILE_NAME } from './paths';
import { savePlaceLink } from './placeLink.repository';

function getJournalPath(context) {
    return context.sandbox.resolvePath(
        context.fileStore.documentDirectoryUri + JOURNAL_DIRECTORY + JOURNAL_FILE_NAME,
    );
}

test('a hike is unchanged after a restart', async () => {
    const context = createTestContext();
    const hike = await addHike(context);

    const restarted = createTestContext({}, context.sandbox);

    expect(await restarted.journal.read((sql) => findHike(sql, hike.id))).toEqual(hike);
});

test('a failed write rolls back its earlier statements', async () => {
    const context = createTestContext();
    const hike = await addHike(context);

    const write = context.journal.write(async (sql) => {
        await updateHike(sql, hike.id, { title: 'Changed' });
        await savePlaceLink(sql, hike.id, { placeId: 'missing', reached: true });
    });

    await expect(write).rejects.toThrow('FOREIGN KEY');
    expect(await context.journal.read((sql) => findHike(sql, hike.id))).toEqual(hike);
});

test('a concurrent read does not see an uncommitted write', async () => {
    const context = createTestContext();
    const hike = await addHike(context);

    const write = context.journal.write(async (sql) => {
        await updateHike(sql, hike.id, { title: 'Uncommitted' });
        await new Promise((resolve) => setTimeout(resolve, 10));
        throw new Error('rollback');
    });
    const read = context.journal.read((sql) => findHike(sql, hike.id));

    await expect(write).rejects.toThrow('rollback');
    expect(await read).toEqual(hike);
});

test('a database with a newer schemaVersion is refused and left unchanged', async () => {
    const context = createTestContext();
    await context.journal.write((sql) =>
        sql.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
    );
    const originalBytes = await context.journal.runWhileClosed(async () =>
        readFileSync(getJournalPath(context)),
    );

    await expect(addHike(context)).rejects.toThrow('newer version of Ridgebook');

    expect(readFileSync(getJournalPath(context)).equals(originalBytes)).toBe(true);
});

test('an unreadable database is refused and left unchanged', async () => {
    const context = createTestContext();
    const content = 'not SQLite '.repeat(500);
    mkdirSync(path.dirname(getJournalPath(context)));
    writeFileSync(getJournalPath(context), content);

    await expect(addHike(context)).rejects.toThrow('could not be read');

    expect(readFileSync(getJournalPath(context), 'utf8')).toBe(content);
});

describe('migrateDatabase', () => {
    const createTable = 'CREATE TABLE steps (step); INSERT INTO steps VALUES (1)';

    test('applies only the missing migrations, in order', async () => {
        const database = openNodeDatabase(':memory:');
        await migrateDatabase(database, [createTable]);

        await migrateDatabase(database, [
            createTable,
            'UPDATE steps SET step = step + 1',
            'UPDATE steps SET step = step * 10',
        ]);

        expect(await database.getAll('SELECT step FROM steps')).toEqual([{ step: 20 }]);
    });

    test('keeps the previous version when a migration fails', async () => {
        const database = openNodeDatabase(':memory:');

        await expect(
            migrateDatabase(database, [createTable, 'DELETE FROM steps; INVALID']),
        ).rejects.toThrow('syntax error');

        expect(
            await database.getAll('SELECT step, user_version FROM steps, pragma_user_version'),
        ).toEqual([{ step: 1, user_version: 1 }]);
    });
});
