import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LinkedPlace } from '../../domain/hike';
import { formatKindAndAltitude } from '../../domain/placeGroups';
import { useUnits } from '../../store/settings.store';
import { RowGroup } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { PlaceBadge } from '../Common/PlaceBadge';
import { ReachedMark } from '../Places/ReachedMark';
import { HikeSuggestionsCard } from '../Suggestions/HikeSuggestionsCard';

export function HikePlaces({
    hikeId,
    places,
}: {
    hikeId: string;
    places: LinkedPlace[];
}): ReactElement {
    const navigation = useNavigation();
    const units = useUnits();
    const openPlacePicker = (): void =>
        navigation.navigate('HikeEditor', { hikeId, focus: 'places' });
    const addAction = {
        label: 'Add',
        accessibilityLabel: 'Link more places',
        onPress: openPlacePicker,
    };
    return (
        <>
            <SectionHeading title="Places" action={places.length > 0 ? addAction : undefined} />
            <HikeSuggestionsCard hikeId={hikeId} />
            <RowGroup>
                {places.map((place) => (
                    <ListRow
                        key={place.id}
                        leading={<PlaceBadge kind={place.kind} />}
                        title={place.name}
                        subtitle={
                            formatKindAndAltitude(place, units) +
                            (place.reached ? '' : ' · not reached')
                        }
                        trailing={<ReachedMark isReached={place.reached} />}
                        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
                    />
                ))}
                {places.length === 0 && (
                    <ListRow
                        icon="image-filter-hdr"
                        title="Link a place"
                        subtitle="Summits, huts and lakes along the way"
                        onPress={openPlacePicker}
                    />
                )}
            </RowGroup>
        </>
    );
}
