import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { findOnlineMap } from './onlineMap';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

test.each([
    ['ios', false, true],
    ['android', true, true],
    ['android', false, false],
    ['android', undefined, false],
])(
    'on %s with hasGoogleMapsApiKey %s, a map is offered: %s',
    (platform, hasGoogleMapsApiKey, expected) => {
        jest.replaceProperty(Platform, 'OS', platform);
        Constants.expoConfig = { extra: { hasGoogleMapsApiKey } };

        expect(findOnlineMap() !== null).toBe(expected);
    },
);
