import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { formatShortDate } from '../../domain/formatDate';
import { getSpotKey } from '../../domain/place';
import type { HikeSuggestions } from '../../domain/suggestion';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ListCell } from '../Common/Card';
import { useLayoutStyles } from '../Common/layout.style';
import { Screen } from '../Common/Screen';
import { useStyles } from './style';
import { SuggestionRow } from './SuggestionRow';
import { useSuggestionAnswers } from './useSuggestionAnswers';

function HikeHeading({ hike }: Pick<HikeSuggestions, 'hike'>): ReactElement {
    return (
        <View style={useStyles().hikeHeading}>
            <AppText variant="caption" color="textSecondary">
                {formatShortDate(hike.startAt)}
            </AppText>
            <AppText role="heading" variant="heading">
                {hike.title}
            </AppText>
        </View>
    );
}

interface ReviewListProps {
    header: ReactNode;
    results: HikeSuggestions[];
}

/** An answered row stays in the list, so that no other place slides under the hiker's finger. */
export function ReviewList({ header, results }: ReviewListProps): ReactElement {
    const navigation = useNavigation();
    const layoutStyles = useLayoutStyles();
    const { choices, submitChoice } = useSuggestionAnswers();
    const items = useMemo(
        () =>
            results.flatMap(({ hike, suggestions }) =>
                suggestions.map((suggestion, index) => ({
                    hike,
                    hikeId: hike.id,
                    suggestion,
                    isFirst: index === 0,
                    isLast: index === suggestions.length - 1,
                })),
            ),
        [results],
    );
    const openItems = items.filter(
        ({ suggestion }) => suggestion.reached && !choices.has(suggestion),
    );
    const hasBulkAction = openItems.length > 1;
    const footer = (
        <>
            {hasBulkAction && (
                <Button
                    label={`Yes to all ${openItems.length} on your routes`}
                    icon="check-all"
                    onPress={() => submitChoice(openItems, 'reached')}
                />
            )}
            <Button
                label="Done"
                variant={hasBulkAction ? 'secondary' : 'primary'}
                onPress={navigation.goBack}
            />
        </>
    );
    return (
        <Screen header={header} footer={footer}>
            <FlashList
                data={items}
                extraData={choices}
                keyExtractor={({ hikeId, suggestion }) => hikeId + getSpotKey(suggestion.spot)}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={layoutStyles.listContent}
                ListHeaderComponent={
                    <AppText color="textSecondary">
                        {formatCount(items.length, 'place')} found on{' '}
                        {formatCount(results.length, 'hike')}. Nothing is added until you say so.
                    </AppText>
                }
                renderItem={({ item }) => (
                    <>
                        {item.isFirst && <HikeHeading hike={item.hike} />}
                        <ListCell isFirst={item.isFirst} isLast={item.isLast}>
                            <SuggestionRow
                                suggestion={item.suggestion}
                                choice={choices.get(item.suggestion)}
                                onChoose={(choice) => submitChoice([item], choice)}
                            />
                        </ListCell>
                    </>
                )}
            />
        </Screen>
    );
}
