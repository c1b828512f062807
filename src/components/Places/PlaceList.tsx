import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PLACE_KIND_LABELS, type PlaceKind, type PlaceSummary } from '../../domain/place';
import {
    filterPlacesByName,
    formatKindAndAltitude,
    formatVisitCount,
    groupPlacesByKind,
    type PlaceGroup,
} from '../../domain/placeGroups';
import { useUnits } from '../../store/settings.store';
import { Button } from '../Common/Button';
import { ListCell } from '../Common/Card';
import { Chip, ChipScroller } from '../Common/Chip';
import { GroupHeading } from '../Common/Heading';
import { useLayoutStyles } from '../Common/layout.style';
import { ListRow } from '../Common/ListRow';
import { MessageCard } from '../Common/MessageCard';
import { PlaceBadge } from '../Common/PlaceBadge';
import { SearchField } from '../Common/SearchField';
import { FindPlacesRow } from '../Suggestions/FindPlacesRow';
import { ReachedMark } from './ReachedMark';
import { useStyles } from './style';

interface PlaceListItem {
    place: PlaceSummary;
    group: PlaceGroup;
}

function formatGroupHeading({ kind, places, reachedCount }: PlaceGroup): string {
    const label = PLACE_KIND_LABELS[kind].plural;
    return kind === 'summit' ? `${label} · ${reachedCount} of ${places.length} reached` : label;
}

function PlaceRow({ place, group }: PlaceListItem): ReactElement {
    const navigation = useNavigation();
    const units = useUnits();
    const isFirst = place === group.places[0];
    return (
        <>
            {isFirst && <GroupHeading isInList title={formatGroupHeading(group)} />}
            <ListCell isFirst={isFirst} isLast={place === group.places.at(-1)}>
                <ListRow
                    leading={<PlaceBadge kind={place.kind} />}
                    title={place.name}
                    subtitle={`${formatKindAndAltitude(place, units)} · ${formatVisitCount(place.visitCount)}`}
                    trailing={<ReachedMark isReached={place.reached} />}
                    onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
                />
            </ListCell>
        </>
    );
}

export function PlaceList({ places }: { places: PlaceSummary[] }): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const listRef = useRef<FlashListRef<PlaceListItem>>(null);
    const [searchText, setSearchText] = useState('');
    const [chosenKind, setChosenKind] = useState<PlaceKind | null>(null);
    const kinds = useMemo(() => groupPlacesByKind(places).map((group) => group.kind), [places]);
    // The chosen kind has no chip once its last place is deleted.
    const selectedKind = kinds.find((kind) => kind === chosenKind);
    const items = useMemo(
        () =>
            groupPlacesByKind(filterPlacesByName(places, searchText))
                .filter((group) => !selectedKind || group.kind === selectedKind)
                .flatMap((group) => group.places.map((place) => ({ place, group }))),
        [places, searchText, selectedKind],
    );
    useScrollToTop(listRef);

    function clearFilters(): void {
        setSearchText('');
        setChosenKind(null);
    }

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={({ place }) => place.id}
            renderItem={({ item }) => <PlaceRow {...item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={layoutStyles.listContent}
            ListHeaderComponent={
                <View style={styles.filters}>
                    <SearchField
                        placeholder="Search your places"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                    <ChipScroller>
                        <Chip
                            label="All"
                            isSelected={!selectedKind}
                            onPress={() => setChosenKind(null)}
                        />
                        {kinds.map((kind) => (
                            <Chip
                                key={kind}
                                label={PLACE_KIND_LABELS[kind].plural}
                                isSelected={kind === selectedKind}
                                onPress={() => setChosenKind(kind)}
                            />
                        ))}
                    </ChipScroller>
                    {searchText === '' && !selectedKind && <FindPlacesRow />}
                </View>
            }
            ListEmptyComponent={
                <View style={styles.noMatch}>
                    <MessageCard
                        icon="magnify"
                        title="No matching places"
                        message={`None of your places matches “${searchText.trim()}”.`}
                    >
                        <Button label="Show all places" variant="tonal" onPress={clearFilters} />
                    </MessageCard>
                </View>
            }
        />
    );
}
