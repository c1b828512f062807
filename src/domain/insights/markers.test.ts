import { buildLegTrack } from '../../../test/support/routeLegs';
import { buildRouteMarkers } from './markers';

function listLabels(legs, units) {
    const track = buildLegTrack(legs, { stepSec: 100 });
    return buildRouteMarkers({ track, places: [] }, units).map(
        (marker) => marker.accessibilityLabel,
    );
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
