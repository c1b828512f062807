import { buildLegPoints } from '../../../test/support/routeLegs';
import {
    buildHeartRateHistogram,
    formatZoneRange,
    getHeartRateZones,
    maxHeartRateSchema,
} from './heartRateZones';

function getZoneDurations(points, maxBpm) {
    return getHeartRateZones(buildHeartRateHistogram(points), maxBpm).map(
        (zone) => zone.durationSec,
    );
}

test('each reading counts towards the zone of its share of the maximum', () => {
    const legs = [119, 120, 159, 160, 210].map((heartRateBpm, index) => ({
        lengthM: 100 * (index + 1),
        heartRateBpm,
    }));

    expect(getZoneDurations(buildLegPoints(legs), 200)).toEqual([100, 200, 300, 400, 500]);
});

test('the ranges of the zones are contiguous', () => {
    expect(getHeartRateZones(new Float64Array(256), 185).map(formatZoneRange)).toEqual([
        'up to 110 bpm',
        '111–129 bpm',
        '130–147 bpm',
        '148–166 bpm',
        '167+ bpm',
    ]);
});

test('readings on every fifth point still cover the whole time', () => {
    const points = buildLegPoints([{ lengthM: 1000, heartRateBpm: 100 }]).map((point, index) => ({
        ...point,
        heartRateBpm: index % 5 === 0 ? 100 : null,
    }));

    expect(getZoneDurations(points, 200)[0]).toBe(1000);
});

test.each([
    ['a gap between segments', { lengthM: 100, heartRateBpm: 100, isGap: true }, 200],
    ['a sensor dropout', { lengthM: 600 }, 190],
])('%s counts towards no zone', (_title, leg, expectedSec) => {
    const measuredLeg = { lengthM: 100, heartRateBpm: 100 };

    expect(getZoneDurations(buildLegPoints([measuredLeg, leg, measuredLeg]), 200)[0]).toBe(
        expectedSec,
    );
});

test('readings without times give no histogram', () => {
    const points = buildLegPoints([{ lengthM: 100, heartRateBpm: 100 }], { hasTimes: false });

    expect(buildHeartRateHistogram(points)).toBeNull();
});

test.each([
    [' 182 ', 182],
    ['', null],
])('the maximum "%s" is parsed as %s', (text, expected) => {
    expect(maxHeartRateSchema.parse(text)).toBe(expected);
});

test.each(['0', '99', '231', '18.5', '-180', '1e2', 'abc'])(
    'the maximum "%s" is refused',
    (text) => {
        expect(maxHeartRateSchema.safeParse(text).error.issues[0].message).toBe(
            'Enter a whole number from 100 to 230.',
        );
    },
);
