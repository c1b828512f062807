import { packages } from '../../assets/licenses.json';
import { findViolations } from './findViolations';
import { readPhoneBundles } from './readBundles';

const creditedPackageNames = packages.map(({ name }) => name);

for (const bundle of readPhoneBundles()) {
    const { platform, bytecodeSizeBytes, modulePaths } = bundle;
    console.log(`${platform}: ${modulePaths.length} modules, ${bytecodeSizeBytes} bytes`);
    for (const violation of findViolations(bundle, creditedPackageNames)) {
        console.error(`${platform}: ${violation}`);
        process.exitCode = 1;
    }
}
