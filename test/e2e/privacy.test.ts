import { once } from 'node:events';
import { createServer } from 'node:http';

import { getField, getText, openTab, pressButton } from '../support/browser';
import { setUpBrowser } from '../support/browserSuite';

const browser = setUpBrowser();

describe('the request guard', () => {
    let host;
    let connectionCount = 0;
    const otherServer = createServer((_request, response) => response.end());
    otherServer.on('connection', () => connectionCount++);
    beforeAll(async () => {
        await once(otherServer.listen(0, '127.0.0.1'), 'listening');
        host = `127.0.0.1:${otherServer.address().port}`;
    });
    afterAll(() => otherServer.close());

    test('blocks and reports a request to another server', async () => {
        const page = await browser.openPage({ scenario: 'empty' });

        await page.evaluate(`fetch('http://${host}/').catch(() => undefined)`);

        expect(browser.takeViolations()).toEqual([`Request to http://${host}/`]);
        expect(connectionCount).toBe(0);
    });

    test('blocks and reports a WebSocket to another server', async () => {
        const page = await browser.openPage({ scenario: 'empty' });

        await page.evaluate(
            `new Promise((resolve) => { new WebSocket('ws://${host}/').onopen = () => resolve(); })`,
        );

        expect(browser.takeViolations()).toEqual([`WebSocket to ws://${host}/`]);
        expect(connectionCount).toBe(0);
    });
});

test('an erased journal is still empty after a restart', async () => {
    const page = await browser.openPage();
    await openTab(page, 'Settings');
    await pressButton(page, /Private by design/);
    await pressButton(page, 'Erase all data');
    await getField(page, 'Type ERASE to confirm').fill('ERASE');
    await pressButton(page, 'Erase everything');
    await getText(page, 'All data erased').waitFor();

    await page.reload();

    await openTab(page, 'Settings');
    await pressButton(page, /Private by design/);
    expect(await getText(page, /^\d+ hikes?, /).textContent()).toBe('0 hikes, 0 places');
});
