import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { getUserMessage } from '../../domain/errors';
import type { GpxFileReview } from '../../domain/gpx/review';
import type { PickedFile } from '../../ports/filePicker';
import { useAdapters } from '../../providers/AdaptersContext';
import { useReviewGpxFilesTask } from '../../store/gpx.store';
import type { Task } from '../../store/useTask';

interface GpxFiles {
    /** Null until files have been read. */
    reviews: GpxFileReview[] | null;
    errorMessage: string | null;
    reviewTask: Task<PickedFile[], GpxFileReview[]>;
    chooseFiles: () => Promise<void>;
}

/** Opens the system picker on mount and reads the files. Dismissing that first picker goes back. */
export function useGpxFiles(allowsMultiple: boolean): GpxFiles {
    const navigation = useNavigation();
    const { filePicker } = useAdapters();
    const reviewTask = useReviewGpxFilesTask();
    const { start } = reviewTask;
    const [reviews, setReviews] = useState<GpxFileReview[] | null>(null);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const hasOpenedPickerRef = useRef(false);
    const isPickerOpenRef = useRef(false);

    const chooseFiles = useCallback(async () => {
        if (isPickerOpenRef.current) {
            return;
        }
        const isFirstPicker = !hasOpenedPickerRef.current;
        hasOpenedPickerRef.current = true;
        isPickerOpenRef.current = true;
        setErrorMessage(null);
        const files = await filePicker.pickFiles({ allowsMultiple }).catch((error: unknown) => {
            setErrorMessage(getUserMessage(error));
            return null;
        });
        isPickerOpenRef.current = false;
        if (files?.length) {
            setReviews(null);
            const outcome = await start(files);
            setReviews(outcome.status === 'succeeded' ? outcome.result : null);
            setErrorMessage(outcome.status === 'failed' ? outcome.message : null);
        } else if (files && isFirstPicker && navigation.isFocused()) {
            navigation.goBack();
        }
    }, [allowsMultiple, filePicker, navigation, start]);

    useEffect(() => {
        if (!hasOpenedPickerRef.current) {
            void chooseFiles();
        }
    }, [chooseFiles]);

    return { reviews, errorMessage, reviewTask, chooseFiles };
}
