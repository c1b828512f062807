import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactElement } from 'react';

import type { PlaceChanges } from '../../domain/input/placeForm';
import type { RootScreenProps } from '../../navigation/types';
import {
    useCreatePlaceMutation,
    useEditPlaceMutation,
    useGetPlaceDetailQuery,
} from '../../store/place.store';
import { RecordPlaceholderScreen } from '../Common/RecordPlaceholderScreen';
import { useToast } from '../Common/Toast';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import { PlaceForm } from './PlaceForm';

export function PlaceEditorScreen({
    navigation,
    route,
}: RootScreenProps<'PlaceEditor'>): ReactElement {
    const { placeId, coordinate } = route.params;
    const toast = useToast();
    const query = useGetPlaceDetailQuery(placeId ?? skipToken);
    const [createPlace] = useCreatePlaceMutation();
    const [editPlace] = useEditPlaceMutation();
    const [hasChanges, setHasChanges] = useState(false);
    const releaseGuard = useDiscardGuard(hasChanges);

    async function savePlace(changes: PlaceChanges): Promise<void> {
        await (placeId ? editPlace({ placeId, changes }) : createPlace(changes)).unwrap();
        releaseGuard();
        toast.showSuccess('Place saved');
        navigation.goBack();
    }

    const draft = placeId ? query.currentData?.place : { ...coordinate };
    if (!draft) {
        return <RecordPlaceholderScreen query={query} noun="place" />;
    }
    return (
        <PlaceForm
            draft={draft}
            onDirtyChange={setHasChanges}
            onCancel={navigation.goBack}
            onSave={savePlace}
        />
    );
}
