import { useState, type ReactElement } from 'react';

import { getSpotKey } from '../../domain/place';
import { useListSuggestionsQuery } from '../../store/suggestion.store';
import { Button } from '../Common/Button';
import { RowGroup } from '../Common/Card';
import { ListRow } from '../Common/ListRow';
import { SuggestionRow } from './SuggestionRow';
import { useSuggestionAnswers } from './useSuggestionAnswers';

const COLLAPSED_ROW_COUNT = 3;

/** Most hikes have nothing left to suggest, so it shows no skeleton that would vanish again. */
export function HikeSuggestionsCard({ hikeId }: { hikeId: string }): ReactElement | null {
    const { data: suggestions = [], error, refetch } = useListSuggestionsQuery(hikeId);
    const { choices, submitChoice } = useSuggestionAnswers();
    const [isExpanded, setIsExpanded] = useState(false);
    if (error) {
        return (
            <RowGroup>
                <ListRow
                    icon="alert-circle-outline"
                    title="Places on this route couldn’t be found"
                    subtitle={error.message}
                />
                <Button
                    label="Try again"
                    accessibilityLabel="Look for places again"
                    variant="link"
                    onPress={refetch}
                />
            </RowGroup>
        );
    }
    if (suggestions.length === 0) {
        return null;
    }
    const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_ROW_COUNT);
    const hiddenCount = suggestions.length - visibleSuggestions.length;
    return (
        <RowGroup>
            {visibleSuggestions.map((suggestion) => (
                <SuggestionRow
                    key={getSpotKey(suggestion.spot)}
                    suggestion={suggestion}
                    choice={choices.get(suggestion)}
                    onChoose={(choice) => submitChoice([{ hikeId, suggestion }], choice)}
                />
            ))}
            {hiddenCount > 0 && (
                <Button
                    label={`Show ${hiddenCount} more on this route`}
                    variant="link"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </RowGroup>
    );
}
