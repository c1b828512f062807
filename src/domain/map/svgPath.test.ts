import { getBounds } from '../geo';
import { fitCamera } from './camera';
import { projectLine } from './mercator';
import { buildShape, buildShapesPath } from './svgPath';

const SIZE = { width: 400, height: 400 };

function getSubpaths(segments, camera = fitCamera(getBounds(segments.flat()), SIZE)) {
    const shapes = segments.map((segment) => buildShape(projectLine(segment)));
    const subpaths = buildShapesPath(shapes, camera, SIZE).split('M').slice(1);
    return subpaths.map((subpath) =>
        subpath.split('L').map((vertex) => vertex.split(' ').map(Number)),
    );
}

const buildLine = (...lons) => lons.map((lon) => ({ lat: 0, lon }));

test('segments are not joined across a gap', () => {
    expect(getSubpaths([buildLine(0, 0.01), buildLine(0.03, 0.04)])).toEqual([
        [
            [30, 200],
            [115, 200],
        ],
        [
            [285, 200],
            [370, 200],
        ],
    ]);
});

test('a line across the 180° meridian is one short stroke', () => {
    expect(getSubpaths([buildLine(179.99, -179.99)])).toEqual([
        [
            [30, 200],
            [370, 200],
        ],
    ]);
});

test('a single point is an edge of length 0', () => {
    expect(getSubpaths([buildLine(11)])).toEqual([
        [
            [200, 200],
            [200, 200],
        ],
    ]);
});

test('a long route keeps only its vertices in and next to the view', () => {
    const line = buildLine(...Array.from({ length: 5000 }, (_, index) => index / 1000));

    const [vertices] = getSubpaths([line], fitCamera(getBounds(buildLine(2, 2.01)), SIZE));

    expect(vertices.length).toBeLessThan(20);
});

test('an edge that crosses the view is kept although both ends are outside', () => {
    const [vertices] = getSubpaths(
        [buildLine(0, 1, 3, 4)],
        fitCamera(getBounds(buildLine(2)), SIZE),
    );

    expect(vertices.map(([x]) => Math.sign(x))).toEqual([-1, -1, 1, 1]);
});
