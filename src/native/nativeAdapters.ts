import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { hide } from 'expo-splash-screen';
import { BackHandler, Linking, Platform } from 'react-native';

import type { Adapters } from '../ports/adapters';
import { createArchiver } from './archiver';
import { databaseDriver } from './databaseDriver';
import { DateTimePicker } from './DateTimePicker';
import { dialogs } from './dialogs';
import { directoryPicker } from './directoryPicker';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { getFirstWeekday } from './firstWeekday';
import { haptics } from './haptics';
import { healthSource } from './health/healthSource';
import { locationProvider } from './locationProvider';
import { findOnlineMap } from './map/onlineMap';
import { createMediaPicker } from './mediaPicker';
import { createNativePlaceIndex } from './placeIndex';
import { createNativePrivacyAdapters } from './privacy';
import { computeSha256 } from './sha256';
import { createThumbnailRenderer } from './thumbnailRenderer';
import { VideoPlayer } from './VideoPlayer';

function interceptBackButton(onPress: () => void): () => void {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
    });
    return () => subscription.remove();
}

export function createNativeAdapters(): Adapters {
    const fileStore = createFileStore();
    return {
        ...createNativePrivacyAdapters(),
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        databaseDriver,
        archiver: createArchiver(),
        fileStore,
        healthSource,
        placeIndex: createNativePlaceIndex({ databaseDriver, fileStore }),
        thumbnailRenderer: createThumbnailRenderer(),
        computeSha256,
        keyValueStore: AsyncStorage,
        generateId: randomUUID,
        dialogs,
        directoryPicker,
        filePicker,
        fileSharer: { shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }) },
        getFirstWeekday,
        haptics,
        mediaPicker: createMediaPicker(fileStore),
        hideSplashScreen: hide,
        interceptBackButton,
        locationProvider,
        openSystemSettings: () => Linking.openSettings(),
        DateTimePicker,
        OnlineMap: findOnlineMap(),
        VideoPlayer,
    };
}
