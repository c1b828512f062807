import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addHike } from '../../../test/support/builders';
import {
    addPhoto,
    createPickedPhoto,
    createPickedVideo,
    listSandboxFiles,
} from '../../../test/support/mediaBuilders';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext, type TestContext } from '../../../test/support/testContext';
import type { Hike } from '../../domain/hike';
import type { PickedMedia } from '../../domain/media';
import type { Adapters } from '../../ports/adapters';
import type { MediaPicker } from '../../ports/mediaPicker';
import { MEDIA_DIRECTORY, THUMBNAIL_DIRECTORY } from '../../storage/paths';

let context: TestContext;
let hike: Hike;

beforeEach(async () => {
    context = createTestContext();
    hike = await addHike(context);
});

async function openHike(overrides: Partial<Adapters> = {}) {
    const app = await renderApp(context, overrides);
    await pressButton(/Ridge loop/);
    return app;
}

/** Does not wait for the import, which `pressButton` would. */
async function startAdding() {
    fireEvent.press(await screen.findByRole('button', { name: 'Add photos or videos' }));
}

/** Creates the files when the picker opens, because a start deletes the picker's earlier copies. */
function createLazyPicker(createFiles: () => Promise<PickedMedia>[]): MediaPicker {
    return {
        pickMedia: async () => ({ files: await Promise.all(createFiles()), unsupportedNames: [] }),
    };
}

test('shows the added items, and names the one that failed', async () => {
    const mediaPicker = createLazyPicker(() => [
        createPickedVideo(context.sandbox, { name: 'Descent.mov', durationSec: 900 }),
        createPickedPhoto(context.sandbox),
    ]);
    await openHike({ mediaPicker });

    await startAdding();

    expect(await screen.findByText(/longer than 10 minutes/)).toBeOnTheScreen();
    expect(screen.getByText('Descent.mov')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('shows "Preparing" until the picker returns, and then its error', async () => {
    let rejectSelection;
    const selection = new Promise<never>((_, reject) => (rejectSelection = reject));
    await openHike({ mediaPicker: { pickMedia: () => selection } });

    await startAdding();
    await screen.findByText('Preparing…');
    await act(async () => rejectSelection(new Error('Failed to read video')));

    expect(await screen.findByText(/couldn’t prepare this selection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('stops after the current item on Cancel', async () => {
    let resumeHashing;
    const resumption = new Promise((resolve) => (resumeHashing = resolve));
    await openHike({
        mediaPicker: createLazyPicker(() =>
            [1, 2, 3].map(() => createPickedPhoto(context.sandbox)),
        ),
        computeSha256: (bytes) => resumption.then(() => context.computeSha256(bytes)),
    });
    await startAdding();
    await screen.findByText('Adding 1 of 3');

    await pressButton('Cancel');
    await act(async () => resumeHashing());

    expect(await screen.findByText('Added 1 item.')).toBeOnTheScreen();
});

test('asks before leaving while items are being added', async () => {
    const dialogs = { requestConfirmation: jest.fn(async () => false) };
    await openHike({ dialogs, mediaPicker: { pickMedia: () => new Promise(() => undefined) } });
    await startAdding();

    await pressButton('Back');

    expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Stop adding?' }),
    );
    expect(screen.getByText('Preparing…')).toBeOnTheScreen();
});

test('shows a placeholder for a missing file', async () => {
    await addPhoto(context, hike);
    const { fileStore } = context;
    await fileStore.deleteEntry(fileStore.documentDirectoryUri + MEDIA_DIRECTORY);
    await fileStore.deleteEntry(fileStore.cacheDirectoryUri + THUMBNAIL_DIRECTORY);

    await openHike();

    expect(await screen.findByTestId('thumbnail-placeholder')).toBeOnTheScreen();
    expect(screen.queryByTestId('photo-cover')).toBeNull();
});

test('deletes the files of a deleted hike', async () => {
    await addPhoto(context, hike);
    await openHike();
    await screen.findByTestId('photo-cover');

    await pressButton('More actions');
    await pressButton(/Delete hike/);

    await screen.findByText('No hikes yet');
    expect(listSandboxFiles(context.sandbox)).toEqual([]);
});

test('deletes an orphaned file after the app starts', async () => {
    const directoryUri = context.fileStore.documentDirectoryUri + MEDIA_DIRECTORY;
    await context.fileStore.createDirectory(directoryUri);
    await context.fileStore.appendToFile(`${directoryUri}orphan.jpg`, 'content');

    await renderApp(context);

    await waitFor(() => expect(listSandboxFiles(context.sandbox)).toEqual([]));
});
