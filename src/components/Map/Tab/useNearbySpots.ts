import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import {
    findNearbyArea,
    MAX_NEARBY_SPOT_COUNT,
    selectNearbySpots,
} from '../../../domain/map/spots';
import type { MapViewport } from '../../../domain/map/types';
import type { Place, PlaceKind, Spot } from '../../../domain/place';
import { useFindNearbySpotsQuery } from '../../../store/map.store';

/** The query covers the circle around the viewport, which has about twice its area. */
const QUERY_COUNT = 2 * MAX_NEARBY_SPOT_COUNT;
const MAX_RADIUS_M = 100_000;

export type NearbyFilter = PlaceKind | 'all' | 'off';

export interface NearbySpots {
    filter: NearbyFilter;
    setFilter: (filter: NearbyFilter) => void;
    spots: Spot[];
    /** Says why there are no spots. */
    hint: string | null;
    error: { message?: string } | undefined;
    retry: () => void;
}

export function useNearbySpots(viewport: MapViewport | null, places: Place[]): NearbySpots {
    const [filter, setFilter] = useState<NearbyFilter>('off');
    const area = filter !== 'off' && viewport ? findNearbyArea(viewport, MAX_RADIUS_M) : null;
    const kinds = filter === 'all' || filter === 'off' ? undefined : [filter];
    const query = useFindNearbySpotsQuery(
        area ? { ...area, kinds, maxCount: QUERY_COUNT } : skipToken,
    );
    const foundSpots = area && !query.error ? query.data : undefined;
    const spots = useMemo(
        () => (foundSpots && viewport ? selectNearbySpots(foundSpots, places, viewport) : []),
        [foundSpots, places, viewport],
    );

    function getHint(): string | null {
        if (filter !== 'off' && !area) {
            return 'Zoom in to see nearby spots';
        }
        return foundSpots && !query.isFetching && spots.length === 0
            ? 'No new spots in this area'
            : null;
    }

    return { filter, setFilter, spots, hint: getHint(), error: query.error, retry: query.refetch };
}
