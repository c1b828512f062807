import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';
import throttle from 'lodash/throttle';

import { formatByteCount } from '../../src/domain/format';
import type { ProgressReporter } from './build';

const PROGRESS_INTERVAL_MS = 2000;

export async function downloadFile(
    url: string,
    filePath: string,
    reportProgress: ProgressReporter,
): Promise<void> {
    reportProgress(`Downloading ${url}`);
    const reportByteCount = throttle(
        (byteCount: number) => reportProgress(`  ${formatByteCount(byteCount)} received`),
        PROGRESS_INTERVAL_MS,
        { trailing: false },
    );
    try {
        const response = await fetch(url);
        if (!response.ok) {
            throw new Error(`HTTP status ${response.status}`);
        }
        const body = Readable.fromWeb(response.body as ReadableStream);
        let byteCount = 0;
        body.on('data', (bytes: Buffer) => reportByteCount((byteCount += bytes.length)));
        await pipeline(body, createWriteStream(filePath));
    } catch (error) {
        const { message } = ((error as Error).cause ?? error) as Error;
        throw new Error(`the download of ${url} failed: ${message}`, { cause: error });
    }
}
