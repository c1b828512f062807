import type { Media } from '../domain/media';
import type { ThumbnailSize } from '../domain/mediaThumbnail';
import {
    deleteMedia,
    listMedia,
    setCover,
    type CoverChoice,
    type MediaDeletion,
} from '../services/media.service';
import {
    loadSmallThumbnails,
    loadThumbnail,
    type ThumbnailRequest,
} from '../services/thumbnail.service';
import { createQueryFunction, journalApi } from './api';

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
    }),
});

export const { useListMediaQuery, useSetCoverMutation, useDeleteMediaMutation } = mediaApi;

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
