import { buildSpot } from '../../../test/support/fakePlaceIndex';
import { buildPlace } from '../place';
import { getViewport } from './camera';
import { clusterItems, findExpansionBounds, MAX_CLUSTER_COUNT } from './clusters';
import { projectCoordinate } from './mercator';

const buildItem = (lat, lon) => ({
    type: 'place',
    place: buildPlace(`${lat} ${lon}`, buildSpot('Peak', 'summit', lat, lon)),
});
const buildViewport = (lon, zoom) =>
    getViewport({ ...projectCoordinate({ lat: 0, lon }), zoom }, { width: 430, height: 930 });

test('neighbours form a cluster from afar and separate when zoomed in', () => {
    const items = [buildItem(0, 0), buildItem(0, 0.01)];

    const counts = [8, 14].map((zoom) => clusterItems(items, buildViewport(0, zoom)).length);

    expect(counts).toEqual([1, 2]);
});

test('5,000 places fit the marker budget and none is lost', () => {
    const items = Array.from({ length: 5000 }, (_, index) =>
        buildItem(Math.floor(index / 50) / 100 - 0.5, (index % 50) / 100 - 0.25),
    );

    const clusters = clusterItems(items, buildViewport(0, 10));

    expect(clusters.length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
    expect(clusters.flatMap((cluster) => cluster.items)).toHaveLength(5000);
});

test('places on both sides of the 180° meridian are shown, and distant ones are not', () => {
    const items = [buildItem(0, 179.9), buildItem(0, -179.9), buildItem(0, 0)];

    expect(clusterItems(items, buildViewport(180, 10))).toHaveLength(2);
});

test('a cluster expands to the bounds of its items', () => {
    const viewport = buildViewport(0, 8);
    const [cluster] = clusterItems([buildItem(0, 0), buildItem(0.02, 0.01)], viewport);

    expect(findExpansionBounds(cluster, viewport)).toEqual({
        minLat: 0,
        maxLat: 0.02,
        minLon: 0,
        maxLon: 0.01,
    });
});

test('a cluster of places on the same spot does not expand', () => {
    const viewport = buildViewport(0, 8);
    const [cluster] = clusterItems([buildItem(0, 0), buildItem(0, 0.0001)], viewport);

    expect(findExpansionBounds(cluster, viewport)).toBeNull();
});
