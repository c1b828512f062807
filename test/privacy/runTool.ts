import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY, readJsonFile } from '../../scripts/bundle/readBundles';

/** Runs the executable that is named after an installed package, and parses its JSON output. */
export function runJsonTool(packageName, toolArguments, { input = '', env = {} } = {}) {
    const packageDirectory = path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
    const { bin } = readJsonFile(packageDirectory, 'package.json');
    const { stdout, stderr } = spawnSync(
        process.execPath,
        [path.join(packageDirectory, bin[packageName]), ...toolArguments],
        {
            cwd: PROJECT_DIRECTORY,
            encoding: 'utf8',
            env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
            input,
        },
    );
    if (!stdout) {
        throw new Error(`${packageName} printed no JSON: ${stderr}`);
    }
    return JSON.parse(stdout);
}

/** Returns the linked native libraries by package name, with their Gradle projects on Android. */
export function listLinkedLibraries(platform: 'ios' | 'android'): Map<string, string[]> {
    const runAutolinking = (command) =>
        runJsonTool('expo-modules-autolinking', [command, '--platform', platform, '--json']);
    const expoModules = runAutolinking('resolve').modules.map(({ packageName, projects = [] }) => [
        packageName,
        projects.map((project) => project.sourceDir),
    ]);
    const reactNativeModules = Object.values(runAutolinking('react-native-config').dependencies)
        .filter(({ platforms }) => platforms[platform])
        .map(({ name, platforms }) => [name, [platforms[platform].sourceDir]]);
    const libraries = new Map();
    for (const [name, directories] of [...expoModules, ...reactNativeModules]) {
        libraries.set(name, [...(libraries.get(name) ?? []), ...directories]);
    }
    return libraries;
}
