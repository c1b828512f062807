import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ExportableHike } from '../../domain/export/types';
import { formatDistance } from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import { foldText, getSearchTerms } from '../../domain/text';
import { useUnits } from '../../store/settings.store';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ListCell } from '../Common/Card';
import { useLayoutStyles } from '../Common/layout.style';
import { ListRow } from '../Common/ListRow';
import { MessageCard } from '../Common/MessageCard';
import { SearchField } from '../Common/SearchField';
import { useStyles } from './style';

interface ExportHikeListProps {
    hikes: ExportableHike[];
    onSelect: (hikeId: string) => void;
}

/** Lists the hikes that have a route, newest first. */
export function ExportHikeList({ hikes, onSelect }: ExportHikeListProps): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const units = useUnits();
    const [searchText, setSearchText] = useState('');
    const candidates = useMemo(
        () =>
            hikes
                .filter((hike) => hike.pointCount > 0)
                .map((hike) => ({ ...hike, foldedTitle: foldText(hike.title) }))
                .reverse(),
        [hikes],
    );
    const terms = getSearchTerms(searchText);
    const matches = candidates.filter((hike) =>
        terms.every((term) => hike.foldedTitle.includes(term)),
    );

    return (
        <FlashList
            data={matches}
            keyExtractor={(hike) => hike.id}
            renderItem={({ item: hike, index }) => (
                <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
                    <ListRow
                        title={hike.title}
                        subtitle={`${formatShortDate(hike.startAt)} · ${formatDistance(hike.distanceM, units)}`}
                        onPress={() => onSelect(hike.id)}
                    />
                </ListCell>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
                ...layoutStyles.listContent,
                paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
            }}
            ListHeaderComponent={
                <View style={styles.searchField}>
                    <SearchField
                        placeholder="Search your routes"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                </View>
            }
            ListEmptyComponent={
                <MessageCard
                    icon="magnify"
                    title="No matching hikes"
                    message={`No hike with a route matches “${searchText.trim()}”.`}
                />
            }
        />
    );
}
