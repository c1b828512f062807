import { act, screen, waitFor } from '@testing-library/react-native';

import { addHikeWithLine } from '../../../../test/support/addHikeWithLine';
import { addPlace } from '../../../../test/support/builders';
import { createFakePlaceIndex, FAKE_SPOTS } from '../../../../test/support/fakePlaceIndex';
import { layOutMaps, MAP_SIZE, tapMap } from '../../../../test/support/mapControls';
import { openMapTab, searchMap } from '../../../../test/support/mapTab';
import { openTab, pressButton, renderApp } from '../../../../test/support/renderApp';
import { createTestContext } from '../../../../test/support/testContext';

/** A straight line from south to north, through the middle of the fake spots. */
const RIDGE = [
    { lat: 47.47, lon: 11 },
    { lat: 47.53, lon: 11 },
];
const [FALCON_PEAK] = FAKE_SPOTS;

async function openMap({
    hikeCount = 1,
    places = [],
    placeIndex = createFakePlaceIndex(),
    ...overrides
} = {}) {
    const context = createTestContext({ placeIndex });
    for (let index = 0; index < hikeCount; index++) {
        await addHikeWithLine(context, RIDGE);
    }
    for (const place of places) {
        await addPlace(context, place);
    }
    const app = await renderApp(context, overrides);
    await openMapTab();
    await waitFor(() => expect(screen.getByTestId('map-routes').props.d).not.toBe(''));
    return app;
}

const buildLocationProvider = (result) => ({ requestLocation: jest.fn(async () => result) });

describe('routes and places', () => {
    test('an empty journal shows the world and says how to add a place', async () => {
        await renderApp();

        await openMapTab();

        expect(screen.getByText(/press and hold the map/)).toBeOnTheScreen();
        expect(screen.getByText('2,000 km', { hidden: true })).toBeOnTheScreen();
    });

    test("a tap on a route opens its hike's card", async () => {
        await openMap();

        await tapMap({ x: MAP_SIZE.width / 2 + 10, y: 300 });

        expect(await screen.findByLabelText('Distance: 12.4 km')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Open hike' })).toBeOnTheScreen();
    });

    test('a tap on a trail that two hikes share lists both', async () => {
        await openMap({ hikeCount: 2 });

        await tapMap({ x: MAP_SIZE.width / 2, y: 300 });

        expect(await screen.findByRole('heading', { name: '2 hikes' })).toBeOnTheScreen();
    });

    test('a tap beside the routes closes the sheet', async () => {
        await openMap({ places: [FALCON_PEAK] });
        await pressButton('Falcon Peak, Summit, saved');

        await tapMap({ x: 20, y: 300 });

        expect(screen.queryByRole('button', { name: 'Open place' })).toBeNull();
    });

    test('places on the same spot are listed by their cluster', async () => {
        await openMap({ places: [{ name: 'North Peak' }, { name: 'North Hut', kind: 'hut' }] });

        await pressButton('2 places');

        expect(await screen.findByRole('button', { name: /North Hut/ })).toBeOnTheScreen();
    });

    test('the offline map names the summits in view', async () => {
        await openMap();

        expect(await screen.findByText('Little Falcon', { hidden: true })).toBeOnTheScreen();
    });

    test("a place's small map opens the tab on that place", async () => {
        const context = createTestContext();
        await addPlace(context);
        await renderApp(context);
        await openTab('Places');
        await pressButton(/North Peak/);

        await pressButton('Show on the map');
        await screen.findByRole('button', { name: 'Open place' });
        await act(async () => layOutMaps());

        expect(screen.getByLabelText('North Peak, Summit, saved')).toBeOnTheScreen();
    });
});

describe('nearby spots', () => {
    test('a saved spot is not shown twice', async () => {
        await openMap({ places: [{ ...FALCON_PEAK, providerId: null }] });

        await pressButton('Nearby spots');

        await screen.findByLabelText('Mirror Lake, Lake, not saved');
        expect(screen.getAllByLabelText(/^Falcon Peak/)).toHaveLength(1);
    });

    test('the filter keeps one kind', async () => {
        await openMap();
        await pressButton('Nearby spots');

        await pressButton('Lakes');

        await waitFor(() =>
            expect(screen.getByLabelText(/not saved$/)).toHaveAccessibleName(/^Mirror Lake/),
        );
    });

    test('"Save as place" turns the grey pin into a saved place', async () => {
        await openMap();
        await pressButton('Nearby spots');
        await pressButton('Mirror Lake, Lake, not saved');

        await pressButton('Save as place');

        expect(await screen.findByLabelText('Mirror Lake, Lake, saved')).toBeOnTheScreen();
        expect(screen.queryByLabelText('Mirror Lake, Lake, not saved')).toBeNull();
    });

    test('the world view asks to zoom in', async () => {
        await renderApp();
        await openMapTab();

        await pressButton('Nearby spots');

        expect(screen.getByText('Zoom in to see nearby spots')).toBeOnTheScreen();
    });
});

describe('search', () => {
    test('saved places come first', async () => {
        await openMap({ places: [{ name: 'Falcon bivouac', kind: 'hut' }] });

        await searchMap('falcon');

        await screen.findByRole('heading', { name: 'Spots' });
        const rows = screen.getAllByText(/from last hike$/);
        expect(rows.map((row) => row.props.children.split(' ')[0])).toEqual([
            'Hut',
            'Summit',
            'Summit',
        ]);
    });

    test('a stale answer never replaces a newer one', async () => {
        const fakeIndex = createFakePlaceIndex();
        let resolveSlowSearch;
        const searchPlaces = (text) =>
            text === 'mi'
                ? new Promise((resolve) => (resolveSlowSearch = resolve))
                : fakeIndex.searchPlaces(text);
        await openMap({ placeIndex: { ...fakeIndex, searchPlaces } });
        await searchMap('mi');
        await searchMap('larch');
        await screen.findByText('Larch Hut');

        await act(async () => resolveSlowSearch(await fakeIndex.searchPlaces('mi')));

        expect(screen.queryByText('Mirror Lake')).toBeNull();
        expect(screen.getByText('Larch Hut')).toBeOnTheScreen();
    });

    test('"Try again" repeats a failed search', async () => {
        const fakeIndex = createFakePlaceIndex();
        const searchPlaces = jest
            .fn(fakeIndex.searchPlaces)
            .mockRejectedValueOnce(new Error('locked'));
        await openMap({ placeIndex: { ...fakeIndex, searchPlaces } });
        await searchMap('larch');

        await pressButton('Try again');

        expect(await screen.findByText('Larch Hut')).toBeOnTheScreen();
    });
});

describe('location', () => {
    test('it is not requested until the button is pressed', async () => {
        const locationProvider = buildLocationProvider({ status: 'denied' });

        await openMap({ locationProvider });

        expect(locationProvider.requestLocation).not.toHaveBeenCalled();
    });

    test('distances are measured from the position', async () => {
        const coordinate = { lat: FALCON_PEAK.lat - 0.0216, lon: FALCON_PEAK.lon };
        await openMap({
            places: [FALCON_PEAK],
            locationProvider: buildLocationProvider({ status: 'found', coordinate }),
        });

        await pressButton('Show my location');
        await pressButton('Falcon Peak, Summit, saved');

        expect(await screen.findByText('Summit · 2,310 m · 2.4 km away')).toBeOnTheScreen();
    });

    test('a denied permission offers the system settings', async () => {
        const { adapters } = await openMap({
            locationProvider: buildLocationProvider({ status: 'denied' }),
        });

        await pressButton('Show my location');

        expect(adapters.openSystemSettings).toHaveBeenCalled();
    });

    test('a position that cannot be found is reported', async () => {
        await openMap({ locationProvider: buildLocationProvider({ status: 'unavailable' }) });

        await pressButton('Show my location');

        expect(await screen.findByText(/position couldn’t be found/)).toBeOnTheScreen();
    });
});
