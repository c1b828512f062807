import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { describeWithSamples } from '../../test/support/describeWithSamples';
import { writeGazetteerCsv } from '../../test/support/gazetteerFiles';
import { createMemoryPlaceIndex } from '../../test/support/nodePlaceIndex';
import { getSamplePath } from '../../test/support/sampleData';
import { createTemporaryDirectory } from '../../test/support/testContext';
import { buildGazetteer, ensureGazetteer } from './build';

const HORN = 'Falcon Horn,summit,46.01234,7.01234,3000,';
const createOutputPath = () => path.join(createTemporaryDirectory(), 'gazetteer.db');

function writeInputFile(fileName, content) {
    const filePath = path.join(createTemporaryDirectory(), fileName);
    writeFileSync(filePath, content);
    return filePath;
}

test('reads the compressed CSV files of a directory', async () => {
    const content = gzipSync(readFileSync(writeGazetteerCsv('plain', [HORN])));
    const directory = path.dirname(writeInputFile('usgs_gnis.csv.gz', content));
    expect(await createMemoryPlaceIndex([directory]).getInfo()).toEqual({
        placeCount: 1,
        isSeedOnly: false,
        attributions: [expect.stringContaining('U.S. Geological Survey')],
    });
});

test('marks a gazetteer of the seed places', async () => {
    const { isSeedOnly, placeCount } = await createMemoryPlaceIndex().getInfo();
    expect(isSeedOnly).toBe(true);
    expect(placeCount).toBeGreaterThanOrEqual(300);
});

test('writes identical bytes for identical input in any order', async () => {
    const inputPaths = [
        writeGazetteerCsv('geonames', [HORN, 'Mirror Lake,lake,46.1,7.1,,']),
        writeGazetteerCsv('openstreetmap', ['Falcon Horn,summit,46.01211,7.01211,,']),
    ];
    const [firstPath, secondPath] = [createOutputPath(), createOutputPath()];
    await buildGazetteer(inputPaths, firstPath);
    await buildGazetteer([...inputPaths].reverse(), secondPath);
    expect(readFileSync(firstPath).equals(readFileSync(secondPath))).toBe(true);
});

test('keeps a providerId when other places are added', async () => {
    const [[first], [second]] = await Promise.all(
        [[HORN], ['Mirror Lake,lake,10,7,,', HORN]].map((rows) =>
            createMemoryPlaceIndex([writeGazetteerCsv('test', rows)]).searchPlaces('falcon'),
        ),
    );
    expect(second.providerId).toBe(first.providerId);
});

test.each([
    ['a.csv', 'name,kind,lat,lon\nHorn,summit,91,7', 'a.csv: row 1: lat is invalid'],
    ['a.csv', 'name,kind,lat,lon\nHorn,summit,46,', 'a.csv: row 1: lon is invalid'],
    ['a.csv', 'name,kind,lat,lon\nHorn,castle,46,7', 'a.csv: row 1: kind is invalid'],
    ['a.csv', 'name,kind,lat,lon\nHorn,summit', 'a.csv: row 1: Too few fields'],
    ['a.csv', 'title,kind,lat,lon\n', 'a.csv: the header lacks the columns name'],
    ['a.csv', 'name,kind,lat,lon\n', 'the input files contain no place'],
    ['a.csv.gz', 'plain text', 'a.csv.gz: incorrect header check'],
    ['a.txt', 'one\ttwo', 'a.txt: line 1 has 2 columns, expected 19'],
    ['a.zip', 'plain text', 'a.zip: End of central directory'],
    ['a.json', '[]', 'a.json is not a .csv, .csv.gz, .zip or .txt file'],
])('refuses %s with %j and keeps the earlier asset', async (fileName, content, message) => {
    const outputPath = writeInputFile('gazetteer.db', 'earlier');
    const build = buildGazetteer([writeInputFile(fileName, content)], outputPath);
    await expect(build).rejects.toThrow(message);
    expect(readFileSync(outputPath, 'utf8')).toBe('earlier');
    expect(readdirSync(path.dirname(outputPath))).toEqual(['gazetteer.db']);
});

test('ensureGazetteer creates a missing asset', async () => {
    const outputPath = createOutputPath();
    await ensureGazetteer(outputPath);
    expect(existsSync(outputPath)).toBe(true);
});

test('ensureGazetteer keeps an existing asset', async () => {
    const outputPath = writeInputFile('gazetteer.db', 'earlier');
    await ensureGazetteer(outputPath);
    expect(readFileSync(outputPath, 'utf8')).toBe('earlier');
});

describeWithSamples('a GeoNames country dump', () => {
    test('gives the Großglockner with its altitude', async () => {
        const index = createMemoryPlaceIndex([getSamplePath('gazetteer', 'geonames-dump-AT.zip')]);
        const [spot] = await index.searchPlaces('grossglockner');
        expect(spot).toMatchObject({ name: 'Großglockner', kind: 'summit', altM: 3798 });
    });
});
