import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '../Common/Card';
import { ListRow } from '../Common/ListRow';

export function FindPlacesRow(): ReactElement {
    const navigation = useNavigation();
    return (
        <RowGroup>
            <ListRow
                icon="map-search-outline"
                title="Find places on my hikes"
                onPress={() => navigation.navigate('PlaceReview', {})}
            />
        </RowGroup>
    );
}
