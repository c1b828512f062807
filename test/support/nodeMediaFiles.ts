import { randomUUID } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import exifr from 'exifr';
import sharp from 'sharp';

import type { PickedMedia } from '../../src/domain/media';
import { parseExifTags } from '../../src/domain/mediaExif';
import { IMAGE_PICKER_DIRECTORY } from '../../src/storage/paths';
import type { Sandbox } from './sandbox';

export type PhotoMetadata = Pick<PickedMedia, 'width' | 'height' | 'captureTime' | 'coordinate'>;

/** Writes `content` where the system picker leaves its copies, and returns the URI. */
export async function writePickerCopy(
    { rootUri, resolvePath }: Sandbox,
    name: string,
    content: string | Uint8Array,
): Promise<string> {
    const directoryUri = `${rootUri}cache/${IMAGE_PICKER_DIRECTORY}`;
    const uri = directoryUri + randomUUID() + path.extname(name);
    await mkdir(resolvePath(directoryUri), { recursive: true });
    await writeFile(resolvePath(uri), content);
    return uri;
}

/** Like the system picker, reports a size of 0 for a file that is not an image. */
export async function readPhotoMetadata(sandbox: Sandbox, uri: string): Promise<PhotoMetadata> {
    const content = await readFile(sandbox.resolvePath(uri));
    try {
        const { autoOrient } = await sharp(content).metadata();
        const tags = await exifr.parse(content, { reviveValues: false }).catch(() => undefined);
        const gpsTags = { GPSLatitude: tags?.latitude, GPSLongitude: tags?.longitude };
        return { ...autoOrient, ...parseExifTags({ ...tags, ...gpsTags }) };
    } catch {
        return { width: 0, height: 0, captureTime: null, coordinate: null };
    }
}

/** Returns what the system picker would for a photo with this content. */
export async function pickPhotoContent(
    sandbox: Sandbox,
    name: string,
    content: string | Uint8Array,
): Promise<PickedMedia> {
    const uri = await writePickerCopy(sandbox, name, content);
    const metadata = await readPhotoMetadata(sandbox, uri);
    return { name, uri, type: 'photo', durationSec: null, ...metadata };
}
