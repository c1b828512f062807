import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addHike } from '../../../../test/support/builders';
import {
    buildCaptureTime,
    createPickedPhoto,
    listSandboxFiles,
} from '../../../../test/support/mediaBuilders';
import { openTab, pressButton, renderApp } from '../../../../test/support/renderApp';
import { createTestContext } from '../../../../test/support/testContext';
import { listMedia } from '../../../services/media.service';

async function openReview() {
    const context = createTestContext();
    const mayHike = await addHike(context, { title: 'May' });
    const juneHike = await addHike(context, { title: 'June', startAt: '2025-06-14T08:00:00.000Z' });
    async function pickMedia() {
        const files = ['05', '06', '07'].map((month) =>
            createPickedPhoto(context.sandbox, {
                name: `${month}.jpg`,
                captureTime: buildCaptureTime(`2025-${month}-14T09:00:00`),
            }),
        );
        return { files: await Promise.all(files), unsupportedNames: [] };
    }
    const app = await renderApp(context, { mediaPicker: { pickMedia } });
    await openTab('Settings');
    await pressButton(/Add photos to many hikes/);
    await pressButton('Choose photos');
    await screen.findByText('Sorted onto 2 hikes');
    return { app, sandbox: context.sandbox, mayHike, juneHike };
}

test('lists an unmatched photo with its date', async () => {
    await openReview();

    expect(await screen.findByText('07.jpg')).toBeOnTheScreen();
    expect(screen.getByText('No hike at that time on 14 Jul 2025.')).toBeOnTheScreen();
});

test('adds photos to the ticked hikes only', async () => {
    const { app, mayHike, juneHike } = await openReview();
    fireEvent.press(await screen.findByRole('checkbox', { name: /June/ }));

    await pressButton('Add 1 photo');

    await screen.findByText('Added 1 item.');
    const context = await app.stopApp();
    expect(await listMedia(context, mayHike.id)).toHaveLength(1);
    expect(await listMedia(context, juneHike.id)).toHaveLength(0);
});

test('deletes every copy when the hiker leaves without confirming', async () => {
    const { sandbox } = await openReview();

    await pressButton('Back');

    await waitFor(() => expect(listSandboxFiles(sandbox)).toEqual([]));
});
