import { screen } from '@testing-library/react-native';

import { addHike, addPlace, linkPlace } from '../../../test/support/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';
import { getHikeOverview } from '../../services/hikeOverview.service';
import { getPlaceDetail } from '../../services/place.service';

async function openPlaces() {
    const context = createTestContext();
    const hike = await addHike(context);
    const summit = await addPlace(context, { lat: 47.123456789, altM: 2410.4 });
    await linkPlace(context, hike, summit);
    await addPlace(context, { name: 'Südspitze', altM: 1900 });
    await addPlace(context, { name: 'Eibsee', kind: 'lake', altM: null });
    const app = await renderApp(context);
    await openTab('Places');
    await screen.findByText('Eibsee');
    return { app, hike, summit };
}

test('a row shows the kind, altitude, visit count and reached mark', async () => {
    await openPlaces();

    expect(screen.getByText('Summits · 1 of 2 reached')).toBeOnTheScreen();
    expect(screen.getByText('Summit · 2,410 m · 1 visit')).toBeOnTheScreen();
    expect(screen.getByText('Lake · not visited yet')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Reached')).toHaveLength(1);
});

test('the kind filter hides the other kinds', async () => {
    await openPlaces();

    await pressButton('Lakes');

    expect(screen.getByText('Eibsee')).toBeOnTheScreen();
    expect(screen.queryByText('North Peak')).toBeNull();
});

test('search ignores accents', async () => {
    await openPlaces();

    await fillField('Search your places', 'sudsp');

    expect(screen.getByText('Südspitze')).toBeOnTheScreen();
    expect(screen.queryByText('Eibsee')).toBeNull();
});

test('renaming a place leaves its coordinate and altitude unchanged', async () => {
    const { app, summit } = await openPlaces();

    await pressButton(/North Peak/);
    await pressButton('Edit place');
    await fillField('Name', 'Nordgipfel');
    await pressButton('Save place');
    await screen.findByText('Place saved');

    expect((await getPlaceDetail(await app.stopApp(), summit.id)).place).toEqual({
        ...summit,
        name: 'Nordgipfel',
    });
});

test('deleting a place unlinks it and keeps the hike', async () => {
    const { app, hike } = await openPlaces();

    await pressButton(/North Peak/);
    await pressButton('Delete place');
    await screen.findByText('Place deleted');

    expect(await getHikeOverview(await app.stopApp(), hike.id)).toMatchObject({ hike, places: [] });
});
