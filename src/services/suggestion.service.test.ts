import { addHike, addPlace, linkPlace } from '../../test/support/builders';
import { createFakePlaceIndex } from '../../test/support/fakePlaceIndex';
import { addHikeWithLine, buildSpotAt } from '../../test/support/suggestionBuilders';
import { createTestContext } from '../../test/support/testContext';
import { CancellationError } from '../domain/errors';
import { listPlaceSummaries } from '../storage/place.repository';
import { answerSuggestions, listSuggestions, scanHikes } from './suggestion.service';

const summit = buildSpotAt('Falcon Peak', 'summit', 1000, 0);
const createContext = (spots = [summit], sandbox?) =>
    createTestContext({ placeIndex: createFakePlaceIndex(spots) }, sandbox);
const listPlaces = (context) => context.journal.read(listPlaceSummaries);

test('saves and links nothing without an answer', async () => {
    const context = createContext();
    await addHikeWithLine(context);
    expect(await scanHikes(context, null)).toHaveLength(1);
    expect(await listPlaces(context)).toEqual([]);
});

test('suggests nothing for a hike without a route', async () => {
    const context = createContext();
    expect(await listSuggestions(context, (await addHike(context)).id)).toEqual([]);
});

test.each([
    ['reached', true],
    ['notReached', false],
])('the choice %s saves and links the place', async (choice, reached) => {
    const context = createContext();
    const { id: hikeId } = await addHikeWithLine(context);
    await answerSuggestions(context, [{ hikeId, spot: summit, choice }]);
    expect(await listPlaces(context)).toMatchObject([{ ...summit, visitCount: 1, reached }]);
});

test('links two hikes to one place', async () => {
    const context = createContext();
    const hikes = [await addHikeWithLine(context), await addHikeWithLine(context)];
    const answers = hikes.map(({ id }) => ({ hikeId: id, spot: summit, choice: 'reached' }));
    await answerSuggestions(context, answers);
    expect(await listPlaces(context)).toMatchObject([{ visitCount: 2 }]);
});

test('does not suggest a place that is linked under another providerId', async () => {
    const context = createContext();
    const hike = await addHikeWithLine(context);
    await linkPlace(context, hike, await addPlace(context, { ...summit, providerId: 'old' }));
    expect(await listSuggestions(context, hike.id)).toEqual([]);
});

test('remembers a dismissal after a restart with a newer gazetteer', async () => {
    const context = createContext();
    const { id: hikeId } = await addHikeWithLine(context);
    await answerSuggestions(context, [{ hikeId, spot: summit, choice: 'dismissed' }]);
    const movedSummit = { ...buildSpotAt('Falcon Peak', 'summit', 1030, 10), providerId: 'new' };
    const restartedContext = createContext([movedSummit], context.sandbox);
    expect(await listSuggestions(restartedContext, hikeId)).toEqual([]);
});

test('a dismissal applies to one hike', async () => {
    const context = createContext();
    const [first, second] = [await addHikeWithLine(context), await addHikeWithLine(context)];
    await answerSuggestions(context, [{ hikeId: first.id, spot: summit, choice: 'dismissed' }]);
    expect(await scanHikes(context, null)).toMatchObject([{ hike: { id: second.id } }]);
});

test('stores no answer when one of the hikes was deleted', async () => {
    const context = createContext();
    const hikeIds = [(await addHikeWithLine(context)).id, 'deleted'];
    const answers = hikeIds.map((hikeId) => ({ hikeId, spot: summit, choice: 'reached' }));
    await expect(answerSuggestions(context, answers)).rejects.toThrow('no longer in your journal');
    expect(await listPlaces(context)).toEqual([]);
});

test('scans only the given hikes', async () => {
    const context = createContext();
    const [first] = [await addHikeWithLine(context), await addHikeWithLine(context)];
    expect(await scanHikes(context, [first.id])).toMatchObject([{ hike: { id: first.id } }]);
});

test('a scan reports progress and stops when it is cancelled', async () => {
    const context = createContext();
    await addHikeWithLine(context);
    await addHikeWithLine(context);
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const scan = scanHikes(context, null, { signal: controller.signal, onProgress });
    await expect(scan).rejects.toThrow(CancellationError);
    expect(onProgress.mock.calls).toMatchObject([[{ completedCount: 0, totalCount: 2 }]]);
});
