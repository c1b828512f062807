import Supercluster from 'supercluster';

import { getBounds, type Bounds, type Coordinate } from '../geo';
import type { Place } from '../place';
import { containsCoordinate, getBoundsCenter, getBoundsRadiusM, getCorners } from './bounds';
import { TILE_SIZE } from './mercator';
import { getOverviewBounds, type RouteExtent } from './overviewRoutes';
import type { MapViewport } from './types';

export type JournalItem = { type: 'place'; place: Place } | { type: 'hike'; route: RouteExtent };

/** One item, or several that are too near each other to tell apart. */
export interface Cluster {
    coordinate: Coordinate;
    items: JournalItem[];
}

export const MAX_CLUSTER_COUNT = 100;

/** In points. */
const CLUSTER_RADIUS = 42;
const MIN_EXPANDABLE_RADIUS_M = 60;
/** A cluster that covers more of the viewport's radius than this would gain nothing by zooming. */
const MAX_EXPANDABLE_FRACTION = 0.2;

export function listJournalItems(places: Place[], routes: RouteExtent[]): JournalItem[] {
    return [
        ...places.map((place) => ({ type: 'place' as const, place })),
        ...routes.map((route) => ({ type: 'hike' as const, route })),
    ];
}

function getItemCoordinate(item: JournalItem): Coordinate {
    return item.type === 'place' ? item.place : getBoundsCenter(item.route.bounds);
}

function buildClusters(items: JournalItem[], zoom: number, radius: number): Cluster[] {
    const level = Math.max(0, Math.round(zoom));
    const index = new Supercluster<{ item: JournalItem }>({
        minZoom: level,
        maxZoom: level,
        extent: TILE_SIZE,
        radius: radius * 2 ** (level - zoom),
    }).load(
        items.map((item) => {
            const { lat, lon } = getItemCoordinate(item);
            return {
                type: 'Feature',
                geometry: { type: 'Point', coordinates: [lon, lat] },
                properties: { item },
            };
        }),
    );
    return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => ({
        coordinate: { lat: geometry.coordinates[1], lon: geometry.coordinates[0] },
        items:
            'cluster_id' in properties
                ? index
                      .getChildren(properties.cluster_id)
                      .flatMap((child) =>
                          'item' in child.properties ? [child.properties.item] : [],
                      )
                : [properties.item],
    }));
}

/** Returns at most `MAX_CLUSTER_COUNT` clusters that hold every item in and around the viewport. */
export function clusterItems(items: JournalItem[], viewport: MapViewport): Cluster[] {
    const bounds = getOverviewBounds(viewport);
    const visibleItems = items.filter((item) =>
        containsCoordinate(bounds, getItemCoordinate(item)),
    );
    for (let radius = CLUSTER_RADIUS; ; radius *= 1.5) {
        const clusters = buildClusters(visibleItems, viewport.zoom, radius);
        if (clusters.length <= MAX_CLUSTER_COUNT) {
            return clusters;
        }
    }
}

/** Returns the bounds to zoom to, or null when zooming would not separate the items. */
export function findExpansionBounds({ items }: Cluster, viewport: MapViewport): Bounds | null {
    const bounds = getBounds(
        items.flatMap((item) =>
            item.type === 'place' ? [item.place] : getCorners(item.route.bounds),
        ),
    );
    const radiusM = getBoundsRadiusM(bounds);
    const maxRadiusM = MAX_EXPANDABLE_FRACTION * getBoundsRadiusM(viewport.bounds);
    return radiusM >= MIN_EXPANDABLE_RADIUS_M && radiusM <= maxRadiusM ? bounds : null;
}
