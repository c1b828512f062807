import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildGazetteer } from '../build';
import { downloadFile } from '../download';
import { ASSET_PATH } from '../paths';
import { runCommand } from './runCommand';

const GEONAMES_URL = 'https://download.geonames.org/export/dump/allCountries.zip';

runCommand(async () => {
    const { positionals: inputPaths, values } = parseArgs({
        allowPositionals: true,
        options: { output: { type: 'string' }, url: { type: 'string' } },
    });
    const outputPath = values.output ?? ASSET_PATH;
    if (inputPaths.length > 0) {
        return buildGazetteer(inputPaths, outputPath, console.log);
    }
    const downloadDirectory = mkdtempSync(path.join(os.tmpdir(), 'geonames-'));
    const dumpPath = path.join(downloadDirectory, 'allCountries.zip');
    try {
        await downloadFile(values.url ?? GEONAMES_URL, dumpPath, console.log);
        await buildGazetteer([dumpPath], outputPath, console.log);
    } finally {
        rmSync(downloadDirectory, { recursive: true });
    }
});
