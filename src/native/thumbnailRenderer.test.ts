import { ImageManipulator } from 'expo-image-manipulator';

import { createThumbnailRenderer } from './thumbnailRenderer';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const manipulate = ImageManipulator.manipulate as jest.Mock;

function mockContext() {
    const image = {
        width: 3000,
        height: 4000,
        saveAsync: jest.fn(async () => ({ uri: 'file:///cache/ImageManipulator/1.jpg' })),
        release: jest.fn(),
    };
    const context = {
        renderAsync: jest.fn(async () => image),
        resize: jest.fn(),
        release: jest.fn(),
    };
    context.resize.mockReturnValue(context);
    manipulate.mockReturnValueOnce(context);
    return { context, image };
}

test('resizes the upright image to the short edge', async () => {
    const { context } = mockContext();

    const uri = await createThumbnailRenderer().resizeImage('file:///photo.heic', 400);

    expect(context.resize).toHaveBeenCalledWith({ width: 400, height: 533 });
    expect(uri).toBe('file:///cache/ImageManipulator/1.jpg');
});

test('releases every native object when saving fails', async () => {
    const { context, image } = mockContext();
    image.saveAsync.mockRejectedValue(new Error('No space left'));

    await expect(
        createThumbnailRenderer().resizeImage('file:///photo.heic', 400),
    ).rejects.toThrow();

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
});

test('releases one image before it decodes the next', async () => {
    const [first, second] = [mockContext().context, mockContext().context];
    const { resizeImage } = createThumbnailRenderer();

    await Promise.all([resizeImage('file:///a.jpg', 400), resizeImage('file:///b.jpg', 400)]);

    expect(first.release.mock.invocationCallOrder[0]).toBeLessThan(
        second.renderAsync.mock.invocationCallOrder[0],
    );
});
