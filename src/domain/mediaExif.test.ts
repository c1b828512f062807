import fc from 'fast-check';

import { parseExifTags } from './mediaExif';

const hemispheres = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

test.each([
    ['unsigned, as iOS reports it', { GPSLatitude: 13.3, GPSLongitude: 72.5 }],
    ['signed, as Android reports it', { GPSLatitude: -13.3, GPSLongitude: -72.5 }],
])('reads a south-western coordinate that is %s', (_, tags) => {
    const { coordinate } = parseExifTags({ ...tags, ...hemispheres });

    expect(coordinate).toEqual({ lat: -13.3, lon: -72.5 });
});

test.each([
    ['missing', {}],
    ['zero', { GPSLatitude: 0, GPSLongitude: 0 }],
    ['without a longitude', { GPSLatitude: 47 }],
    ['out of range', { GPSLatitude: 91, GPSLongitude: 11 }],
    ['NaN', { GPSLatitude: NaN, GPSLongitude: NaN }],
])('returns no coordinate when the GPS tags are %s', (_, tags) => {
    expect(parseExifTags(tags).coordinate).toBeNull();
});

test('reads the capture time with its offset', () => {
    const tags = { DateTimeOriginal: '2025:05:14 09:30:00', OffsetTimeOriginal: '+05:45' };

    expect(parseExifTags(tags).captureTime).toEqual({
        localTime: '2025-05-14T09:30:00',
        utcOffset: '+05:45',
    });
});

test('ignores a blank offset', () => {
    const tags = { DateTimeOriginal: '2025:05:14 09:30:00', OffsetTimeOriginal: '   :  ' };

    expect(parseExifTags(tags).captureTime?.utcOffset).toBeNull();
});

test('uses DateTimeDigitized without DateTimeOriginal', () => {
    const { captureTime } = parseExifTags({ DateTimeDigitized: '2025:05:14 09:30:00' });

    expect(captureTime?.localTime).toBe('2025-05-14T09:30:00');
});

test.each(['0000:00:00 00:00:00', '2025:02:30 10:00:00', '2025:05:14 25:00:00', ''])(
    'returns no capture time for "%s"',
    (DateTimeOriginal) => {
        expect(parseExifTags({ DateTimeOriginal }).captureTime).toBeNull();
    },
);

test('returns a valid coordinate or none for any tag values', () => {
    const value = fc.oneof(fc.anything(), fc.double());
    const tags = fc.record({ GPSLatitude: value, GPSLongitude: value, DateTimeOriginal: value });
    fc.assert(
        fc.property(tags, (values) => {
            const { lat, lon } = parseExifTags(values).coordinate ?? { lat: 0, lon: 0 };
            expect(Math.abs(lat)).toBeLessThanOrEqual(90);
            expect(Math.abs(lon)).toBeLessThanOrEqual(180);
        }),
    );
});

test.each(['0000:01:01 00:00:00', '0001:01:01 00:00:00', '9999:12:31 23:59:59'])(
    'the placeholder date %s is no capture time',
    (dateTime) => {
        expect(parseExifTags({ DateTimeOriginal: dateTime }).captureTime).toBeNull();
    },
);
