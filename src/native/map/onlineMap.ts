import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '../../ports/adapters';
import { NativeMap } from './NativeMap';

/** Returns null on Android without an API key, where mounting Google's map would crash. */
export function findOnlineMap(): Adapters['OnlineMap'] {
    const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
    return Platform.OS === 'ios' || hasApiKey ? NativeMap : null;
}
