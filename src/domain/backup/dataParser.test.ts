import fc from 'fast-check';
import chunk from 'lodash/chunk';

import { createDataParser } from './dataParser';

function parseInChunks(text, chunkSize) {
    const parser = createDataParser();
    const items = chunk(Buffer.from(text), chunkSize).flatMap((bytes) =>
        parser.parseChunk(Uint8Array.from(bytes)),
    );
    parser.finishParsing();
    return items;
}

test('elements are the same for any indentation and chunk size', () => {
    const record = fc.record({ text: fc.string({ unit: 'binary' }), count: fc.integer() });
    fc.assert(
        fc.property(fc.array(record), fc.nat(4), fc.nat(40), (hikes, indentation, extraSize) => {
            const text = JSON.stringify({ hikes }, null, indentation);

            const elements = parseInChunks(text, 1 + extraSize).filter(
                (item) => item.type === 'element',
            );

            expect(elements.map((element) => element.value)).toEqual(hikes);
        }),
    );
});

test('an array keeps none of its elements', () => {
    expect(parseInChunks('{"hikes":[{"id":1},{"id":2}]}', 5).at(-1)).toEqual({
        type: 'property',
        name: 'hikes',
        value: [],
    });
});

test('U+FEFF inside a text survives', () => {
    expect(parseInChunks('{"notes":"a\uFEFFb"}', 3)[0].value).toBe('a\uFEFFb');
});
