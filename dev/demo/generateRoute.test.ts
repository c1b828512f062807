import { getDistanceM } from '../../src/domain/geo';
import { analyzeRoute } from '../../src/domain/route/analyzeRoute';
import { generatePath } from './generatePath';
import { generateRoute } from './generateRoute';
import { PLACES } from './places';
import { TRAILS } from './trails';

const options = {
    seed: 'test',
    waypoints: TRAILS.kranzberg,
    startTimeMs: Date.UTC(2025, 5, 1),
    hasHeartRate: false,
};

test('equal options give equal routes', () => {
    expect(generateRoute(options)).toEqual(generateRoute(options));
});

test('a route passes within 15 m of each waypoint', () => {
    const points = generateRoute(options);

    for (const waypoint of TRAILS.kranzberg) {
        expect(Math.min(...points.map((point) => getDistanceM(point, waypoint)))).toBeLessThan(15);
    }
});

test('the way back follows the way out', () => {
    const wayOut = generatePath(PLACES.watzmannhaus, PLACES.hocheck);

    expect(generatePath(PLACES.hocheck, PLACES.watzmannhaus)).toEqual(wayOut.reverse());
});

test.each(Object.entries(TRAILS))('%s is walked at 2 to 5 km/h', (_name, waypoints) => {
    const { distanceM, movingTimeSec } = analyzeRoute(
        generateRoute({ ...options, waypoints }),
    ).summary;

    const speedKmh = (distanceM / movingTimeSec) * 3.6;
    expect(speedKmh).toBeGreaterThan(2);
    expect(speedKmh).toBeLessThan(5);
});
