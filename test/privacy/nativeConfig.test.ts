import { DOMParser } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ANDROID_PERMISSIONS, INFO_PLIST_KEYS } from './allowlists';
import { listLinkedLibraries, runJsonTool } from './runTool';

function introspectConfig(googleMapsApiKey = '') {
    return runJsonTool('expo', ['config', '--type', 'introspect', '--json'], {
        env: { GOOGLE_MAPS_API_KEY: googleMapsApiKey },
    });
}

function listLibraryPermissions(projectDirectory) {
    const sourceDirectory = path.join(projectDirectory, 'src/main');
    const fileNames = existsSync(sourceDirectory) ? readdirSync(sourceDirectory) : [];
    return fileNames
        .filter((fileName) => fileName.startsWith('AndroidManifest'))
        .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
        .flatMap((xml) =>
            Array.from(new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName('*')),
        )
        .filter((element) => element.tagName.startsWith('uses-permission'))
        .map((element) => element.getAttribute('android:name'));
}

function findMetaData({ _internal }, name) {
    const [application] = _internal.modResults.android.manifest.manifest.application;
    const entry = application['meta-data'].find(({ $ }) => $['android:name'] === name);
    return entry?.$['android:value'];
}

let config, ios, manifest;
beforeAll(() => {
    config = introspectConfig();
    ios = config._internal.modResults.ios;
    manifest = config._internal.modResults.android.manifest.manifest;
});

describe('iOS', () => {
    test('the Info.plist keys equal the allowlist', () => {
        expect(Object.keys(ios.infoPlist).sort()).toEqual(INFO_PLIST_KEYS);
    });

    test('every usage string is the app’s own', () => {
        const usageStrings = Object.entries(ios.infoPlist).filter(([key]) =>
            key.endsWith('UsageDescription'),
        );

        expect(usageStrings.filter(([, text]) => !text.startsWith('Ridgebook '))).toEqual([]);
    });

    test('the app has no background mode', () => {
        expect(ios.infoPlist.UIBackgroundModes).toEqual([]);
    });

    test('HealthKit is the only entitlement', () => {
        expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
    });

    test('the privacy manifest declares no tracking and no collected data', () => {
        expect(config.ios.privacyManifests).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
        });
    });

    test('updates are disabled', () => {
        expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    });
});

describe('Android', () => {
    test('the permissions of the app and its libraries equal the allowlist', () => {
        const entries = manifest['uses-permission'].map(({ $ }) => $);
        const removedNames = entries
            .filter((entry) => entry['tools:node'] === 'remove')
            .map((entry) => entry['android:name']);
        const libraryDirectories = [...listLinkedLibraries('android').values()].flat();
        const declaredNames = new Set([
            ...entries.map((entry) => entry['android:name']),
            ...libraryDirectories.flatMap(listLibraryPermissions),
        ]);

        const mergedNames = [...declaredNames].filter((name) => !removedNames.includes(name));

        expect(mergedNames.sort()).toEqual(ANDROID_PERMISSIONS);
    });

    test('cloud backup and device transfer are off', () => {
        expect(manifest.application[0].$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    test('the app declares no service, receiver or provider', () => {
        expect(Object.keys(manifest.application[0]).sort()).toEqual([
            '$',
            'activity',
            'activity-alias',
            'meta-data',
        ]);
    });

    test('updates are disabled', () => {
        expect(findMetaData(config, 'expo.modules.updates.ENABLED')).toBe('false');
    });

    test('a build without GOOGLE_MAPS_API_KEY has no key, and says so to the app', () => {
        expect(findMetaData(config, 'com.google.android.geo.API_KEY')).toBeUndefined();
        expect(config.extra.hasGoogleMapsApiKey).toBe(false);
    });

    test('a build with GOOGLE_MAPS_API_KEY has the key, and says so to the app', () => {
        const configWithKey = introspectConfig('test-key');

        expect(findMetaData(configWithKey, 'com.google.android.geo.API_KEY')).toBe('test-key');
        expect(configWithKey.extra.hasGoogleMapsApiKey).toBe(true);
    });
});
