import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { resetTimeZone, setTimeZone } from '../../test/support/timeZone';
import { listMonths } from '../domain/stats/period';
import { getAllTimeStats, getPeriodStats, listHikingMonths } from './stats.service';

const MAY_2025 = { unit: 'month', year: 2025, monthIndex: 4 };
const createYear = (year) => ({ unit: 'year', year, monthIndex: 0 });

let context;

function getStats(period, request = {}) {
    const defaults = { firstWeekday: 1, todayAt: '2027-01-10T12:00:00.000Z' };
    return getPeriodStats(context, { period, ...defaults, ...request });
}

function addHikeAt(timestamp, fields = {}) {
    return addHike(context, { startAt: new Date(timestamp).toISOString(), ...fields });
}

function getHikeCounts({ buckets }) {
    return Object.fromEntries(buckets.map(({ label, totals }) => [label, totals.hikeCount]));
}

beforeEach(() => {
    setTimeZone('UTC');
    context = createTestContext();
});
afterEach(resetTimeZone);

describe('totals', () => {
    test('are 0 in an empty period', async () => {
        await addHikeAt('2025-06-01T00:00Z');

        expect(await getStats(MAY_2025)).toMatchObject({
            totals: { hikeCount: 0, distanceM: 0, ascentM: 0, durationSec: 0 },
            records: [],
            summits: [],
        });
    });

    test('count a hike whose distance and gain are unknown', async () => {
        await addHike(context, { distanceM: 5000, ascentM: 300, durationSec: 3600 });
        await addHike(context, { distanceM: null, ascentM: null, durationSec: 1800 });

        const { totals } = await getStats(MAY_2025);

        expect(totals).toEqual({ hikeCount: 2, distanceM: 5000, ascentM: 300, durationSec: 5400 });
    });

    test('of the current period are compared with the same span of the previous one', async () => {
        await addHikeAt('2025-04-10T18:00Z', { distanceM: 4000 });
        await addHikeAt('2025-04-11T08:00Z', { distanceM: 9000 });

        const stats = await getStats(MAY_2025, { todayAt: '2025-05-10T00:00:00.000Z' });

        expect(stats.comparisonTotals.distanceM).toBe(4000);
    });
});

describe('bucketing', () => {
    test.each([
        ['America/Los_Angeles', '2024-12-31T23:30-08:00', 2024, 'December 2024'],
        ['Pacific/Auckland', '2024-12-31T23:30+13:00', 2024, 'December 2024'],
        ['Pacific/Auckland', '2025-01-01T00:30+13:00', 2025, 'January 2025'],
        ['Asia/Kathmandu', '2025-01-01T00:00+05:45', 2025, 'January 2025'],
        ['Europe/Berlin', '2025-04-01T00:30+02:00', 2025, 'April 2025'],
        ['Europe/Berlin', '2025-10-31T23:30+01:00', 2025, 'October 2025'],
        ['America/Asuncion', '2023-10-01T01:00-03:00', 2023, 'October 2023'],
    ])('in %s, %s belongs to %d and %s', async (timeZone, timestamp, year, month) => {
        setTimeZone(timeZone);
        await addHikeAt(timestamp);

        const stats = await getStats(createYear(year));

        expect(stats.totals.hikeCount).toBe(1);
        expect(getHikeCounts(stats)[month]).toBe(1);
    });

    test('a leap day belongs to the last week of February', async () => {
        await addHikeAt('2024-02-29T23:30Z');

        const stats = await getStats({ unit: 'month', year: 2024, monthIndex: 1 });

        expect(getHikeCounts(stats)['26–29 February']).toBe(1);
    });

    test('the 25-hour day of a daylight-saving change stays in its week', async () => {
        setTimeZone('Europe/Berlin');
        await addHikeAt('2025-10-26T23:30+01:00');

        const stats = await getStats({ unit: 'month', year: 2025, monthIndex: 9 });

        expect(getHikeCounts(stats)['20–26 October']).toBe(1);
    });

    test.each([
        [1, ['1–4', '5–11', '12–18', '19–25', '26–31']],
        [0, ['1–3', '4–10', '11–17', '18–24', '25–31']],
        [6, ['1–2', '3–9', '10–16', '17–23', '24–30', '31']],
    ])('weeks start on weekday %d and are clipped to the month', async (firstWeekday, expected) => {
        const { buckets } = await getStats(MAY_2025, { firstWeekday });

        expect(buckets.map((bucket) => bucket.shortLabel)).toEqual(expected);
    });

    test('two hikes on one day make one hiking day', async () => {
        await addHikeAt('2025-05-14T08:00Z');
        await addHikeAt('2025-05-14T15:00Z');

        const { calendar } = await getStats(MAY_2025);

        expect(calendar[0].hikingDayCount).toBe(1);
    });

    test('bars sum to totals and months sum to years', async () => {
        const hourMs = 3_600_000;
        // Half of the hikes start within 15 hours of a month boundary.
        const startMs = fc.oneof(
            fc.integer({ min: Date.UTC(2023, 11, 25), max: Date.UTC(2025, 0, 5) }),
            fc
                .tuple(fc.nat(12), fc.integer({ min: -15, max: 15 }))
                .map(([monthIndex, hours]) => Date.UTC(2024, monthIndex) + hours * hourMs),
        );
        const hike = fc.record({
            startAt: startMs.map((timeMs) => new Date(timeMs).toISOString()),
            durationSec: fc.integer({ min: 1, max: 200_000 }),
            distanceM: fc.option(fc.nat(500_000)),
            ascentM: fc.option(fc.nat(9000)),
        });
        const timeZone = fc.constantFrom(
            'Pacific/Kiritimati',
            'Australia/Lord_Howe',
            'Europe/Berlin',
            'America/Santiago',
            'Pacific/Pago_Pago',
        );
        const hikeList = fc.array(hike, { minLength: 10, maxLength: 30 });

        await fc.assert(
            fc.asyncProperty(hikeList, timeZone, fc.nat(6), async (hikes, zone, firstWeekday) => {
                setTimeZone(zone);
                await context.journal.write((sql) => sql.run('DELETE FROM hikes'));
                for (const fields of hikes) {
                    await addHike(context, fields);
                }
                const periods = [createYear(2024), ...listMonths(2024)];
                const [year, ...months] = await Promise.all(
                    periods.map((period) => getStats(period, { firstWeekday })),
                );
                for (const metric of Object.keys(year.totals)) {
                    const getValue = ({ totals }) => totals[metric];
                    expect(sumBy(months, getValue)).toBe(getValue(year));
                    for (const stats of [year, ...months]) {
                        expect(sumBy(stats.buckets, getValue)).toBe(getValue(stats));
                    }
                }
            }),
            { numRuns: 20 },
        );
    });
});

describe('summits', () => {
    test('a summit reached twice counts once', async () => {
        const summit = await addPlace(context);
        await linkPlace(context, await addHikeAt('2025-05-03T08:00Z'), summit);
        await linkPlace(context, await addHikeAt('2025-05-20T08:00Z'), summit);

        expect((await getStats(MAY_2025)).summits).toMatchObject([
            { id: summit.id, reachedCount: 2 },
        ]);
        expect((await getAllTimeStats(context)).summitCount).toBe(1);
    });

    test.each([
        ['a summit that was not reached', 'summit', false, '2025-05-03T08:00Z'],
        ['a reached hut', 'hut', true, '2025-05-03T08:00Z'],
        ['a summit reached in another period', 'summit', true, '2025-06-03T08:00Z'],
    ])('%s does not count', async (_title, kind, reached, timestamp) => {
        const place = await addPlace(context, { kind });
        await linkPlace(context, await addHikeAt(timestamp), place, reached);

        expect((await getStats(MAY_2025)).summits).toEqual([]);
    });
});

test('each record names its hike, and a figure that no hike has is left out', async () => {
    await addHike(context, { title: 'Long', distanceM: 30_000, ascentM: 200 });
    await addHike(context, { title: 'Steep', distanceM: 6000, ascentM: 1500 });

    expect((await getStats(MAY_2025)).records).toMatchObject([
        { figure: 'distanceM', title: 'Long', value: 30_000 },
        { figure: 'ascentM', title: 'Steep', value: 1500 },
    ]);
});

test('the all-time summary covers every year', async () => {
    const first = await addHikeAt('1998-07-01T08:00Z', { distanceM: 1000 });
    const last = await addHikeAt('2025-05-14T08:00Z', { distanceM: 2000 });

    expect(await getAllTimeStats(context)).toMatchObject({
        totals: { hikeCount: 2, distanceM: 3000 },
        firstStartAt: first.startAt,
        lastStartAt: last.startAt,
    });
});

test('listHikingMonths returns each local month once', async () => {
    setTimeZone('Asia/Tokyo');
    await addHikeAt('2025-05-01T05:00+09:00');
    await addHikeAt('2025-05-20T05:00+09:00');

    expect(await listHikingMonths(context)).toEqual([MAY_2025]);
});

test('statistics never read a route', async () => {
    await addHike(context);
    await context.journal.write((sql) =>
        sql.execute('DROP TABLE routeOutlines; DROP TABLE routes'),
    );

    expect((await getStats(MAY_2025)).totals.hikeCount).toBe(1);
    expect((await getAllTimeStats(context)).totals.hikeCount).toBe(1);
});
