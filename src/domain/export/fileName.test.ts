import fc from 'fast-check';

import { createSlug, createUniqueFileName } from './fileName';

test.each([
    ['Großer Zunderkopf ⛰️', 'grosser-zunderkopf'],
    ['../../etc: <a|b>?', 'etc-a-b'],
    ['富士山', '富士山'],
    ['⛰️', 'hike'],
])('the slug of %j is %j', (title, expectedSlug) => {
    expect(createSlug(title)).toBe(expectedSlug);
});

test('a slug is short and has no reserved character, for any title', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (title) => {
            const slug = createSlug(title);

            expect(slug).toMatch(/^[^\s/\\:*?"<>|.%#]+$/);
            expect(Buffer.byteLength(slug)).toBeLessThanOrEqual(200);
        }),
    );
});

test('a taken name gets the next free number, whatever its case', () => {
    expect(createUniqueFileName('hikes', 'csv', ['HIKES.CSV', 'hikes-2.csv'])).toBe('hikes-3.csv');
});
