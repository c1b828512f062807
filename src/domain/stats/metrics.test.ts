import { formatQuantity } from '../format';
import { formatChange, getMetricQuantity, getTotalQuantity } from './metrics';

function createStats(distanceM, previousDistanceM, { unit = 'year', isPartial = false } = {}) {
    return {
        totals: { distanceM },
        comparisonTotals: { distanceM: previousDistanceM },
        comparison: {
            period: { unit, year: 2024, monthIndex: unit === 'year' ? 0 : 3 },
            isPartial,
        },
    };
}

test.each([
    [createStats(118, 100), '+18 % on 2024'],
    [createStats(50, 100, { unit: 'month' }), '−50 % on April'],
    [createStats(200, 100, { isPartial: true }), '+100 % on this time last year'],
    [createStats(100.2, 100), 'Same as 2024'],
    [createStats(100, 0), null],
])('formatChange case %# returns the expected text', (stats, expected) => {
    expect(formatChange(stats, 'distanceM')).toBe(expected);
});

test.each([
    [0, '0 h'],
    [11_400, '3 h 10'],
    [243.2 * 3600, '243 h'],
])('a total of %d seconds reads "%s"', (durationSec, expected) => {
    expect(formatQuantity(getMetricQuantity('durationSec', durationSec, 'metric'))).toBe(expected);
});

test('the total of a figure that no hike has is unknown', () => {
    const totals = { hikeCount: 1, distanceM: 5000, ascentM: 0, durationSec: 3600 };

    expect(formatQuantity(getTotalQuantity('ascentM', totals, 'metric'))).toBe('–');
});
