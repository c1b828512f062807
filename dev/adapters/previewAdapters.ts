import { OfflineMap } from '../../src/components/Map/Offline/OfflineMap';
import { computeSha256 } from '../../src/native/sha256';
import { VideoPlayer } from '../../src/native/VideoPlayer';
import type { Adapters } from '../../src/ports/adapters';
import type { Database } from '../../src/ports/database';
import type { FileStore } from '../../src/ports/fileStore';
import { createRemotePort, type Device } from '../device';
import { createPreviewHealthSource } from '../health/previewHealthSource';
import { chooseFiles, downloadFile } from './browserFiles';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewDialogs } from './previewDialogs';
import { createPreviewDirectoryPicker } from './previewDirectoryPicker';
import { createPreviewMediaPicker, createPreviewThumbnailRenderer } from './previewMedia';

/** Garmisch-Partenkirchen, near several of the demo hikes. */
const PREVIEW_LOCATION = { lat: 47.4917, lon: 11.0955 };

function doNothing(): void {}

function createRemoteFileStore(device: Device): FileStore {
    return {
        ...createRemotePort<FileStore>(device, 'fileStore', [
            'getFreeSpaceBytes',
            'getFileSize',
            'hasDirectory',
            'listDirectory',
            'listEntryNames',
            'createDirectory',
            'readBytes',
            'appendToFile',
            'copyFile',
            'moveEntry',
            'deleteEntry',
        ]),
        documentDirectoryUri: `${device.rootUri}documents/`,
        cacheDirectoryUri: `${device.rootUri}cache/`,
    };
}

async function openRemoteDatabase(
    device: Device,
    directoryUri: string,
    fileName: string,
): Promise<Database> {
    const portName = await device.callMethod<string>('connections', 'openDatabase', [
        directoryUri,
        fileName,
    ]);
    return createRemotePort<Database>(device, portName, ['execute', 'run', 'getAll', 'close']);
}

export function createPreviewAdapters(device: Device): Adapters {
    return {
        platform: 'ios',
        databaseDriver: {
            openDatabase: (directoryUri, fileName) =>
                openRemoteDatabase(device, directoryUri, fileName),
        },
        fileStore: createRemoteFileStore(device),
        keyValueStore: createRemotePort(device, 'keyValueStore', ['getItem', 'setItem', 'clear']),
        placeIndex: createRemotePort(device, 'placeIndex', [
            'findNearbyPlaces',
            'searchPlaces',
            'getInfo',
        ]),
        archiver: createRemotePort(device, 'archiver', [
            'createArchive',
            'listEntries',
            'extractEntries',
            'getExtractedFraction',
            'cancelOperation',
        ]),
        documentInbox: createRemotePort(device, 'documentInbox', ['deleteCopies']),
        systemBackup: createRemotePort(device, 'systemBackup', ['excludeAppData']),
        thumbnailRenderer: createPreviewThumbnailRenderer(device),
        healthSource: createPreviewHealthSource({ permissionStatus: 'undetermined' }),
        computeSha256,
        generateId: () => crypto.randomUUID(),
        dialogs: previewDialogs,
        directoryPicker: createPreviewDirectoryPicker(
            createRemoteFileStore(device),
            `${device.rootUri}external/saved/`,
        ),
        filePicker: { pickFiles: ({ allowsMultiple }) => chooseFiles(device, { allowsMultiple }) },
        fileSharer: { shareFile: downloadFile },
        getFirstWeekday: () => 1,
        haptics: { playSelection: doNothing, playSuccess: doNothing, playError: doNothing },
        mediaPicker: createPreviewMediaPicker(device),
        policyRequests: { subscribe: () => doNothing },
        hideSplashScreen: doNothing,
        interceptBackButton: () => doNothing,
        locationProvider: {
            requestLocation: async () => ({ status: 'found', coordinate: PREVIEW_LOCATION }),
        },
        async openSystemSettings() {
            await previewDialogs.requestConfirmation({
                title: 'System settings',
                message: 'On a phone, this opens Ridgebook’s page in the system settings.',
                confirmLabel: 'OK',
            });
        },
        DateTimePicker: PreviewDateTimePicker,
        OnlineMap: OfflineMap,
        VideoPlayer,
    };
}
