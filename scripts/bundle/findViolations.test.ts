import { findViolations } from './findViolations';

function checkBundle(fields) {
    const bundle = { platform: 'ios', bytecodeSizeBytes: 9_000_000, modulePaths: [], ...fields };
    return findViolations(bundle, ['zod', '@expo/vector-icons']);
}

test('accepts product code, credited packages and the fonts in use', () => {
    const modulePaths = [
        'src/App.tsx',
        'node_modules/zod/test/index.js',
        'node_modules/@expo/vector-icons/Fonts/MaterialCommunityIcons.ttf',
    ];

    expect(checkBundle({ modulePaths })).toEqual([]);
});

test('refuses more than 9 MB of bytecode', () => {
    expect(checkBundle({ bytecodeSizeBytes: 9_000_001 })).toEqual([
        expect.stringContaining('9000001 bytes'),
    ]);
});

test.each(['dev/demo/hikes.ts', 'test/support/builders.ts', 'src/domain/geo.test.ts'])(
    'refuses the module %s',
    (modulePath) => {
        expect(checkBundle({ modulePaths: [modulePath] })).toEqual([
            `${modulePath} is development code`,
        ]);
    },
);

test('refuses an unused font', () => {
    const modulePaths = ['node_modules/@expo/vector-icons/Fonts/Zocial.ttf'];

    expect(checkBundle({ modulePaths })).toEqual([expect.stringContaining('Zocial.ttf')]);
});

test('refuses a nested package that has no licence entry', () => {
    const modulePaths = ['node_modules/zod/node_modules/@acme/metrics/index.js'];

    expect(checkBundle({ modulePaths })).toEqual([
        expect.stringMatching(/^@acme\/metrics has no licence entry/),
    ]);
});
