import type { PickedMedia } from '../../src/domain/media';
import type { MediaPicker } from '../../src/ports/mediaPicker';
import type { ThumbnailRenderer } from '../../src/ports/thumbnailRenderer';
import { IMAGE_PICKER_DIRECTORY, VIDEO_THUMBNAILS_DIRECTORY } from '../../src/storage/paths';
import type { PhotoMetadata } from '../../test/support/nodeMediaFiles';
import { createRemotePort, type Device } from '../device';
import { openFileChooser, uploadFile } from './browserFiles';

/** Past the end of any video. */
const END_TIME_SEC = 1e6;

function waitForEvent(video: HTMLVideoElement, eventName: string): Promise<unknown> {
    return new Promise((resolve, reject) => {
        video.addEventListener(eventName, resolve);
        video.addEventListener('error', () => reject(new Error(video.error?.message)));
    });
}

/** Opens the video in the browser, because the device server has no video decoder. */
async function loadVideo(videoUri: string, timeSec: number): Promise<HTMLVideoElement> {
    const video = Object.assign(document.createElement('video'), {
        crossOrigin: 'anonymous',
        src: videoUri,
    });
    await waitForEvent(video, 'loadedmetadata');
    video.currentTime = timeSec;
    await waitForEvent(video, 'seeked');
    return video;
}

async function pickVideo(name: string, uri: string): Promise<PickedMedia> {
    // A browser's own recording states no duration until it is read to its end.
    const video = await loadVideo(uri, END_TIME_SEC).catch(() => null);
    return {
        name,
        uri,
        type: 'video',
        width: video?.videoWidth ?? 0,
        height: video?.videoHeight ?? 0,
        durationSec: video?.duration ?? null,
        captureTime: null,
        coordinate: null,
    };
}

async function pickFile(device: Device, file: File): Promise<PickedMedia> {
    const { name, uri } = await uploadFile(
        file,
        `${device.rootUri}cache/${IMAGE_PICKER_DIRECTORY}`,
    );
    if (file.type.startsWith('video/')) {
        return pickVideo(name, uri);
    }
    const metadata = await device.callMethod<PhotoMetadata>('photos', 'readPhotoMetadata', [uri]);
    return { name, uri, type: 'photo', durationSec: null, ...metadata };
}

export function createPreviewMediaPicker(device: Device): MediaPicker {
    return {
        async pickMedia() {
            const files = await openFileChooser({
                allowsMultiple: true,
                accept: 'image/*,video/*',
            });
            return {
                files: await Promise.all(files.map((file) => pickFile(device, file))),
                unsupportedNames: [],
            };
        },
    };
}

export function createPreviewThumbnailRenderer(device: Device): ThumbnailRenderer {
    return {
        ...createRemotePort<ThumbnailRenderer>(device, 'thumbnailRenderer', ['resizeImage']),
        async extractVideoFrame(videoUri) {
            const video = await loadVideo(videoUri, 0);
            const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
            canvas.getContext('2d')?.drawImage(video, 0, 0);
            const frame = new File(
                [await canvas.convertToBlob({ type: 'image/jpeg' })],
                'frame.jpg',
            );
            return (await uploadFile(frame, `${device.rootUri}cache/${VIDEO_THUMBNAILS_DIRECTORY}`))
                .uri;
        },
    };
}
