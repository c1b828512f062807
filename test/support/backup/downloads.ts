import path from 'node:path';
import type { Page } from 'playwright-core';

import { getText, pressButton } from '../browser';
import { createTemporaryDirectory } from '../testContext';

/** Saves the backup or export on the screen, and returns the path of the browser's download. */
export async function saveToDownload(page: Page): Promise<string> {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, 'Save to a folder'),
    ]);
    const filePath = path.join(createTemporaryDirectory(), download.suggestedFilename());
    await download.saveAs(filePath);
    await getText(page, 'Saved in your folder').waitFor();
    return filePath;
}
