import type { ComponentType } from 'react';

import type { Weekday } from '../domain/stats/types';
import type { Archiver } from './archiver';
import type { DatabaseDriver } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Dialogs } from './dialogs';
import type { DirectoryPicker } from './directoryPicker';
import type { FilePicker } from './filePicker';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { HealthSource } from './healthSource';
import type { KeyValueStore } from './keyValueStore';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { MediaPicker } from './mediaPicker';
import type { PlaceIndex } from './placeIndex';
import type { DocumentInbox, PolicyRequests, SystemBackup } from './privacy';
import type { ThumbnailRenderer } from './thumbnailRenderer';
import type { VideoPlayerProps } from './videoPlayer';

/** The ports that need no screen. Services use these, on the phone and in Node. */
export interface ServiceAdapters {
    archiver: Archiver;
    databaseDriver: DatabaseDriver;
    documentInbox: DocumentInbox;
    fileStore: FileStore;
    healthSource: HealthSource;
    keyValueStore: KeyValueStore;
    placeIndex: PlaceIndex;
    systemBackup: SystemBackup;
    thumbnailRenderer: ThumbnailRenderer;
    /** Resolves with the digest in hexadecimal. */
    computeSha256: (bytes: Uint8Array) => Promise<string>;
    generateId: () => string;
}

/** All that the app needs from the device. An entry point creates these and hands them in. */
export interface Adapters extends ServiceAdapters {
    platform: 'ios' | 'android';
    dialogs: Dialogs;
    directoryPicker: DirectoryPicker;
    filePicker: FilePicker;
    fileSharer: FileSharer;
    /** Returns the day on which the locale's week starts. */
    getFirstWeekday: () => Weekday;
    haptics: Haptics;
    mediaPicker: MediaPicker;
    policyRequests: PolicyRequests;
    hideSplashScreen: () => void;
    /** Sends Android's back button to `onPress` until the returned function is called. */
    interceptBackButton: (onPress: () => void) => () => void;
    locationProvider: LocationProvider;
    openSystemSettings: () => Promise<void>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    /** The platform's map, or null when this build has none. Only `JournalMap` mounts it. */
    OnlineMap: ComponentType<MapViewProps> | null;
    VideoPlayer: ComponentType<VideoPlayerProps>;
}
