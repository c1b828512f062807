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

/** Records a pan over a demo picture in the browser, writes it to disk and returns its path. */
export async function writeExternalVideo(page: Page, name: string): Promise<string> {
    const { jpeg } = await getDemoPicture(4, 'lake');
    const bytes = await page.evaluate(
        async ({ jpegBytes, durationMs }) => {
            const picture = await createImageBitmap(new Blob([new Uint8Array(jpegBytes)]));
            const canvas = Object.assign(document.createElement('canvas'), {
                width: 640,
                height: 360,
            });
            const context = canvas.getContext('2d')!;
            const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
            const recording = new Promise<BlobEvent>((resolve) =>
                recorder.addEventListener('dataavailable', resolve),
            );
            recorder.start();
            for (let timeMs = 0; timeMs < durationMs; timeMs += 100) {
                context.drawImage(picture, -timeMs / 25, 0, 720, 480);
                await new Promise((resolve) => setTimeout(resolve, 100));
            }
            recorder.stop();
            return [...new Uint8Array(await (await recording).data.arrayBuffer())];
        },
        { jpegBytes: [...jpeg], durationMs: RECORDING_MS },
    );
    return writeExternalFile(name, new Uint8Array(bytes));
}
