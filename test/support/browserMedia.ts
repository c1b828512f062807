import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'date-fns/format';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { getDemoPicture } from '../../dev/demo/photos';
import { createTemporaryDirectory } from './testContext';

const RECORDING_MS = 2000;

export function writeExternalFile(name: string, content: string | Uint8Array): string {
    const filePath = path.join(createTemporaryDirectory(), name);
    writeFileSync(filePath, content);
    return filePath;
}

/** Writes a demo picture to disk, with `takenAt` in its EXIF, and returns its path. */
export async function writeExternalPhoto(
    name: string,
    pictureIndex: number,
    takenAt?: Date,
): Promise<string> {
    const { jpeg } = await getDemoPicture(pictureIndex, 'alpine');
    const timeTags = takenAt && {
        DateTimeOriginal: format(takenAt, 'yyyy:MM:dd HH:mm:ss'),
        OffsetTimeOriginal: format(takenAt, 'xxx'),
    };
    const exif = { IFD0: { ImageDescription: name }, IFD2: { ...timeTags } };
    return writeExternalFile(name, await sharp(jpeg).withExif(exif).jpeg().toBuffer());
}

/** Runs in the page, so it uses no syntax for which Babel adds a helper. Returns a data URL. */
function recordPicture(input: { pictureUrl: string; durationMs: number }): Promise<string> {
    const picture = Object.assign(new Image(), { src: input.pictureUrl });
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const reader = new FileReader();
    recorder.addEventListener('dataavailable', (event) => reader.readAsDataURL(event.data));
    picture.addEventListener('load', () => {
        recorder.start();
        const intervalId = setInterval(() => context.drawImage(picture, 0, 0, 640, 480), 100);
        setTimeout(() => {
            clearInterval(intervalId);
            recorder.stop();
        }, input.durationMs);
    });
    return new Promise((resolve) =>
        reader.addEventListener('load', () => resolve(String(reader.result))),
    );
}

/** Records a demo picture in the browser, writes the video to disk and returns its path. */
export async function writeExternalVideo(page: Page, name: string): Promise<string> {
    const { jpeg } = await getDemoPicture(4, 'lake');
    const pictureUrl = `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
    const videoUrl = await page.evaluate(recordPicture, { pictureUrl, durationMs: RECORDING_MS });
    return writeExternalFile(name, Buffer.from(videoUrl.split('base64,')[1], 'base64'));
}
