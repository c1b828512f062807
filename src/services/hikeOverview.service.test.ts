import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { editHike } from './hike.service';
import { getHikePage, HIKE_PAGE_SIZE } from './hikeOverview.service';

async function searchTitles(context, searchText) {
    const { overviews } = await getHikePage(context, { searchText, cursor: null });
    return overviews.map(({ hike }) => hike.title);
}

test('hikes are listed newest first', async () => {
    const context = createTestContext();
    await addHike(context, { title: 'Older', startAt: '2024-05-01T08:00:00.000Z' });
    await addHike(context, { title: 'Newer', startAt: '2025-05-01T08:00:00.000Z' });

    expect(await searchTitles(context, '')).toEqual(['Newer', 'Older']);
});

test('pages list each hike once when start times are equal', async () => {
    const context = createTestContext();
    const expectedIds = [];
    for (let index = 0; index < HIKE_PAGE_SIZE + 3; index++) {
        expectedIds.push((await addHike(context)).id);
    }

    const firstPage = await getHikePage(context, { searchText: '', cursor: null });
    const lastPage = await getHikePage(context, { searchText: '', cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.overviews, ...lastPage.overviews].map(({ hike }) => hike.id);
    expect(listedIds.sort()).toEqual(expectedIds.sort());
    expect(lastPage.nextCursor).toBeNull();
});

describe('search', () => {
    const context = createTestContext();
    beforeAll(async () => {
        await addHike(context, { title: 'Großglockner', notes: 'Crêpes at the top' });
        await addHike(context, { title: '100% fog' });
        await addHike(context, { title: 'track_01' });
        await addHike(context, { title: `St Mary's "Loop"` });
        await addHike(context, { title: 'Όλυμπος' });
        await linkPlace(
            context,
            await addHike(context, { title: 'Norway' }),
            await addPlace(context, { name: 'Galdhøpiggen' }),
        );
    });

    test.each([
        ['GROSSGLOCK', ['Großglockner']],
        ['crepes', ['Großglockner']],
        ['galdhopiggen', ['Norway']],
        ['ολυμποσ', ['Όλυμπος']],
        ['top glockner', ['Großglockner']],
        ['fog glockner', []],
        ['%', ['100% fog']],
        ['_', ['track_01']],
        [`mary's "loop`, [`St Mary's "Loop"`]],
        ['mary’s “loop”', [`St Mary's "Loop"`]],
        [`' OR 1=1 --`, []],
    ])('%j finds %j', async (searchText, expectedTitles) => {
        expect(await searchTitles(context, searchText)).toEqual(expectedTitles);
    });
});

test('search no longer matches notes that were cleared', async () => {
    const context = createTestContext();
    const hike = await addHike(context, { notes: 'Marmots' });

    await editHike(context, { hikeId: hike.id, changes: { notes: '' } });

    expect(await searchTitles(context, 'marmots')).toEqual([]);
});
