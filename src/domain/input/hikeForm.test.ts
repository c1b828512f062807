import fc from 'fast-check';

import { buildHike } from '../hike';
import { createHikeFormSchema, getHikeFormValues } from './hikeForm';

function parseNewHike(fields, units = 'metric') {
    const values = {
        ...getHikeFormValues(null, units),
        title: 'Ridge loop',
        durationSec: { hours: '3', minutes: '' },
        ...fields,
    };
    return createHikeFormSchema(units).safeParse(values);
}

test.each([
    [{ hours: '3', minutes: '10' }, 11_400],
    [{ hours: '', minutes: '90' }, 5400],
    [{ hours: '2,5', minutes: '' }, 9000],
    [{ hours: '720', minutes: '0' }, 2_592_000],
])('the duration %j is %d seconds', (durationSec, expected) => {
    expect(parseNewHike({ durationSec }).data.durationSec).toBe(expected);
});

test.each([
    ['title', '   ', 'Give your hike a title'],
    ['title', 'x'.repeat(121), 'at most 120 characters'],
    ['notes', 'x'.repeat(10_001), 'at most 10,000 characters'],
    ['durationSec', { hours: '0', minutes: '0' }, 'how long'],
    ['durationSec', { hours: '2', minutes: '-30' }, 'how long'],
    ['durationSec', { hours: '720', minutes: '1' }, 'at most 30 days'],
    ['distanceM', '500.1', 'from 0 to 500 km'],
    ['distanceM', '-1', 'from 0 to 500 km'],
    ['maxAltM', '9001', 'from -500 to 9,000 m'],
])('an invalid %s is reported at its field (case %#)', (fieldName, input, expectedMessage) => {
    expect(parseNewHike({ [fieldName]: input }).error.issues).toMatchObject([
        { path: [fieldName], message: expect.stringContaining(expectedMessage) },
    ]);
});

test('imperial input is converted to metric', () => {
    expect(parseNewHike({ distanceM: '10', ascentM: '1,000' }, 'imperial').data).toMatchObject({
        distanceM: 16_093.44,
        ascentM: 304.8,
    });
});

test('a blank figure is null', () => {
    expect(parseNewHike({}).data).toMatchObject({ distanceM: null, ascentM: null });
});

test('editing the notes reports no other change, in either unit system', () => {
    const figures = fc.record({
        durationSec: fc.integer({ min: 1, max: 2_592_000 }),
        distanceM: fc.double({ min: 0, max: 500_000, noNaN: true }),
        ascentM: fc.double({ min: 0, max: 20_000, noNaN: true }),
    });
    fc.assert(
        fc.property(figures, fc.constantFrom('metric', 'imperial'), (hikeFigures, units) => {
            const hike = buildHike('id', {
                title: 'Ridge loop',
                startAt: '2025-05-01T04:31:17.000Z',
                source: 'gpx',
                ...hikeFigures,
            });
            const savedValues = getHikeFormValues(
                { hike, cover: null, outline: null, places: [] },
                units,
            );

            const changes = createHikeFormSchema(units, savedValues).parse({
                ...savedValues,
                notes: 'Windy',
            });

            expect(changes).toEqual({ notes: 'Windy' });
        }),
    );
});
