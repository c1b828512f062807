import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { addHike } from '../../../test/support/builders';
import { addPhoto, addVideo, buildCaptureTime } from '../../../test/support/mediaBuilders';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext, type TestContext } from '../../../test/support/testContext';
import type { Media } from '../../domain/media';
import type { Adapters } from '../../ports/adapters';

const PAGE_SIZE = { width: 390, height: 844 };

let context: TestContext;
/** Items 1 to 3. Item 4 is a video. */
let photos: Media[];

beforeEach(async () => {
    context = createTestContext();
    const hike = await addHike(context);
    photos = [];
    for (const minute of [10, 20, 30]) {
        const captureTime = buildCaptureTime(`2025-05-14T08:${minute}:00`);
        photos.push(await addPhoto(context, hike, { captureTime }));
    }
    await addVideo(context, hike);
});

async function openGrid(overrides: Partial<Adapters> = {}) {
    const app = await renderApp(context, overrides);
    await pressButton(/Ridge loop/);
    await pressButton('See all 3 photos and 1 video');
    return app;
}

async function openViewer(itemName: RegExp, overrides: Partial<Adapters> = {}) {
    const app = await openGrid(overrides);
    await pressButton(itemName);
    await screen.findByTestId('media-pager');
    return app;
}

describe('grid', () => {
    test('shows thumbnails, never originals', async () => {
        await openGrid();

        await waitFor(() => expect(screen.getAllByTestId('thumbnail')).toHaveLength(3));
        expect(screen.getAllByTestId('thumbnail').map(({ props }) => props.source[0].uri)).toEqual(
            photos.map(({ id }) => expect.stringContaining(`thumbnails/small/${id}`)),
        );
    });

    test('deletes the selected items after naming them', async () => {
        const { adapters } = await openGrid();
        fireEvent(await screen.findByRole('button', { name: /^Photo 2,/ }), 'longPress');
        fireEvent.press(screen.getByRole('checkbox', { name: /^Video 4,/ }));

        await pressButton('Delete 1 photo and 1 video');

        expect(await screen.findByText('2 photos')).toBeOnTheScreen();
        expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledWith(
            expect.objectContaining({ title: 'Delete 1 photo and 1 video?' }),
        );
    });

    test('keeps the selection when the deletion is declined', async () => {
        await openGrid({ dialogs: { requestConfirmation: async () => false } });
        await pressButton('Select');
        await pressButton('Select all');

        await pressButton('Delete 3 photos and 1 video');

        expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
    });
});

describe('cover picker', () => {
    test('changes the cover and returns to the hike', async () => {
        await renderApp(context);
        await pressButton(/Ridge loop/);
        await pressButton('Change cover');

        await pressButton(/^Photo 3,/);

        const coverButton = await screen.findByRole('button', { name: 'Change cover' });
        await waitFor(() =>
            expect(within(coverButton).getByTestId('photo-cover').props.source[0].uri).toContain(
                photos[2].id,
            ),
        );
    });
});

describe('viewer', () => {
    test('sets the cover', async () => {
        await openViewer(/^Photo 2,/);

        await pressButton('Set as cover');

        expect(await screen.findByRole('button', { name: 'Cover' })).toBeSelected();
    });

    test('shares the original after saying that it can hold a location', async () => {
        const { adapters } = await openViewer(/^Photo 2,/);

        await pressButton('Share');

        expect(adapters.dialogs.requestConfirmation).toHaveBeenCalledWith(
            expect.objectContaining({ message: expect.stringContaining('can hold the location') }),
        );
        expect(adapters.fileSharer.shareFile).toHaveBeenCalledWith(
            context.fileStore.documentDirectoryUri + photos[1].fileUri,
            'image/*',
        );
    });

    test('shares nothing when the warning is declined', async () => {
        const dialogs = { requestConfirmation: async () => false };
        const { adapters } = await openViewer(/^Photo 2,/, { dialogs });

        await pressButton('Share');

        expect(adapters.fileSharer.shareFile).not.toHaveBeenCalled();
    });

    test('stays open on the same item when the deletion is declined', async () => {
        await openViewer(/^Photo 2,/, { dialogs: { requestConfirmation: async () => false } });

        await pressButton('Delete');

        expect(screen.getByText('2 of 4')).toBeOnTheScreen();
    });

    test('stops a video that is swiped away', async () => {
        await openViewer(/^Video 4,/);
        await screen.findByTestId('video-player');

        fireEvent.scroll(screen.getByTestId('media-pager'), {
            nativeEvent: {
                contentOffset: { x: 2 * PAGE_SIZE.width, y: 0 },
                contentSize: { ...PAGE_SIZE, width: 4 * PAGE_SIZE.width },
                layoutMeasurement: PAGE_SIZE,
            },
        });

        expect(screen.getByText('3 of 4')).toBeOnTheScreen();
        expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
    });

    test('explains a video that cannot be played', async () => {
        await openViewer(/^Video 4,/);

        await act(async () => screen.getByTestId('video-player').props.onError());

        expect(screen.getByText('This video can’t be shown')).toBeOnTheScreen();
    });

    test('closes after the only item is deleted', async () => {
        await openViewer(/^Photo 1,/);
        for (const counter of ['1 of 3', '1 of 2', '1 of 1']) {
            await pressButton('Delete');
            await screen.findByText(counter);
        }

        await pressButton('Delete');

        expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    });

    test('shows the previous item after the last one is deleted', async () => {
        await openViewer(/^Video 4,/);

        await pressButton('Delete');

        expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
    });
});
