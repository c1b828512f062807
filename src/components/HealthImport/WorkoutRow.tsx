import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDistance, formatDuration } from '../../domain/format';
import { formatShortDate, formatTime } from '../../domain/formatDate';
import { getWorkoutTitle, type WorkoutCandidate } from '../../domain/health/candidate';
import { findLimitViolation } from '../../domain/recordedHike';
import { useUnits } from '../../store/settings.store';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { CheckMark } from '../Common/ListRow';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

interface WorkoutRowProps {
    workout: WorkoutCandidate;
    /** Undefined while it is loading. */
    distanceM: number | null | undefined;
    failureMessage: string | undefined;
    isSelected: boolean;
    isDisabled: boolean;
    onPress: () => void;
}

function getDuplicateNote({
    matchingHikeTitle,
    isDuplicateRecording,
}: WorkoutCandidate): string | null {
    if (matchingHikeTitle) {
        return `Already in your journal as “${matchingHikeTitle}”`;
    }
    return isDuplicateRecording ? 'Recorded at the same time as another workout' : null;
}

function DateTile({ date, isSelected }: { date: string; isSelected: boolean }): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.dateTile, isSelected && styles.selectedDateTile]}>
            <AppText
                variant="caption"
                color={isSelected ? 'onAction' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
            >
                {format(date, 'EEE')}
            </AppText>
            <AppText
                variant="heading"
                color={isSelected ? 'onAction' : 'text'}
                maxFontSizeMultiplier={1.3}
            >
                {format(date, 'd')}
            </AppText>
        </View>
    );
}

export function WorkoutRow({
    workout,
    distanceM,
    failureMessage,
    isSelected,
    isDisabled,
    onPress,
}: WorkoutRowProps): ReactElement {
    const styles = useStyles();
    const units = useUnits();
    const { startAt, durationSec } = workout;
    const title = getWorkoutTitle(workout);
    const distance = distanceM === undefined ? null : formatDistance(distanceM, units);
    const violation = findLimitViolation({ durationSec, distanceM }, units);
    const errorMessage = violation ?? failureMessage;
    const note = errorMessage ?? getDuplicateNote(workout);
    // "Select all" can select a row before its distance is known, and it must remain removable.
    const isBlocked = violation !== null && !isSelected;
    const label = [
        title,
        formatShortDate(startAt),
        distanceM && distance,
        formatDuration(durationSec),
        note,
    ]
        .filter(Boolean)
        .join(', ');

    const content = (
        <>
            <DateTile date={startAt} isSelected={isSelected} />
            <View style={styles.fill}>
                <View style={styles.figures}>
                    <View style={styles.distance}>
                        {distance ? (
                            <AppText variant="bodyBold">{distance}</AppText>
                        ) : (
                            <View style={styles.distanceSkeleton} />
                        )}
                    </View>
                    <AppText variant="bodyBold">{formatDuration(durationSec)}</AppText>
                </View>
                <AppText variant="caption" color="textSecondary" numberOfLines={3}>
                    {`${formatTime(startAt)} · ${title}`}
                </AppText>
                {note && (
                    <AppText
                        variant="caption"
                        color={errorMessage ? 'danger' : 'tint'}
                        style={styles.rowNote}
                    >
                        {note}
                    </AppText>
                )}
            </View>
        </>
    );
    // A disabled control is dimmed, which would make the reason hard to read.
    return isBlocked ? (
        <View accessible accessibilityLabel={label} style={styles.row}>
            {content}
            <Icon name="cancel" size={24} color="textSecondary" />
        </View>
    ) : (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.row}
        >
            {content}
            <CheckMark isChecked={isSelected} />
        </Touchable>
    );
}
