import { screen, waitFor } from '@testing-library/react-native';

import { createFakeHealthSource, createHealthStore } from '../../dev/health/fakeHealthSource';
import { failWithDiskFull, interceptStatements, waitForever } from '../../dev/scenarios/scenario';
import { listPlaceSummaries } from '../../src/storage/place.repository';
import { buildSpot, createFakePlaceIndex } from '../support/fakePlaceIndex';
import { buildRecordedWorkout } from '../support/health/workoutFixtures';
import { openTab, pressButton, renderApp } from '../support/renderApp';
import { addHikeWithLine, buildSpotAt } from '../support/suggestionBuilders';
import { createTestContext } from '../support/testContext';

const SPOTS = [
    buildSpotAt('Larch Hut', 'hut', 500, 10, 1620),
    buildSpotAt('Falcon Peak', 'summit', 1500, 20, 2310),
    buildSpotAt('Little Falcon', 'summit', 2500, 120, 1980),
    buildSpotAt('Mirror Lake', 'lake', 3500, 100),
];

async function createJournal() {
    const context = createTestContext({ placeIndex: createFakePlaceIndex(SPOTS) });
    await addHikeWithLine(context, { title: 'Ridge loop' });
    return context;
}

async function openHike(context, overrides?) {
    const app = await renderApp(context, overrides);
    await pressButton(/Ridge loop/);
    return app;
}

async function openReview(context, overrides?) {
    const app = await renderApp(context, overrides);
    await openTab('Places');
    await pressButton(/Find places on my hikes/);
    return app;
}

async function listSavedPlaces(app) {
    return (await app.stopApp()).journal.read(listPlaceSummaries);
}

describe('on the hike detail', () => {
    test('one tap links a summit as reached', async () => {
        const app = await openHike(await createJournal());
        await pressButton('Yes, I reached Falcon Peak');
        await screen.findByLabelText('Reached');
        expect(await listSavedPlaces(app)).toMatchObject([{ name: 'Falcon Peak', reached: true }]);
    });

    test('a near miss is offered as not reached', async () => {
        const app = await openHike(await createJournal());
        await screen.findByText('Passed 120 m away');
        await pressButton('Add Little Falcon as not reached');
        await screen.findByText('Summit · 1,980 m · not reached');
        expect(await listSavedPlaces(app)).toMatchObject([{ reached: false, visitCount: 1 }]);
    });

    test('a dismissed place stays away after a restart', async () => {
        const context = await createJournal();
        const app = await openHike(context);
        await pressButton('Dismiss Larch Hut');
        await waitFor(() => expect(screen.queryByText('Larch Hut')).toBeNull());
        await openHike(await app.stopApp(), { placeIndex: context.placeIndex });
        await screen.findByText('Falcon Peak');
        expect(screen.queryByText('Larch Hut')).toBeNull();
    });

    test('the places after the third show on request', async () => {
        await openHike(await createJournal());
        await pressButton('Show 1 more on this route');
        expect(screen.getByText('Mirror Lake')).toBeOnTheScreen();
    });

    test('an answer that cannot be stored is offered again', async () => {
        const context = await createJournal();
        await openHike(
            context,
            interceptStatements(/INSERT INTO places/, failWithDiskFull)(context),
        );
        await pressButton('Yes, I reached Falcon Peak');
        await screen.findByText(/Not enough storage/);
        expect(
            screen.getByRole('button', { name: 'Yes, I reached Falcon Peak' }),
        ).toBeOnTheScreen();
    });
});

describe('Find places on my hikes', () => {
    test('links every reached place at once, and no near miss', async () => {
        const app = await openReview(await createJournal());
        await pressButton('Yes to all 3 on your routes');
        await screen.findByText('3 places added');
        const names = (await listSavedPlaces(app)).map(({ name }) => name);
        expect(names).toEqual(['Falcon Peak', 'Larch Hut', 'Mirror Lake']);
    });

    test('links nothing when the hiker leaves', async () => {
        const app = await openReview(await createJournal());
        await screen.findByText(/4 places found on 1 hike/);
        await pressButton('Done');
        expect(await listSavedPlaces(app)).toEqual([]);
    });

    test('shows progress and can be cancelled', async () => {
        const context = await createJournal();
        const placeIndex = { ...context.placeIndex, findNearbyPlaces: waitForever };
        await openReview(context, { placeIndex });
        await screen.findByRole('progressbar');
        await pressButton('Cancel');
        expect(screen.queryByRole('progressbar')).toBeNull();
    });

    test('can be tried again after the gazetteer failed', async () => {
        const context = await createJournal();
        jest.spyOn(context.placeIndex, 'findNearbyPlaces').mockRejectedValueOnce(new Error('EIO'));
        await openReview(context);
        await pressButton('Try again');
        expect(await screen.findByText('Falcon Peak')).toBeOnTheScreen();
    });

    test('says so when there is nothing to review', async () => {
        await openReview(createTestContext());
        expect(await screen.findByText('No new places found')).toBeOnTheScreen();
    });
});

test('an untitled workout is named after its summit and opens the review', async () => {
    const workouts = [buildRecordedWorkout({ title: null })];
    await renderApp(createTestContext(), {
        healthSource: createFakeHealthSource(createHealthStore({ workouts })),
        placeIndex: createFakePlaceIndex([buildSpot('North Peak', 'summit', 47.03, 11, 1300)]),
    });
    await pressButton('Import from Health');
    await pressButton(/Select all/);
    await pressButton(/^Import 1/);
    await screen.findByText(/1 place found on 1 hike/);
    expect(screen.getByRole('heading', { name: 'North Peak' })).toBeOnTheScreen();
});
