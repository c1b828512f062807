import type { PlaceChanges } from '../domain/input/placeForm';
import type { PlaceDetail, PlaceSummary } from '../domain/place';
import {
    createPlace,
    deletePlace,
    editPlace,
    getPlaceDetail,
    listPlaces,
} from '../services/place.service';
import { createQueryFunction, journalApi } from './api';

export const {
    useListPlacesQuery,
    useGetPlaceDetailQuery,
    useCreatePlaceMutation,
    useEditPlaceMutation,
    useDeletePlaceMutation,
} = journalApi.injectEndpoints({
    endpoints: (build) => ({
        listPlaces: build.query<PlaceSummary[], void>({
            queryFn: createQueryFunction(listPlaces),
            providesTags: ['Place'],
        }),
        getPlaceDetail: build.query<PlaceDetail | null, string>({
            queryFn: createQueryFunction(getPlaceDetail),
            providesTags: ['Place', 'Hike'],
        }),
        createPlace: build.mutation<string, PlaceChanges>({
            queryFn: createQueryFunction(createPlace),
            invalidatesTags: ['Place'],
        }),
        editPlace: build.mutation<void, { placeId: string; changes: PlaceChanges }>({
            queryFn: createQueryFunction(editPlace),
            invalidatesTags: ['Place'],
        }),
        deletePlace: build.mutation<void, string>({
            queryFn: createQueryFunction(deletePlace),
            invalidatesTags: ['Place'],
        }),
    }),
});
