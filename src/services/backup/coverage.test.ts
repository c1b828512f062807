import { DEVICE_TABLES, listTableNames } from '../../../test/support/backup/journalDump';
import { createTestContext } from '../../../test/support/testContext';
import { HEADER_SCHEMA, RECORD_SCHEMAS, SECTION_NAMES } from '../../domain/backup/records';

/** A restore computes these again. */
const DERIVED_TABLES = ['routeOutlines'];
const DERIVED_COLUMNS = ['foldedTitle', 'foldedNotes', 'foldedName'];

const FIELDS_BY_RENAMED_COLUMN = { fileUri: 'fileName' };

const DEVICE_SETTINGS = [
    'id',
    'lastBackupAt',
    'onlineMapEnabled',
    'healthPermissionAsked',
    'backupReminderDismissedAt',
];

const { journal } = createTestContext();

async function listColumnNames(table) {
    const columns = await journal.read((sql) =>
        sql.getAll('SELECT name FROM pragma_table_info(?)', [table]),
    );
    return columns.map((column) => column.name);
}

test('every table is in the backup, derived, or owned by the device', async () => {
    expect(await journal.read(listTableNames)).toEqual(
        [...SECTION_NAMES, ...DERIVED_TABLES, ...DEVICE_TABLES].sort(),
    );
});

test.each(SECTION_NAMES)('every column of %s is in the backup or derived', async (table) => {
    const expectedFields = (await listColumnNames(table))
        .filter((column) => !DERIVED_COLUMNS.includes(column))
        .map((column) => FIELDS_BY_RENAMED_COLUMN[column] ?? column);

    expect(Object.keys(RECORD_SCHEMAS[table].shape)).toEqual(
        expect.arrayContaining(expectedFields),
    );
});

test('every setting is in the backup or owned by the device', async () => {
    expect([...Object.keys(HEADER_SCHEMA.shape.settings.shape), ...DEVICE_SETTINGS]).toEqual(
        expect.arrayContaining(await listColumnNames('settings')),
    );
});
