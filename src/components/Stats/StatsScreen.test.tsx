import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createBackupBytes } from '../../../test/support/backup/archives';
import { addHike, addPlace, linkPlace } from '../../../test/support/builders';
import { buildGpx, buildTrackXml, buildWalk } from '../../../test/support/gpxFixtures';
import { fillField, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createPickedFile, createTestContext } from '../../../test/support/testContext';
import { updateSettings } from '../../services/settings.service';

let context;

async function openStats(overrides = {}) {
    await renderApp(context, overrides);
    await openTab('Stats');
    await screen.findByTestId('period-totals');
}

async function openStatsWithFile(name, content) {
    const file = createPickedFile(context.sandbox, name, content);
    await openStats({ filePicker: { pickFiles: async () => [file] } });
}

async function selectMonthView() {
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Month' })));
}

function findTotal(label) {
    return within(screen.getByTestId('period-totals')).findByLabelText(label);
}

async function openRecord(name) {
    const [periodRecord] = await screen.findAllByRole('button', { name });
    await act(async () => fireEvent.press(periodRecord));
}

beforeEach(async () => {
    context = createTestContext();
    await addHike(context, {
        title: 'Old ramble',
        startAt: '2024-08-10T10:00:00.000Z',
        distanceM: 10_000,
        ascentM: 100,
    });
    const hike = await addHike(context, {
        title: 'Ridge loop',
        startAt: '2025-05-14T10:00:00.000Z',
        distanceM: 12_400,
        ascentM: 800,
    });
    await linkPlace(context, hike, await addPlace(context));
});

test('the tab opens on the year of the latest hike, with its change', async () => {
    await openStats();

    expect(await findTotal('Distance: 12.4 km')).toBeOnTheScreen();
    expect(screen.getByText('+24 % on 2024')).toBeOnTheScreen();
});

test('an empty period shows zeros and a message', async () => {
    await openStats();

    await pressButton('Next year');

    expect(await screen.findByText('No hikes in this period')).toBeOnTheScreen();
    for (const label of [
        'Distance: 0 km',
        'Hikes: 0',
        'Elevation gain: 0 m',
        'Time: 0 h',
        'Summits reached: 0',
    ]) {
        expect(await findTotal(label)).toBeOnTheScreen();
    }
});

test('the picker marks the periods with hikes and jumps to one', async () => {
    await openStats();
    await selectMonthView();

    await pressButton(/Choose a month/);
    await pressButton('2024, has hikes');
    expect(screen.getByRole('button', { name: 'July 2024, no hikes' })).toBeOnTheScreen();
    await pressButton('August 2024, has hikes');

    expect(await findTotal('Distance: 10.0 km')).toBeOnTheScreen();
});

test('a tap on a bar lists its hikes with the selected figure', async () => {
    await openStats();

    await pressButton('Chart gain');
    await pressButton('May 2025: 800 m');

    expect(screen.getByText('Wednesday, 14 May · 800 m')).toBeOnTheScreen();
});

test("weeks start on the device's first weekday", async () => {
    await openStats({ getFirstWeekday: () => 0 });

    await selectMonthView();

    expect(await screen.findByRole('button', { name: '11–17 May: 12.4 km' })).toBeOnTheScreen();
});

test('the calendar leads from a year to the hikes of a day', async () => {
    await openStats();

    await pressButton('May 2025: 1 hiking day');
    await pressButton('Wednesday, 14 May: 1 hike');

    expect(screen.getByText('Wednesday, 14 May · 12.4 km')).toBeOnTheScreen();
});

test('a summit opens its place', async () => {
    await openStats();

    await pressButton(/North Peak/);

    expect(await screen.findByRole('button', { name: 'Edit place' })).toBeOnTheScreen();
});

test('the all-time summary adds up every year', async () => {
    await openStats();

    expect(screen.getByLabelText('Hiked since August 2024: 22.4 km')).toBeOnTheScreen();
});

test('figures follow the unit setting', async () => {
    await updateSettings(context, { units: 'imperial' });
    await openStats();

    expect(await findTotal('Distance: 7.7 mi')).toBeOnTheScreen();
    expect(await findTotal('Elevation gain: 2,625 ft')).toBeOnTheScreen();
});

test('an edit of the hike that a record opens updates the totals', async () => {
    await openStats();

    await openRecord(/Longest hike/);
    await pressButton('Edit');
    await fillField('Distance', '20');
    await pressButton('Save');
    await pressButton('Back');

    expect(await findTotal('Distance: 20.0 km')).toBeOnTheScreen();
});

test('deleting the only hike of the latest year shows the year before', async () => {
    await openStats();

    await openRecord(/Longest hike/);
    await pressButton('More actions');
    await pressButton(/Delete hike/);

    await screen.findByTestId('period-totals');
    expect(await findTotal('Distance: 10.0 km')).toBeOnTheScreen();
});

test('an import updates the totals', async () => {
    const points = buildWalk(101, (index) => ({ elapsedSec: 86_400 + index * 10 }));
    await openStatsWithFile('valley.gpx', buildGpx(buildTrackXml('Valley', points)));

    await openTab('Settings');
    await pressButton('Import GPX files');
    await pressButton('Import 1 hike');
    await screen.findByText('Max altitude');
    await pressButton('Back');
    await openTab('Stats');

    expect(await findTotal('Distance: 13.4 km')).toBeOnTheScreen();
});

test('a restore updates the totals', async () => {
    const otherContext = createTestContext();
    await addHike(otherContext, { distanceM: 5000 });
    await openStatsWithFile('backup.zip', await createBackupBytes(otherContext));

    await openTab('Settings');
    await pressButton(/Restore from archive/);
    await pressButton('Choose a backup');
    await pressButton('Replace journal');
    await openTab('Stats');

    expect(await findTotal('Distance: 5.0 km')).toBeOnTheScreen();
});
