import type { Media, MediaImportSummary } from '../domain/media';
import type { HikeMediaGroup, MediaBatch } from '../domain/mediaBatch';
import type { ThumbnailSize } from '../domain/mediaThumbnail';
import type { MediaPicker } from '../ports/mediaPicker';
import {
    deleteMedia,
    listMedia,
    setCover,
    type CoverChoice,
    type MediaDeletion,
} from '../services/media.service';
import {
    discardMediaBatch,
    prepareMediaBatch,
    storeMediaGroups,
} from '../services/mediaBatch.service';
import { cleanUpMediaFiles } from '../services/mediaCleanup.service';
import { addMediaToHike, type MediaImportRequest } from '../services/mediaImport.service';
import {
    loadSmallThumbnails,
    loadThumbnail,
    type ThumbnailRequest,
} from '../services/thumbnail.service';
import { createQueryFunction, journalApi, NO_TAGS } from './api';
import { useGetHikeOverviewQuery } from './hike.store';
import { useTask, type Task } from './useTask';

const MEDIA_TAGS = ['Media'] as const;

const mediaApi = journalApi.injectEndpoints({
    endpoints: (build) => ({
        listMedia: build.query<Media[], string>({
            queryFn: createQueryFunction(listMedia),
            providesTags: ['Media'],
        }),
        loadThumbnail: build.query<string | null, ThumbnailRequest>({
            queryFn: createQueryFunction(loadThumbnail),
            providesTags: ['Media'],
            // The system may empty the cache directory, so each mount checks the file.
            forceRefetch: () => true,
        }),
        loadSmallThumbnails: build.query<(string | null)[], Pick<Media, 'fileUri' | 'type'>[]>({
            queryFn: createQueryFunction(loadSmallThumbnails),
            providesTags: ['Media'],
            forceRefetch: () => true,
        }),
        setCover: build.mutation<void, CoverChoice>({
            queryFn: createQueryFunction(setCover),
            invalidatesTags: ['Hike', 'Media'],
        }),
        deleteMedia: build.mutation<void, MediaDeletion>({
            queryFn: createQueryFunction(deleteMedia),
            invalidatesTags: ['Hike', 'Media'],
        }),
        discardMediaBatch: build.mutation<void, MediaBatch>({
            queryFn: createQueryFunction(discardMediaBatch),
        }),
        cleanUpMediaFiles: build.mutation<void, void>({
            queryFn: createQueryFunction(cleanUpMediaFiles),
        }),
    }),
});

export const {
    useListMediaQuery,
    useSetCoverMutation,
    useDeleteMediaMutation,
    useDiscardMediaBatchMutation,
    useCleanUpMediaFilesMutation,
} = mediaApi;

export function useAddMediaTask(): Task<MediaImportRequest, MediaImportSummary> {
    return useTask(addMediaToHike, MEDIA_TAGS);
}

export function usePrepareMediaBatchTask(): Task<MediaPicker, MediaBatch | null> {
    return useTask(prepareMediaBatch, NO_TAGS);
}

export function useStoreMediaGroupsTask(): Task<HikeMediaGroup[], MediaImportSummary> {
    return useTask(storeMediaGroups, MEDIA_TAGS);
}

export function useCoverId(hikeId: string): string | undefined {
    return useGetHikeOverviewQuery(hikeId).currentData?.cover?.id;
}

/** Undefined while it loads, and null when the original is missing or undecodable. */
export function useThumbnailUri(
    { fileUri, type }: Media,
    size: ThumbnailSize,
): string | null | undefined {
    const { currentData, isError } = mediaApi.useLoadThumbnailQuery({ fileUri, type, size });
    return isError ? null : currentData;
}

/** Returns the small thumbnail of each item, in order, or undefined while they load. */
export function useThumbnailUris(mediaItems: Media[]): (string | null)[] | undefined {
    const requests = mediaItems.map(({ fileUri, type }) => ({ fileUri, type }));
    return mediaApi.useLoadSmallThumbnailsQuery(requests).currentData;
}
