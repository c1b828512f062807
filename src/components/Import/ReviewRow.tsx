import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAltitude, formatCoordinate } from '../../domain/format';
import { getRecordedTiming } from '../../domain/gpx/review';
import { PLACE_KIND_LABELS } from '../../domain/place';
import { useUnits } from '../../store/settings.store';
import { ListCell } from '../Common/Card';
import { SectionHeading } from '../Common/Heading';
import { ListRow } from '../Common/ListRow';
import { PlaceBadge } from '../Common/PlaceBadge';
import { AttachRouteButton } from './AttachRouteButton';
import { ProblemCard } from './ProblemCard';
import type { HeadingItem, HikeItem, ReviewItem, WaypointItem } from './reviewItems';
import { useStyles } from './style';
import { TimingFields } from './TimingFields';
import { TrackCard } from './TrackCard';
import { TrackNote } from './TrackNote';
import type { GpxImport } from './useGpxImport';
import type { ReviewForm } from './useReviewForm';

interface RowProps<Item> {
    item: Item;
    index: number;
    form: ReviewForm;
    gpxImport: GpxImport;
    showsErrors: boolean;
}

function HeadingRow({ item, form, gpxImport }: RowProps<HeadingItem>): ReactElement {
    const { title, selectableKeys } = item;
    const isAllSelected = selectableKeys.every((key) => form.selectedKeys.has(key));
    const label = isAllSelected ? 'Deselect all' : 'Select all';
    const action = {
        label,
        accessibilityLabel: `${label} ${item.key}`,
        onPress: () => form.setSelected(selectableKeys, !isAllSelected),
    };
    const hasAction = selectableKeys.length > 1 && !gpxImport.isRunning;
    return <SectionHeading title={title} action={hasAction ? action : undefined} />;
}

function HikeRow({ item, form, gpxImport, showsErrors }: RowProps<HikeItem>): ReactElement {
    const { key, hike } = item;
    const { journalMatch } = hike;
    const isChecked = form.selectedKeys.has(key);
    const errorMessage = gpxImport.errorMessagesByKey[key];
    const onToggle = (): void => form.setSelected([key], !isChecked);
    return (
        <TrackCard item={item} checkbox={{ isChecked, isDisabled: gpxImport.isRunning, onToggle }}>
            {isChecked && !getRecordedTiming(hike) && (
                <TimingFields
                    value={form.getTimingInput(key)}
                    onChange={(input) => form.setTimingInput(key, input)}
                    showsErrors={showsErrors}
                />
            )}
            {!isChecked && journalMatch && !journalMatch.hasRoute && (
                <AttachRouteButton
                    key={key}
                    label="Add route to that hike"
                    hikeId={journalMatch.hikeId}
                    hike={hike}
                    onAttached={() => gpxImport.handleRouteAttached(key, journalMatch.hikeId)}
                />
            )}
            {errorMessage && <TrackNote isError icon="alert-circle-outline" text={errorMessage} />}
        </TrackCard>
    );
}

function WaypointRow({ item, index, form, gpxImport }: RowProps<WaypointItem>): ReactElement {
    const units = useUnits();
    const { key, spot } = item;
    const isChecked = form.selectedKeys.has(key);
    const details = [
        spot.kind === 'other' ? formatCoordinate(spot) : PLACE_KIND_LABELS[spot.kind].singular,
        spot.altM !== null && formatAltitude(spot.altM, units),
    ];
    return (
        <ListCell
            isFirst={form.items[index - 1]?.type !== 'waypoint'}
            isLast={index === form.items.length - 1}
        >
            <ListRow
                leading={<PlaceBadge kind={spot.kind} />}
                title={spot.name}
                subtitle={details.filter(Boolean).join(' · ')}
                isChecked={isChecked}
                isDisabled={gpxImport.isRunning}
                onPress={() => form.setSelected([key], !isChecked)}
            />
        </ListCell>
    );
}

export function ReviewRow({ item, ...rowProps }: RowProps<ReviewItem>): ReactElement {
    const styles = useStyles();
    if (item.type === 'waypoint') {
        return <WaypointRow item={item} {...rowProps} />;
    }
    return (
        <View style={styles.cardItem}>
            {item.type === 'heading' && <HeadingRow item={item} {...rowProps} />}
            {item.type === 'hike' && <HikeRow item={item} {...rowProps} />}
            {item.type === 'problem' && <ProblemCard title={item.title} message={item.message} />}
        </View>
    );
}
