import fc from 'fast-check';
import { parse } from 'papaparse';

import { formatCsv } from './csv';

const HIKE = {
    title: 'Ridge loop',
    startAt: new Date(2025, 11, 31, 23, 30).toISOString(),
    distanceM: 12_400,
    durationSec: 11_430,
    ascentM: 1204.4,
};

const formatRow = (fields) => formatCsv([{ ...HIKE, ...fields }]).split(/ascent_m\r\n/)[1];

test('the file has a byte order mark, the five columns, local dates and CRLF line ends', () => {
    expect(formatCsv([HIKE])).toBe(
        '\uFEFFdate,title,distance_km,duration_min,ascent_m\r\n2025-12-31,Ridge loop,12.4,190.5,1204\r\n',
    );
});

test('unknown figures are empty', () => {
    expect(formatRow({ distanceM: null, ascentM: null })).toBe('2025-12-31,Ridge loop,,190.5,\r\n');
});

test.each([
    ['Mulhacén', 'Mulhacén'],
    ['Up, "down"', '"Up, ""down"""'],
    ['Hut;=1+1', '"Hut;=1+1"'],
    ['=1+1', `"'=1+1"`],
    ['+41 pass', `"'+41 pass"`],
    ['-5 °C', `"'-5 °C"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    [' =1+1', `"' =1+1"`],
    ['=1\n+1', `"'=1\n+1"`],
])('the title %j is written as %j', (title, expectedField) => {
    expect(formatRow({ title })).toBe(`2025-12-31,${expectedField},12.4,190.5,1204\r\n`);
});

test('any title stays inside its field', () => {
    const character = fc.constantFrom('a', 'é', '⛰', ',', '"', '\r', '\n', ';', ' ');
    fc.assert(
        fc.property(fc.string({ unit: character }), (suffix) => {
            const title = `A${suffix}`;

            const { data } = parse(formatRow({ title }), { delimiter: ',', newline: '\r\n' });

            expect(data[0]).toEqual(['2025-12-31', title, '12.4', '190.5', '1204']);
        }),
    );
});
