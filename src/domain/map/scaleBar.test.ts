import { getScaleBar } from './scaleBar';

test.each([
    [0.6, 'metric', '50 m', 83.33],
    [16, 'metric', '1 km', 62.5],
    [25_000, 'metric', '2,000 km', 80],
    [4, 'imperial', '1,000 ft', 76.2],
    [40, 'imperial', '2 mi', 80.47],
])('%d m per point in %s units gives %s', (metersPerPoint, units, label, width) => {
    expect(getScaleBar(metersPerPoint, units)).toEqual({ label, width: expect.closeTo(width) });
});
