import { launchPreviewBrowser, type PreviewBrowser } from './browser';

/** Sets up the browser for a test file. Each test fails on an uncaught error or a foreign request. */
export function setUpBrowser(): Pick<PreviewBrowser, 'openPage' | 'takeViolations'> {
    let browser: PreviewBrowser;
    beforeAll(async () => {
        browser = await launchPreviewBrowser();
    });
    afterEach(async () => {
        await browser.closePages();
        expect(browser.takeViolations()).toEqual([]);
    });
    afterAll(() => browser.close());
    return {
        openPage: (options) => browser.openPage(options),
        takeViolations: () => browser.takeViolations(),
    };
}
