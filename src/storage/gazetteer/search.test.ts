import fc from 'fast-check';

import { writeGazetteerCsv } from '../../../test/support/gazetteerFiles';
import { createMemoryPlaceIndex } from '../../../test/support/nodePlaceIndex';
import { isSamePlace } from '../../domain/samePlace';

const seedIndex = createMemoryPlaceIndex();
const createIndex = (rows) => createMemoryPlaceIndex([writeGazetteerCsv('test', rows)]);
const searchNames = async (index, text, center?) =>
    (await index.searchPlaces(text, center)).map(({ name }) => name);

test.each([
    ['grossglockner', 'Großglockner'],
    ['GALDHOPIGGEN', 'Galdhøpiggen'],
    ['hornli', 'Hörnlihütte'],
    ['fuji', 'Mount Fuji'],
    ['stelvio', 'Passo dello Stelvio'],
    ['mont blanc', 'Mont Blanc'],
    ['bla mo', 'Mont Blanc'],
    ['stahl', 'Carl-von-Stahl-Haus'],
    ['k2', 'K2'],
    ['cervino', 'Matterhorn (Cervino)'],
    ['эльб', 'Elbrus (Эльбрус)'],
    ['富士', 'Mount Fuji (富士山)'],
])('"%s" finds %s first', async (text, expectedName) => {
    expect((await searchNames(seedIndex, text))[0]).toBe(expectedName);
});

test.each(['aiguille', "l'aig", 'l’Aiguille', 'laiguille'])(
    '"%s" finds a name with an apostrophe',
    async (text) => {
        const index = createIndex(["Col de l'Aiguille,pass,45,6,,"]);
        expect(await searchNames(index, text)).toEqual(["Col de l'Aiguille"]);
    },
);

test.each([
    ['Mt. St Helens', 'Mount Saint Helens'],
    ['mt biei', 'Mt. Biei'],
    ['passo st', 'Passo Stelvio'],
])('the abbreviation in "%s" finds %s', async (text, name) => {
    expect(await searchNames(createIndex([`${name},summit,45,6,,`]), text)).toEqual([name]);
});

test('does not match the middle of a word', async () => {
    expect(await searchNames(seedIndex, 'glockner')).toEqual([]);
});

test('a result with an appended alternate name is the place saved under its plain name', async () => {
    const [spot] = await seedIndex.searchPlaces('cervino');
    expect(isSamePlace(spot, { ...spot, name: 'Matterhorn', providerId: null })).toBe(true);
});

test.each([
    ['"half" (dome*)', ['Half Dome']],
    ['half OR eiger', []],
    ['half NOT eiger', []],
    ['words: eiger', []],
    ["'; DROP TABLE places; --", []],
    ['" * ^ % _', []],
])('treats %s as plain text', async (text, expectedNames) => {
    expect(await searchNames(seedIndex, text)).toEqual(expectedNames);
});

test('accepts any text', async () => {
    await fc.assert(
        fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 300 }), async (text) => {
            expect((await seedIndex.searchPlaces(text)).length).toBeLessThanOrEqual(20);
        }),
    );
});

test('ranks a whole name above a longer name of the same altitude', async () => {
    const index = createIndex(['Hornbeam,summit,40,10,2000,', 'Horn,summit,41,10,2000,']);
    expect(await searchNames(index, 'horn')).toEqual(['Horn', 'Hornbeam']);
});

describe('two places of one name', () => {
    const index = createIndex(['Horn,summit,40,10,900,', 'Horn,summit,47,10,3000,']);

    test('rank by altitude without a centre', async () => {
        expect(await index.searchPlaces('horn')).toMatchObject([{ altM: 3000 }, { altM: 900 }]);
    });

    test('rank by distance near the centre', async () => {
        const results = await index.searchPlaces('horn', { lat: 40.05, lon: 10 });
        expect(results).toMatchObject([{ altM: 900 }, { altM: 3000 }]);
    });
});

test.each(['h', 'ho', 'hor'])(
    '"%s" finds a low place near the centre among many high ones',
    async (text) => {
        const highRows = Array.from(
            { length: 400 },
            (_, index) => `Horn${index},summit,${index / 10},10,3000,`,
        );
        const index = createIndex([...highRows, 'Hörst,summit,60,179.99,100,']);
        expect((await searchNames(index, text, { lat: 60, lon: -179.99 }))[0]).toBe('Hörst');
    },
);

test('a kind word finds the nearest places of that kind first', async () => {
    const names = await searchNames(seedIndex, 'Huts', { lat: 47.4211, lon: 10.9863 });
    expect(names.slice(0, 2)).toEqual(['Münchner Haus', 'Knorrhütte']);
});

test('a kind word also matches names', async () => {
    expect(await searchNames(seedIndex, 'hut', { lat: 0, lon: 0 })).toContain('Mueller Hut');
});
