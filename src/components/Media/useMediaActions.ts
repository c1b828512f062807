import type { Media } from '../../domain/media';
import { formatMediaCount } from '../../domain/mediaFormat';
import { useAdapters } from '../../providers/AdaptersContext';
import { useDeleteMediaMutation, useSetCoverMutation } from '../../store/media.store';
import { useToast } from '../Common/Toast';
import { buildDeleteConfirmation, buildShareConfirmation } from './confirmations';

interface MediaActions {
    /** Resolves with whether the cover changed. */
    setCover: (media: Media) => Promise<boolean>;
    /** Asks first. Resolves with whether the items were deleted. */
    deleteMedia: (mediaItems: Media[]) => Promise<boolean>;
    /** Says first that the file can hold a location. */
    shareMedia: (media: Media) => Promise<void>;
}

export function useMediaActions(hikeId: string): MediaActions {
    const { dialogs, fileSharer, fileStore } = useAdapters();
    const toast = useToast();
    const [requestCoverChange] = useSetCoverMutation();
    const [requestDeletion] = useDeleteMediaMutation();

    return {
        async setCover(media) {
            return toast.showResult(
                await requestCoverChange({ hikeId, mediaId: media.id }),
                'Cover changed',
            );
        },
        async deleteMedia(mediaItems) {
            if (!(await dialogs.requestConfirmation(buildDeleteConfirmation(mediaItems)))) {
                return false;
            }
            const result = await requestDeletion({
                hikeId,
                mediaIds: mediaItems.map(({ id }) => id),
            });
            return toast.showResult(result, `Deleted ${formatMediaCount(mediaItems)}`);
        },
        async shareMedia(media) {
            if (!(await dialogs.requestConfirmation(buildShareConfirmation(media)))) {
                return;
            }
            const mimeType = media.type === 'video' ? 'video/*' : 'image/*';
            await fileSharer
                .shareFile(fileStore.documentDirectoryUri + media.fileUri, mimeType)
                .catch(() =>
                    toast.showError({ message: `This ${media.type} couldn’t be shared.` }),
                );
        },
    };
}
