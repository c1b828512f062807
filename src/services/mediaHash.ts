import type { ServiceContext } from './context';
import { createYielder } from './scheduling';

const CHUNK_BYTES = 2 ** 20;
const MAX_CHUNK_COUNT = 32;

/**
 * Identifies a file by its size and content, with one chunk in memory at a time. A file over
 * `MAX_CHUNK_COUNT` chunks, in practice a video, is sampled evenly from its first to its last.
 */
export async function computeContentHash(
    { fileStore, computeSha256 }: ServiceContext,
    fileUri: string,
    sizeBytes: number,
): Promise<string> {
    const yieldToEventLoop = createYielder();
    const chunkCount = Math.ceil(sizeBytes / CHUNK_BYTES);
    const chunkStride = Math.max(1, (chunkCount - 1) / (MAX_CHUNK_COUNT - 1));
    const digests = [String(sizeBytes)];
    for (let index = 0; index < Math.min(chunkCount, MAX_CHUNK_COUNT); index++) {
        const offset = Math.round(index * chunkStride) * CHUNK_BYTES;
        digests.push(await computeSha256(await fileStore.readBytes(fileUri, offset, CHUNK_BYTES)));
        await yieldToEventLoop();
    }
    return computeSha256(new TextEncoder().encode(digests.join()));
}
