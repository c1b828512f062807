import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import {
    useCreateHikeMutation,
    useEditHikeMutation,
    useGetHikeOverviewQuery,
} from '../../store/hike.store';
import { RecordPlaceholderScreen } from '../Common/RecordPlaceholderScreen';
import { HikeForm } from './HikeForm';

export function HikeEditorScreen({
    navigation,
    route,
}: RootScreenProps<'HikeEditor'>): ReactElement {
    const { hikeId, focus } = route.params;
    const query = useGetHikeOverviewQuery(hikeId ?? skipToken);
    const [createHike] = useCreateHikeMutation();
    const [editHike] = useEditHikeMutation();
    // The form starts from fresh data, and stays mounted during later refetches.
    const [savedOverview, setSavedOverview] = useState(query.isFetching ? null : query.currentData);
    if (!savedOverview && query.currentData && !query.isFetching) {
        setSavedOverview(query.currentData);
    }

    if (!hikeId) {
        return (
            <HikeForm
                overview={null}
                saveChanges={(changes) => createHike(changes).unwrap()}
                onSaved={(newHikeId) => navigation.replace('HikeDetail', { hikeId: newHikeId })}
            />
        );
    }
    if (!savedOverview) {
        return <RecordPlaceholderScreen query={query} noun="hike" />;
    }
    return (
        <HikeForm
            overview={savedOverview}
            focus={focus}
            saveChanges={async (changes) => {
                await editHike({ hikeId, changes }).unwrap();
                return hikeId;
            }}
            onSaved={() => navigation.goBack()}
        />
    );
}
