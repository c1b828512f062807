import { act, screen } from '@testing-library/react-native';

import { createCursor, MAP_SIZE } from '../../../../test/support/mapControls';
import { openMapTab } from '../../../../test/support/mapTab';
import { renderApp } from '../../../../test/support/renderApp';
import { createTestContext } from '../../../../test/support/testContext';
import { getBounds } from '../../../domain/geo';
import { updateSettings } from '../../../services/settings.service';
import { OfflineMap } from './OfflineMap';

const POINT = { lat: 0, lon: 11 };
const SINGLE_POINT_PROPS = {
    accessibilityLabel: 'Route',
    isInteractive: false,
    focusBounds: getBounds([POINT]),
    lines: [{ id: 'hike', segments: [[POINT]] }],
    markers: [],
};

/** Mounts the map with `props` in place of the Map tab's own, inside the app's providers. */
async function renderMap(props, context = createTestContext()) {
    await renderApp(context, {
        OnlineMap: () => <OfflineMap {...SINGLE_POINT_PROPS} {...props} />,
    });
    await openMapTab();
}

test('a single point is drawn at the centre', async () => {
    await renderMap({});

    const center = `${MAP_SIZE.width / 2} ${MAP_SIZE.height / 2}`;
    expect(screen.getByTestId('map-routes').props.d).toBe(`M${center}L${center}`);
});

test("the scale bar is in the hiker's units", async () => {
    const context = createTestContext();
    await updateSettings(context, { units: 'imperial' });

    await renderMap({}, context);

    expect(screen.getByText('500 ft', { hidden: true })).toBeOnTheScreen();
});

test('a map that is not interactive has no zoom buttons', async () => {
    await renderMap({});

    expect(screen.queryByLabelText('Zoom in')).toBeNull();
});

test('moving the cursor renders only the cursor', async () => {
    const cursor = createCursor();
    await renderMap({ cursor });
    const mapProps = screen.getByLabelText('Route').props;

    act(() => cursor.setValue(POINT));

    expect(screen.getByTestId('map-cursor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route').props).toBe(mapProps);
});
