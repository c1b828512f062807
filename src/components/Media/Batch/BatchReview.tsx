import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { formatCount } from '../../../domain/format';
import { formatShortDate } from '../../../domain/formatDate';
import type { HikeMediaGroup, MediaBatch } from '../../../domain/mediaBatch';
import { formatMediaCount } from '../../../domain/mediaFormat';
import { AppText } from '../../Common/AppText';
import { Card, ListCell } from '../../Common/Card';
import { GroupHeading } from '../../Common/Heading';
import { useLayoutStyles } from '../../Common/layout.style';
import { ListRow } from '../../Common/ListRow';
import { useStyles } from '../style';
import { Thumbnail } from '../Thumbnail';
import { buildBatchRows, type BatchRow, type SkippedItem } from './batchRows';

interface GroupCardProps {
    group: HikeMediaGroup;
    isIncluded: boolean;
    onToggle: () => void;
}

function GroupCard({ group: { hike, files }, isIncluded, onToggle }: GroupCardProps): ReactElement {
    const styles = useStyles();
    return (
        <Card isFlush style={styles.batchGroup}>
            <ListRow
                title={hike.title}
                subtitle={`${formatShortDate(hike.startAt)} · ${formatMediaCount(files)}`}
                isChecked={isIncluded}
                onPress={onToggle}
            />
            <FlatList
                key={hike.id}
                data={files}
                horizontal
                initialNumToRender={5}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                style={!isIncluded && styles.excluded}
                contentContainerStyle={styles.strip}
                renderItem={({ item }) => (
                    <View
                        accessible
                        role="img"
                        accessibilityLabel={item.name}
                        style={styles.stripTile}
                    >
                        <Thumbnail uri={item.thumbnailUri} type={item.type} />
                    </View>
                )}
            />
        </Card>
    );
}

function SkippedRow({ name, reason, file }: SkippedItem): ReactElement {
    const styles = useStyles();
    const thumbnail = (
        <View style={styles.rowTile}>
            <Thumbnail uri={file?.thumbnailUri ?? null} type={file?.type ?? 'photo'} />
        </View>
    );
    return <ListRow title={name} subtitle={reason} leading={thumbnail} />;
}

interface BatchReviewProps {
    batch: MediaBatch;
    excludedHikeIds: string[];
    onToggleHike: (hikeId: string) => void;
}

export function BatchReview({
    batch,
    excludedHikeIds,
    onToggleHike,
}: BatchReviewProps): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const hikeCount = batch.groups.length;

    function renderRow(row: BatchRow): ReactElement {
        switch (row.type) {
            case 'group': {
                const hikeId = row.group.hike.id;
                return (
                    <GroupCard
                        group={row.group}
                        isIncluded={!excludedHikeIds.includes(hikeId)}
                        onToggle={() => onToggleHike(hikeId)}
                    />
                );
            }
            case 'heading':
                return <GroupHeading title={row.title} isInList />;
            case 'skipped':
                return (
                    <ListCell isFirst={row.isFirst} isLast={row.isLast}>
                        <SkippedRow {...row.item} />
                    </ListCell>
                );
        }
    }

    return (
        <FlashList
            data={buildBatchRows(batch)}
            getItemType={({ type }) => type}
            renderItem={({ item }) => renderRow(item)}
            contentContainerStyle={layoutStyles.listContent}
            ListHeaderComponent={
                <View style={styles.batchIntro}>
                    <AppText role="heading" variant="heading">
                        {hikeCount > 0
                            ? `Sorted onto ${formatCount(hikeCount, 'hike')}`
                            : 'Nothing new to add'}
                    </AppText>
                    <AppText color="textSecondary">
                        {hikeCount > 0
                            ? 'Nothing is added until you confirm. Untick a hike to leave it out.'
                            : 'To add one of these anyway, open its hike and add it there.'}
                    </AppText>
                </View>
            }
        />
    );
}
