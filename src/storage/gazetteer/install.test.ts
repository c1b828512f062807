import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ensureGazetteer } from '../../../scripts/gazetteer/build';
import {
    createPickedFile,
    createTemporaryDirectory,
    createTestContext,
} from '../../../test/support/testContext';
import { openBundledGazetteer } from './install';
import { createSqlitePlaceIndex } from './sqlitePlaceIndex';

const assetPath = path.join(createTemporaryDirectory(), 'asset.db');
beforeAll(() => ensureGazetteer(assetPath));

function createInstallation() {
    const context = createTestContext();
    const { uri } = createPickedFile(context.sandbox, 'asset.db', readFileSync(assetPath));
    const getFileUri = jest.fn(async () => uri);
    const openDatabase = (contentHash = 'first') =>
        openBundledGazetteer(context, { contentHash, getFileUri });
    const listCopies = async () => {
        const { fileStore } = context;
        const entries = await fileStore.listDirectory(`${fileStore.cacheDirectoryUri}gazetteer/`);
        return entries.map(({ name }) => name);
    };
    return { context, uri, getFileUri, openDatabase, listCopies };
}

test('copies nothing before the first query', async () => {
    const { openDatabase, listCopies } = createInstallation();
    createSqlitePlaceIndex(openDatabase);
    expect(await listCopies()).toEqual([]);
});

test('copies the asset into the cache directory once', async () => {
    const { openDatabase, getFileUri, listCopies } = createInstallation();
    await openDatabase();
    await openDatabase();
    expect(getFileUri).toHaveBeenCalledTimes(1);
    expect(await listCopies()).toEqual(['first-gazetteer-v1.db']);
});

test('replaces the copy of an earlier asset', async () => {
    const { openDatabase, listCopies } = createInstallation();
    await openDatabase('first');
    await openDatabase('second');
    expect(await listCopies()).toEqual(['second-gazetteer-v1.db']);
});

test('moves an asset that the system extracted into the cache directory', async () => {
    const { context, uri, getFileUri, openDatabase } = createInstallation();
    const extractedUri = `${context.fileStore.cacheDirectoryUri}extracted.db`;
    await context.fileStore.copyFile(uri, extractedUri);
    getFileUri.mockResolvedValue(extractedUri);
    await openDatabase();
    expect(await context.fileStore.getFileSize(extractedUri)).toBeNull();
});

test('recovers from an interrupted copy at the next query', async () => {
    const { context, openDatabase } = createInstallation();
    jest.spyOn(context.fileStore, 'copyFile').mockImplementationOnce(async (_source, targetUri) => {
        await context.fileStore.appendToFile(targetUri, 'SQLite format 3');
        throw new Error('ENOSPC');
    });
    const placeIndex = createSqlitePlaceIndex(openDatabase);
    await expect(placeIndex.searchPlaces('eiger')).rejects.toThrow('ENOSPC');
    expect(await placeIndex.searchPlaces('eiger')).toMatchObject([{ name: 'Eiger' }]);
});

test('refuses writes on the connection of the index', async () => {
    const database = await createInstallation().openDatabase();
    await createSqlitePlaceIndex(async () => database).getInfo();
    await expect(database.run('DELETE FROM places')).rejects.toThrow('readonly');
});
