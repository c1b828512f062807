import fc from 'fast-check';

import { createMovie, createMovieBox } from '../../test/support/mediaBuilders';
import { readVideoCaptureTime } from './mediaVideoTime';

const expectedTime = { localTime: '2025-05-14T09:00:00', utcOffset: 'Z' };

function readCaptureTime(file: Uint8Array) {
    const readBytes = async (offset: number, byteCount: number) =>
        file.subarray(offset, offset + byteCount);
    return readVideoCaptureTime(readBytes, file.length);
}

test('reads the creation time of a movie header that follows the frames', async () => {
    expect(await readCaptureTime(createMovie('2025-05-14T09:00:00Z'))).toEqual(expectedTime);
});

test('reads 64-bit box sizes and times', async () => {
    const frames = Buffer.concat([Buffer.from('\0\0\0\x01mdat'), Buffer.alloc(24)]);
    frames.writeBigUInt64BE(32n, 8);
    const movieHeader = Buffer.alloc(112);
    movieHeader[0] = 1;
    movieHeader.writeBigUInt64BE(3_830_058_000n, 4);
    const movie = createMovieBox('moov', createMovieBox('mvhd', movieHeader));

    expect(await readCaptureTime(Buffer.concat([frames, movie]))).toEqual(expectedTime);
});

test.each(['1904-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])(
    'treats the epoch %s as no time',
    async (createdAt) => {
        expect(await readCaptureTime(createMovie(createdAt))).toBeNull();
    },
);

test('returns no time for any truncated file', async () => {
    const movie = createMovie('2025-05-14T09:00:00Z');
    await fc.assert(
        fc.asyncProperty(fc.nat(movie.length - 1), async (length) => {
            expect(await readCaptureTime(movie.subarray(0, length))).toBeNull();
        }),
    );
});

test('returns no time for arbitrary bytes', async () => {
    await fc.assert(
        fc.asyncProperty(fc.uint8Array({ maxLength: 200 }), async (bytes) => {
            expect(await readCaptureTime(bytes)).toBeNull();
        }),
    );
});
