import type { Period } from '../domain/stats/period';
import type { AllTimeStats, PeriodStats } from '../domain/stats/types';
import {
    getAllTimeStats,
    getPeriodStats,
    listHikingMonths,
    type PeriodStatsRequest,
} from '../services/stats.service';
import { createQueryFunction, journalApi } from './api';

export const { useGetPeriodStatsQuery, useGetAllTimeStatsQuery, useListHikingMonthsQuery } =
    journalApi.injectEndpoints({
        endpoints: (build) => ({
            getPeriodStats: build.query<PeriodStats, PeriodStatsRequest>({
                queryFn: createQueryFunction(getPeriodStats),
                providesTags: ['Hike', 'Place'],
            }),
            getAllTimeStats: build.query<AllTimeStats, void>({
                queryFn: createQueryFunction(getAllTimeStats),
                providesTags: ['Hike', 'Place'],
            }),
            listHikingMonths: build.query<Period[], void>({
                queryFn: createQueryFunction(listHikingMonths),
                providesTags: ['Hike'],
            }),
        }),
    });
