import { getCoordinateAt } from './camera';
import { layOutMarkers } from './markerLayout';

const SIZE = { width: 400, height: 400 };
const CAMERA = { x: 0.5, y: 0.5, zoom: 12 };

function buildMarker(id, x, y, appearance) {
    const coordinate = getCoordinateAt({ x, y }, CAMERA, SIZE);
    return { id, coordinate, appearance, accessibilityLabel: id };
}

function buildPlaceMarker(label, x, y, fields = {}) {
    return buildMarker(label, x, y, {
        type: 'place',
        kind: 'summit',
        isSaved: true,
        label,
        ...fields,
    });
}

const layOut = (...markers) => layOutMarkers(markers, CAMERA, SIZE).markers;
const getLabels = (markers) => markers.map(({ appearance }) => appearance.label);

test('places that are far apart keep their labels', () => {
    const markers = layOut(buildPlaceMarker('West', 50, 100), buildPlaceMarker('East', 300, 100));

    expect(getLabels(markers)).toEqual(['West', 'East']);
});

test('of two colliding labels the selected place keeps its own', () => {
    const markers = layOut(
        buildPlaceMarker('Western summit', 100, 100),
        buildPlaceMarker('Eastern summit', 160, 100, { isSelected: true }),
    );

    expect(getLabels(markers)).toEqual([undefined, 'Eastern summit']);
});

test('a label is hidden between a marker below and a marker above', () => {
    const markers = layOut(
        buildPlaceMarker('Peak', 100, 100),
        buildMarker('end', 100, 125, { type: 'end' }),
        buildMarker('start', 100, 75, { type: 'start' }),
    );

    expect(markers[0].appearance.label).toBeUndefined();
});

test('a label that the edge of the view would cut is hidden', () => {
    expect(getLabels(layOut(buildPlaceMarker('Western summit', 20, 100)))).toEqual([undefined]);
});

test("a saved place's label hides a distance marker", () => {
    const markers = layOut(
        buildMarker('5 km', 100, 128, { type: 'distance', label: '5' }),
        buildPlaceMarker('Peak', 100, 100),
    );

    expect(getLabels(markers)).toEqual(['Peak']);
});

test('a label moves above its place to clear a control', () => {
    const controlBox = { left: 0, top: 120, right: 200, bottom: 160 };
    const markers = [buildPlaceMarker('Peak', 100, 100)];

    const layout = layOutMarkers(markers, CAMERA, SIZE, undefined, [controlBox]);

    expect(layout.markers[0].appearance.isLabelAbove).toBe(true);
});

test('a distance marker is hidden under a place, and the start never is', () => {
    const markers = layOut(
        buildMarker('5 km', 100, 100, { type: 'distance', label: '5' }),
        buildMarker('start', 100, 100, { type: 'start' }),
        buildPlaceMarker('Peak', 105, 100),
    );

    expect(markers.map(({ id }) => id)).toEqual(['start', 'Peak']);
});

test('an unsaved spot is hidden under the controls at the top', () => {
    const markers = [buildPlaceMarker('Peak', 100, 100, { isSaved: false })];

    expect(layOutMarkers(markers, CAMERA, SIZE, { top: 160, bottom: 0 }).markers).toEqual([]);
});
