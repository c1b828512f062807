import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
    type ImagePickerAsset,
    type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PickedMedia } from '../domain/media';
import { parseExifTags } from '../domain/mediaExif';
import type { FileStore } from '../ports/fileStore';
import type { MediaPicker } from '../ports/mediaPicker';
import { IMAGE_PICKER_DIRECTORY } from '../storage/paths';

const PICKER_OPTIONS: ImagePickerOptions = {
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // Android's photo picker throws on a limit above `MediaStore.getPickImagesMaxLimit()`.
    selectionLimit: Platform.OS === 'android' ? 100 : 300,
    exif: true,
    // Together, these two copy the original instead of encoding it again.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function getAssetName(asset: ImagePickerAsset): string {
    return asset.fileName ?? 'Unnamed item';
}

function convertAsset(asset: ImagePickerAsset): PickedMedia {
    return {
        name: getAssetName(asset),
        uri: asset.uri,
        type: asset.type === 'video' ? 'video' : 'photo',
        width: asset.width,
        height: asset.height,
        durationSec: asset.duration ? asset.duration / 1000 : null,
        ...parseExifTags(asset.exif ?? {}),
    };
}

/** The system picker runs outside the app, so it needs no permission. */
export function createMediaPicker(fileStore: FileStore): MediaPicker {
    return {
        async pickMedia() {
            try {
                const assets = (await launchImageLibraryAsync(PICKER_OPTIONS)).assets ?? [];
                // Android gives an item of unknown type the URI of the hiker's own file.
                return {
                    files: assets.filter(({ type }) => type).map(convertAsset),
                    unsupportedNames: assets.filter(({ type }) => !type).map(getAssetName),
                };
            } catch (error) {
                // The picker keeps the copies that it made before the item that failed.
                await fileStore.deleteEntry(fileStore.cacheDirectoryUri + IMAGE_PICKER_DIRECTORY);
                throw error;
            }
        },
    };
}
