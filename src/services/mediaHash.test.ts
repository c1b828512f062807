import { writePickerCopy } from '../../test/support/nodeMediaFiles';
import { createTestContext } from '../../test/support/testContext';
import { computeContentHash } from './mediaHash';

const MEBIBYTE = 2 ** 20;

async function hashContent(content: Buffer, context = createTestContext()) {
    const uri = await writePickerCopy(context.sandbox, 'file.mp4', content);
    return computeContentHash(context, uri, content.length);
}

test.each([
    ['the middle of a photo', 3 * MEBIBYTE, 1.5 * MEBIBYTE],
    ['the end of a large video', 40.5 * MEBIBYTE, 40.5 * MEBIBYTE - 1],
])('distinguishes files that differ in one byte at %s', async (_, sizeBytes, offset) => {
    const content = Buffer.alloc(sizeBytes);
    const originalHash = await hashContent(content);

    content[offset] = 1;

    expect(await hashContent(content)).not.toBe(originalHash);
});

test('reads at most 32 chunks of one mebibyte', async () => {
    const context = createTestContext();
    const readBytes = jest.spyOn(context.fileStore, 'readBytes');

    await hashContent(Buffer.alloc(50 * MEBIBYTE), context);

    const byteCounts = readBytes.mock.calls.map(([, , byteCount]) => byteCount);
    expect(byteCounts).toEqual(Array(32).fill(MEBIBYTE));
});
