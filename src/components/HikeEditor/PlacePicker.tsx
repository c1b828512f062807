import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import { filterPlacesByName, formatKindAndAltitude } from '../../domain/placeGroups';
import { useListPlacesQuery } from '../../store/place.store';
import { useUnits } from '../../store/settings.store';
import { Button } from '../Common/Button';
import { ListCell, RowGroup } from '../Common/Card';
import { StackHeader } from '../Common/Header';
import { GroupHeading } from '../Common/Heading';
import { useLayoutStyles } from '../Common/layout.style';
import { ListRow } from '../Common/ListRow';
import { PlaceBadge } from '../Common/PlaceBadge';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { Screen } from '../Common/Screen';
import { SearchField } from '../Common/SearchField';
import { GazetteerMatches } from './GazetteerMatches';
import { useStyles } from './style';

interface PlacePickerProps {
    routeStart?: Coordinate;
    selectedIds: string[];
    onToggle: (placeId: string) => void;
    onCreate: (name: string) => void;
    onClose: () => void;
}

export function PlacePicker({
    routeStart,
    selectedIds,
    onToggle,
    onCreate,
    onClose,
}: PlacePickerProps): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const units = useUnits();
    const query = useListPlacesQuery();
    const [searchText, setSearchText] = useState('');
    // Rows keep their order while the hiker ticks them.
    const [firstIds] = useState(selectedIds);
    const places = useMemo(() => {
        const matches = filterPlacesByName(query.data ?? [], searchText);
        return matches.sort(
            (left, right) =>
                Number(firstIds.includes(right.id)) - Number(firstIds.includes(left.id)),
        );
    }, [firstIds, query.data, searchText]);
    const typedName = searchText.trim();

    return (
        <Screen
            header={<StackHeader title="Places on this hike" onBack={onClose} />}
            footer={<Button label="Done" onPress={onClose} />}
        >
            <FlashList
                data={places}
                extraData={selectedIds}
                keyExtractor={(place) => place.id}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layoutStyles.listContent}
                ListHeaderComponent={
                    <>
                        <View style={styles.pickerHeader}>
                            <SearchField
                                placeholder="Search summits, huts, lakes"
                                accessibilityLabel="Search places"
                                value={searchText}
                                onChangeText={setSearchText}
                            />
                            <RowGroup>
                                <ListRow
                                    icon="plus"
                                    title="New place"
                                    subtitle={
                                        typedName
                                            ? `Named “${typedName}”`
                                            : 'From a name and coordinates'
                                    }
                                    onPress={() => onCreate(typedName)}
                                />
                            </RowGroup>
                            {!query.data && (
                                <QueryPlaceholder
                                    query={query}
                                    errorTitle="Your places couldn’t be loaded"
                                    skeletonHeights={[240]}
                                />
                            )}
                        </View>
                        {places.length > 0 && <GroupHeading isInList title="Your places" />}
                    </>
                }
                ListFooterComponent={
                    query.data && (
                        <GazetteerMatches
                            searchText={typedName}
                            routeStart={routeStart}
                            savedPlaces={query.data}
                            onSaved={onToggle}
                        />
                    )
                }
                renderItem={({ item: place, index }) => (
                    <ListCell isFirst={index === 0} isLast={index === places.length - 1}>
                        <ListRow
                            leading={<PlaceBadge kind={place.kind} />}
                            title={place.name}
                            subtitle={formatKindAndAltitude(place, units)}
                            isChecked={selectedIds.includes(place.id)}
                            onPress={() => onToggle(place.id)}
                        />
                    </ListCell>
                )}
            />
        </Screen>
    );
}
