import { writeGazetteerCsv } from '../../test/support/gazetteerFiles';
import { createMemoryPlaceIndex } from '../../test/support/nodePlaceIndex';

function createIndex(openStreetMapRows, geoNamesRows) {
    return createMemoryPlaceIndex([
        writeGazetteerCsv('geonames', geoNamesRows),
        writeGazetteerCsv('openstreetmap', openStreetMapRows),
    ]);
}

const listPlaces = (index) => index.findNearbyPlaces(0, 0, 30_000_000);
const HORN = 'Falcon Horn,summit,46.01234,7.01234,3000,';

test.each([
    ['the same name 900 m away', 'Falcon Horn,summit,46.02034,7.01234,,'],
    ['a name with generic words', 'The Horn of Mount Falcon,summit,46.01734,7.01234,,'],
    ['an equal alternate name', 'Corno,summit,46.01734,7.01234,,Falcon Horn'],
    ['a similar spelling', 'Falkon Horn,summit,46.01534,7.01234,,'],
    ['another name at the same position', 'Corno,summit,46.01254,7.01234,,'],
    ['a name in another script nearby', 'Сокол,summit,46.01434,7.01234,,'],
    ['a viewpoint named after the summit', 'Falcon Horn,viewpoint,46.01254,7.01234,,'],
])('merges a record of another dataset with %s', async (_description, row) => {
    expect(await listPlaces(createIndex([HORN], [row]))).toMatchObject([
        { name: 'Falcon Horn', kind: 'summit', lat: 46.01234, altM: 3000 },
    ]);
});

test.each([
    ['the same name 5 km away', 'Falcon Horn,summit,46.05734,7.01234,,'],
    ['the same name and a far lower altitude', 'Falcon Horn,summit,46.02034,7.01234,2400,'],
    ['a neighbouring summit', 'Little Falcon Horn,summit,46.01534,7.01234,,'],
    ['a hut named after the summit', 'Falcon Horn,hut,46.01254,7.01234,,'],
])('keeps a record of another dataset with %s', async (_description, row) => {
    expect(await listPlaces(createIndex([HORN], [row]))).toHaveLength(2);
});

test.each([
    ['pass', 'pass'],
    ['viewpoint', 'summit'],
])('a %s that another dataset lists as a summit is one %s', async (kind, expectedKind) => {
    const index = createIndex([`Falcon Horn,${kind},46.01254,7.01234,,`], [HORN]);
    expect(await listPlaces(index)).toMatchObject([{ kind: expectedKind }]);
});

test('keeps two precise namesakes of one dataset', async () => {
    const index = createIndex([HORN, 'Falcon Horn,summit,46.02034,7.01234,,'], []);
    expect(await listPlaces(index)).toHaveLength(2);
});

test('replaces a position that is rounded to arc minutes', async () => {
    const index = createIndex(['Falcon Horn,summit,46.01667,7.01667,,'], [HORN]);
    expect(await listPlaces(index)).toMatchObject([{ lat: 46.01234, lon: 7.01234 }]);
});

test('takes a missing altitude from the duplicate', async () => {
    const index = createIndex(['Falcon Horn,summit,46.01211,7.01211,,'], [HORN]);
    expect(await listPlaces(index)).toMatchObject([{ lat: 46.01211, altM: 3000 }]);
});

test('keeps the alternate names of the duplicate', async () => {
    const index = createIndex([HORN], [`${HORN}Corno del Falco`]);
    expect(await index.searchPlaces('corno')).toHaveLength(1);
});

test('prefers a name in Latin script', async () => {
    const index = createIndex(['鷹山,summit,36.01234,138.01234,900,Mount Taka'], []);
    expect(await listPlaces(index)).toMatchObject([{ name: 'Mount Taka' }]);
});

test('merges across the 180° meridian', async () => {
    const index = createIndex(
        ['Edge,summit,-17.001,179.999,,'],
        ['Edge,summit,-17.001,-179.999,,'],
    );
    expect(await listPlaces(index)).toHaveLength(1);
});
