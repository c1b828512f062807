import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { useAdapters } from '../../providers/AdaptersContext';
import { useDeletePlaceMutation, useGetPlaceDetailQuery } from '../../store/place.store';
import { formatCount } from '../../domain/format';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { SectionHeading } from '../Common/Heading';
import { IconButton } from '../Common/IconButton';
import { RecordPlaceholderScreen } from '../Common/RecordPlaceholderScreen';
import { Screen, ScrollContent } from '../Common/Screen';
import { useToast } from '../Common/Toast';
import { PlaceMap } from '../Map/PlaceMap';
import { PlaceSummaryCard } from './PlaceSummaryCard';
import { PlaceVisits } from './PlaceVisits';

export function PlaceDetailScreen({
    navigation,
    route,
}: RootScreenProps<'PlaceDetail'>): ReactElement {
    const { placeId } = route.params;
    const { dialogs } = useAdapters();
    const toast = useToast();
    const query = useGetPlaceDetailQuery(placeId);
    const [deletePlace] = useDeletePlaceMutation();
    if (!query.currentData) {
        return <RecordPlaceholderScreen query={query} noun="place" />;
    }
    const { place, visits } = query.currentData;

    async function confirmDeletion(): Promise<void> {
        const scope =
            visits.length > 0
                ? ` and from ${formatCount(visits.length, 'hike')}. No hike is deleted`
                : '';
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Delete this place?',
            message: `“${place.name}” will be removed from your places${scope}.`,
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed && toast.showResult(await deletePlace(placeId), 'Place deleted')) {
            navigation.goBack();
        }
    }

    return (
        <Screen
            header={
                <StackHeader title="Place">
                    <IconButton
                        icon="pencil-outline"
                        accessibilityLabel="Edit place"
                        onPress={() => navigation.navigate('PlaceEditor', { placeId })}
                    />
                    <IconButton
                        icon="trash-can-outline"
                        accessibilityLabel="Delete place"
                        onPress={confirmDeletion}
                    />
                </StackHeader>
            }
        >
            <ScrollContent>
                <PlaceSummaryCard place={place} visits={visits} />
                <PlaceMap place={place} />
                {place.notes ? (
                    <>
                        <SectionHeading title="Notes" />
                        <Card>
                            <AppText selectable>{place.notes}</AppText>
                        </Card>
                    </>
                ) : null}
                <PlaceVisits visits={visits} />
            </ScrollContent>
        </Screen>
    );
}
