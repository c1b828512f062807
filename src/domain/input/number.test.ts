import fc from 'fast-check';

import { parseNumberInput } from './number';

const DISTANCE = { isUsuallyWhole: false, unit: 'km' };
const ALTITUDE = { isUsuallyWhole: true, unit: 'm' };

test.each([
    ['12.4', 12.4],
    ['12,4', 12.4],
    [' 12,40 ', 12.4],
    ['12.4 km', 12.4],
    ['12.4KM', 12.4],
    [',5', 0.5],
    ['12.', 12],
    ['0,750', 0.75],
    ['12.345', 12.345],
    ['１２．４', 12.4],
])('the distance %j is %d', (text, expected) => {
    expect(parseNumberInput(text, DISTANCE)).toEqual({ value: expected });
});

test.each([
    ['2410', 2410],
    ['2,410', 2410],
    ['2 410', 2410],
    ['2\u00a0410', 2410],
    ['2\u202f410 m', 2410],
    ['2’410', 2410],
    ['2,410.5', 2410.5],
    ['2.410,5', 2410.5],
    ['2410,5', 2410.5],
    ['−28', -28],
    ['+850', 850],
])('the altitude %j is %d', (text, expected) => {
    expect(parseNumberInput(text, ALTITUDE)).toEqual({ value: expected });
});

test.each([
    ['1,250', DISTANCE, 'could mean 1250 or about 1.25'],
    ['2.410', ALTITUDE, 'could mean 2410 or about 2.41'],
])('%j is ambiguous, and the message gives both readings', (text, format, expectedMessage) => {
    expect(parseNumberInput(text, format).errorMessage).toContain(expectedMessage);
});

test.each(['abc', '1e3', '0x10', '1,2,3', '12 4', '12.4 mi', '-', 'km', 'Infinity'])(
    '%j is not a distance',
    (text) => {
        expect(parseNumberInput(text, DISTANCE).errorMessage).toContain('Enter a number');
    },
);

test('a blank text is null', () => {
    expect(parseNumberInput('  ', DISTANCE)).toEqual({ value: null });
});

test('a two-decimal number round-trips in common locales', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: 9_999_999 }),
            fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
            (hundredths, locale) => {
                const text = (hundredths / 100).toLocaleString(locale, {
                    minimumFractionDigits: 2,
                });
                expect(parseNumberInput(text, DISTANCE)).toEqual({ value: hundredths / 100 });
            },
        ),
    );
});
