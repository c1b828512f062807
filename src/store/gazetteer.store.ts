import type { GazetteerInfo } from '../ports/placeIndex';
import { createQueryFunction, journalApi } from './api';

export const { useGetGazetteerInfoQuery } = journalApi.injectEndpoints({
    endpoints: (build) => ({
        getGazetteerInfo: build.query<GazetteerInfo, void>({
            queryFn: createQueryFunction(({ placeIndex }) => placeIndex.getInfo()),
        }),
    }),
});
