import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { listPackageDirectories, PROJECT_DIRECTORY, readPhoneBundles } from '../bundle/readBundles';
import { readLicense } from './readLicense';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licenses.json');

// The bundles show which indirect dependencies ship. Most of the others are build tools.
const packageDirectories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...readPhoneBundles().flatMap(listPackageDirectories),
];
const packages = sortBy(uniqBy(packageDirectories.map(readLicense), 'name'), 'name');

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages }, null, 4)}\n`);
console.log(`Wrote ${packages.length} licences to ${OUTPUT_PATH}`);
