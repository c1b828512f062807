import {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    XML,
    type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

/** Every storage area that Android can back up. An exclusion covers only the domain that it names. */
const DOMAINS = [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
];

function writeRules(androidDirectory: string): Promise<void> {
    const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
    return XML.writeXMLAsync({
        path: path.join(androidDirectory, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
        xml: {
            'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
    });
}

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. This does. */
const withDataExtractionRules: ConfigPlugin = (config) => {
    const configWithRules = withDangerousMod(config, [
        'android',
        async (modConfig) => {
            await writeRules(modConfig.modRequest.platformProjectRoot);
            return modConfig;
        },
    ]);
    return withAndroidManifest(configWithRules, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
        return modConfig;
    });
};

export default withDataExtractionRules;
