import { XML } from 'expo/config-plugins';
import path from 'node:path';

import { createTemporaryDirectory } from '../test/support/testContext';
import withDataExtractionRules from './withDataExtractionRules';

test.each(['cloud-backup', 'device-transfer'])(
    'the rules exclude all app data from %s',
    async (section) => {
        const platformProjectRoot = createTemporaryDirectory();
        const config = withDataExtractionRules({ name: 'Ridgebook', slug: 'ridgebook' });

        await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });

        const xml = await XML.readXMLAsync({
            path: path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
        });
        const exclusions = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
            $: { domain, path: '.' },
        }));
        expect(xml['data-extraction-rules'][section]).toEqual([
            { exclude: expect.arrayContaining(exclusions) },
        ]);
    },
);
