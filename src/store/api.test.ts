import { createNodeAdapters } from '../../test/support/nodeAdapters';
import { createSandbox } from '../../test/support/sandbox';
import { createTemporaryDirectory } from '../../test/support/testContext';
import { createQueryFunction, journalApi } from './api';
import './hike.store';
import './stats.store';
import { createAppStore } from './store';

const NEW_HIKE = { title: 'Ridge loop', startAt: '2025-05-14T08:00:00.000Z', durationSec: 3600 };

let finishSlowQuery;

const { endpoints, util } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        countHikesSlowly: build.query({
            queryFn: createQueryFunction(async ({ journal }) => {
                const rows = await journal.read((sql) => sql.getAll('SELECT id FROM hikes'));
                await new Promise((resolve) => (finishSlowQuery = resolve));
                return rows.length;
            }),
            providesTags: ['Hike'],
        }),
    }),
});

let store;

beforeEach(async () => {
    store = createAppStore(createNodeAdapters(createSandbox(createTemporaryDirectory())));
    store.dispatch(endpoints.countHikesSlowly.initiate());
    await store.dispatch(endpoints.getAllTimeStats.initiate());
});

afterEach(() => store.dispatch(util.resetApiState()));

async function waitForData(endpointName) {
    await store.dispatch(util.getRunningQueryThunk(endpointName));
    return endpoints[endpointName].select()(store.getState()).data;
}

test('a write refreshes a query while another one is pending', async () => {
    await store.dispatch(endpoints.createHike.initiate(NEW_HIKE));

    expect((await waitForData('getAllTimeStats')).totals.hikeCount).toBe(1);
});

test('a query that read before a write runs again', async () => {
    await store.dispatch(endpoints.createHike.initiate(NEW_HIKE));
    finishSlowQuery();
    await waitForData('countHikesSlowly');
    // The journal's queue is ordered, so the repeated read has ended when this one does.
    await store.dispatch(endpoints.getJournalTotals.initiate());
    finishSlowQuery();

    expect(await waitForData('countHikesSlowly')).toBe(1);
});
