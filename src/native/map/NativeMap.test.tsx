import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createCursor, layOutMaps } from '../../../test/support/mapControls';
import { getBounds } from '../../domain/geo';
import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    function MapView({ ref, ...props }) {
        useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
        return createElement('MapView', props);
    }
    return { __esModule: true, default: MapView, Marker: 'Marker', Polyline: 'Polyline' };
});

const CENTER = { lat: 47.5, lon: 11 };
const PRESS_EVENT = { nativeEvent: { coordinate: { latitude: 47.5, longitude: 11 } } };
const BASE_PROPS = {
    accessibilityLabel: 'Map',
    isInteractive: true,
    focusBounds: getBounds([CENTER]),
    lines: [],
    markers: [],
};

const buildMarker = (id, type = 'hike') => ({
    id,
    coordinate: CENTER,
    appearance: { type },
    accessibilityLabel: id,
});
const getMap = () => screen.UNSAFE_getByType('MapView');
const getMarkers = () => screen.UNSAFE_queryAllByType('Marker');

function renderMap(props) {
    render(<NativeMap {...BASE_PROPS} {...props} />);
    layOutMaps();
    return (newProps) => screen.rerender(<NativeMap {...BASE_PROPS} {...props} {...newProps} />);
}

beforeEach(() => {
    jest.restoreAllMocks();
    mockAnimateToRegion.mockClear();
    useIsFocused.mockReturnValue(true);
});

test('a route across the 180° meridian is two parts of two strokes each', () => {
    renderMap({
        lines: [
            {
                id: 'hike',
                segments: [
                    [
                        { lat: 0, lon: 179.9 },
                        { lat: 0, lon: -179.9 },
                    ],
                ],
            },
        ],
    });

    const strokes = screen
        .UNSAFE_getAllByType('Polyline')
        .map(({ props }) => [props.strokeWidth, Math.sign(props.coordinates[1].longitude)]);

    expect(strokes).toEqual([
        [6.5, 1],
        [3.5, 1],
        [6.5, -1],
        [3.5, -1],
    ]);
});

test('a new focus waits until the map is ready', () => {
    const updateMap = renderMap({});
    updateMap({ focusBounds: getBounds([{ lat: 46, lon: 8 }]) });
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(getMap(), 'mapReady');

    expect(mockAnimateToRegion.mock.calls[0][0].longitude).toBeCloseTo(8);
});

test('a new marker is appended, whatever its position in the list', () => {
    const updateMap = renderMap({ markers: [buildMarker('old')] });

    updateMap({ markers: [buildMarker('new'), buildMarker('old')] });

    expect(getMarkers().map(({ props }) => props.accessibilityLabel)).toEqual(['old', 'new']);
});

test("a marker's tap is not also a tap on the map", () => {
    const handlers = { onPress: jest.fn(), onMarkerPress: jest.fn() };
    renderMap({ markers: [buildMarker('hike')], ...handlers });

    fireEvent.press(getMarkers()[0]);
    fireEvent.press(getMap(), PRESS_EVENT);

    expect(handlers.onMarkerPress).toHaveBeenCalledWith('hike');
    expect(handlers.onPress).not.toHaveBeenCalled();
});

test('a tap on the start marker is a tap on the map', () => {
    const onPress = jest.fn();
    renderMap({ markers: [buildMarker('start', 'start')], onPress, onMarkerPress: jest.fn() });

    fireEvent.press(getMarkers()[0]);

    expect(onPress).toHaveBeenCalledWith(CENTER, expect.any(Number));
});

test('moving the cursor does not render the map again', () => {
    const cursor = createCursor();
    renderMap({ cursor });
    const mapProps = getMap().props;

    act(() => cursor.setValue(CENTER));

    expect(getMarkers()[0].props.coordinate).toEqual({ latitude: 47.5, longitude: 11 });
    expect(getMap().props).toBe(mapProps);
});

test('on Android a covered map is unmounted, and returns where it was', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const updateMap = renderMap({});
    fireEvent(getMap(), 'regionChangeComplete', {
        latitude: 46,
        longitude: 8,
        latitudeDelta: 0.1,
        longitudeDelta: 0.1,
    });

    useIsFocused.mockReturnValue(false);
    updateMap({});
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    useIsFocused.mockReturnValue(true);
    updateMap({});

    expect(getMap().props.initialRegion.longitude).toBeCloseTo(8);
});

test("Apple's attribution lies above the covered bottom edge", () => {
    renderMap({ insets: { top: 100, bottom: 210 } });

    expect(getMap().props.appleLogoInsets.bottom).toBeGreaterThan(210);
    expect(getMap().props.legalLabelInsets.bottom).toBeGreaterThan(210);
});
