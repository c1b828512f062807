import { resolveCaptureTimeMs } from './mediaTime';

const yosemite = { lat: 37.73, lon: -119.55 };

test.each([
    ['summer in California', '2015-06-12T08:00:00', yosemite, '2015-06-12T15:00:00Z'],
    ['winter in California', '2015-01-12T08:00:00', yosemite, '2015-01-12T16:00:00Z'],
    ['the morning that clocks advance', '2015-03-08T03:30:00', yosemite, '2015-03-08T10:30:00Z'],
    ['Nepal', '2025-04-01T00:15:00', { lat: 28.5, lon: 83.9 }, '2025-03-31T18:30:00Z'],
])(
    'reads a time without an offset in the zone of its location: %s',
    (_, localTime, location, expected) => {
        expect(resolveCaptureTimeMs({ localTime, utcOffset: null }, location)).toBe(
            Date.parse(expected),
        );
    },
);

test('prefers a stated offset to the location', () => {
    const captureTime = { localTime: '2015-06-12T08:00:00', utcOffset: '+02:00' };

    expect(resolveCaptureTimeMs(captureTime, yosemite)).toBe(Date.parse('2015-06-12T06:00:00Z'));
});

test('uses the device time zone without a location', () => {
    const captureTime = { localTime: '2015-06-12T08:00:00', utcOffset: null };

    expect(resolveCaptureTimeMs(captureTime, null)).toBe(new Date(2015, 5, 12, 8).getTime());
});
