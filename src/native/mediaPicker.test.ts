import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { FileStore } from '../ports/fileStore';
import { createMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);
const deleteEntry = jest.fn();
const fileStore: Partial<FileStore> = { cacheDirectoryUri: 'file:///cache/', deleteEntry };
const picker = createMediaPicker(fileStore as FileStore);

function pickAsset(fields: Partial<ImagePickerAsset>) {
    const asset = { uri: 'file:///cache/ImagePicker/1', width: 3024, height: 4032, ...fields };
    launchPicker.mockResolvedValue({ canceled: false, assets: [asset] });
    return picker.pickMedia();
}

test('asks for unchanged originals with their EXIF', async () => {
    await pickAsset({ type: 'image' });

    expect(launchPicker.mock.lastCall?.[0]).toMatchObject({
        quality: 1,
        preferredAssetRepresentationMode: 'current',
        exif: true,
    });
});

test('converts a photo', async () => {
    const exif = {
        DateTimeOriginal: '2015:06:12 08:33:40',
        GPSLatitude: 37.7,
        GPSLatitudeRef: 'N',
        GPSLongitude: 119.5,
        GPSLongitudeRef: 'W',
    };

    const { files } = await pickAsset({ type: 'image', fileName: 'IMG_1.HEIC', exif });

    expect(files).toMatchObject([
        {
            name: 'IMG_1.HEIC',
            type: 'photo',
            durationSec: null,
            captureTime: { localTime: '2015-06-12T08:33:40', utcOffset: null },
            coordinate: { lat: 37.7, lon: -119.5 },
        },
    ]);
});

test('converts the duration of a video from milliseconds', async () => {
    const { files } = await pickAsset({ type: 'video', duration: 42_500 });

    expect(files).toMatchObject([{ type: 'video', durationSec: 42.5 }]);
});

test('does not return the URI of an item that was not copied', async () => {
    const selection = await pickAsset({ type: null, uri: 'content://documents/7' });

    expect(selection).toEqual({ files: [], unsupportedNames: ['Unnamed item'] });
});

test('returns an empty selection on cancellation', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickMedia()).toEqual({ files: [], unsupportedNames: [] });
});

test('deletes the partial copies of a rejected selection', async () => {
    launchPicker.mockRejectedValue(new Error('Failed to read video'));

    await expect(picker.pickMedia()).rejects.toThrow('Failed to read video');
    expect(deleteEntry).toHaveBeenCalledWith('file:///cache/ImagePicker/');
});
