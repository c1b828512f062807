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

const NETWORK_MESSAGE = 'The app makes no network request. See docs/privacy.md.';
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkFunctionPattern = '/download|upload|geocode|sendBeacon|^fetchBaseQuery$/i';

/** `allowedFunction` names one function that matches the pattern and uses no network. */
function listNetworkSyntax(allowedFunction = 'none') {
    const isNetworkFunction = `[name=${networkFunctionPattern}][name!='${allowedFunction}']`;
    return [
        `:matches(CallExpression, NewExpression) > Identifier.callee${isNetworkFunction}`,
        `:matches(CallExpression, NewExpression) > MemberExpression.callee > Identifier.property${isNetworkFunction}`,
        `ImportSpecifier > Identifier.imported${isNetworkFunction}`,
        `ImportDeclaration[source.value='expo/fetch']`,
        `Property[key.name='uri'] > Literal[value=/^https?:/]`,
        `JSXAttribute > Literal[value=/^https?:/]`,
    ].map((selector) => ({ selector, message: NETWORK_MESSAGE }));
}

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
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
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
            'no-restricted-properties': [
                'error',
                ...missingInHermes,
                ...networkGlobals.map((property) => ({ property, message: NETWORK_MESSAGE })),
            ],
            'no-restricted-globals': [
                'error',
                'WebAssembly',
                'Buffer',
                ...networkGlobals.map((name) => ({ name, message: NETWORK_MESSAGE })),
            ],
            'no-restricted-syntax': ['error', ...listNetworkSyntax()],
            // A log could carry journal content into the system's diagnostics.
            'no-console': 'error',
        },
    },
    {
        // `Asset.downloadAsync` copies the gazetteer out of the app's own bundle.
        files: ['src/native/placeIndex.ts'],
        rules: { 'no-restricted-syntax': ['error', ...listNetworkSyntax('downloadAsync')] },
    },
]);
