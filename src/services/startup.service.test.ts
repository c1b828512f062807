import { addHike } from '../../test/support/builders';
import { createTestContext } from '../../test/support/testContext';
import { getSettings } from './settings.service';
import { startJournal } from './startup.service';

const rejectCall = () => Promise.reject(new Error('Operation not permitted'));

describe('when the exclusion from system backup fails', () => {
    const overrides = { systemBackup: { excludeAppData: rejectCall } };

    test('a journal with a hike opens', async () => {
        const context = createTestContext(overrides);
        await addHike(context);

        await expect(startJournal(context)).resolves.toBeUndefined();
    });

    test('an empty journal stays closed', async () => {
        await expect(startJournal(createTestContext(overrides))).rejects.toThrow('not permitted');
    });
});

test('the settings load with the default units when the key-value store fails', async () => {
    const context = createTestContext({ keyValueStore: { getItem: rejectCall } });

    expect((await getSettings(context)).units).toBe('metric');
});
