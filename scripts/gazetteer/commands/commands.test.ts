import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { ZipFile } from 'yazl';

import { writeGazetteerCsv } from '../../../test/support/gazetteerFiles';
import { createNodePlaceIndex } from '../../../test/support/nodePlaceIndex';
import { createTemporaryDirectory, createTestContext } from '../../../test/support/testContext';
import { buildGazetteer } from '../build';

const createOutputPath = () => path.join(createTemporaryDirectory(), 'gazetteer.db');

function runScript(name, ...scriptArguments) {
    const nodeArguments = ['--import', 'tsx', path.join(__dirname, name), ...scriptArguments];
    return new Promise((resolve) =>
        execFile(process.execPath, nodeArguments, (error, stdout, stderr) =>
            resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
        ),
    );
}

function buildDumpLine(name, featureCode, elevation) {
    const values = new Array(19).fill('');
    Object.assign(values, { 1: name, 3: 'Corno,Сокол', 4: '46.01234', 5: '7.01234' });
    return Object.assign(values, { 7: featureCode, 15: elevation, 16: '2900' }).join('\t');
}

describe('build:gazetteer without a path', () => {
    const server = createServer((request, response) => {
        if (request.url !== '/allCountries.zip') {
            response.writeHead(404).end();
            return;
        }
        const lines = [
            buildDumpLine('Falcon Horn', 'PK', '3000'),
            buildDumpLine('Town', 'PPL', ''),
        ];
        const archive = new ZipFile();
        archive.addBuffer(Buffer.from(`${lines.join('\n')}\n`), 'allCountries.txt');
        archive.end();
        archive.outputStream.pipe(response);
    });
    beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => once(server.close(), 'close'));

    function runBuild(fileName, outputPath) {
        const url = `http://127.0.0.1:${server.address().port}/${fileName}`;
        return runScript('build.ts', '--url', url, '--output', outputPath);
    }

    test('downloads the dump and builds the asset from its hiking features', async () => {
        const outputPath = createOutputPath();
        const { stdout } = await runBuild('allCountries.zip', outputPath);
        expect(stdout).toMatch(/Downloading[^]*Indexing 1 place[^]*Wrote/);
        const placeIndex = createNodePlaceIndex(createTestContext().sandbox, outputPath);
        expect(await placeIndex.searchPlaces('corno')).toMatchObject([
            { name: 'Falcon Horn (Corno)', kind: 'summit', altM: 3000 },
        ]);
    });

    test('reports a failed download and writes nothing', async () => {
        const outputPath = createOutputPath();
        expect(await runBuild('missing.zip', outputPath)).toMatchObject({
            exitCode: 1,
            stderr: expect.stringContaining('missing.zip failed: HTTP status 404'),
        });
        expect(existsSync(outputPath)).toBe(false);
    });
});

test('check:gazetteer refuses the seed places and names the command to run', async () => {
    expect(await runScript('checkRelease.ts', createOutputPath())).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('npm run build:gazetteer'),
    });
});

test('check:gazetteer accepts a gazetteer built from a dataset', async () => {
    const outputPath = createOutputPath();
    await buildGazetteer([writeGazetteerCsv('geonames', ['Horn,summit,46,7,,'])], outputPath);
    expect(await runScript('checkRelease.ts', outputPath)).toMatchObject({ exitCode: 0 });
});

test('search:gazetteer prints one JSON line for each text', async () => {
    const { stdout } = await runScript('search.ts', 'grossglockner', '"');
    const [first, second] = stdout.trim().split('\n').map(JSON.parse);
    expect(Object.keys(first.results[0])).toEqual(['name', 'kind', 'lat', 'lon', 'altM']);
    expect(second).toEqual({ query: '"', results: [] });
});
