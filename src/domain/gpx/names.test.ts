import { cleanName, isGivenName } from './names';

test.each(['Herbertspitze', 'Day 2', 'Route 66', 'Mulhacén 2016', '富士山', 'GR20'])(
    '%s is a given name',
    (name) => {
        expect(isGivenName(name)).toBe(true);
    },
);

test.each([
    '',
    'ACTIVE LOG #2',
    'Current Track: 01 MAY 2019 06:31',
    '2025-08-29T20:12+02',
    'Untitled route',
])('%j is a generated name', (name) => {
    expect(isGivenName(name)).toBe(false);
});

test('a name is put on one line', () => {
    expect(cleanName('\n  North\r\n\tridge\x00 ', 20)).toBe('North ridge');
});

test('a long name is cut between characters', () => {
    expect(cleanName('Peak🏔🏔🏔', 8)).toBe('Peak🏔…');
});
