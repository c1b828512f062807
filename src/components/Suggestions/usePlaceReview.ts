import { useNavigation } from '@react-navigation/native';

import { useHasSuggestionsMutation } from '../../store/suggestion.store';

/** Returns a function to call after an import. It opens the review if the hikes passed any place. */
export function usePlaceReview(): (hikeIds: string[]) => Promise<void> {
    const navigation = useNavigation();
    const [hasSuggestions] = useHasSuggestionsMutation();
    return async (hikeIds) => {
        if ((await hasSuggestions(hikeIds)).data) {
            navigation.navigate('PlaceReview', { hikeIds });
        }
    };
}
