import { resetTimeZone, setTimeZone } from '../../../test/support/timeZone';
import { getComparison, getPeriodRange, shiftPeriod } from './period';

const createMonth = (year, monthIndex) => ({ unit: 'month', year, monthIndex });
const createYear = (year) => ({ unit: 'year', year, monthIndex: 0 });

beforeEach(() => setTimeZone('UTC'));
afterEach(resetTimeZone);

test('the month before January is December of the previous year', () => {
    expect(shiftPeriod(createMonth(2025, 0), -1)).toEqual(createMonth(2024, 11));
});

test('a month with a daylight-saving change starts and ends at local midnight', () => {
    setTimeZone('Europe/Berlin');

    expect(getPeriodRange(createMonth(2025, 2))).toEqual({
        startAt: '2025-02-28T23:00:00.000Z',
        endAt: '2025-03-31T22:00:00.000Z',
    });
});

describe('getComparison', () => {
    test('returns the whole previous period for a past period', () => {
        expect(getComparison(createYear(2025), new Date('2026-03-10'))).toEqual({
            period: createYear(2024),
            range: getPeriodRange(createYear(2024)),
            isPartial: false,
        });
    });

    test('ends with the same day for the current period', () => {
        expect(getComparison(createYear(2026), new Date('2026-03-10T09:00Z'))).toMatchObject({
            range: { startAt: '2025-01-01T00:00:00.000Z', endAt: '2025-03-11T00:00:00.000Z' },
            isPartial: true,
        });
    });

    test('returns all of February on 30 March', () => {
        expect(getComparison(createMonth(2025, 2), new Date('2025-03-30'))).toMatchObject({
            range: getPeriodRange(createMonth(2025, 1)),
            isPartial: false,
        });
    });

    test('ends with 28 February on a leap day', () => {
        const { range } = getComparison(createYear(2024), new Date('2024-02-29'));

        expect(range.endAt).toBe('2023-03-01T00:00:00.000Z');
    });
});
