import { buildLegTrack } from '../../../test/support/routeLegs';
import { buildCharts } from './chart';
import { listGradeRuns } from './grade';
import { buildProfile } from './sample';

const buildLegProfile = (legs, options) => buildProfile(buildLegTrack(legs, options));
const getLabels = (axis) => axis.ticks.map((tick) => tick.label);

test.each([
    [{ heartRateBpm: 120 }, {}, ['altM', 'paceSecPerKm', 'heartRateBpm']],
    [{}, { hasTimes: false }, ['altM']],
    [{}, { hasAltitudes: false }, ['paceSecPerKm']],
    [{}, { hasTimes: false, hasAltitudes: false }, []],
])('a leg with %j and %j has the charts %j', (leg, options, expected) => {
    const charts = buildCharts(buildLegProfile([{ lengthM: 1000, ...leg }], options), 'metric');

    expect(charts.map((chart) => chart.kind)).toEqual(expected);
});

test('a single point has no chart', () => {
    expect(buildCharts(buildLegProfile([]), 'metric')).toEqual([]);
});

test('the ticks are round numbers in imperial units', () => {
    const [chart] = buildCharts(buildLegProfile([{ lengthM: 10_000, riseM: 1000 }]), 'imperial');

    expect(getLabels(chart.xAxis)).toEqual(['0 mi', '2 mi', '4 mi', '6 mi']);
    expect(getLabels(chart.yAxis)).toEqual(['4,000', '5,000', '6,000']);
});

test('the altitude axis of a flat route spans at least 60 m', () => {
    const [{ yAxis }] = buildCharts(buildLegProfile([{ lengthM: 1000, riseM: 2 }]), 'metric');

    expect(yAxis.domain[1] - yAxis.domain[0]).toBeGreaterThanOrEqual(60);
});

test('a faster pace is drawn higher', () => {
    const [, { yAxis }] = buildCharts(buildLegProfile([{ lengthM: 1000 }]), 'metric');

    expect(yAxis.domain[1]).toBeLessThan(yAxis.domain[0]);
});

test('the summary names the range and the distance', () => {
    const profile = buildLegProfile([
        { lengthM: 500 },
        { lengthM: 2000, riseM: 400 },
        { lengthM: 500 },
    ]);

    expect(buildCharts(profile, 'metric')[0].summary).toBe(
        'Elevation chart, from 1,000 m to 1,400 m over 3.0 km',
    );
});

test('the profile is divided by steepness, uphill or downhill', () => {
    const legs = [50, 150, 300, -300].map((riseM) => ({ lengthM: 1000, riseM }));

    const longRuns = listGradeRuns(buildLegProfile(legs)).filter(
        (run) => run.toM - run.fromM > 500,
    );

    expect(longRuns.map((run) => run.band)).toEqual(['gentle', 'steep', 'verySteep', 'verySteep']);
});
