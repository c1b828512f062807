import { act, fireEvent, screen } from '@testing-library/react-native';

import { failWithDiskFull, interceptStatements } from '../../../dev/scenarios/scenario';
import { addHike, addPlace } from '../../../test/support/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestContext } from '../../../test/support/testContext';
import { getHikeOverview, getJournalTotals } from '../../services/hikeOverview.service';

async function openEditor(context, overrides = {}) {
    const hike = await addHike(context, {
        source: 'gpx',
        distanceM: 18_243.7,
        durationSec: 36_617,
    });
    const app = await renderApp(context, overrides);
    await pressButton(/Ridge loop/);
    await pressButton('Edit');
    const readOverview = async () => getHikeOverview(await app.stopApp(), hike.id);
    return { hike, app, readOverview };
}

async function saveHike() {
    await pressButton('Save');
    await screen.findByText('Hike saved');
}

test('saving a note in imperial units leaves every figure unchanged', async () => {
    const context = createTestContext();
    await context.keyValueStore.setItem('units', 'imperial');
    const { hike, readOverview } = await openEditor(context);

    await fillField('Notes', 'Windy');
    await saveHike();

    expect((await readOverview()).hike).toEqual({
        ...hike,
        notes: 'Windy',
        updatedAt: expect.any(String),
    });
});

test('a picked date becomes the start', async () => {
    const { readOverview } = await openEditor(createTestContext());

    await pressButton(/^Start date/);
    await act(async () =>
        fireEvent(
            screen.getByTestId('date-time-picker'),
            'confirm',
            new Date('2024-02-29T08:00:00Z'),
        ),
    );
    await saveHike();

    expect((await readOverview()).hike.startAt).toBe('2024-02-29T08:00:00.000Z');
});

test('a failed save shows the cause and keeps the input', async () => {
    const context = createTestContext();
    await openEditor(context, interceptStatements(/^UPDATE hikes/, failWithDiskFull)(context));

    await fillField('Notes', 'Windy');
    await pressButton('Save');

    expect(await screen.findByText(/Not saved. Not enough storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

test('a double tap on Save creates one hike', async () => {
    const app = await renderApp();
    await pressButton('New hike');
    await fillField('Title', 'Ridge loop');
    await fillField('Hours', '3');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
        fireEvent.press(saveButton);
        fireEvent.press(saveButton);
    });
    await screen.findByText('Hike saved');

    expect((await getJournalTotals(await app.stopApp())).hikeCount).toBe(1);
});

test('declining to discard keeps the editor and its input', async () => {
    const requestConfirmation = jest.fn(async () => false);
    await openEditor(createTestContext(), { dialogs: { requestConfirmation } });

    await fillField('Notes', 'Windy');
    await pressButton('Cancel');

    expect(requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Discard changes?' }),
    );
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

test('cancelling an unchanged form closes it without a question', async () => {
    const { app } = await openEditor(createTestContext());

    await pressButton('Cancel');

    expect(screen.queryByText('Edit hike')).toBeNull();
    expect(app.adapters.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

test('a linked place can be saved as not reached', async () => {
    const context = createTestContext();
    const place = await addPlace(context);
    const { readOverview } = await openEditor(context);

    await pressButton('Link places');
    fireEvent.press(await screen.findByRole('checkbox', { name: /North Peak/ }));
    await pressButton('Done');
    await act(async () =>
        fireEvent(screen.getByLabelText('Reached North Peak'), 'valueChange', false),
    );
    await saveHike();

    expect((await readOverview()).places).toEqual([{ ...place, reached: false }]);
});

test('a place created in the editor is linked as reached', async () => {
    const { readOverview } = await openEditor(createTestContext());

    await pressButton('Link places');
    await pressButton(/New place/);
    await fillField('Name', 'South Peak');
    await fillField('Coordinates', '47.5, 11.25');
    await fillField('Altitude', '2 410');
    await pressButton('Save place');
    await screen.findByLabelText('Reached South Peak');
    await saveHike();

    expect((await readOverview()).places).toMatchObject([
        { name: 'South Peak', kind: 'summit', lat: 47.5, lon: 11.25, altM: 2410, reached: true },
    ]);
});

test('a gazetteer match chosen in the editor is saved and linked', async () => {
    const { readOverview } = await openEditor(createTestContext());

    await pressButton('Link places');
    await fillField('Search places', 'hoher ziegspitz');
    await pressButton(/^Hoher Ziegspitz/);
    await screen.findByRole('checkbox', { name: /Hoher Ziegspitz/, checked: true });
    await pressButton('Done');
    await saveHike();

    expect((await readOverview()).places).toMatchObject([
        { name: 'Hoher Ziegspitz', reached: true },
    ]);
});

test('the unit setting applies to the inputs', async () => {
    const context = createTestContext();
    await addHike(context, { distanceM: 16_093.44 });
    await renderApp(context);

    await openTab('Settings');
    await pressButton('Imperial');
    await openTab('Hikes');
    await pressButton(/Distance: 10.0 mi/);
    await pressButton('Edit');

    expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('10');
});
