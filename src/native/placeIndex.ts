import { Asset } from 'expo-asset';

import type { ServiceAdapters } from '../ports/adapters';
import type { PlaceIndex } from '../ports/placeIndex';
import { openBundledGazetteer } from '../storage/gazetteer/install';
import { createSqlitePlaceIndex } from '../storage/gazetteer/sqlitePlaceIndex';

export function createNativePlaceIndex(
    adapters: Pick<ServiceAdapters, 'databaseDriver' | 'fileStore'>,
): PlaceIndex {
    return createSqlitePlaceIndex(async () => {
        const asset = Asset.fromModule(require('../../assets/gazetteer/gazetteer-v1.db'));
        return openBundledGazetteer(adapters, {
            contentHash: String(asset.hash),
            // In a release build this reads the app's own bundle and uses no network.
            getFileUri: async () => (await asset.downloadAsync()).localUri ?? asset.uri,
        });
    });
}
