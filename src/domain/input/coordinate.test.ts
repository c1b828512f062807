import fc from 'fast-check';

import { formatCoordinate } from '../format';
import { parseCoordinateInput } from './coordinate';

test.each([
    ['47.5, 11.25', 47.5, 11.25],
    ['47.5,11.25', 47.5, 11.25],
    ['47.5 11.25', 47.5, 11.25],
    ['47.5\t11.25', 47.5, 11.25],
    ['47, 11', 47, 11],
    ['47,5 11,25', 47.5, 11.25],
    ['47,5, 11,25', 47.5, 11.25],
    ['47,5; 11,25', 47.5, 11.25],
    ['(−33.5, -70.25)', -33.5, -70.25],
    ['33.5° S, 70.25° W', -33.5, -70.25],
    ['47.5N11.25E', 47.5, 11.25],
    ['11.25 E 47.5 N', 47.5, 11.25],
    ['47°30′00″N 11°15′00″E', 47.5, 11.25],
    [`47°30'00.0"N 11°15'00.0"E`, 47.5, 11.25],
    [`N47°30.000' W011°15.000'`, 47.5, -11.25],
])('%j is %d, %d', (text, lat, lon) => {
    expect(parseCoordinateInput(text)).toEqual({ value: { lat, lon } });
});

test.each([
    ['91, 11', 'Latitude must be'],
    ['47, 180.5', 'Longitude must be'],
    ['47,5', 'commas'],
    ['47,5,11', 'commas'],
    ['47.5', 'Enter latitude and longitude'],
    ['47 N, 11 S', 'Enter latitude and longitude'],
    ["47°75' N 11° E", 'Enter latitude and longitude'],
    ['', 'Enter latitude and longitude'],
])('%j is refused with %j', (text, expectedMessage) => {
    expect(parseCoordinateInput(text).errorMessage).toContain(expectedMessage);
});

test('a formatted coordinate round-trips', () => {
    const createAngle = (limit) =>
        fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
    fc.assert(
        fc.property(createAngle(90), createAngle(180), (lat, lon) => {
            expect(parseCoordinateInput(formatCoordinate({ lat, lon }))).toEqual({
                value: { lat, lon },
            });
        }),
    );
});
