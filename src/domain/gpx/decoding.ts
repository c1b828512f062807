import { TextDecoder as LegacyTextDecoder } from '@kayahr/text-encoding/no-encodings';

import { UserFacingError } from '../errors';
import './legacyEncodings';
import { REFUSALS } from './refusals';
import type { ChunkConsumer } from './types';

const HEADER_BYTE_COUNT = 256;
const DECLARATION_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/;
const ZIP_OR_GZIP_PATTERN = /^(PK\x03\x04|\x1f\x8b)/;
const UTF_16_BY_BYTE_ORDER_MARK: Record<string, string | undefined> = {
    '\xff\xfe': 'utf-16le',
    '\xfe\xff': 'utf-16be',
};

interface StreamDecoder {
    decode(bytes: Uint8Array, options: { stream: boolean }): string;
}

/** Follows XML's rule: the byte order mark, then the declaration, then UTF-8. */
function createDecoder(firstChunk: Uint8Array): StreamDecoder {
    const header = String.fromCharCode(...firstChunk.subarray(0, HEADER_BYTE_COUNT));
    if (ZIP_OR_GZIP_PATTERN.test(header)) {
        throw new UserFacingError(REFUSALS.compressed);
    }
    const declaredLabel = DECLARATION_PATTERN.exec(header)?.[1];
    // A declaration that is readable as single bytes is not in UTF-16, whatever it says.
    const label =
        UTF_16_BY_BYTE_ORDER_MARK[header.slice(0, 2)] ??
        (/^utf/i.test(declaredLabel ?? '') ? undefined : declaredLabel);
    try {
        // Expo's own decoder is faster, but handles only UTF-8.
        return label ? new LegacyTextDecoder(label) : new TextDecoder();
    } catch (error) {
        throw new UserFacingError(
            `This file's text encoding, ${label}, is not supported. Save it as UTF-8.`,
            { cause: error },
        );
    }
}

/** Lets a consumer of text take bytes. The first chunk must hold the whole XML declaration. */
export function decodeChunks<Result>(
    consumer: ChunkConsumer<string, Result>,
): ChunkConsumer<Uint8Array, Result> {
    let decoder: StreamDecoder | undefined;
    return {
        write(bytes) {
            decoder ??= createDecoder(bytes);
            consumer.write(decoder.decode(bytes, { stream: true }));
        },
        end: () => consumer.end(),
    };
}
