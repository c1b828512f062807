import { JSONParser } from '@streamparser/json';

import { DamagedBackupError } from './errors';
import { DATA_FILE_NAME } from './records';

/** A top-level property, whose array has been emptied, or one element of a top-level array. */
export type DataItem =
    | { type: 'property'; name: string; value: unknown }
    | { type: 'element'; name: string; index: number; value: unknown };

interface DataParser {
    /** Returns the items that this chunk completes. A chunk may end inside a character. */
    parseChunk(chunk: Uint8Array): DataItem[];
    /** Throws when the document is incomplete. */
    finishParsing(): void;
}

/** Holds any text field whole. Decoding in pieces would drop each U+FEFF that starts a piece. */
const STRING_BUFFER_SIZE_BYTES = 64 * 1024;

/** Parses data.json in any formatting and key order, and keeps no array element in memory. */
export function createDataParser(): DataParser {
    const parser = new JSONParser({
        paths: ['$.*', '$.*.*'],
        stringBufferSize: STRING_BUFFER_SIZE_BYTES,
    });
    const items: DataItem[] = [];

    parser.onValue = ({ value, key, parent, stack }) => {
        if (stack.length === 1 && typeof key === 'string') {
            items.push({ type: 'property', name: key, value });
        } else if (Array.isArray(parent)) {
            parent.pop();
            const name = stack[1]?.key;
            if (typeof name === 'string') {
                items.push({ type: 'element', name, index: Number(key), value });
            }
        }
    };

    return {
        parseChunk(chunk) {
            try {
                parser.write(chunk);
            } catch (error) {
                throw new DamagedBackupError(`${DATA_FILE_NAME} is not valid JSON`, {
                    cause: error,
                });
            }
            return items.splice(0);
        },
        finishParsing() {
            if (!parser.isEnded) {
                throw new DamagedBackupError(`${DATA_FILE_NAME} is cut short`);
            }
        },
    };
}
