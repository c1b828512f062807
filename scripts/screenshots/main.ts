import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page, Request } from 'playwright-core';

import { launchPreviewBrowser } from '../../test/support/browser';
import { deleteTemporaryDirectories } from '../../test/support/testContext';
import type { ScreenshotTour } from './screenshot';

const TOUR_DIRECTORY = path.resolve('scripts/screenshots/tours');
const ANIMATION_MS = 450;
const THEME_CHANGE_MS = 300;
const NETWORK_IDLE_MS = 250;
const NETWORK_IDLE_TIMEOUT_MS = 15_000;

const { values: options, positionals: namePrefixes } = parseArgs({
    allowPositionals: true,
    options: {
        width: { type: 'string', default: '390' },
        'font-scale': { type: 'string', default: '1' },
        'pixel-ratio': { type: 'string', default: '1' },
        output: { type: 'string', default: 'screenshots' },
    },
});

async function loadTours(): Promise<ScreenshotTour[]> {
    const modules: { TOURS: ScreenshotTour[] }[] = await Promise.all(
        readdirSync(TOUR_DIRECTORY).map((fileName) => import(`./tours/${fileName}`)),
    );
    return modules
        .flatMap((module) => module.TOURS)
        .filter(
            (tour) =>
                namePrefixes.length === 0 ||
                namePrefixes.some((prefix) => tour.name.startsWith(prefix)),
        );
}

/** Returns a function that waits until the device server has answered the page's requests. */
function trackRequests(page: Page): () => Promise<void> {
    const pendingRequests = new Set<Request>();
    let lastResponseTime = 0;
    function markFinished(request: Request): void {
        pendingRequests.delete(request);
        lastResponseTime = Date.now();
    }
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', markFinished);
    page.on('requestfailed', markFinished);

    return async () => {
        const deadline = Date.now() + NETWORK_IDLE_TIMEOUT_MS;
        const isIdle = (): boolean =>
            pendingRequests.size === 0 && Date.now() - lastResponseTime >= NETWORK_IDLE_MS;
        do {
            await page.waitForTimeout(NETWORK_IDLE_MS);
        } while (!isIdle() && Date.now() < deadline);
    };
}

async function captureBothThemes(page: Page, name: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: path.join(options.output, `${name}.light.png`) });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(THEME_CHANGE_MS);
    await page.screenshot({ path: path.join(options.output, `${name}.dark.png`) });
    await page.emulateMedia({ colorScheme: 'light' });
    console.log(name);
}

async function captureScreenshots(): Promise<void> {
    mkdirSync(options.output, { recursive: true });
    const browser = await launchPreviewBrowser();
    for (const { name, scenario, visitStates } of await loadTours()) {
        try {
            const page = await browser.openPage({
                scenario,
                width: Number(options.width),
                // The demo journal is seeded in this process's time zone.
                timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
                fontScale: Number(options['font-scale']),
                pixelRatio: Number(options['pixel-ratio']),
            });
            const waitForNetworkIdle = trackRequests(page);
            await visitStates(page, async (stateName) => {
                await waitForNetworkIdle();
                await captureBothThemes(page, `${name}-${stateName}`);
            });
        } catch (error) {
            console.error(`Tour ${name} failed:`, error);
            process.exitCode = 1;
        }
        await browser.closePages();
        browser
            .takeViolations()
            .forEach((violation) => console.error(`Tour ${name}: ${violation}`));
    }
    await browser.close();
    await deleteTemporaryDirectories();
}

void captureScreenshots();
