import { buildCalendar } from './calendar';
import { changePeriodUnit, getInitialPeriod, getLastPeriod, listPickerYears } from './selection';

const TODAY = new Date(2026, 2, 10);
const createMonth = (year, monthIndex) => ({ unit: 'month', year, monthIndex });
const createYear = (year) => ({ unit: 'year', year, monthIndex: 0 });

test.each([
    ['2024-07-15T12:00:00.000Z', 2024],
    ['2030-07-15T12:00:00.000Z', 2026],
    [null, 2026],
])('with the last hike at %s the initial year is %d', (lastStartAt, year) => {
    expect(getInitialPeriod(lastStartAt, TODAY)).toEqual(createYear(year));
});

test('the last period includes a hike that is dated in the future', () => {
    expect(getLastPeriod('month', '2026-07-15T12:00:00.000Z', TODAY)).toEqual(createMonth(2026, 6));
});

test('a year becomes its last month with a hike', () => {
    const calendar = buildCalendar(createYear(2025), [{ startAt: '2025-05-14T12:00:00.000Z' }], 1);

    expect(changePeriodUnit(createYear(2025), 'month', calendar, TODAY)).toEqual(
        createMonth(2025, 4),
    );
});

test('the current year without hikes becomes the current month', () => {
    expect(changePeriodUnit(createYear(2026), 'month', [], TODAY)).toEqual(createMonth(2026, 2));
});

test("the picker's years reach back to the first hike", () => {
    const years = listPickerYears([createMonth(1998, 6)], createYear(2025), createYear(2026));

    expect([years[0], years.at(-1)]).toEqual([createYear(2026), createYear(1998)]);
});
