import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { getUserMessage } from '../domain/errors';
import type { ServiceContext } from '../services/context';

export const ALL_TAGS = ['Hike', 'Route', 'Media', 'Place', 'Settings'] as const;
export type Tag = (typeof ALL_TAGS)[number];

export const NO_TAGS: readonly Tag[] = [];
/** Attaching a route also changes the capture times of the hike's media. */
export const IMPORT_TAGS: readonly Tag[] = ['Hike', 'Route', 'Place', 'Media'];

/** The `error` of a query or mutation. `message` is written for the hiker. */
export interface ServiceFailure {
    message: string;
}

/**
 * Each `*.store.ts` file injects its endpoints here. A query provides the tag of every entity
 * that it reads, and a mutation invalidates the tag of every entity that it writes.
 */
export const journalApi = createApi({
    baseQuery: fakeBaseQuery<ServiceFailure>(),
    tagTypes: ALL_TAGS,
    // The default holds back every invalidation while any request, such as a thumbnail, is pending.
    invalidationBehavior: 'immediately',
    endpoints: () => ({}),
});

/** Adapts a service function to a `queryFn`. A service that returns nothing gives null. */
export function createQueryFunction<Argument, Result>(
    callService: (context: ServiceContext, argument: Argument) => Promise<Result>,
): (
    argument: Argument,
    api: BaseQueryApi,
) => Promise<{ data: Result } | { error: ServiceFailure }> {
    return async (argument, api) => {
        try {
            // RTK Query rejects a `data` of undefined.
            const result = (await callService(api.extra as ServiceContext, argument)) ?? null;
            return { data: result as Result };
        } catch (error) {
            return { error: { message: getUserMessage(error) } };
        }
    };
}
