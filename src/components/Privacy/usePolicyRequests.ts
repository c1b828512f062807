import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../../providers/AdaptersContext';

/** Opens the Privacy screen when the system asks for the app's privacy policy. */
export function usePolicyRequests(): void {
    const navigation = useNavigation();
    const { policyRequests } = useAdapters();
    useEffect(
        () => policyRequests.subscribe(() => navigation.navigate('Privacy')),
        [navigation, policyRequests],
    );
}
