import {
    formatAltitude,
    formatByteCount,
    formatDistance,
    formatDuration,
    formatQuantity,
    getPaceQuantity,
} from './format';

test.each([
    [18_240, 'metric', '18.2 km'],
    [712_300, 'metric', '712 km'],
    [16_093.44, 'imperial', '10.0 mi'],
    [null, 'metric', '–'],
])('the distance %j m in %s units is %j', (distanceM, units, expected) => {
    expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
    [1204.4, 'metric', '1,204 m'],
    [-0.2, 'metric', '0 m'],
    [2410, 'imperial', '7,907 ft'],
])('the altitude %j m in %s units is %j', (altitudeM, units, expected) => {
    expect(formatAltitude(altitudeM, units)).toBe(expected);
});

test.each([
    [43, '43 s'],
    [2700, '45 min'],
    [3599, '1 h 00'],
    [36_600, '10 h 10'],
])('the duration %d s is %j', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
    [599.7, 'metric', '10:00 min/km'],
    [600, 'imperial', '16:06 min/mi'],
])('the pace %d s/km in %s units is %j', (paceSecPerKm, units, expected) => {
    expect(formatQuantity(getPaceQuantity(paceSecPerKm, units))).toBe(expected);
});

test.each([
    [1200, '2 KB'],
    [48_000_000, '48 MB'],
    [1_800_000_000, '1.8 GB'],
])('%d bytes is %j', (byteCount, expected) => {
    expect(formatByteCount(byteCount)).toBe(expected);
});
