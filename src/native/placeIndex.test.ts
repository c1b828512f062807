import { Asset } from 'expo-asset';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ensureGazetteer } from '../../scripts/gazetteer/build';
import {
    createPickedFile,
    createTemporaryDirectory,
    createTestContext,
} from '../../test/support/testContext';
import { createNativePlaceIndex } from './placeIndex';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('../../assets/gazetteer/gazetteer-v1.db', () => 1, { virtual: true });

test('searches a copy of the bundled asset that is named by its hash', async () => {
    const context = createTestContext();
    const assetPath = path.join(createTemporaryDirectory(), 'asset.db');
    await ensureGazetteer(assetPath);
    const { uri } = createPickedFile(context.sandbox, 'asset.db', readFileSync(assetPath));
    Asset.fromModule.mockReturnValue({
        hash: 'abc123',
        downloadAsync: async () => ({ localUri: uri }),
    });

    const spots = await createNativePlaceIndex(context).searchPlaces('eiger');

    const copyUri = `${context.fileStore.cacheDirectoryUri}gazetteer/abc123-gazetteer-v1.db`;
    expect(spots).toMatchObject([{ name: 'Eiger' }]);
    expect(await context.fileStore.getFileSize(copyUri)).toBeGreaterThan(0);
});
