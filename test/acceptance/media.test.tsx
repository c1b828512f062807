import { screen, waitFor, within } from '@testing-library/react-native';

import { addHike } from '../support/builders';
import { addPhoto, buildCaptureTime } from '../support/mediaBuilders';
import { pressButton, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

function getCoverUri() {
    const coverButton = screen.getByRole('button', { name: 'Change cover' });
    return within(coverButton).getByTestId('photo-cover').props.source[0].uri;
}

test('6. Cover fallback', async () => {
    const context = createTestContext();
    const hike = await addHike(context);
    const photoA = await addPhoto(context, hike, {
        captureTime: buildCaptureTime('2025-05-14T09:00:00'),
    });
    const photoB = await addPhoto(context, hike, {
        captureTime: buildCaptureTime('2025-05-14T10:00:00'),
    });
    await renderApp(context);
    await pressButton(/Ridge loop/);
    await waitFor(() => expect(getCoverUri()).toContain(photoA.id));

    await pressButton(/^Photo 1,/);
    await pressButton('Delete');
    await screen.findByText('1 of 1');
    await pressButton('Close');

    await waitFor(() => expect(getCoverUri()).toContain(photoB.id));
});
