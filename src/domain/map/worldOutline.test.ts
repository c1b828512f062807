import { getBoundsAround } from './bounds';
import { fitCamera } from './camera';
import { projectCoordinate } from './mercator';
import { getSeaOpacity, getWorldOutline } from './worldOutline';

/** Applies the even-odd rule, as the map's fill does. */
function isOnLand(coordinate) {
    const { x, y } = projectCoordinate(coordinate);
    const crossings = getWorldOutline().land.flatMap(({ points }) =>
        points.filter((start, index) => {
            const end = points[(index + 1) % points.length];
            const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
            return start.y > y !== end.y > y && crossingX > x;
        }),
    );
    return crossings.length % 2 === 1;
}

test.each([
    ['the Alps', 47, 11, true],
    ['Madeira', 32.75, -16.95, true],
    ['Chukotka, east of the 180° meridian', 67, -178, true],
    ['Antarctica', -80, 30, true],
    ['the Atlantic', 40, -40, false],
    ['the Caspian Sea', 42, 50.5, false],
])('the outline has %s on the right side of the coast', (_name, lat, lon, expected) => {
    expect(isOnLand({ lat, lon })).toBe(expected);
});

test('no sea is drawn around a 40 km coastal hike on a small card', () => {
    const bounds = getBoundsAround({ lat: 44.12, lon: 9.71 }, 20_000);

    expect(getSeaOpacity(fitCamera(bounds, { width: 288, height: 200 }).zoom)).toBe(0);
});
