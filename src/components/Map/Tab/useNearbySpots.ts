import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { getBoundsRadiusM } from '../../../domain/map/bounds';
import { selectNearbySpots } from '../../../domain/map/spots';
import type { MapViewport } from '../../../domain/map/types';
import { PLACE_KINDS, type Place, type PlaceKind, type Spot } from '../../../domain/place';
import { useFindNearbySpotsQuery } from '../../../store/map.store';

/** Summits are higher than the rest, and would take every pin if they were ranked together. */
const ALL_KIND_GROUPS: PlaceKind[][] = [
    ['summit'],
    PLACE_KINDS.filter((kind) => kind !== 'summit'),
];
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
    const area =
        filter !== 'off' && viewport && getBoundsRadiusM(viewport.bounds) <= MAX_RADIUS_M
            ? {
                  bounds: viewport.bounds,
                  kindGroups: filter === 'all' ? ALL_KIND_GROUPS : [[filter]],
              }
            : null;
    const query = useFindNearbySpotsQuery(area ?? skipToken);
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
