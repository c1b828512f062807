import fc from 'fast-check';

import { createRandom } from '../../../dev/demo/random';
import { writeGazetteerCsv } from '../../../test/support/gazetteerFiles';
import { createMemoryPlaceIndex } from '../../../test/support/nodePlaceIndex';
import { getDistanceM } from '../../domain/geo';

const seedIndex = createMemoryPlaceIndex();
const createIndex = (rows) => createMemoryPlaceIndex([writeGazetteerCsv('test', rows)]);
const getNames = (spots) => spots.map(({ name }) => name);

test('returns the places within the radius, nearest first', async () => {
    const spots = await seedIndex.findNearbyPlaces(47.4211, 10.9863, 2500);
    expect(getNames(spots)).toEqual(['Zugspitze', 'Münchner Haus', 'Knorrhütte']);
});

test.each([null, -500, 0, 9000])('returns an altitude of %s unchanged', async (altM) => {
    const index = createIndex([`Place,other,46,7,${altM ?? ''},`]);
    expect(await index.findNearbyPlaces(46, 7, 10)).toMatchObject([{ kind: 'other', altM }]);
});

test('returns only the given kinds', async () => {
    const spots = await seedIndex.findNearbyPlaces(47.4211, 10.9863, 4500, { kinds: ['lake'] });
    expect(getNames(spots)).toEqual(['Eibsee']);
});

test('returns nothing for an empty list of kinds', async () => {
    expect(await seedIndex.findNearbyPlaces(47.4211, 10.9863, 4500, { kinds: [] })).toEqual([]);
});

test('keeps the highest places when more than maxCount match', async () => {
    const spots = await seedIndex.findNearbyPlaces(46.6, 8, 7000, { maxCount: 2 });
    expect(getNames(spots)).toEqual(['Eiger', 'Mönch']);
});

test('keeps the most prominent places of the whole world', async () => {
    const spots = await seedIndex.findNearbyPlaces(0, 0, 30_000_000, { maxCount: 1 });
    expect(getNames(spots)).toEqual(['Mount Everest']);
});

test.each([179.99, 180, -180, -179.99])('crosses the 180° meridian from %s', async (lon) => {
    const index = createIndex(['East,summit,-17,179.98,,', 'West,summit,-17,-179.98,,']);
    expect(getNames(await index.findNearbyPlaces(-17, lon, 5000)).sort()).toEqual(['East', 'West']);
});

test.each([90, 89.99, -89.99, -90])('crosses the pole from latitude %s', async (lat) => {
    const placeLat = 89.98 * Math.sign(lat);
    const index = createIndex([`Near,summit,${placeLat},10,,`, `Far,summit,${placeLat},-170,,`]);
    expect(await index.findNearbyPlaces(lat, 10, 5000)).toHaveLength(2);
});

test('agrees with a scan of all places for any circle', async () => {
    const random = createRandom('nearby');
    const places = Array.from({ length: 900 }, (_, index) => ({
        name: `Place ${index}`,
        // A third of the places share one stripe, so that it has several blocks.
        lat: index % 3 === 0 ? 10.1 : Number(random.getNumber(-90, 90).toFixed(5)),
        lon: Number(random.getNumber(-180, 180).toFixed(5)),
    }));
    const index = createIndex(places.map(({ name, lat, lon }) => `${name},hut,${lat},${lon},,`));
    const storedPlaces = await index.findNearbyPlaces(0, 0, 30_000_000);
    expect(storedPlaces.length).toBeGreaterThan(890);
    const circles = fc.record({
        lat: fc.integer({ min: -90, max: 90 }),
        lon: fc.integer({ min: -180, max: 180 }),
        radiusM: fc.integer({ min: 1000, max: 8_000_000 }),
    });
    await fc.assert(
        fc.asyncProperty(circles, async ({ lat, lon, radiusM }) => {
            const expected = storedPlaces.filter(
                (place) => getDistanceM({ lat, lon }, place) <= radiusM,
            );
            const actual = await index.findNearbyPlaces(lat, lon, radiusM);
            expect(getNames(actual).sort()).toEqual(getNames(expected).sort());
        }),
    );
});
