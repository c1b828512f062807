import { copyFileSync } from 'node:fs';

import { ensureGazetteer, fillGazetteer } from '../../scripts/gazetteer/build';
import { ASSET_PATH, SEED_PATH } from '../../scripts/gazetteer/paths';
import type { Database } from '../../src/ports/database';
import type { PlaceIndex } from '../../src/ports/placeIndex';
import { GAZETTEER_FILE_NAME } from '../../src/storage/gazetteer/format';
import { createSqlitePlaceIndex } from '../../src/storage/gazetteer/sqlitePlaceIndex';
import { createNodeDatabaseDriver, openNodeDatabase } from './nodeDatabase';
import type { Sandbox } from './sandbox';

/** Opens a private copy, because node-sqlite3-wasm lets only one connection read a file. */
export async function openGazetteerAsset(
    sandbox: Sandbox,
    assetPath = ASSET_PATH,
): Promise<Database> {
    await ensureGazetteer(assetPath);
    copyFileSync(assetPath, sandbox.resolvePath(sandbox.rootUri + GAZETTEER_FILE_NAME));
    return createNodeDatabaseDriver(sandbox).openDatabase(sandbox.rootUri, GAZETTEER_FILE_NAME);
}

/** The index on the asset that a phone build would bundle. */
export function createNodePlaceIndex(sandbox: Sandbox, assetPath = ASSET_PATH): PlaceIndex {
    return createSqlitePlaceIndex(() => openGazetteerAsset(sandbox, assetPath));
}

/** Builds a gazetteer in memory, so the result does not depend on the asset that is at hand. */
export function createMemoryPlaceIndex(inputPaths = [SEED_PATH]): PlaceIndex {
    return createSqlitePlaceIndex(async () => {
        const database = openNodeDatabase(':memory:');
        await fillGazetteer(database, inputPaths);
        return database;
    });
}
