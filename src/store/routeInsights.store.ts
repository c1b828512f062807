import type { HikeRank } from '../domain/insights/rank';
import type { RouteInsights } from '../domain/insights/routeInsights';
import { findRouteInsights, listHikeRanks } from '../services/routeInsights.service';
import { createQueryFunction, journalApi } from './api';

export const { useFindRouteInsightsQuery, useListHikeRanksQuery } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        findRouteInsights: build.query<RouteInsights | null, string>({
            queryFn: createQueryFunction(findRouteInsights),
            providesTags: ['Hike', 'Route', 'Place', 'Media'],
        }),
        listHikeRanks: build.query<HikeRank[], string>({
            queryFn: createQueryFunction(listHikeRanks),
            providesTags: ['Hike'],
        }),
    }),
});
