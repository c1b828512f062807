import { buildSpot } from '../../../test/support/fakePlaceIndex';
import { buildPlace } from '../place';
import { getViewport } from './camera';
import { projectCoordinate } from './mercator';
import { mergeSearchResults, selectNearbySpots } from './spots';

const CENTER = { lat: 47, lon: 11 };
const HUT = buildSpot('Hörnlihütte', 'hut', 45.98, 7.68);
const SAVED_HUT = buildPlace('hut', HUT);

test('a saved place matches without case and accents', () => {
    expect(mergeSearchResults('HORNLI', CENTER, [SAVED_HUT], []).places).toEqual([SAVED_HUT]);
});

test('a saved place matches its kind', () => {
    const lake = buildPlace('lake', buildSpot('Eibsee', 'lake', 47.46, 10.98));

    expect(mergeSearchResults('lakes', CENTER, [SAVED_HUT, lake], []).places).toEqual([lake]);
});

test('a spot that is saved is listed once, as the saved place', () => {
    expect(mergeSearchResults('hornli', CENTER, [SAVED_HUT], [HUT])).toEqual({
        places: [SAVED_HUT],
        spots: [],
    });
});

test('a spot that the hiker renamed is found by its original name', () => {
    const renamedHut = { ...SAVED_HUT, name: 'Base camp' };

    expect(mergeSearchResults('hornli', CENTER, [renamedHut], [HUT]).places).toEqual([renamedHut]);
});

test('of two spots too near each other for their labels, the first is shown', () => {
    const viewport = getViewport(
        { ...projectCoordinate(CENTER), zoom: 12 },
        { width: 390, height: 760 },
    );
    const [first, second, distant] = [47, 47.001, 47.05].map((lat) =>
        buildSpot(`Peak ${lat}`, 'summit', lat, 11),
    );

    expect(selectNearbySpots([first, second, distant], [], viewport)).toEqual([first, distant]);
});
