import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addHike, addPlace, linkPlace } from '../../../test/support/builders';
import { addPhoto } from '../../../test/support/mediaBuilders';
import { layOutMaps, MAP_SIZE, tapMap } from '../../../test/support/mapControls';
import { fillField, pressButton, renderApp } from '../../../test/support/renderApp';
import { addHikeWithLegs, getLegCoordinate } from '../../../test/support/routeLegs';
import { createTestContext } from '../../../test/support/testContext';
import { resetTimeZone, setTimeZone } from '../../../test/support/timeZone';
import { updateSettings } from '../../services/settings.service';
import { OfflineCursor } from '../Map/Offline/OfflineMarkers';
import { ChartCursor } from './ChartCursor';
import { Readout } from './Readout';

const LEGS = [
    { lengthM: 1000, heartRateBpm: 100 },
    { lengthM: 2000, riseM: 300, heartRateBpm: 150 },
    { lengthM: 1000, heartRateBpm: 100 },
];
const CHART_WIDTH = 326;

let context;

async function openRoute(overrides = {}) {
    await renderApp(context, overrides);
    await pressButton(/Ridge loop/);
    await screen.findByTestId('route-card');
    await act(async () => {
        layOutMaps();
        for (const chart of screen.queryAllByTestId('route-chart')) {
            fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
        }
    });
}

function dragChart(...positions) {
    act(() =>
        fireGestureHandler(
            getByGestureTestId('chart-drag'),
            positions.map((x) => ({ x })),
        ),
    );
}

function getReadout() {
    return screen.getByTestId('route-readout').props.accessibilityLabel;
}

function listAncestorTypes(element) {
    return element.parent ? [element.parent.type, ...listAncestorTypes(element.parent)] : [];
}

beforeEach(() => {
    setTimeZone('UTC');
    context = createTestContext();
});
afterEach(resetTimeZone);

describe('the cursor', () => {
    beforeEach(() => addHikeWithLegs(context, LEGS));

    test('follows a drag and shows the figures at its position', async () => {
        await openRoute();

        dragChart(60, 100, 176);

        expect(getReadout()).toMatch(
            /^Distance 2.0 km, Altitude 1,1[45]\d m, Grade \+15 %, Time 08:3\d, Heart rate 150 bpm$/,
        );
    });

    test('is all that renders again during a drag, with the readout', async () => {
        await openRoute();
        dragChart(60);
        const listElements = () => screen.UNSAFE_root.findAll(() => true);
        const previousProps = new Map(listElements().map((element) => [element, element.props]));

        dragChart(100, 150, 200);

        // An element gets a new props object whenever its parent renders.
        const subscribers = [ChartCursor, Readout, OfflineCursor];
        const renderedRoots = listElements()
            .filter((element) => previousProps.get(element) !== element.props)
            .map((element) =>
                listAncestorTypes(element).find((type) => subscribers.includes(type)),
            );
        expect(new Set(renderedRoots)).toEqual(new Set(subscribers));
    });

    test('moves to a tap on the route', async () => {
        await openRoute();

        await tapMap({ x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 });

        expect(getReadout()).toMatch(/^Distance 2.0 km/);
        expect(screen.getByTestId('chart-cursor')).toBeOnTheScreen();
    });

    test('moves in steps for a screen reader', async () => {
        await openRoute();

        fireEvent(screen.getByTestId('route-chart'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });

        expect(getReadout()).toMatch(/^Distance 0.2 km/);
    });
});

describe('the full-screen map', () => {
    beforeEach(() => addHikeWithLegs(context, LEGS));

    test('opens on a tap beside the route', async () => {
        await openRoute();

        await tapMap({ x: 100, y: 100 });

        expect(await screen.findByTestId('full-screen-route')).toBeOnTheScreen();
    });

    test("switches the type of the platform's map", async () => {
        const OnlineMap = jest.fn(() => null);
        await renderApp(context, { OnlineMap });
        await pressButton(/Ridge loop/);

        await pressButton('Open full-screen map');
        await pressButton('Show satellite map');

        expect(OnlineMap.mock.lastCall[0]).toMatchObject({
            mapType: 'satellite',
            isInteractive: true,
        });
    });
});

describe('the cards', () => {
    const listCardTitles = () =>
        ['Splits', 'Time', 'Main climb', 'Altitude', 'Heart-rate zones'].filter((name) =>
            screen.queryByRole('heading', { name }),
        );

    test('all appear for a complete recording', async () => {
        await addHikeWithLegs(context, LEGS);
        await openRoute();

        expect(listCardTitles()).toHaveLength(5);
    });

    test('that need times are left out for a planned route', async () => {
        await addHikeWithLegs(context, [{ lengthM: 2000, riseM: 300 }], {}, { hasTimes: false });
        await openRoute();

        expect(listCardTitles()).toEqual(['Splits', 'Main climb', 'Altitude']);
    });

    test('and the chart are left out for a single point', async () => {
        await addHikeWithLegs(context, [], {}, { hasAltitudes: false });
        await openRoute();

        expect(listCardTitles()).toEqual([]);
        expect(screen.queryByTestId('route-chart')).toBeNull();
        expect(screen.getByLabelText('Start')).toBeOnTheScreen();
    });

    test('show splits per mile in imperial units', async () => {
        await updateSettings(context, { units: 'imperial' });
        await addHikeWithLegs(context, [{ lengthM: 4000 }]);
        await openRoute();

        expect(screen.getByLabelText('Split 3: 0.5 mi, 26:49 min/mi, 0 ft')).toBeOnTheScreen();
    });

    test("say when the hike's distance differs from the route's", async () => {
        await addHikeWithLegs(context, LEGS, { distanceM: 5000 });
        await openRoute();

        expect(screen.getByText(/recorded route, which measures 4.0 km/)).toBeOnTheScreen();
    });

    test('recompute the zones for a new maximum heart rate', async () => {
        await addHikeWithLegs(context, LEGS);
        await openRoute();

        await pressButton('Set your maximum');
        await fillField('Maximum heart rate', '160');
        await pressButton('Save');

        expect(await screen.findByLabelText('Maximum, 144+ bpm: 33 min')).toBeOnTheScreen();
    });
});

test('a linked place is on the map and on the profile', async () => {
    const hike = await addHikeWithLegs(context, LEGS);
    await linkPlace(context, hike, await addPlace(context, getLegCoordinate(3000)));
    await openRoute();

    expect(screen.getByTestId('profile-place-North Peak')).toBeOnTheScreen();
    expect(screen.getByLabelText('North Peak')).toBeOnTheScreen();
});

test('a photo is on the map and on the profile', async () => {
    const hike = await addHikeWithLegs(context, LEGS);
    await addPhoto(context, hike, { coordinate: getLegCoordinate(1500) });
    await openRoute();

    expect(screen.getAllByRole('button', { name: 'Photo at 1.5 km' })).toHaveLength(2);
});

test('a hike without a route offers to add one, and still has its rank', async () => {
    await addHike(context, { ascentM: 800 });
    await addHike(context, { title: 'Big day', ascentM: 1500 });
    await renderApp(context);

    await pressButton(/Ridge loop/);

    expect(await screen.findByRole('button', { name: 'Add from a GPX file' })).toBeOnTheScreen();
    expect(await screen.findByText('Your 2nd biggest climb')).toBeOnTheScreen();
});
