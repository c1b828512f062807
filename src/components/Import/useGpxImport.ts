import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatCount } from '../../domain/format';
import type { Progress } from '../../domain/progress';
import { useImportGpxSelectionTask } from '../../store/gpx.store';
import { useToast } from '../Common/Toast';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { usePlaceReview } from '../Suggestions/usePlaceReview';
import type { ReviewForm } from './useReviewForm';

export interface GpxImport {
    isRunning: boolean;
    progress: Progress | null;
    /** Says what the last import could not store. */
    errorMessage: string | null;
    errorMessagesByKey: Record<string, string>;
    start: () => Promise<void>;
    cancel: () => void;
    handleRouteAttached: (key: string, hikeId: string) => void;
}

/** "2 hikes and 1 place" */
export function formatItemCounts(hikeCount: number, placeCount: number): string {
    return [
        hikeCount && formatCount(hikeCount, 'hike'),
        placeCount && formatCount(placeCount, 'place'),
    ]
        .filter(Boolean)
        .join(' and ');
}

/** Imports the form's selection. It leaves the screen when all of it is stored, and stays otherwise. */
export function useGpxImport(form: ReviewForm): GpxImport {
    const navigation = useNavigation();
    const toast = useToast();
    const openPlaceReview = usePlaceReview();
    const releaseGuard = useDiscardGuard(form.hasTimingInput);
    const { isRunning, progress, start, cancel } = useImportGpxSelectionTask();
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const [errorMessagesByKey, setErrorMessagesByKey] = useState<Record<string, string>>({});

    function showStoredItems(hikeIds: string[]): void {
        releaseGuard();
        navigation.dispatch(
            hikeIds.length === 1
                ? StackActions.replace('HikeDetail', { hikeId: hikeIds[0] })
                : StackActions.popTo('Tabs', { screen: hikeIds.length > 0 ? 'Hikes' : 'Places' }),
        );
        // A single hike shows its suggested places on its own screen.
        if (hikeIds.length > 1) {
            void openPlaceReview(hikeIds);
        }
    }

    async function startImport(): Promise<void> {
        const { selection, items, selectedKeys } = form;
        const outcome = await start(selection);
        if (outcome.status !== 'succeeded') {
            return setErrorMessage(outcome.status === 'failed' ? outcome.message : null);
        }
        const { hikeIdsByKey, placeCount, placesErrorMessage } = outcome.result;
        const hikeIds = Object.values(hikeIdsByKey);
        if (hikeIds.length + placeCount > 0) {
            toast.showSuccess(`${formatItemCounts(hikeIds.length, placeCount)} imported`);
        }
        const isComplete =
            hikeIds.length + placeCount === selection.hikes.length + selection.waypoints.length;
        if (isComplete && navigation.isFocused()) {
            return showStoredItems(hikeIds);
        }
        const storedWaypoints = items.filter(
            ({ type, key }) => placeCount > 0 && type === 'waypoint' && selectedKeys.has(key),
        );
        form.removeItems([...Object.keys(hikeIdsByKey), ...storedWaypoints.map(({ key }) => key)]);
        const hikeErrors = Object.values(outcome.result.errorMessagesByKey);
        const failedItems = formatItemCounts(
            hikeErrors.length,
            placesErrorMessage ? selection.waypoints.length : 0,
        );
        setErrorMessagesByKey(outcome.result.errorMessagesByKey);
        setErrorMessage(
            failedItems
                ? `${failedItems} couldn’t be imported. ${hikeErrors[0] ?? placesErrorMessage}`
                : null,
        );
    }

    function handleRouteAttached(key: string, hikeId: string): void {
        const hasOtherItems = form.items.some(
            (item) => item.type !== 'heading' && item.key !== key,
        );
        if (hasOtherItems) {
            form.removeItems([key]);
        } else {
            showStoredItems([hikeId]);
        }
    }

    return {
        isRunning,
        progress,
        errorMessage,
        errorMessagesByKey,
        start: startImport,
        cancel,
        handleRouteAttached,
    };
}
