import path from 'node:path';

import { getPackageName, listPackageDirectories, type PhoneBundle } from './readBundles';

const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|scripts)\/|^src\/.*\.test\.tsx?$/;
const FONT_PATH_PATTERN = /\.(ttf|otf)$/;

/** The text styles of src/theme and the one icon family. */
const FONTS_IN_USE = [
    'DMSans_400Regular',
    'DMSans_500Medium',
    'DMSans_700Bold',
    'MaterialCommunityIcons',
];

/** Returns one message for each rule that `bundle` breaks. */
export function findViolations(bundle: PhoneBundle, creditedPackageNames: string[]): string[] {
    const { bytecodeSizeBytes, modulePaths } = bundle;
    const sizeViolations =
        bytecodeSizeBytes > MAX_BYTECODE_BYTES
            ? [`the bytecode has ${bytecodeSizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`]
            : [];
    return [
        ...sizeViolations,
        ...modulePaths
            .filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))
            .map((modulePath) => `${modulePath} is development code`),
        ...modulePaths
            .filter((modulePath) => FONT_PATH_PATTERN.test(modulePath))
            .filter((fontPath) => !FONTS_IN_USE.includes(path.parse(fontPath).name))
            .map((fontPath) => `${fontPath} is not in FONTS_IN_USE`),
        ...listPackageDirectories(bundle)
            .map(getPackageName)
            .filter((name) => !creditedPackageNames.includes(name))
            .map((name) => `${name} has no licence entry; run "npm run generate:licenses"`),
    ];
}
