import path from 'node:path';
import { chromium, type Locator, type Page } from 'playwright-core';
import which from 'which';

import { startDeviceServer } from '../../dev/server/deviceServer';
import { createTemporaryDirectory } from './testContext';

export interface PageOptions {
    scenario?: string;
    width?: number;
    fontScale?: number;
    timeZone?: string;
    pixelRatio?: number;
}

export interface PreviewBrowser {
    /** Opens the preview on a new device and waits for its first screen. */
    openPage(options?: PageOptions): Promise<Page>;
    /** Returns and clears the uncaught errors and the blocked requests to other servers. */
    takeViolations(): string[];
    closePages(): Promise<void>;
    close(): Promise<void>;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
];

function findChromium(): string {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
    }
    return executablePath;
}

/** Serves the output of `npm run export:preview` and opens it in Chromium. */
export async function launchPreviewBrowser(): Promise<PreviewBrowser> {
    const server = await startDeviceServer(createTemporaryDirectory(), path.resolve('dev/dist'));
    const browser = await chromium.launch({
        executablePath: findChromium(),
        args: CHROMIUM_ARGUMENTS,
    });
    const violations: string[] = [];
    const isForeignUrl = (url: URL): boolean =>
        url.host !== new URL(server.url).host && !['blob:', 'data:'].includes(url.protocol);

    return {
        async openPage({
            scenario = 'demo',
            width = 390,
            fontScale = 1,
            timeZone = 'Europe/Berlin',
            pixelRatio = 1,
        } = {}) {
            const context = await browser.newContext({
                viewport: { width, height: 844 },
                deviceScaleFactor: pixelRatio,
                timezoneId: timeZone,
                locale: 'en-GB',
            });
            context.setDefaultTimeout(30_000);
            await context.route(isForeignUrl, (route) => {
                violations.push(`Request to ${route.request().url()}`);
                return route.abort();
            });
            await context.routeWebSocket(isForeignUrl, (socket) => {
                violations.push(`WebSocket to ${socket.url()}`);
            });
            const page = await context.newPage();
            page.on('pageerror', (error) => violations.push(`Uncaught ${error.stack}`));
            await page.goto(`${server.url}/?scenario=${scenario}&fontScale=${fontScale}`);
            await page.getByRole('heading').first().waitFor({ timeout: 180_000 });
            return page;
        },
        takeViolations: () => violations.splice(0),
        async closePages() {
            await Promise.all(browser.contexts().map((context) => context.close()));
        },
        async close() {
            await browser.close();
            server.close();
        },
    };
}

/** Finds visible text. Screens below the top one stay in the page, hidden. */
export function getText(page: Page, text: string | RegExp): Locator {
    return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getField(page: Page, label: string): Locator {
    return page.getByRole('textbox', { name: label, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
    return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
    return page.getByRole('tab', { name }).click();
}

/** Opens the hike with that title, or the newest one, from the Hikes tab. */
export async function openHike(page: Page, title = ''): Promise<void> {
    await getField(page, 'Search your hikes').fill(title);
    await page
        .getByRole('button', { name: /Elevation gain/ })
        .filter({ hasText: title })
        .first()
        .click();
    await getText(page, 'Max altitude').waitFor();
}

/** Runs `openChooser` and answers the file chooser that it opens. */
export async function chooseFiles(
    page: Page,
    filePaths: string[],
    openChooser: () => Promise<void>,
): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
    await chooser.setFiles(filePaths);
}

/** Scrolls so that `locator` is just below the header. */
export function scrollToTop(locator: Locator): Promise<void> {
    return locator.evaluate((element) => {
        element.style.scrollMarginTop = '128px';
        element.scrollIntoView({ block: 'start' });
    });
}
