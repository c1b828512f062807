import { createNodePlaceIndex } from '../../../test/support/nodePlaceIndex';
import { createTestContext } from '../../../test/support/testContext';
import { ASSET_PATH } from '../paths';
import { runCommand } from './runCommand';

runCommand(async () => {
    const [assetPath = ASSET_PATH] = process.argv.slice(2);
    const { isSeedOnly } = await createNodePlaceIndex(
        createTestContext().sandbox,
        assetPath,
    ).getInfo();
    if (isSeedOnly) {
        throw new Error(
            'the gazetteer holds only the seed places, which a release must not ship. ' +
                'Run "npm run build:gazetteer" first; see docs/gazetteer.md.',
        );
    }
});
