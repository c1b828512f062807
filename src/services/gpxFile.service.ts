import { throwIfCancelled, UserFacingError } from '../domain/errors';
import { decodeChunks } from '../domain/gpx/decoding';
import { createGpxParser } from '../domain/gpx/gpxParser';
import { createPrecheck } from '../domain/gpx/precheck';
import { MAX_FILE_BYTES, REFUSALS } from '../domain/gpx/refusals';
import type { ChunkConsumer, GpxDocument } from '../domain/gpx/types';
import type { TaskOptions } from '../domain/progress';
import type { PickedFile } from '../ports/filePicker';
import type { ServiceContext } from './context';
import { createYielder } from './scheduling';
import { runInTemporaryDirectory } from './temporaryFiles';

export const CHUNK_BYTE_COUNT = 128 * 1024;
/** A smaller file is parsed to its end within a few seconds on a phone. */
const MIN_PRECHECK_BYTE_COUNT = 10_000_000;

interface LocalFile {
    uri: string;
    sizeBytes: number;
}

async function streamFile<Result>(
    { fileStore }: ServiceContext,
    { uri, sizeBytes }: LocalFile,
    consumer: ChunkConsumer<string, Result>,
    { signal, onProgress }: TaskOptions,
): Promise<Result> {
    const byteConsumer = decodeChunks(consumer);
    const yieldToScreen = createYielder();
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTE_COUNT) {
        throwIfCancelled(signal);
        onProgress?.({ completedCount: offset, totalCount: sizeBytes });
        byteConsumer.write(await fileStore.readBytes(uri, offset, CHUNK_BYTE_COUNT));
        await yieldToScreen();
    }
    return byteConsumer.end();
}

function assertWithinSizeLimit(sizeBytes: number | null): void {
    if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
        throw new UserFacingError(REFUSALS.tooLarge);
    }
}

/** Reads a copy of the picked file in chunks. Progress counts bytes. */
export async function readGpxFile(
    context: ServiceContext,
    pickedFile: PickedFile,
    options: TaskOptions = {},
): Promise<GpxDocument> {
    assertWithinSizeLimit(pickedFile.sizeBytes);
    return runInTemporaryDirectory(context, async (directoryUri) => {
        const uri = `${directoryUri}import.gpx`;
        await context.fileStore.copyFile(pickedFile.uri, uri);
        const file = { uri, sizeBytes: (await context.fileStore.getFileSize(uri)) ?? 0 };
        assertWithinSizeLimit(file.sizeBytes);
        if (file.sizeBytes >= MIN_PRECHECK_BYTE_COUNT) {
            await streamFile(context, file, createPrecheck(), { signal: options.signal });
        }
        return streamFile(context, file, createGpxParser(), options);
    });
}
