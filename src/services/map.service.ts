import { getUserMessage, UserFacingError } from '../domain/errors';
import type { Bounds, Coordinate } from '../domain/geo';
import {
    getOverviewBounds,
    partitionRoutes,
    simplifyOverviewLines,
    type OverviewRoutes,
} from '../domain/map/overviewRoutes';
import type { NearbyArea } from '../domain/map/spots';
import type { MapViewport } from '../domain/map/types';
import type { Spot } from '../domain/place';
import type { NearbyOptions } from '../ports/placeIndex';
import { listRouteOutlines } from '../storage/route.repository';
import { findLatestRouteBounds, listRouteExtents } from '../storage/routeExtent.repository';
import type { ServiceContext } from './context';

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

export function findNearbySpots(
    { placeIndex }: ServiceContext,
    { lat, lon, radiusM, ...options }: NearbyArea & NearbyOptions,
): Promise<Spot[]> {
    return placeIndex.findNearbyPlaces(lat, lon, radiusM, options).catch(throwGazetteerError);
}

export function searchSpots(
    { placeIndex }: ServiceContext,
    { text, center }: SpotSearch,
): Promise<Spot[]> {
    return placeIndex.searchPlaces(text, center).catch(throwGazetteerError);
}
