import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { formatShortDate, formatTime } from '../../domain/formatDate';
import type { GpxHike } from '../../domain/gpx/review';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { CheckMark } from '../Common/ListRow';
import { Touchable } from '../Common/Touchable';
import { HeadlineStats } from '../HikeList/HeadlineStats';
import { RouteThumbnail } from '../HikeList/RouteThumbnail';
import type { HikeItem } from './reviewItems';
import { useStyles } from './style';
import { TrackNote } from './TrackNote';

const THUMBNAIL_SIZE = 68;

interface TrackCardProps extends PropsWithChildren {
    item: HikeItem;
    /** Makes the card's header a checkbox. */
    checkbox?: { isChecked: boolean; isDisabled: boolean; onToggle: () => void };
}

function getDuplicateText({ journalMatch, isRepeat }: GpxHike): string | null {
    if (journalMatch) {
        const suffix = journalMatch.hasRoute ? '' : ', without a route';
        return `Already in your journal as “${journalMatch.title}”${suffix}`;
    }
    return isRepeat ? 'Same hike as another track in this list' : null;
}

/** A track found in a file. Its children are the fields and actions below the figures. */
export function TrackCard({ item, checkbox, children }: TrackCardProps): ReactElement {
    const styles = useStyles();
    const { title, figures, route, invalidPointCount } = item.hike;
    const { startAt, durationSec } = route.summary;
    const dateText = startAt ? `${formatShortDate(startAt)} · ${formatTime(startAt)}` : 'No date';
    const duplicateText = getDuplicateText(item.hike);
    const header = (
        <View style={styles.trackHeader}>
            <View style={styles.thumbnail}>
                <RouteThumbnail
                    outline={route.outline}
                    width={THUMBNAIL_SIZE}
                    height={THUMBNAIL_SIZE}
                />
            </View>
            <View style={styles.fill}>
                <AppText variant="caption" color="textSecondary">
                    {dateText}
                </AppText>
                <AppText variant="heading" numberOfLines={3}>
                    {title}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {item.fileName}
                </AppText>
            </View>
            {checkbox && <CheckMark isChecked={checkbox.isChecked} />}
        </View>
    );
    return (
        <Card>
            {checkbox ? (
                <Touchable
                    role="checkbox"
                    accessibilityLabel={`${title}, ${dateText}`}
                    aria-checked={checkbox.isChecked}
                    disabled={checkbox.isDisabled}
                    onPress={checkbox.onToggle}
                >
                    {header}
                </Touchable>
            ) : (
                header
            )}
            <HeadlineStats hike={{ ...figures, durationSec }} />
            {duplicateText && <TrackNote icon="content-duplicate" text={duplicateText} />}
            {invalidPointCount > 0 && (
                <TrackNote
                    icon="information-outline"
                    text={`${formatCount(invalidPointCount, 'point')} without a valid position left out`}
                />
            )}
            {children}
        </Card>
    );
}
