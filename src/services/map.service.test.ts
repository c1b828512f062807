import { addHikeWithLine } from '../../test/support/addHikeWithLine';
import { addHike } from '../../test/support/builders';
import { buildSpot, createFakePlaceIndex } from '../../test/support/fakePlaceIndex';
import { createTestContext } from '../../test/support/testContext';
import { unwrapLongitude } from '../domain/geo';
import { getViewport } from '../domain/map/camera';
import { projectCoordinate } from '../domain/map/mercator';
import { findLatestHikeBounds, findNearbySpots, getOverviewRoutes } from './map.service';

const buildZigzag = (lon, vertexCount = 20) =>
    Array.from({ length: vertexCount }, (_, index) => ({
        lat: (index % 2) / 1000,
        lon: unwrapLongitude(lon + (0.02 * index) / (vertexCount - 1), 0),
    }));
const buildViewport = (lon, zoom) =>
    getViewport({ ...projectCoordinate({ lat: 0, lon }), zoom }, { width: 390, height: 760 });

test('only the routes around the viewport are returned', async () => {
    const context = createTestContext();
    const nearHike = await addHikeWithLine(context, buildZigzag(11));
    await addHikeWithLine(context, buildZigzag(12));

    const routes = await getOverviewRoutes(context, buildViewport(11, 13));

    expect(routes).toMatchObject({ lines: [{ id: nearHike.id }], collapsedRoutes: [] });
});

test('a route that is too small to see is collapsed', async () => {
    const context = createTestContext();
    const hike = await addHikeWithLine(context, buildZigzag(11));

    const routes = await getOverviewRoutes(context, buildViewport(11, 6));

    expect(routes).toMatchObject({ lines: [], collapsedRoutes: [{ hikeId: hike.id }] });
});

test.each([
    ['a route across it, seen from the east', 179.99, -179.992, 16],
    ['a route east of it, seen from the west', -179.99, 179.99, 13],
])('the 180° meridian does not hide %s', async (_name, routeLon, viewLon, zoom) => {
    const context = createTestContext();
    await addHikeWithLine(context, buildZigzag(routeLon));

    const { lines } = await getOverviewRoutes(context, buildViewport(viewLon, zoom));

    expect(lines).toHaveLength(1);
});

test('150 detailed routes in one valley stay within 20,000 vertices, and none is lost', async () => {
    const context = createTestContext();
    for (let index = 0; index < 150; index++) {
        await addHikeWithLine(context, buildZigzag(11, 120));
    }

    const { lines, collapsedRoutes } = await getOverviewRoutes(context, buildViewport(11.01, 15));

    const strokeCount = 2;
    expect(strokeCount * lines.flatMap((line) => line.segments.flat()).length).toBeLessThan(20_000);
    expect(lines.length + collapsedRoutes.length).toBe(150);
});

test('the overview never decodes a full route', async () => {
    const context = createTestContext();
    await addHikeWithLine(context, buildZigzag(11));
    await context.journal.write((sql) => sql.run("UPDATE routes SET points = x'ff'"));

    const { lines } = await getOverviewRoutes(context, buildViewport(11, 13));

    expect(lines).toHaveLength(1);
});

test('the latest bounds skip a later hike without a route', async () => {
    const context = createTestContext();
    await addHikeWithLine(context, buildZigzag(7), { startAt: '2023-05-01T08:00:00.000Z' });
    await addHikeWithLine(context, buildZigzag(11), { startAt: '2024-05-01T08:00:00.000Z' });
    await addHike(context, { startAt: '2025-05-01T08:00:00.000Z' });

    expect(await findLatestHikeBounds(context)).toMatchObject({ minLon: 11 });
});

test('a high ridge in one corner does not crowd out the other nearby spots', async () => {
    const ridge = Array.from({ length: 300 }, (_, index) =>
        buildSpot(`Peak ${index}`, 'summit', 0.09, 11.05, 3000 + index),
    );
    const lowSpots = [
        buildSpot('Hill', 'summit', -0.09, 10.95, 800),
        buildSpot('Hut', 'hut', 0.09, 11.05, 900),
    ];
    const context = createTestContext({
        placeIndex: createFakePlaceIndex([...ridge, ...lowSpots]),
    });

    const spots = await findNearbySpots(context, {
        bounds: buildViewport(11, 12).bounds,
        kindGroups: [['summit'], ['hut']],
    });

    expect(spots.slice(0, 3)).toEqual(expect.arrayContaining(lowSpots));
});
