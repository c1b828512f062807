import { dependencies, scripts } from '../../package.json';
import { NATIVE_MODULES, RUNTIME_DEPENDENCIES } from './allowlists';
import { listLinkedLibraries } from './runTool';

test('the runtime dependencies equal the allowlist', () => {
    expect(Object.keys(dependencies).sort()).toEqual(RUNTIME_DEPENDENCIES);
});

test.each(['ios', 'android'])('the native modules linked on %s equal the allowlist', (platform) => {
    const expectedNames = [...NATIVE_MODULES.shared, ...NATIVE_MODULES[platform]];

    expect([...listLinkedLibraries(platform).keys()].sort()).toEqual(expectedNames.sort());
});

test('every script that runs Expo turns its telemetry off', () => {
    const expoCommands = Object.values(scripts)
        .flatMap((script) => script.split('&&'))
        .filter((command) => /\bexpo /.test(command));

    expect(expoCommands.length).toBeGreaterThan(0);
    expect(expoCommands.filter((command) => !command.includes('EXPO_NO_TELEMETRY=1'))).toEqual([]);
});
