import { screen } from '@testing-library/react-native';

import { addPlace } from '../support/builders';
import { createFailingPlaceIndex, createFakePlaceIndex } from '../support/fakePlaceIndex';
import { longPressMap } from '../support/mapControls';
import { openMapTab, searchMap } from '../support/mapTab';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function searchForHut(placeIndex) {
    const context = createTestContext({ placeIndex });
    await addPlace(context, { name: 'Stone hut', kind: 'hut' });
    await renderApp(context);
    await openMapTab();
    await searchMap('hut');
}

test('7. Place from map', async () => {
    await renderApp();
    await openMapTab();

    await longPressMap({ x: 200, y: 300 });
    await pressButton('Add place here');
    await fillField('Name', 'North Peak');
    await pressButton('Summit');
    await fillField('Altitude', '2,410');
    await pressButton('Save place');
    await openTab('Places');

    expect(await screen.findByRole('heading', { name: /^Summits/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /North Peak/ })).toHaveTextContent(
        /Summit · 2,410 m/,
    );
});

test('9. Offline search: the gazetteer cannot be opened', async () => {
    await searchForHut(createFailingPlaceIndex());

    expect(await screen.findByText('Search unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
    expect(screen.getByText(/^Hut · 2,410 m/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Stone hut, Hut, saved')).toBeOnTheScreen();
});

test('9. Offline search: the bundled gazetteer needs no network', async () => {
    await searchForHut(createFakePlaceIndex());

    expect(await screen.findByText('Larch Hut')).toBeOnTheScreen();
    expect(screen.queryByText('Search unavailable offline')).toBeNull();
    expect(screen.getByLabelText('Stone hut, Hut, saved')).toBeOnTheScreen();
});
