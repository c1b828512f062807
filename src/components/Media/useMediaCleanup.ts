import { useEffect } from 'react';

import { useCleanUpMediaFilesMutation } from '../../store/media.store';

/** Lets the first screen load before the clean-up competes with it. */
const CLEANUP_DELAY_MS = 2000;

/** Deletes orphaned media files once, in the background. Call it after the journal has opened. */
export function useMediaCleanup(): void {
    const [cleanUpMediaFiles] = useCleanUpMediaFilesMutation();
    useEffect(() => {
        const timeoutId = setTimeout(() => cleanUpMediaFiles(), CLEANUP_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [cleanUpMediaFiles]);
}
