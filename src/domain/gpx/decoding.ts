import {
    getBOMEncoding,
    isomorphicDecode,
    normalizeEncoding,
    TextDecoder,
} from '@exodus/bytes/encoding.js';

import { UserFacingError } from '../errors';
import { REFUSALS } from './refusals';
import type { ChunkConsumer } from './types';

const HEADER_BYTE_COUNT = 256;
const DECLARATION_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;
const ZIP_OR_GZIP_PATTERN = /^(PK\x03\x04|\x1f\x8b)/;

/** Follows XML's rule: the byte order mark, then the declaration, then UTF-8. */
function getEncoding(firstChunk: Uint8Array): string {
    const header = isomorphicDecode(firstChunk.slice(0, HEADER_BYTE_COUNT));
    if (ZIP_OR_GZIP_PATTERN.test(header)) {
        throw new UserFacingError(REFUSALS.compressed);
    }
    const label = DECLARATION_PATTERN.exec(header)?.[1] ?? 'utf-8';
    // A declaration that is readable as single bytes is not in UTF-16, whatever it says.
    const encoding =
        getBOMEncoding(firstChunk) ?? normalizeEncoding(label)?.replace(/^utf-16.*/, 'utf-8');
    if (!encoding || encoding === 'replacement') {
        throw new UserFacingError(
            `This file's text encoding, ${label}, is not supported. Save it as UTF-8.`,
        );
    }
    return encoding;
}

/** Lets a consumer of text take bytes. The first chunk must hold the whole XML declaration. */
export function decodeChunks<Result>(
    consumer: ChunkConsumer<string, Result>,
): ChunkConsumer<Uint8Array, Result> {
    let decoder: InstanceType<typeof TextDecoder> | undefined;
    return {
        write(bytes) {
            decoder ??= new TextDecoder(getEncoding(bytes));
            consumer.write(decoder.decode(bytes, { stream: true }));
        },
        end: () => consumer.end(),
    };
}
