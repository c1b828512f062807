import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { createHike, deleteHike, editHike } from './hike.service';
import { getHikeOverview, getJournalTotals } from './hikeOverview.service';
import { listPlaces } from './place.service';

test.each([
    ['health', { distanceM: 9000 }, true],
    ['gpx', { durationSec: 600 }, true],
    ['gpx', { ascentM: null }, true],
    ['gpx', { title: 'Renamed', notes: 'Windy' }, false],
    ['manual', { distanceM: 9000 }, false],
])('on a %s hike, the change %j sets edited to %j', async (source, changes, edited) => {
    const context = createTestContext();
    const hike = await addHike(context, { source });

    await editHike(context, { hikeId: hike.id, changes });

    expect((await getHikeOverview(context, hike.id)).hike).toEqual({
        ...hike,
        ...changes,
        edited,
        updatedAt: expect.any(String),
    });
});

test('a hike whose place link fails is not stored', async () => {
    const context = createTestContext();
    const changes = {
        title: 'Ridge loop',
        startAt: '2025-05-01T08:00:00.000Z',
        durationSec: 60,
        placeLinks: [{ placeId: 'missing', reached: true }],
    };

    await expect(createHike(context, changes)).rejects.toThrow('FOREIGN KEY');

    expect((await getJournalTotals(context)).hikeCount).toBe(0);
});

test('deleting a hike keeps its places', async () => {
    const context = createTestContext();
    const hike = await addHike(context);
    const place = await addPlace(context);
    await linkPlace(context, hike, place);

    await deleteHike(context, hike.id);

    expect(await listPlaces(context)).toEqual([{ ...place, visitCount: 0, reached: false }]);
});
