import { buildLegTrack, getLegCoordinate } from '../../../test/support/routeLegs';
import { getBounds, getDistanceM } from '../geo';
import { buildRouteMarkers } from './markers';

const METERS_PER_POINT = 10;

function buildMarkers(legs, { units = 'metric', places = [], photoMarkers = [] } = {}) {
    const track = buildLegTrack(legs, { stepSec: 100 });
    const line = {
        bounds: getBounds([getLegCoordinate(0), getLegCoordinate(legs[0]?.lengthM ?? 0)]),
    };
    return buildRouteMarkers({ track, line, places }, photoMarkers, units, METERS_PER_POINT);
}

function listLabels(legs, units) {
    return buildMarkers(legs, { units }).map((marker) => marker.accessibilityLabel);
}

test.each([
    [3100, 'metric', ['1 km', '2 km']],
    [4000, 'imperial', ['1 mi', '2 mi']],
    [12_000, 'metric', ['2 km', '4 km', '6 km', '8 km', '10 km']],
    [600, 'metric', []],
])('a route of %d m in %s units has the distance markers %j', (lengthM, units, expected) => {
    expect(listLabels([{ lengthM }], units)).toEqual([...expected, 'End', 'Start']);
});

test('a 500 km route has about ten markers', () => {
    expect(listLabels([{ lengthM: 500_000 }], 'metric').length).toBeLessThanOrEqual(12);
});

test('a single point has only a start marker', () => {
    expect(listLabels([], 'metric')).toEqual(['Start']);
});

test('the end of a loop moves aside from the start', () => {
    const markers = buildMarkers([{ lengthM: 2000 }, { lengthM: -2000, durationSec: 2000 }]);

    const [end, start] = markers.slice(-2);
    expect(getDistanceM(start.coordinate, end.coordinate) / METERS_PER_POINT).toBeCloseTo(11, 0);
});

test('only a photo that a place would cover moves aside', () => {
    const places = [{ place: { id: 'summit', name: 'North Peak', ...getLegCoordinate(3000) } }];
    const photoMarkers = [1000, 3000].map((eastM) => ({
        id: 'photo',
        coordinate: getLegCoordinate(eastM),
    }));

    const markers = buildMarkers([{ lengthM: 4000 }], { places, photoMarkers });

    const distancesM = markers
        .filter(({ id }) => id === 'photo')
        .map(({ coordinate }) => Math.round(getDistanceM(getLegCoordinate(0), coordinate)));
    expect(distancesM).toEqual([1000, 2620]);
});
