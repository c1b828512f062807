import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatMonth } from '../../domain/formatDate';
import type { HikeOverview } from '../../domain/hike';
import { useListHikesInfiniteQuery } from '../../store/hike.store';
import { BackupReminder } from '../Backup/BackupReminder';
import { Button } from '../Common/Button';
import { GroupHeading } from '../Common/Heading';
import { useLayoutStyles } from '../Common/layout.style';
import { MessageCard } from '../Common/MessageCard';
import { QueryPlaceholder } from '../Common/QueryPlaceholder';
import { SearchField } from '../Common/SearchField';
import { AddHikeButtons } from './AddHikeButtons';
import { HikeCard } from './HikeCard';
import { useStyles } from './style';

interface HikeListItem {
    overview: HikeOverview;
    /** Set on the newest hike of each month. */
    monthHeading: string | null;
}

function addMonthHeadings(overviews: HikeOverview[]): HikeListItem[] {
    const months = overviews.map(({ hike }) => formatMonth(hike.startAt));
    return overviews.map((overview, index) => ({
        overview,
        monthHeading: months[index] === months[index - 1] ? null : months[index],
    }));
}

export function HikeList(): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const listRef = useRef<FlashListRef<HikeListItem>>(null);
    const [searchText, setSearchText] = useState('');
    const query = useListHikesInfiniteQuery(searchText.trim());
    const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
    const items = useMemo(
        () => addMonthHeadings(data?.pages.flatMap((page) => page.overviews) ?? []),
        [data],
    );
    useScrollToTop(listRef);

    return (
        <FlashList
            ref={listRef}
            data={items}
            keyExtractor={({ overview }) => overview.hike.id}
            renderItem={({ item }) => (
                <>
                    {item.monthHeading ? (
                        <GroupHeading isInList title={item.monthHeading} />
                    ) : (
                        <View style={styles.cardGap} />
                    )}
                    <HikeCard overview={item.overview} />
                </>
            )}
            onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
            onEndReachedThreshold={3}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={layoutStyles.listContent}
            ListHeaderComponent={
                <View style={styles.listHeader}>
                    <SearchField
                        placeholder="Search your hikes"
                        value={searchText}
                        onChangeText={setSearchText}
                    />
                    {searchText === '' && <AddHikeButtons />}
                    {searchText === '' && <BackupReminder />}
                </View>
            }
            ListFooterComponent={
                <View style={styles.listFooter}>
                    {(!data || error) && (
                        <QueryPlaceholder
                            query={query}
                            errorTitle="Your hikes couldn’t be loaded"
                            skeletonHeights={[290, 290]}
                        />
                    )}
                    {data && items.length === 0 && searchText !== '' && (
                        <MessageCard
                            icon="magnify"
                            title="No matching hikes"
                            message={`No title, note or place matches “${searchText.trim()}”.`}
                        >
                            <Button
                                label="Show all hikes"
                                variant="tonal"
                                onPress={() => setSearchText('')}
                            />
                        </MessageCard>
                    )}
                </View>
            }
        />
    );
}
