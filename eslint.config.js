const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];
const userInterfaceLayers = ['components', 'navigation', 'providers', 'theme', 'App.tsx'];

/** The paths under src/ that each layer must not import. */
const forbiddenImports = {
    domain: [...userInterfaceLayers, 'store', 'services', 'storage', 'ports', 'native'],
    ports: [...userInterfaceLayers, 'store', 'services', 'storage', 'native'],
    storage: [...userInterfaceLayers, 'store', 'services', 'native'],
    services: [...userInterfaceLayers, 'store', 'native'],
    store: [...userInterfaceLayers, 'storage', 'native'],
    components: ['services', 'storage', 'native'],
    navigation: ['services', 'storage', 'native'],
    providers: ['services', 'storage', 'native'],
    theme: ['components', 'store', 'services', 'storage', 'native'],
    native: ['store', 'services', 'navigation'],
    'App.tsx': ['services', 'storage', 'native'],
};

const layerZones = Object.entries(forbiddenImports).map(([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
}));

const missingInHermes = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this method.' }));

module.exports = defineConfig([
    { ignores: ['build', 'dev/dist', 'dev/.devices', 'ios', 'android', '**/.expo'] },
    expoConfig,
    {
        // TypeScript checks these, and parsing every dependency for them is slow.
        rules: {
            'import/namespace': 'off',
            'import/default': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    { files: testFiles, languageOptions: { globals: globals.jest } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: testFiles,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        // A style sheet's type is the list of its keys, which inference gives.
        files: ['**/style.ts', '**/*.style.ts'],
        rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
    },
    {
        files: ['src/**', 'index.ts'],
        ignores: testFiles,
        rules: {
            'import/no-nodejs-modules': 'error',
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
                    ],
                },
            ],
            'no-restricted-properties': ['error', ...missingInHermes],
            'no-restricted-globals': ['error', 'WebAssembly', 'Buffer'],
        },
    },
]);
