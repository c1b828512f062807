import { useState } from 'react';

import { formatCount } from '../../domain/format';
import type { Suggestion, SuggestionChoice } from '../../domain/suggestion';
import { useAdapters } from '../../providers/AdaptersContext';
import { useAnswerSuggestionsMutation } from '../../store/suggestion.store';
import { useToast } from '../Common/Toast';

interface HikeSuggestion {
    hikeId: string;
    suggestion: Suggestion;
}

interface SuggestionAnswers {
    /** The choices made since the suggestions were loaded. */
    choices: ReadonlyMap<Suggestion, SuggestionChoice>;
    submitChoice: (items: HikeSuggestion[], choice: SuggestionChoice) => Promise<void>;
}

/** A choice shows at once, and is taken back when it cannot be stored. */
export function useSuggestionAnswers(): SuggestionAnswers {
    const toast = useToast();
    const { haptics } = useAdapters();
    const [answerSuggestions] = useAnswerSuggestionsMutation();
    const [choices, setChoices] = useState(new Map<Suggestion, SuggestionChoice>());

    async function submitChoice(items: HikeSuggestion[], choice: SuggestionChoice): Promise<void> {
        haptics.playSelection();
        const entries = items.map(({ suggestion }) => [suggestion, choice] as const);
        setChoices((current) => new Map([...current, ...entries]));
        const { error } = await answerSuggestions(
            items.map(({ hikeId, suggestion: { spot } }) => ({ hikeId, spot, choice })),
        );
        if (error) {
            const failedSuggestions = new Set(items.map(({ suggestion }) => suggestion));
            setChoices(
                (current) => new Map([...current].filter(([key]) => !failedSuggestions.has(key))),
            );
            toast.showError(error);
        } else if (items.length > 1) {
            toast.showSuccess(`${formatCount(items.length, 'place')} added`);
        }
    }

    return { choices, submitChoice };
}
