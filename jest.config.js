const untranspiledPackages = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify',
    '@gorhom',
    '@rneui',
    'victory',
    'd3-',
    'internmap',
    'immer',
    '@reduxjs',
    'react-redux',
    'react-error-boundary',
    'supercluster',
    'kdbush',
    'saxen',
    '@kayahr',
    'pbf',
];

/** Jest's default pattern misses the .mjs files that the d3 packages ship. */
const moduleTransform = { '\\.mjs$': 'babel-jest' };

const sharedOptions = {
    transform: { '\\.[jt]sx?$': 'babel-jest', ...moduleTransform },
    transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiledPackages.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: [
        '<rootDir>/build/',
        '<rootDir>/dev/dist/',
        '<rootDir>/dev/.devices/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
};

module.exports = {
    // RTK Query's cache expiry timers outlive a rendered app by a minute.
    forceExit: true,
    testTimeout: 120_000,
    projects: [
        {
            ...sharedOptions,
            displayName: 'node',
            testMatch: ['<rootDir>/**/*.test.ts'],
            testPathIgnorePatterns: [
                '/node_modules/',
                '<rootDir>/test/e2e/',
                '<rootDir>/src/native/',
            ],
        },
        {
            ...sharedOptions,
            displayName: 'phone',
            preset: 'jest-expo/ios',
            transform: moduleTransform,
            setupFilesAfterEnv: [
                ...sharedOptions.setupFilesAfterEnv,
                '<rootDir>/test/support/setupPhone.ts',
            ],
            // Metro takes the source. The worklets of the CommonJS build capture all of react-native.
            moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
            resolver: 'react-native-worklets/jest/resolver.js',
            setupFiles: ['react-native-gesture-handler/jestSetup.js'],
            testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
        },
        {
            ...sharedOptions,
            displayName: 'browser',
            testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
        },
    ],
};
