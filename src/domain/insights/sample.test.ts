import { buildLegTrack } from '../../../test/support/routeLegs';
import { buildProfile, getSampleAt } from './sample';

test('a sample holds the figures at its distance', () => {
    const track = buildLegTrack([{ lengthM: 2000, riseM: 300, heartRateBpm: 140 }]);

    expect(getSampleAt(track, 1000)).toMatchObject({
        distanceM: 1000,
        altM: expect.closeTo(1150, 0),
        grade: expect.closeTo(0.15, 2),
        timeMs: expect.closeTo(Date.parse('2025-05-14T08:16:40Z'), -4),
        paceSecPerKm: expect.closeTo(1000, -1),
        heartRateBpm: 140,
    });
});

test('a sample between two distant points is interpolated', () => {
    const track = buildLegTrack([{ lengthM: 1000, riseM: 100 }], { stepSec: 1000 });

    expect(getSampleAt(track, 250).altM).toBeCloseTo(1025, 0);
});

test('a distance outside the route is clamped to its ends', () => {
    const track = buildLegTrack([{ lengthM: 1000 }]);

    expect(getSampleAt(track, -50).distanceM).toBe(0);
    expect(getSampleAt(track, 5000).distanceM).toBe(track.lengthM);
});

test('a figure that the route lacks is null', () => {
    const track = buildLegTrack([{ lengthM: 1000 }], { hasTimes: false, hasAltitudes: false });

    expect(getSampleAt(track, 500)).toMatchObject({
        altM: null,
        grade: null,
        timeMs: null,
        paceSecPerKm: null,
        heartRateBpm: null,
    });
});

test('the heart rate is null where the sensor dropped out', () => {
    const track = buildLegTrack([{ lengthM: 1000, heartRateBpm: 120 }, { lengthM: 1000 }]);

    expect(getSampleAt(track, 1500).heartRateBpm).toBeNull();
});

test('a cable-car ride in a gap adds no grade', () => {
    const track = buildLegTrack([
        { lengthM: 500 },
        { lengthM: 2000, riseM: 800, isGap: true },
        { lengthM: 500 },
    ]);

    expect(getSampleAt(track, 500).grade).toBeCloseTo(0);
});

test('a break does not slow the pace', () => {
    const track = buildLegTrack([
        { lengthM: 1000 },
        { lengthM: 0, durationSec: 1800 },
        { lengthM: 1000 },
    ]);

    expect(getSampleAt(track, 1000).paceSecPerKm).toBeLessThan(1600);
});

test('every sample of a route across the 180° meridian lies next to it', () => {
    const profile = buildProfile(buildLegTrack([{ lengthM: 2000 }], { startLon: 179.99 }));

    const lons = profile.map(({ coordinate }) => Math.abs(coordinate.lon));
    expect(Math.min(...lons)).toBeGreaterThan(179.98);
    expect(Math.max(...lons)).toBeLessThanOrEqual(180);
});

test('the profile of a 500 km route is downsampled and keeps the highest point', () => {
    const legs = [
        { lengthM: 250_700 },
        { lengthM: 400, riseM: 150 },
        { lengthM: 400, riseM: -150 },
        { lengthM: 248_500 },
    ];
    const track = buildLegTrack(legs, { stepSec: 50 });

    const profile = buildProfile(track);

    expect(profile.length).toBeLessThan(250);
    expect(Math.max(...profile.map(({ altM }) => altM))).toBe(Math.max(...track.altitudesM));
});
