import type { CaptureTime } from './media';

export type ByteReader = (offset: number, byteCount: number) => Promise<Uint8Array>;

/** The payload of an MP4 or QuickTime box, as file offsets. */
interface BoxRange {
    start: number;
    end: number;
}

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const MAX_SIBLING_BOX_COUNT = 64;
const MOVIE_EPOCH_MS = Date.UTC(1904, 0, 1);
const MAX_CREATION_TIME_MS = Date.UTC(2200, 0, 1);

/** Returns `byteCount` bytes, padded with zeros past the end of the file. */
async function readView(read: ByteReader, offset: number, byteCount: number): Promise<DataView> {
    const bytes = new Uint8Array(byteCount);
    bytes.set(await read(offset, byteCount));
    return new DataView(bytes.buffer);
}

function getUint64(view: DataView, offset: number): number {
    return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

async function findBox(read: ByteReader, parent: BoxRange, type: string): Promise<BoxRange | null> {
    let offset = parent.start;
    for (let index = 0; index < MAX_SIBLING_BOX_COUNT && offset < parent.end; index++) {
        const header = await readView(read, offset, LARGE_BOX_HEADER_BYTES);
        const isLarge = header.getUint32(0) === 1;
        const headerBytes = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
        const sizeBytes = isLarge ? getUint64(header, 8) : header.getUint32(0);
        if (sizeBytes < headerBytes || offset + sizeBytes > parent.end) {
            return null;
        }
        if (String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)) === type) {
            return { start: offset + headerBytes, end: offset + sizeBytes };
        }
        offset += sizeBytes;
    }
    return null;
}

/**
 * Returns the creation time in the movie header of an MP4 or QuickTime file, because the system
 * picker reports no date for a video. It reads box headers only.
 */
export async function readVideoCaptureTime(
    read: ByteReader,
    sizeBytes: number,
): Promise<CaptureTime | null> {
    const movie = await findBox(read, { start: 0, end: sizeBytes }, 'moov');
    const movieHeader = movie && (await findBox(read, movie, 'mvhd'));
    if (!movieHeader) {
        return null;
    }
    const view = await readView(read, movieHeader.start, 12);
    const creationTimeSec = view.getUint8(0) === 1 ? getUint64(view, 4) : view.getUint32(4);
    const timeMs = MOVIE_EPOCH_MS + creationTimeSec * 1000;
    // An encoder without a date writes 0, or the Unix epoch.
    if (timeMs <= 0 || timeMs > MAX_CREATION_TIME_MS) {
        return null;
    }
    return { localTime: new Date(timeMs).toISOString().slice(0, 19), utcOffset: 'Z' };
}
