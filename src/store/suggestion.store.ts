import type { HikeSuggestions, Suggestion, SuggestionAnswer } from '../domain/suggestion';
import {
    answerSuggestions,
    hasSuggestions,
    listSuggestions,
    scanHikes,
} from '../services/suggestion.service';
import { createQueryFunction, journalApi, NO_TAGS } from './api';
import { useTask, type Task } from './useTask';

export const { useListSuggestionsQuery, useHasSuggestionsMutation, useAnswerSuggestionsMutation } =
    journalApi.injectEndpoints({
        endpoints: (build) => ({
            listSuggestions: build.query<Suggestion[], string>({
                queryFn: createQueryFunction(listSuggestions),
                providesTags: ['Route', 'Place'],
            }),
            // A mutation, because it is asked once after an import and has nothing to cache.
            hasSuggestions: build.mutation<boolean, string[]>({
                queryFn: createQueryFunction(hasSuggestions),
            }),
            answerSuggestions: build.mutation<void, SuggestionAnswer[]>({
                queryFn: createQueryFunction(answerSuggestions),
                invalidatesTags: ['Hike', 'Place'],
            }),
        }),
    });

export function useScanHikesTask(): Task<string[] | null, HikeSuggestions[]> {
    return useTask(scanHikes, NO_TAGS);
}
