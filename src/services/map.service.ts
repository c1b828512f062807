import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import zip from 'lodash/zip';

import { getUserMessage, UserFacingError } from '../domain/errors';
import type { Bounds, Coordinate } from '../domain/geo';
import { getBoundsCenter, getBoundsRadiusM, splitBounds } from '../domain/map/bounds';
import {
    getOverviewBounds,
    partitionRoutes,
    simplifyOverviewLines,
    type OverviewRoutes,
} from '../domain/map/overviewRoutes';
import type { MapViewport } from '../domain/map/types';
import { getSpotKey, type PlaceKind, type Spot } from '../domain/place';
import { listRouteOutlines } from '../storage/route.repository';
import { findLatestRouteBounds, listRouteExtents } from '../storage/routeExtent.repository';
import type { ServiceContext } from './context';

const GRID_ROW_COUNT = 4;
const GRID_COLUMN_COUNT = 2;
const MAX_SPOTS_PER_CELL = 30;

export interface SpotArea {
    bounds: Bounds;
    /** Each group gets an equal share of the results. */
    kindGroups: PlaceKind[][];
}

export interface SpotSearch {
    text: string;
    center?: Coordinate;
}

export function findLatestHikeBounds({ journal }: ServiceContext): Promise<Bounds | null> {
    return journal.read(findLatestRouteBounds);
}

/** Decodes only the outlines that are drawn as lines, and never a full route. */
export function getOverviewRoutes(
    { journal }: ServiceContext,
    viewport: MapViewport,
): Promise<OverviewRoutes> {
    return journal.read(async (sql) => {
        const routes = await listRouteExtents(sql, getOverviewBounds(viewport));
        const [drawnRoutes, collapsedRoutes] = partitionRoutes(routes, viewport.zoom);
        const hikeIds = drawnRoutes.map(({ hikeId }) => hikeId);
        const outlines = await listRouteOutlines(sql, hikeIds);
        const lines = drawnRoutes.map((route) => ({
            id: route.hikeId,
            route,
            segments: outlines.get(route.hikeId)?.segments ?? [],
        }));
        return { lines: simplifyOverviewLines(lines, viewport.zoom), collapsedRoutes };
    });
}

function throwGazetteerError(error: unknown): never {
    const message =
        'The list of places that comes with Ridgebook could not be opened. Your saved places still work.';
    throw new UserFacingError(getUserMessage(error, message), { cause: error });
}

/**
 * Returns the best spot of each grid cell and kind group, then the second best, and so on. A single
 * query would return only the summits of the highest ridge in `bounds`.
 */
export async function findNearbySpots(
    { placeIndex }: ServiceContext,
    { bounds, kindGroups }: SpotArea,
): Promise<Spot[]> {
    async function listCellSpots(cell: Bounds, kinds: PlaceKind[]): Promise<Spot[]> {
        const { lat, lon } = getBoundsCenter(cell);
        const options = { kinds, maxCount: MAX_SPOTS_PER_CELL };
        const spots = await placeIndex.findNearbyPlaces(lat, lon, getBoundsRadiusM(cell), options);
        return sortBy(spots, (spot) => -(spot.altM ?? 0));
    }
    const cells = splitBounds(bounds, GRID_ROW_COUNT, GRID_COLUMN_COUNT);
    const spotLists = await Promise.all(
        kindGroups.flatMap((kinds) => cells.map((cell) => listCellSpots(cell, kinds))),
    ).catch(throwGazetteerError);
    return uniqBy(compact(zip(...spotLists).flat()), getSpotKey);
}

export function searchSpots(
    { placeIndex }: ServiceContext,
    { text, center }: SpotSearch,
): Promise<Spot[]> {
    return placeIndex.searchPlaces(text, center).catch(throwGazetteerError);
}
