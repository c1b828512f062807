import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';

import type { Coordinate } from '../../../domain/geo';
import { clusterItems, listJournalItems } from '../../../domain/map/clusters';
import {
    MAX_SELECTED_VERTEX_COUNT,
    simplifyLine,
    type OverviewRoutes,
} from '../../../domain/map/overviewRoutes';
import type { MapLine, MapViewport } from '../../../domain/map/types';
import type { Place, Spot } from '../../../domain/place';
import type { RouteOutline } from '../../../domain/route/types';
import {
    buildClusterMarker,
    buildPointMarker,
    buildSelectionMarkers,
    buildSpotMarker,
    type TabMarker,
} from './markers';
import type { Selection } from './selection';

interface MapContent {
    viewport: MapViewport | null;
    routes: OverviewRoutes;
    places: Place[];
    nearbySpots: Spot[];
    selection: Selection | null;
    selectedOutline: RouteOutline | null;
    userLocation: Coordinate | null;
}

/** Returns the lines and markers of the Map tab. The selection is never part of a cluster. */
export function useMapFeatures(content: MapContent): { lines: MapLine[]; markers: TabMarker[] } {
    const { viewport, routes, places, nearbySpots, selection, selectedOutline, userLocation } =
        content;
    const hikeId = selection?.type === 'hike' ? selection.route.hikeId : null;
    const placeId = selection?.type === 'place' ? selection.place.id : null;

    const selectedLine = useMemo(
        () =>
            hikeId && selectedOutline && viewport
                ? simplifyLine(
                      { id: hikeId, segments: selectedOutline.segments },
                      viewport.zoom,
                      MAX_SELECTED_VERTEX_COUNT,
                  )
                : null,
        [hikeId, selectedOutline, viewport],
    );
    const lines = useMemo(() => {
        if (!selectedLine) {
            return routes.lines;
        }
        const otherLines = routes.lines.filter(({ id }) => id !== selectedLine.id);
        return [...otherLines.map((line) => ({ ...line, isDimmed: true })), selectedLine];
    }, [routes, selectedLine]);

    const clusters = useMemo(() => {
        const items = listJournalItems(
            places.filter(({ id }) => id !== placeId),
            routes.collapsedRoutes.filter((route) => route.hikeId !== hikeId),
        );
        return viewport ? clusterItems(items, viewport) : [];
    }, [viewport, routes, places, hikeId, placeId]);

    const markers = useMemo(() => {
        const selectionMarkers = buildSelectionMarkers(selection, selectedLine);
        const spotMarkers = nearbySpots.map((spot) => buildSpotMarker(spot));
        return [
            ...differenceBy(spotMarkers, selectionMarkers, 'id'),
            ...clusters.map(buildClusterMarker),
            ...selectionMarkers,
            ...(userLocation ? [buildPointMarker('userLocation', userLocation)] : []),
        ];
    }, [clusters, nearbySpots, selection, selectedLine, userLocation]);

    return { lines, markers };
}
