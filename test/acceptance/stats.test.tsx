import { fireEvent, screen, within } from '@testing-library/react-native';

import { addHike, addPlace, linkPlace } from '../support/builders';
import { openTab, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('8. Summit stats', async () => {
    const context = createTestContext();
    const hike = await addHike(context, { startAt: '2025-05-14T08:00:00.000Z' });
    await linkPlace(context, hike, await addPlace(context, { kind: 'summit' }), true);
    await renderApp(context);

    await openTab('Stats');
    await screen.findByTestId('period-totals');
    fireEvent.press(screen.getByRole('radio', { name: 'Month' }));

    expect(await screen.findByRole('button', { name: /^1–4 May/ })).toBeOnTheScreen();
    expect(screen.getByText('May 2025')).toBeOnTheScreen();
    const totals = within(screen.getByTestId('period-totals'));
    expect(totals.getByLabelText('Summits reached: 1')).toBeOnTheScreen();
});
