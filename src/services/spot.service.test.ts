import { addPlace } from '../../test/support/builders';
import { buildSpot } from '../../test/support/fakePlaceIndex';
import { createTestContext } from '../../test/support/testContext';
import { findPlace } from '../storage/place.repository';
import { saveSpot } from './spot.service';

const spot = buildSpot('Großer Hörnle-Kopf', 'summit', 47.5, 11, 2410);

test('saves a new spot with its providerId', async () => {
    const context = createTestContext();
    const { id } = await saveSpot(context, spot);
    expect(await context.journal.read((sql) => findPlace(sql, id))).toMatchObject(spot);
});

test('creates one place for two concurrent saves', async () => {
    const context = createTestContext();
    const [first, second] = await Promise.all([saveSpot(context, spot), saveSpot(context, spot)]);
    expect(second.id).toBe(first.id);
});

test.each([
    ['a renamed and moved place by providerId', { name: 'My peak', lat: 48 }],
    ['a changed providerId by name and distance', { providerId: 'old', lat: 47.503 }],
    ['a name in another spelling', { providerId: null, name: 'grosser hornlekopf' }],
    [
        'a place added by hand under another name',
        { providerId: null, name: 'My peak', lat: 47.5003 },
    ],
    ['a place of kind "other"', { providerId: null, kind: 'other' }],
])('recognises %s', async (_description, fields) => {
    const context = createTestContext();
    const place = await addPlace(context, { ...spot, ...fields });
    expect(await saveSpot(context, spot)).toEqual(place);
});

test.each([
    ['the same name 2 km away', { lat: 47.518 }],
    ['another name 100 m away', { name: 'Kleiner Hörnle-Kopf', lat: 47.5009 }],
    ['another gazetteer place at the same position', { name: 'Turm', providerId: 'other' }],
    ['a hut with the name of the summit', { kind: 'hut' }],
])('does not confuse %s', async (_description, fields) => {
    const context = createTestContext();
    const place = await addPlace(context, { ...spot, providerId: null, ...fields });
    expect((await saveSpot(context, spot)).id).not.toBe(place.id);
});

test('recognises a place across the 180° meridian', async () => {
    const context = createTestContext();
    const place = await addPlace(context, { ...spot, providerId: null, lon: 179.9995 });
    expect((await saveSpot(context, { ...spot, lon: -179.9995 })).id).toBe(place.id);
});

test('finds a saved place across the 180° meridian', async () => {
    const context = createTestContext();
    const spot = {
        name: 'Des Voeux Peak',
        kind: 'summit',
        lat: -16.8,
        altM: null,
        providerId: null,
    };
    const place = await saveSpot(context, { ...spot, lon: -179.999 });

    expect(await saveSpot(context, { ...spot, lon: 179.999 })).toEqual(place);
});
