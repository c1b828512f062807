import type { Bounds } from '../domain/geo';
import type { OverviewRoutes } from '../domain/map/overviewRoutes';
import type { MapViewport } from '../domain/map/types';
import type { Place, Spot } from '../domain/place';
import {
    findLatestHikeBounds,
    findNearbySpots,
    getOverviewRoutes,
    searchSpots,
    type SpotArea,
    type SpotSearch,
} from '../services/map.service';
import { saveSpot } from '../services/spot.service';
import { createQueryFunction, journalApi } from './api';

// A viewport is never asked for twice, so its results are dropped as soon as the map moves on.
export const {
    useFindLatestHikeBoundsQuery,
    useGetOverviewRoutesQuery,
    useFindNearbySpotsQuery,
    useSearchSpotsQuery,
    useSaveSpotMutation,
} = journalApi.injectEndpoints({
    endpoints: (build) => ({
        findLatestHikeBounds: build.query<Bounds | null, void>({
            queryFn: createQueryFunction(findLatestHikeBounds),
            providesTags: ['Hike', 'Route'],
        }),
        getOverviewRoutes: build.query<OverviewRoutes, MapViewport>({
            queryFn: createQueryFunction(getOverviewRoutes),
            providesTags: ['Hike', 'Route'],
            keepUnusedDataFor: 0,
        }),
        findNearbySpots: build.query<Spot[], SpotArea>({
            queryFn: createQueryFunction(findNearbySpots),
            keepUnusedDataFor: 0,
        }),
        searchSpots: build.query<Spot[], SpotSearch>({
            queryFn: createQueryFunction(searchSpots),
            keepUnusedDataFor: 0,
        }),
        saveSpot: build.mutation<Place, Spot>({
            queryFn: createQueryFunction(saveSpot),
            invalidatesTags: ['Place'],
        }),
    }),
});
