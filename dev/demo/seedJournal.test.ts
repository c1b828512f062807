import { subYears } from 'date-fns';

import { analyzeRoute } from '../../src/domain/route/analyzeRoute';
import { listPlaceSummaries } from '../../src/storage/place.repository';
import { findRoutePoints } from '../../src/storage/route.repository';
import { createTestContext } from '../../test/support/testContext';
import { seedDemoJournal } from './seedDemoJournal';
import { seedLargeJournal } from './seedLargeJournal';

describe('the demo journal', () => {
    const context = createTestContext();
    const selectRows = (statement) => context.journal.read((sql) => sql.getAll(statement));
    beforeAll(() => seedDemoJournal(context));

    test('covers the three years before today', async () => {
        const [range] = await selectRows(
            'SELECT min(startAt) AS first, max(startAt) AS last FROM hikes',
        );

        expect(Date.parse(range.first)).toBeGreaterThan(subYears(Date.now(), 3).getTime());
        expect(Date.parse(range.last)).toBeLessThan(Date.now());
    });

    test('has a file for every photo', async () => {
        const { fileStore } = context;
        const mediaRows = await selectRows('SELECT fileUri, sizeBytes FROM media');

        expect(mediaRows.length).toBeGreaterThan(40);
        for (const { fileUri, sizeBytes } of mediaRows) {
            expect(await fileStore.getFileSize(fileStore.documentDirectoryUri + fileUri)).toBe(
                sizeBytes,
            );
        }
    });

    test('has places that are not reached yet', async () => {
        const places = await context.journal.read(listPlaceSummaries);

        expect(places.filter((place) => !place.reached).map((place) => place.name)).toEqual([
            'Watzmann',
            'Alpspitze',
        ]);
    });
});

test('each hike of the large journal has 10,000 points and 10 photos', async () => {
    const context = createTestContext();

    await seedLargeJournal(context, 3);

    const rows = await context.journal.read((sql) =>
        sql.getAll(
            'SELECT pointCount, count(*) AS photoCount FROM routes JOIN media USING (hikeId) GROUP BY hikeId',
        ),
    );
    expect(rows).toEqual(Array(3).fill({ pointCount: 10_000, photoCount: 10 }));
});

test('a hike of the large journal has the start and duration of its route', async () => {
    const context = createTestContext();

    await seedLargeJournal(context, 1);

    const [hike] = await context.journal.read((sql) => sql.getAll('SELECT * FROM hikes'));
    const points = await context.journal.read((sql) => findRoutePoints(sql, hike.id));
    expect(analyzeRoute(points).summary).toMatchObject({
        startAt: hike.startAt,
        durationSec: hike.durationSec,
    });
});
