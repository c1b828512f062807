import { getBounds } from '../../domain/geo';
import { fitCamera, getViewport } from '../../domain/map/camera';
import { convertToCamera, convertToRegion } from './region';

const SIZE = { width: 390, height: 220 };
const getRegion = (bounds) => convertToRegion(fitCamera(bounds, SIZE), SIZE);

test('a single point gives a region with an extent', () => {
    const region = getRegion(getBounds([{ lat: 47.5, lon: 11 }]));

    expect(region).toMatchObject({ latitude: expect.closeTo(47.5), longitude: expect.closeTo(11) });
    expect(Math.min(region.latitudeDelta, region.longitudeDelta)).toBeGreaterThan(0.001);
});

test('a route across the 180° meridian gives a small region with a valid centre', () => {
    const region = getRegion(
        getBounds([
            { lat: 0, lon: 179.9 },
            { lat: 0, lon: -179.7 },
        ]),
    );

    expect(region.longitude).toBeCloseTo(-179.9);
    expect(region.longitudeDelta).toBeLessThan(0.5);
});

test('the world gives a region of less than a full turn', () => {
    const world = { minLat: -85, maxLat: 85, minLon: -180, maxLon: 180 };

    expect(getRegion(world).longitudeDelta).toBeLessThan(360);
});

test('the region of a 500 km route converts back to its camera', () => {
    const camera = fitCamera(
        getBounds([
            { lat: 64, lon: 15 },
            { lat: 68.5, lon: 18 },
        ]),
        SIZE,
    );

    expect(convertToCamera(convertToRegion(camera, SIZE), SIZE)).toEqual({
        x: expect.closeTo(camera.x, 9),
        y: expect.closeTo(camera.y, 9),
        zoom: expect.closeTo(camera.zoom, 9),
    });
});

test("Android's negative longitude delta across the 180° meridian is corrected", () => {
    const region = { latitude: 0, longitude: -180, latitudeDelta: 1, longitudeDelta: -358 };

    const { bounds } = getViewport(convertToCamera(region, SIZE), SIZE);

    expect([bounds.minLon, bounds.maxLon]).toEqual([expect.closeTo(179), expect.closeTo(181)]);
});
