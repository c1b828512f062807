import fc from 'fast-check';

import { getBounds, getDistanceM } from '../geo';
import { containsCoordinate } from './bounds';
import {
    fitCamera,
    getCoordinateAt,
    getScreenPoint,
    getViewport,
    panCamera,
    zoomCamera,
} from './camera';
import { projectCoordinate } from './mercator';

const SIZE = { width: 390, height: 760 };
const ALPINE_CAMERA = { ...projectCoordinate({ lat: 47.5, lon: 11 }), zoom: 12 };

function getFittedPoints(coordinates, insets?) {
    const camera = fitCamera(getBounds(coordinates), SIZE, insets);
    return coordinates.map((coordinate) =>
        getScreenPoint(projectCoordinate(coordinate), camera, SIZE),
    );
}

test('a single point is centred at a finite zoom', () => {
    const camera = fitCamera(getBounds([{ lat: 47.5, lon: 11 }]), SIZE);

    expect(camera).toEqual({ ...ALPINE_CAMERA, zoom: 16 });
});

test('a 500 km route fills the width between the margins', () => {
    const [west, east] = getFittedPoints([
        { lat: 46, lon: 7 },
        { lat: 47, lon: 13.4 },
    ]);

    expect([west.x, east.x]).toEqual([expect.closeTo(30), expect.closeTo(360)]);
});

test('a route across the 180° meridian is fitted the short way round', () => {
    const [west, east] = getFittedPoints([
        { lat: -16.8, lon: 179.95 },
        { lat: -16.81, lon: -179.95 },
    ]);

    expect([west.x, east.x]).toEqual([expect.closeTo(30), expect.closeTo(360)]);
});

test('the fitted bounds stay clear of the insets', () => {
    const coordinates = [
        { lat: 47.6, lon: 11 },
        { lat: 47.4, lon: 11 },
    ];

    const [north, south] = getFittedPoints(coordinates, { top: 150, bottom: 200 });

    expect([north.y, south.y]).toEqual([expect.closeTo(180), expect.closeTo(530)]);
});

test('a viewport across the 180° meridian contains both sides', () => {
    const { bounds } = getViewport(
        { ...projectCoordinate({ lat: 0, lon: -179.99 }), zoom: 10 },
        SIZE,
    );

    const results = [179.9, -179.9, 0].map((lon) => containsCoordinate(bounds, { lat: 0, lon }));

    expect(results).toEqual([true, true, false]);
});

test('zooming out stops when the world fills the screen from top to bottom', () => {
    const { bounds } = getViewport(zoomCamera(ALPINE_CAMERA, -20, { x: 0, y: 0 }, SIZE), SIZE);

    expect([bounds.minLat, bounds.maxLat]).toEqual([expect.closeTo(-85.05), expect.closeTo(85.05)]);
});

test('panning stops at the pole', () => {
    const camera = panCamera(ALPINE_CAMERA, { x: 0, y: 1e9 }, SIZE);

    expect(getScreenPoint({ x: camera.x, y: 0 }, camera, SIZE).y).toBeCloseTo(0);
});

test('zooming keeps the ground under the focus point in place', () => {
    const focusPoints = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
    fc.assert(
        fc.property(focusPoints, fc.integer({ min: -5, max: 9 }), (focus, zoomChange) => {
            const zoomedCamera = zoomCamera(ALPINE_CAMERA, zoomChange, focus, SIZE);

            const before = getCoordinateAt(focus, ALPINE_CAMERA, SIZE);
            const after = getCoordinateAt(focus, zoomedCamera, SIZE);
            expect(getDistanceM(before, after)).toBeLessThan(0.01);
        }),
        { seed: 1 },
    );
});
