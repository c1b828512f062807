import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWithDiskFull, interceptStatements } from '../../../dev/scenarios/scenario';
import { addHike } from '../../../test/support/builders';
import { buildGpx, buildTrackXml, buildWalk } from '../../../test/support/gpxFixtures';
import { fillField, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createPickedFile, createTestContext } from '../../../test/support/testContext';

const ridgeXml = buildTrackXml('Ridge', buildWalk(361));
const valleyXml = buildTrackXml(
    'Valley',
    buildWalk(101, (index) => ({ elapsedSec: 86_400 + index * 10 })),
);
const planXml = buildTrackXml(
    'Plan',
    buildWalk(101, () => ({ timeMs: null })),
);

let context;
beforeEach(() => {
    context = createTestContext();
});

function renderWithFiles(contentsByName, overrides = {}) {
    const files = Object.entries(contentsByName).map(([name, content]) =>
        createPickedFile(context.sandbox, name, content),
    );
    return renderApp(context, {
        filePicker: { pickFiles: jest.fn(async () => files) },
        ...overrides,
    });
}

async function openImport(contentsByName, overrides) {
    const app = await renderWithFiles(contentsByName, overrides);
    await openTab('Settings');
    await pressButton('Import GPX files');
    return app;
}

async function toggleCheckbox(name) {
    const checkbox = await screen.findByRole('checkbox', { name });
    await act(async () => fireEvent.press(checkbox));
}

async function listRows(app, statement) {
    const { journal } = await app.stopApp();
    return journal.read((sql) => sql.getAll(statement));
}

test('dismissing the picker goes back', async () => {
    const { adapters } = await openImport({});
    expect(adapters.filePicker.pickFiles.mock.calls).toEqual([[{ allowsMultiple: true }]]);
    await waitFor(() => expect(screen.queryByText('Bring your tracks')).toBeNull());
});

test('importing one hike opens it', async () => {
    await openImport({ 'ridge.gpx': buildGpx(ridgeXml) });
    await pressButton('Import 1 hike');
    expect(await screen.findByText('Max altitude')).toBeOnTheScreen();
});

test('only the ticked hikes and waypoints are stored', async () => {
    const waypointsXml = '<wpt lat="1" lon="1"><name>Spring</name></wpt><wpt lat="2" lon="2"/>';
    const app = await openImport({ 'all.gpx': buildGpx(waypointsXml, ridgeXml, valleyXml) });
    await toggleCheckbox(/Ridge/);
    await toggleCheckbox(/Spring/);
    await pressButton('Import 1 hike and 1 place');
    await screen.findByText('Max altitude');
    expect(
        await listRows(app, 'SELECT title FROM hikes UNION ALL SELECT name FROM places'),
    ).toEqual([{ title: 'Valley' }, { title: 'Spring' }]);
});

test('a refused file is listed with its name and the cause', async () => {
    await openImport({ 'notes.txt': 'Hello', 'ridge.gpx': buildGpx(ridgeXml) });
    expect(await screen.findByText('notes.txt')).toBeOnTheScreen();
    expect(screen.getByText(/This is not a GPX file/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 hike' })).toBeOnTheScreen();
});

test('a track without times is not stored until it has a date and a duration', async () => {
    const app = await openImport({ 'plan.gpx': buildGpx(planXml) });
    await pressButton('Import 1 hike');
    expect(screen.getByText('Choose when the hike started.')).toBeOnTheScreen();
    expect(screen.getByText('Enter how long the hike took.')).toBeOnTheScreen();

    const startAt = '2024-08-03T07:30:00.000Z';
    await pressButton(/^Start date/);
    await act(async () =>
        fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(startAt)),
    );
    await fillField('Hours', '2');
    await pressButton('Import 1 hike');
    await screen.findByText('Max altitude');
    expect(await listRows(app, 'SELECT startAt, durationSec, movingTimeSec FROM hikes')).toEqual([
        { startAt, durationSec: 7200, movingTimeSec: null },
    ]);
});

test('leaving with an entered duration asks first', async () => {
    const requestConfirmation = jest.fn(async () => false);
    await openImport({ 'plan.gpx': buildGpx(planXml) }, { dialogs: { requestConfirmation } });
    await fillField('Hours', '2');
    await pressButton('Back');
    expect(requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2');
});

test('a second copy of a track starts unticked', async () => {
    await openImport({ 'a.gpx': buildGpx(ridgeXml), 'b.gpx': buildGpx(ridgeXml) });
    expect(await screen.findByText('Same hike as another track in this list')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('after a failed write only the failed hike stays, and a retry stores it', async () => {
    let insertCount = 0;
    const failSecondInsert = async () => (++insertCount === 2 ? failWithDiskFull() : undefined);
    const app = await openImport(
        { 'all.gpx': buildGpx(ridgeXml, valleyXml) },
        interceptStatements(/^INSERT INTO routes/, failSecondInsert)(context),
    );
    await pressButton('Import 2 hikes');
    expect(
        await screen.findByText(/1 hike couldn’t be imported. Not enough storage/),
    ).toBeOnTheScreen();
    await pressButton('Import 1 hike');
    await screen.findByText('Max altitude');
    expect(await listRows(app, 'SELECT title FROM hikes ORDER BY title')).toEqual([
        { title: 'Ridge' },
        { title: 'Valley' },
    ]);
});

test('cancelling while a file is read offers to choose again', async () => {
    let finishRead;
    const readBytes = (...parameters) =>
        new Promise((resolve) => (finishRead = resolve)).then(() =>
            context.fileStore.readBytes(...parameters),
        );
    await openImport(
        { 'ridge.gpx': buildGpx(ridgeXml) },
        { fileStore: { ...context.fileStore, readBytes } },
    );
    await screen.findByText('Reading ridge.gpx');
    await pressButton('Cancel');
    await act(async () => finishRead());
    expect(await screen.findByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
});

describe('a hike without a route', () => {
    const ROUTES_STATEMENT =
        'SELECT title, distanceM, pointCount FROM hikes LEFT JOIN routes ON hikeId = id';
    const expectedRows = [{ title: 'By hand', distanceM: 12_400, pointCount: 361 }];
    beforeEach(() => addHike(context, { title: 'By hand', durationSec: 3600 }));

    test('takes one from its own screen, and keeps its figures', async () => {
        const app = await renderWithFiles({ 'ridge.gpx': buildGpx(ridgeXml) });
        await pressButton(/By hand/);
        await pressButton(/GPX/);
        await pressButton('Use this route');
        await screen.findByText('Max altitude');
        expect(await listRows(app, ROUTES_STATEMENT)).toEqual(expectedRows);
    });

    test('is offered the imported track of the same time', async () => {
        const app = await openImport({ 'ridge.gpx': buildGpx(ridgeXml) });
        await pressButton('Add route to that hike');
        await screen.findByText('Max altitude');
        expect(await listRows(app, ROUTES_STATEMENT)).toEqual(expectedRows);
    });
});
