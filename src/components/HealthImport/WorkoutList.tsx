import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatMonth } from '../../domain/formatDate';
import type { WorkoutCandidate } from '../../domain/health/candidate';
import { ListCell } from '../Common/Card';
import { GroupHeading } from '../Common/Heading';
import { useLayoutStyles } from '../Common/layout.style';
import { useStyles } from './style';
import { useVisibleDistances } from './useVisibleDistances';
import { WorkoutRow } from './WorkoutRow';

interface WorkoutListProps {
    /** Newest first. */
    workouts: WorkoutCandidate[];
    selectedIds: ReadonlySet<string>;
    failureMessagesByWorkoutId?: Record<string, string>;
    isDisabled: boolean;
    onPressWorkout: (workoutId: string) => void;
    header: ReactNode;
    footer: ReactNode;
}

interface ListItem {
    workout: WorkoutCandidate;
    isFirstOfMonth: boolean;
    isLastOfMonth: boolean;
}

/** A row that only passes by during a fling does not count as visible. */
const VIEWABILITY_CONFIG = { minimumViewTime: 150, itemVisiblePercentThreshold: 1 };

function buildItems(workouts: WorkoutCandidate[]): ListItem[] {
    const monthIndexes = workouts.map(({ startAt }) => {
        const date = new Date(startAt);
        return date.getFullYear() * 12 + date.getMonth();
    });
    return workouts.map((workout, index) => ({
        workout,
        isFirstOfMonth: monthIndexes[index] !== monthIndexes[index - 1],
        isLastOfMonth: monthIndexes[index] !== monthIndexes[index + 1],
    }));
}

export function WorkoutList({
    workouts,
    selectedIds,
    failureMessagesByWorkoutId,
    isDisabled,
    onPressWorkout,
    header,
    footer,
}: WorkoutListProps): ReactElement {
    const styles = useStyles();
    const layoutStyles = useLayoutStyles();
    const items = useMemo(() => buildItems(workouts), [workouts]);
    // FlashList reports changes of index only, so it is silent when another workout takes a row.
    const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
    const visibleWorkouts = useMemo(
        () => workouts.filter((_, index) => visibleIndexes.includes(index)),
        [workouts, visibleIndexes],
    );
    const distancesByWorkoutId = useVisibleDistances(visibleWorkouts);

    return (
        <FlashList
            data={items}
            keyExtractor={({ workout }) => workout.id}
            contentContainerStyle={layoutStyles.listContent}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems }) =>
                setVisibleIndexes(viewableItems.map(({ index }) => index))
            }
            ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
            ListFooterComponent={<View style={styles.listFooter}>{footer}</View>}
            renderItem={({ item: { workout, isFirstOfMonth, isLastOfMonth } }) => (
                <View>
                    {isFirstOfMonth && (
                        <GroupHeading isInList title={formatMonth(workout.startAt)} />
                    )}
                    <ListCell isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
                        <WorkoutRow
                            workout={workout}
                            distanceM={workout.distanceM ?? distancesByWorkoutId[workout.id]}
                            failureMessage={failureMessagesByWorkoutId?.[workout.id]}
                            isSelected={selectedIds.has(workout.id)}
                            isDisabled={isDisabled}
                            onPress={() => onPressWorkout(workout.id)}
                        />
                    </ListCell>
                </View>
            )}
        />
    );
}
